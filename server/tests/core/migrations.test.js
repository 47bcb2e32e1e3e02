import knex from 'knex';
import { expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/lib/migrations.js';
import { createTestDatabase, listTableNames } from '../support/testDatabase.js';

async function createMigratedDatabase() {
  const { url, drop } = await createTestDatabase();
  const database = knex({ client: 'pg', connection: url });
  onTestFinished(async () => {
    await database.destroy();
    await drop();
  });
  return { url, database };
}

it('applies nothing to a current database', async () => {
  const { url } = await createMigratedDatabase();

  expect(await migrateDatabase(url)).toEqual([]);
});

it('rolls every migration back', async () => {
  const { database } = await createMigratedDatabase();

  await database.migrate.rollback({}, true);

  expect(await listTableNames(database)).toEqual([]);
});
