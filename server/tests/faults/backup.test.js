import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { runStatement } from '../../dev/postgres.js';
import { createUserWithAllRecords } from '../fixtures/personalData.js';
import { seedSampleContent } from '../fixtures/server.js';
import {
  fetchDonationTotals,
  startCheckout,
} from '../payments/paymentClient.js';
import {
  createTemporaryDatabase,
  createTemporaryDirectory,
  runProgram,
  SERVER_DIRECTORY,
} from './support/commands.js';
import { createDeployment, startInstance } from './support/deployment.js';

const MANUAL_PATH = path.join(SERVER_DIRECTORY, '../docs/operations.md');

/** Runs the first code block under `heading` in the manual. */
async function runDocumentedCommands(heading, options) {
  const manual = await readFile(MANUAL_PATH, 'utf8');
  const [, script] = manual
    .split(`## ${heading}\n`)[1]
    .match(/```sh\n(.*?)```/s);
  await runProgram(['sh', '-ec', script], options);
}

/** Maps each table, of every schema, to its rows. The socket adapter empties its own on a timer. */
async function readAllRows({ DATABASE_URL }) {
  const { rows: tables } = await runStatement(
    DATABASE_URL,
    `SELECT schemaname || '.' || tablename AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'socket_io_attachments'`,
  );
  const selections = tables.map(
    ({ name }) =>
      `ARRAY(SELECT item::text FROM ${name} item ORDER BY 1) AS "${name}"`,
  );
  const { rows } = await runStatement(
    DATABASE_URL,
    `SELECT ${selections.join(', ')}`,
  );
  return rows[0];
}

it('restores every row and file into an empty database, which then serves', async () => {
  const deployment = await createDeployment();
  await seedSampleContent(deployment);
  const user = await createUserWithAllRecords(deployment);
  const original = deployment.settings;
  const restored = {
    ...original,
    DATABASE_URL: await createTemporaryDatabase({ migrated: false }),
    MEDIA_DIRECTORY: path.join(await createTemporaryDirectory(), 'media'),
  };
  const cwd = await createTemporaryDirectory();

  await runDocumentedCommands('Backup', { cwd, settings: original });
  await runDocumentedCommands('Restore', { cwd, settings: restored });

  const originalRows = await readAllRows(original);
  expect(originalRows['public.payments']).not.toEqual([]);
  expect(await readAllRows(restored)).toEqual(originalRows);
  await runProgram([
    'diff',
    '-r',
    original.MEDIA_DIRECTORY,
    restored.MEDIA_DIRECTORY,
  ]);

  const instance = await startInstance(restored);
  await instance.api.get('/me').set(user.headers).expect(200);
  await instance.api
    .get(`/media/photos/${user.photoId}/large.webp`)
    .expect(200);
  const { body: results } = await instance.api
    .get('/search?q=water')
    .expect(200);
  expect(Object.values(results).flat()).not.toEqual([]);
  const { donationCount } = await fetchDonationTotals(instance);
  await deployment.fakeProvider.approve(
    (await startCheckout(instance)).paymentId,
  );
  expect(await fetchDonationTotals(instance)).toMatchObject({
    donationCount: donationCount + 1,
  });
});
