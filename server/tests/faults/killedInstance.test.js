import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { getStandardPlan } from '../fixtures/memberships.js';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import {
  buildDonationRequest,
  fetchDonationTotals,
} from '../payments/paymentClient.js';
import { selectJobs } from '../support/jobs.js';
import { SEED } from '../support/properties.js';
import { mapConcurrently, waitUntil } from './support/concurrency.js';
import {
  createDeployment,
  expectCleanExit,
  listMailRecipients,
  startInstance,
  waitForRunningJob,
} from './support/deployment.js';
import {
  buildClientHeaders,
  deliverWebhook,
  fetchRaisedMinor,
  startCheckoutWithRetries,
} from './support/payments.js';
import { startTcpProxy } from './support/tcpProxy.js';

const DONATION_COUNT = 1000;
const MEMBER_COUNT = 40;
const CONCURRENCY = 12;

const shuffleItems = items =>
  fc.sample(fc.shuffledSubarray(items, { minLength: items.length }), {
    seed: SEED,
    numRuns: 1,
  })[0];

function buildDonations(projectId) {
  return fc
    .sample(fc.integer({ min: 100, max: 50_000 }), {
      seed: SEED,
      numRuns: DONATION_COUNT,
    })
    .map((amountMinor, index) => ({
      body: buildDonationRequest({ projectId, amountMinor }),
      headers: buildClientHeaders(index),
    }));
}

/** Each new member pays twice, so that two payments compete for one member number. */
async function buildMembershipPayments(deployment) {
  const { id: planId } = await getStandardPlan(deployment);
  const users = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => createUser(deployment)),
  );
  const body = { kind: 'membership', method: 'card', currency: 'EUR', planId };
  return [...users, ...users].map(({ headers }) => ({ body, headers }));
}

async function startCluster(settings) {
  const instances = await Promise.all([
    startInstance(settings),
    startInstance(settings),
  ]);
  let requestCount = 0;
  return {
    instances,
    selectInstance: () => instances[requestCount++ % instances.length],
    async killAndRestart() {
      await instances[0].stop('SIGKILL');
      instances[0] = await startInstance(instances[0].settings);
    },
  };
}

/** Sends every item, and kills one instance halfway through. */
function sendAcrossKill(cluster, items, sendItem) {
  return mapConcurrently(items, CONCURRENCY, async (item, index) => {
    if (index === Math.floor(items.length / 2)) {
      await cluster.killAndRestart();
    }
    return sendItem(item);
  });
}

async function expectConsecutiveNumbers(query, column, expectedCount) {
  const numbers = await query.pluck(column);
  expect(
    numbers
      .map(number => Number(number?.split('-')[2]))
      .sort((first, second) => first - second),
  ).toEqual(Array.from({ length: expectedCount }, (_, index) => index + 1));
}

it('counts 1,000 donations exactly across two instances, repeated webhooks and SIGKILL', async () => {
  const deployment = await createDeployment();
  const { database, fakeProvider } = deployment;
  const project = await createProject(deployment);
  const donations = buildDonations(project.id);
  const requests = shuffleItems([
    ...donations,
    ...(await buildMembershipPayments(deployment)),
  ]);
  // A silent SMTP server keeps every receipt in the queue, where it is counted.
  const smtpProxy = await startTcpProxy(deployment.settings.SMTP_URL);
  smtpProxy.dropTraffic();
  const cluster = await startCluster({
    ...deployment.settings,
    SMTP_URL: smtpProxy.url,
  });
  const { selectInstance } = cluster;

  const paymentIds = await sendAcrossKill(cluster, requests, request =>
    startCheckoutWithRetries(selectInstance, request),
  );
  paymentIds.forEach(paymentId =>
    fakeProvider.updateSession(paymentId, { status: 'succeeded' }),
  );
  const events = paymentIds.map(paymentId => ({
    paymentId,
    eventId: `event_${paymentId}`,
  }));
  await sendAcrossKill(cluster, shuffleItems([...events, ...events]), event =>
    deliverWebhook(deployment, selectInstance, event),
  );

  const expectedMinor = donations.reduce(
    (sum, { body }) => sum + body.amountMinor,
    0,
  );
  expect(await fetchRaisedMinor(selectInstance(), project.id)).toBe(
    expectedMinor,
  );
  expect(await fetchDonationTotals(selectInstance())).toEqual({
    eurMinor: expectedMinor,
    donationCount: DONATION_COUNT,
  });
  await expectConsecutiveNumbers(
    database('payments'),
    'receipt_number',
    requests.length,
  );
  await expectConsecutiveNumbers(
    database('users'),
    'member_number',
    MEMBER_COUNT,
  );
  expect(await database('membership_periods')).toHaveLength(2 * MEMBER_COUNT);
  expect(await selectJobs(deployment, 'sendReceiptMail')).toHaveLength(
    requests.length,
  );
  smtpProxy.cutConnections();
  await Promise.all(cluster.instances.map(expectCleanExit));
});

it('sends the mail that a killed instance had started to send', async () => {
  const deployment = await createDeployment();
  const smtpProxy = await startTcpProxy(deployment.settings.SMTP_URL);
  smtpProxy.dropTraffic();
  const killedInstance = await startInstance({
    ...deployment.settings,
    SMTP_URL: smtpProxy.url,
  });
  const { payerEmail } = await createDonation(deployment);
  await waitForRunningJob(deployment, 'sendReceiptMail');

  await killedInstance.stop('SIGKILL');
  // Replaces the wait for the heartbeat timeout, far below the queue's own 4 hours.
  await deployment.database.raw(`
    UPDATE worker_heartbeats SET seen_at = seen_at - interval '1 minute';
    UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute'`);
  await startInstance(deployment.settings);

  await waitUntil(() => deployment.mailCatcher.messages.length > 0);
  expect(listMailRecipients(deployment)).toEqual([payerEmail]);
});
