import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createStaffReply, createUserMessage } from '../fixtures/messaging.js';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { connectUser, waitForEvent } from '../messages/socketClient.js';
import {
  buildDonationRequest,
  postPayment,
} from '../payments/paymentClient.js';
import { retryUntilPassing, waitUntil } from './support/concurrency.js';
import {
  createDeployment,
  expectCleanExit,
  listMailRecipients,
  startInstance,
  startProxiedInstance,
  waitForRunningJob,
} from './support/deployment.js';
import { buildClientHeaders } from './support/payments.js';
import { startTcpProxy } from './support/tcpProxy.js';

// More than the size of the socket adapter's pool, so that a leak exhausts it.
const SOCKET_OUTAGE_COUNT = 6;
const LOAD_OUTAGE_COUNT = 3;
const RESPONSES_PER_PHASE = 40;

/** Sends reads and transactions without pause, and collects their `responses`. */
function startLoad(instance, { user, project }) {
  const responses = [];
  let isRunning = true;
  const senders = [
    () => instance.api.get('/home'),
    () => instance.api.get('/me').set(user.headers),
    () => instance.api.patch('/me').set(user.headers).send({ city: 'Thiès' }),
    () =>
      postPayment(
        instance,
        buildDonationRequest({ projectId: project.id }),
        buildClientHeaders(responses.length),
      ),
  ];
  const finished = Promise.all(
    [...senders, ...senders].map(async sendRequest => {
      while (isRunning) {
        responses.push(await sendRequest());
      }
    }),
  );
  return {
    waitForPhase(isExpectedStatus) {
      const startIndex = responses.length;
      return waitUntil(
        () =>
          responses
            .slice(startIndex)
            .filter(({ status }) => isExpectedStatus(status)).length >=
          RESPONSES_PER_PHASE,
      );
    },
    async stop() {
      isRunning = false;
      await finished;
      return responses;
    },
  };
}

function expectUnavailable(response) {
  expect(response).toMatchObject({
    status: 503,
    body: { code: 'service_unavailable' },
    headers: { 'retry-after': '5' },
  });
}

async function expectWorkerToRun(deployment) {
  const payerEmail = 'after.outage@example.org';
  await createDonation(deployment, { payerEmail });
  await retryUntilPassing(() =>
    expect(listMailRecipients(deployment)).toContain(payerEmail),
  );
}

it('answers 503 while connections are cut under load, and recovers without a restart', async () => {
  const deployment = await createDeployment();
  const instance = await startProxiedInstance(deployment, 'DATABASE_URL');
  const load = startLoad(instance, {
    user: await createUser(deployment),
    project: await createProject(deployment),
  });

  await load.waitForPhase(status => status < 300);
  for (let outageIndex = 0; outageIndex < LOAD_OUTAGE_COUNT; outageIndex += 1) {
    instance.proxy.cutConnections();
    await load.waitForPhase(status => status === 503);
    await instance.api.get('/health/live').expect(200);
    await instance.api.get('/health/ready').expect(503);
    instance.proxy.restoreTraffic();
    await load.waitForPhase(status => status < 300);
  }

  const responses = await load.stop();
  responses.filter(({ ok }) => !ok).forEach(expectUnavailable);
  const createdIds = responses.flatMap(({ body }) => body.paymentId ?? []);
  expect(
    await deployment.database('donations').whereIn('payment_id', createdIds),
  ).toHaveLength(createdIds.length);
  await expectWorkerToRun(deployment);
  await expectCleanExit(instance);
});

it('answers 503 when the database stops responding, and recovers after a failover', async () => {
  const deployment = await createDeployment();
  const instance = await startProxiedInstance(deployment, 'DATABASE_URL');
  await instance.api.get('/home').expect(200);

  instance.proxy.dropTraffic();
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => instance.api.get('/projects')),
  );
  instance.proxy.restoreTraffic();

  responses.forEach(expectUnavailable);
  await retryUntilPassing(() => instance.api.get('/home').expect(200));
  await expectWorkerToRun(deployment);
});

it('keeps running when the database is cut while a job runs', async () => {
  const deployment = await createDeployment();
  const smtpProxy = await startTcpProxy(deployment.settings.SMTP_URL);
  const databaseProxy = await startTcpProxy(deployment.settings.DATABASE_URL);
  smtpProxy.dropTraffic();
  const instance = await startInstance({
    ...deployment.settings,
    SMTP_URL: smtpProxy.url,
    DATABASE_URL: databaseProxy.url,
  });
  await createDonation(deployment);
  await waitForRunningJob(deployment, 'sendReceiptMail');

  databaseProxy.cutConnections();
  smtpProxy.cutConnections();
  await waitUntil(() =>
    instance.logLines.some(line => line.includes('Job worker failed')),
  );
  databaseProxy.restoreTraffic();
  smtpProxy.restoreTraffic();

  await expectWorkerToRun(deployment);
  await expectCleanExit(instance);
});

it('makes sockets reconnect after each outage, and relays events again', async () => {
  const deployment = await createDeployment();
  const instance = await startProxiedInstance(deployment, 'DATABASE_URL');
  const user = await createUser(deployment);

  for (
    let outageIndex = 0;
    outageIndex < SOCKET_OUTAGE_COUNT;
    outageIndex += 1
  ) {
    const socket = await retryUntilPassing(() => connectUser(instance, user));
    // A relayed event proves that the instance is subscribed.
    await waitUntil(async () => {
      await createUserMessage(deployment, user.id);
      return socket.events.length > 0;
    });
    const disconnected = waitForEvent(socket, 'disconnect');
    instance.proxy.cutConnections();
    instance.proxy.restoreTraffic();
    expect(await disconnected).toBe('transport close');
  }

  const socket = await connectUser(instance, user);
  await createStaffReply(deployment, user.id, { body: 'After the outage' });
  await retryUntilPassing(() =>
    expect(socket.events).toContainEqual([
      'message:new',
      expect.objectContaining({ body: 'After the outage' }),
    ]),
  );
  await expectCleanExit(instance);
});
