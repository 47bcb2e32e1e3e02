import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import knex from 'knex';
import pg from 'pg';
import { CommandError } from './command.js';
import { getConnectionOptions } from './connections.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
export const UNDEFINED_TABLE = '42P01';
const INSUFFICIENT_PRIVILEGE = '42501';

async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client(getConnectionOptions(databaseUrl));
  await client.connect().catch(error => {
    throw new CommandError(
      `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    return await callback(client);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) {
      throw new CommandError(
        `The role in DATABASE_URL must own the database ${client.database}`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

async function migrateTables(databaseUrl) {
  const migrator = knex({ client: 'pg', connection: databaseUrl });
  try {
    const [, fileNames] = await migrator.migrate.latest({
      directory: MIGRATIONS_DIRECTORY,
    });
    return fileNames;
  } finally {
    await migrator.destroy();
  }
}

/** Applies pending migrations and returns their file names. Concurrent calls run one at a time. */
export function migrateDatabase(databaseUrl) {
  return runWithClient(databaseUrl, async client => {
    await client.query("SELECT pg_advisory_lock(hashtext('migrations'))");
    await migrateJobQueue({ connectionString: databaseUrl });
    return migrateTables(databaseUrl);
  });
}

async function listAppliedMigrations(client) {
  try {
    const { rows } = await client.query('SELECT name FROM knex_migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  }
}

/** Accepts a database that is ahead of this release, as during a rolling upgrade. */
export async function requireMigratedDatabase(databaseUrl) {
  const appliedNames = await runWithClient(databaseUrl, listAppliedMigrations);
  const pendingName = (await readdir(MIGRATIONS_DIRECTORY)).find(
    fileName => fileName.endsWith('.js') && !appliedNames.includes(fileName),
  );
  if (pendingName) {
    throw new CommandError(
      `The database lacks the migration ${pendingName}: run npm run migrate first`,
    );
  }
}
