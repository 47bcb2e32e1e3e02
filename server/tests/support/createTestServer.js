import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { allowPreviewOrigin } from '../../dev/crossOrigin.js';
import { startFakeProvider } from '../../dev/fakeProvider/index.js';
import { generateSigningKey } from '../../dev/signingKey.js';
import { createAdapters } from '../../src/adapters.js';
import { loadConfig } from '../../src/config.js';
import { createWorkerOptions, JOBS } from '../../src/jobs.js';
import { HttpServer } from '../../src/lib/httpServer.js';
import { attachServer } from '../../src/server.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase, snapshotDatabase } from './testDatabase.js';

/** Returns a complete, valid environment, without a payment provider. */
export function buildSettings(overrides) {
  return {
    DATABASE_URL: 'postgres://localhost/unused',
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1',
    LOG_LEVEL: 'error',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Yiriwa <no-reply@example.org>',
    MEDIA_DIRECTORY: tmpdir(),
    CARD_SIGNING_KEY: generateSigningKey(),
    ...overrides,
  };
}

/**
 * Starts the real server on loopback, with a throw-away database and media
 * directory, the fake provider, a test clock and an in-memory mailer. Jobs run
 * only when the test calls `runJobs` or `runScheduledJob`.
 *
 * `settings.DATABASE_URL` starts a second instance on another's database.
 */
export async function createTestServer({
  settings,
  adapters,
  withProvider = true,
} = {}) {
  const testDatabase = settings?.DATABASE_URL
    ? null
    : await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'yiriwa-media-'));
  const clock = createTestClock();
  const sentMail = [];
  const mailer = { send: async message => sentMail.push(message) };
  const fakeProvider = await startFakeProvider({ port: 0, clock });

  const httpServer = new HttpServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const config = loadConfig(
    buildSettings({
      DATABASE_URL: testDatabase?.url,
      PUBLIC_URL: url,
      MEDIA_DIRECTORY: mediaDirectory,
      ...(withProvider && fakeProvider.settings),
      ...settings,
    }),
  );
  const { context, listenerPool, close } = await attachServer(httpServer, {
    config,
    adapters: { ...createAdapters(config), clock, mailer, ...adapters },
    appOptions: {
      validateResponses: true,
      extraMiddleware: [allowPreviewOrigin],
    },
  });
  const restoreDatabase = await snapshotDatabase(context.database);

  return {
    url,
    context,
    config,
    database: context.database,
    listenerPool,
    clock,
    sentMail,
    fakeProvider,
    runJobs: () => runOnce(createWorkerOptions(context, listenerPool)),
    runScheduledJob: taskName => JOBS[taskName].run(context, {}),
    async reset() {
      clock.reset();
      fakeProvider.reset();
      sentMail.length = 0;
      await restoreDatabase();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
    async stop() {
      await fakeProvider.stop();
      httpServer.closeAllConnections();
      await close();
      await testDatabase?.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
