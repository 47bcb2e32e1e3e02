import { randomBytes } from 'node:crypto';
import {
  describeConnectionError,
  getLocalDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../dev/postgres.js';
import { migrateDatabase } from '../../src/lib/migrations.js';

const clusterUrl =
  process.env.TEST_DATABASE_URL || getLocalDatabaseUrl('postgres');

/** Creates a database with a random name, and returns `{ url, drop }`. */
export async function createTestDatabase({ migrated = true } = {}) {
  const name = `yiriwa_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(clusterUrl, name);
  await runStatement(clusterUrl, `CREATE DATABASE ${name}`).catch(error => {
    throw describeConnectionError(error, clusterUrl, 'TEST_DATABASE_URL');
  });
  await runStatement(
    clusterUrl,
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
  if (migrated) {
    await migrateDatabase(url);
  }
  return {
    url,
    drop: () => runStatement(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export function listTableNames(database) {
  return database('pg_tables')
    .where({ schemaname: 'public' })
    .where('tablename', 'not like', 'knex%')
    .pluck('tablename');
}

/** Returns a function that restores every table to its present rows and empties the job queue. */
export async function snapshotDatabase(database) {
  const tableNames = await listTableNames(database);
  const restoreStatements = [];
  for (const tableName of tableNames) {
    const rows = await database(tableName);
    if (rows.length > 0) {
      restoreStatements.push(() => database(tableName).insert(rows));
    }
  }
  // DELETE is much faster than TRUNCATE on small tables, but an append-only
  // table refuses it. Foreign keys are checked once, at the statement's end.
  const appendOnlyTableNames = await database('information_schema.triggers')
    .where({
      triggerSchema: 'public',
      eventManipulation: 'DELETE',
      actionTiming: 'BEFORE',
    })
    .then(triggers => triggers.map(trigger => trigger.eventObjectTable));
  const deletions = tableNames
    .filter(name => !appendOnlyTableNames.includes(name))
    .map(name => `deleted_${name} AS (DELETE FROM ${name})`);

  return async () => {
    for (const name of appendOnlyTableNames) {
      await database.raw('TRUNCATE ??', [name]);
    }
    await database.raw(
      `WITH ${deletions.join(', ')} DELETE FROM graphile_worker._private_jobs`,
    );
    for (const restoreRows of restoreStatements) {
      await restoreRows();
    }
  };
}
