import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { runStatement } from '../../dev/postgres.js';
import { buildSettings } from '../support/createTestServer.js';
import {
  createTemporaryDatabase,
  runProgram,
  SERVER_DIRECTORY,
} from './support/commands.js';
import { startTcpProxy } from './support/tcpProxy.js';

const SERVER_COMMAND = [process.execPath, 'src/index.js'];
const MIGRATE_COMMAND = [process.execPath, 'src/commands/migrate.js'];

async function expectOneLineFailure(command, overrides, expectedText) {
  const settings = buildSettings({ PORT: '0', ...overrides });
  const { code, stdout, stderr } = await runProgram(command, {
    settings,
  }).catch(error => error);
  expect({ code, stdout, lines: stderr.trim().split('\n') }).toEqual({
    code: 1,
    stdout: '',
    lines: [expect.stringContaining(expectedText)],
  });
}

it.for([
  ['the server', 'cutConnections', SERVER_COMMAND],
  ['the server', 'dropTraffic', SERVER_COMMAND],
  ['the migration command', 'cutConnections', MIGRATE_COMMAND],
])(
  '%s names DATABASE_URL when the database is unreachable (%s)',
  async ([, startOutage, command]) => {
    const proxy = await startTcpProxy(
      await createTemporaryDatabase({ migrated: false }),
    );
    proxy[startOutage]();

    await expectOneLineFailure(
      command,
      { DATABASE_URL: proxy.url },
      'Cannot connect to the database in DATABASE_URL',
    );
  },
);

it('refuses a database without tables', async () => {
  const DATABASE_URL = await createTemporaryDatabase({ migrated: false });

  await expectOneLineFailure(
    SERVER_COMMAND,
    { DATABASE_URL },
    'run npm run migrate',
  );
});

it('refuses a database that lacks one migration', async () => {
  const DATABASE_URL = await createTemporaryDatabase();
  await runStatement(
    DATABASE_URL,
    "DELETE FROM knex_migrations WHERE name = '0007_search.js'",
  );

  await expectOneLineFailure(
    SERVER_COMMAND,
    { DATABASE_URL },
    'lacks the migration 0007_search.js',
  );
});

it('names a port that is in use', async () => {
  const DATABASE_URL = await createTemporaryDatabase();
  const PORT = new URL((await startTcpProxy(DATABASE_URL)).url).port;

  await expectOneLineFailure(
    SERVER_COMMAND,
    { DATABASE_URL, PORT },
    `PORT ${PORT}: EADDRINUSE`,
  );
});

it('names a media directory that it cannot write to', async () => {
  const DATABASE_URL = await createTemporaryDatabase();

  await expectOneLineFailure(
    SERVER_COMMAND,
    { DATABASE_URL, MEDIA_DIRECTORY: 'package.json/media' },
    'Cannot write to MEDIA_DIRECTORY',
  );
});

it('applies each migration once when three commands run together', async () => {
  const settings = {
    DATABASE_URL: await createTemporaryDatabase({ migrated: false }),
  };

  const results = await Promise.all(
    Array.from({ length: 3 }, () => runProgram(MIGRATE_COMMAND, { settings })),
  );

  const fileNames = await readdir(path.join(SERVER_DIRECTORY, 'migrations'));
  expect(results.map(({ stdout }) => stdout.trim()).sort()).toEqual([
    `Applied ${fileNames.join(', ')}`,
    'The database is up to date',
    'The database is up to date',
  ]);
});
