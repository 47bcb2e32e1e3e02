import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { startMailCatcher } from '../../../dev/mailCatcher/index.js';
import { createTestServer } from '../../support/createTestServer.js';
import { selectJobs } from '../../support/jobs.js';
import { startProductionServer } from '../../support/startProductionServer.js';
import { waitUntil } from './concurrency.js';
import { startTcpProxy } from './tcpProxy.js';

// graphile-worker calls console.trace when a fetch fails while its pool stops.
const WORKER_TRACE_PATTERN = /^(Trace: |\s|}$)/;

/** Starts the production entry point until the test ends. `api` is a supertest client for it. */
export async function startInstance(settings, options) {
  const instance = await startProductionServer(settings, options);
  onTestFinished(() => instance.stop('SIGKILL'));
  return { ...instance, api: supertest(instance.url) };
}

/**
 * Creates, for the current test, everything that production instances share,
 * and the `settings` that name it. The result is also a test server, which
 * fixtures accept and which runs no jobs.
 */
export async function createDeployment() {
  const server = await createTestServer();
  const mailCatcher = await startMailCatcher();
  onTestFinished(() => Promise.all([server.stop(), mailCatcher.stop()]));
  return {
    ...server,
    mailCatcher,
    settings: {
      ...server.fakeProvider.settings,
      DATABASE_URL: server.config.databaseUrl,
      MEDIA_DIRECTORY: server.config.mediaDirectory,
      CARD_SIGNING_KEY: server.config.cardSigningKey,
      SMTP_URL: mailCatcher.smtpUrl,
      TRUST_PROXY: '1',
    },
  };
}

/** Starts an instance that reaches the address in `settingName` through its own `proxy`. */
export async function startProxiedInstance({ settings }, settingName) {
  const proxy = await startTcpProxy(settings[settingName]);
  const instance = await startInstance({
    ...settings,
    [settingName]: proxy.url,
  });
  return { ...instance, proxy };
}

/** Asserts that `instance` has run until now, stops normally and logged only JSON. */
export async function expectCleanExit(instance) {
  const exitCode = await instance.stop();
  expect(exitCode, instance.logLines.slice(-5).join('\n')).toBe(0);
  expect(
    instance.plainTextLines.filter(line => !WORKER_TRACE_PATTERN.test(line)),
  ).toEqual([]);
}

export const listMailRecipients = ({ mailCatcher }) =>
  mailCatcher.messages.map(message => message.to.text);

export const waitForRunningJob = (deployment, taskName) =>
  waitUntil(() =>
    selectJobs(deployment, taskName).whereNotNull('locked_by').first(),
  );
