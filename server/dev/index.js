import { parseArgs } from 'node:util';
import { Server as SocketServer } from 'socket.io';
import { createAdapters } from '../src/adapters.js';
import { loadConfig, loadDatabaseUrl } from '../src/config.js';
import { runCommand } from '../src/lib/command.js';
import { createDatabase } from '../src/lib/database.js';
import { migrateDatabase } from '../src/lib/migrations.js';
import { startServer, stopOnSignal } from '../src/lifecycle.js';
import { buildBackOffice } from './backOffice.js';
import { allowPreviewOrigin } from './crossOrigin.js';
import { startFakeProvider } from './fakeProvider/index.js';
import { startMailCatcher } from './mailCatcher/index.js';
import {
  createDatabaseIfMissing,
  describeConnectionError,
  getLocalDatabaseUrl,
} from './postgres.js';
import { seedDatabase, TEST_LOGINS } from './seed/index.js';
import { getDefaultSettings } from './settings.js';
import { startTeamReplies } from './teamReplies.js';

async function prepareDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw describeConnectionError(error, databaseUrl, 'DATABASE_URL');
  });
  await migrateDatabase(databaseUrl);
}

/** Runs before the server listens, so that no client sees or caches an empty database. */
async function runSeed(config, { clock, logger }, options) {
  const database = createDatabase(config.databaseUrl, logger);
  const io = new SocketServer();
  await seedDatabase({ config, database, clock, logger, io }, options).finally(
    () => database.destroy(),
  );
}

async function printAddresses({ config, database }, mailCatcher) {
  const emails = [
    ...(await database('users').pluck('email')),
    ...(await database('staff_users').pluck('email')),
  ];
  const loginLines = TEST_LOGINS.filter(({ email }) =>
    emails.includes(email),
  ).map(
    ({ email, password, description }) =>
      `  ${email.padEnd(32)} ${password}  ${description}`,
  );
  console.log(
    [
      `API           ${config.publicUrl}`,
      `Mail catcher  ${mailCatcher.inboxUrl}`,
      'Test logins',
      ...loginLines,
    ].join('\n'),
  );
}

await runCommand(async () => {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' } },
  });
  const defaultDatabaseName = options.empty ? 'yiriwa_dev_empty' : 'yiriwa_dev';
  const databaseUrl = loadDatabaseUrl({
    DATABASE_URL:
      process.env.DATABASE_URL || getLocalDatabaseUrl(defaultDatabaseName),
  });
  await prepareDatabase(databaseUrl);
  const backOfficeBuild = buildBackOffice();

  const port = Number(process.env.PORT ?? 4000);
  const fakeProvider = await startFakeProvider({ port: port + 1 });
  const mailCatcher = await startMailCatcher({ inboxPort: port + 2 });
  const config = loadConfig({
    ...getDefaultSettings({ port, databaseUrl }),
    ...process.env,
    ...fakeProvider.settings,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailCatcher.smtpUrl,
  });
  const adapters = createAdapters(config);
  await runSeed(config, adapters, { withContent: !options.empty });
  const { context, stop } = await startServer({
    config,
    adapters,
    appOptions: { extraMiddleware: [allowPreviewOrigin] },
  });
  const teamReplies = startTeamReplies(context);
  await printAddresses(context, mailCatcher);
  backOfficeBuild.then(isBuilt => {
    if (isBuilt) {
      console.log(`Back office   ${config.publicUrl}/admin/`);
    }
  });

  await stopOnSignal(async () => {
    teamReplies.stop();
    await stop();
    await Promise.all([fakeProvider.stop(), mailCatcher.stop()]);
  }, context.logger);
});
