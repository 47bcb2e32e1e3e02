import { Agent } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { connectUser, waitForEvent } from '../messages/socketClient.js';
import { selectJobs } from '../support/jobs.js';
import { waitUntil } from './support/concurrency.js';
import {
  createDeployment,
  expectCleanExit,
  listMailRecipients,
  startInstance,
  startProxiedInstance,
} from './support/deployment.js';

/** Makes every query on `tableName` wait until the returned transaction ends. */
async function lockTable({ database }, tableName) {
  const transaction = await database.transaction();
  onTestFinished(() => transaction.isCompleted() || transaction.commit());
  await transaction.raw('LOCK TABLE ??', [tableName]);
  return transaction;
}

function waitForBlockedQueries({ database }, expectedCount) {
  return waitUntil(async () => {
    const queries = await database('pg_stat_activity').whereRaw(
      "datname = current_database() AND wait_event = 'relation'",
    );
    return queries.length >= expectedCount;
  });
}

const waitUntilRefusing = ({ url }) =>
  waitUntil(() =>
    fetch(`${url}/health/live`).then(
      () => false,
      error => error.cause?.code === 'ECONNREFUSED',
    ),
  );

it('finishes the requests in flight, and closes their keep-alive connections', async () => {
  const deployment = await createDeployment();
  const instance = await startInstance(deployment.settings);
  const agent = new Agent({ keepAlive: true });
  const lock = await lockTable(deployment, 'news_items');
  const responses = Promise.all(
    Array.from({ length: 5 }, () => instance.api.get('/news').agent(agent)),
  );
  await waitForBlockedQueries(deployment, 5);

  const exited = instance.stop();
  await waitUntilRefusing(instance);
  await lock.commit();

  expect((await responses).map(({ status }) => status)).toEqual(
    Array(5).fill(200),
  );
  expect(await exited).toBe(0);
});

it('finishes the job in progress', async () => {
  const deployment = await createDeployment();
  const { payerEmail } = await createDonation(deployment);
  const lock = await lockTable(deployment, 'foundation_settings');
  const instance = await startInstance(deployment.settings);
  await waitForBlockedQueries(deployment, 1);

  const exited = instance.stop();
  await waitUntilRefusing(instance);
  await lock.commit();

  expect(await exited).toBe(0);
  expect(listMailRecipients(deployment)).toEqual([payerEmail]);
  expect(await selectJobs(deployment, 'sendReceiptMail')).toEqual([]);
});

it('closes sockets so that their clients reconnect', async () => {
  const deployment = await createDeployment();
  const instance = await startInstance(deployment.settings);
  const socket = await connectUser(instance, await createUser(deployment));
  const disconnected = waitForEvent(socket, 'disconnect');

  await expectCleanExit(instance);

  expect(await disconnected).toBe('transport close');
});

it('exits normally during a database outage', async () => {
  const instance = await startProxiedInstance(
    await createDeployment(),
    'DATABASE_URL',
  );
  instance.proxy.cutConnections();
  await instance.api.get('/health/ready').expect(503);

  await expectCleanExit(instance);
});
