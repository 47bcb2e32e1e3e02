import { expect, it } from 'vitest';
import { enqueueJob } from '../../src/lib/jobQueue.js';
import {
  buildDonationRequest,
  fetchPayment,
  postConfirmation,
  postPayment,
  startCheckout,
} from '../payments/paymentClient.js';
import { rescheduleJobs, selectJobs } from '../support/jobs.js';
import { waitUntil } from './support/concurrency.js';
import {
  createDeployment,
  expectCleanExit,
  listMailRecipients,
  startProxiedInstance,
} from './support/deployment.js';

const OUTAGES = [
  ['down', 'cutConnections'],
  ['too slow', 'dropTraffic'],
];

it.for(OUTAGES)(
  'settles a payment while SMTP is %s, and mails its receipt later',
  async ([, startOutage]) => {
    const deployment = await createDeployment();
    const instance = await startProxiedInstance(deployment, 'SMTP_URL');
    const checkout = await startCheckout(instance);

    instance.proxy[startOutage]();
    await deployment.fakeProvider.approve(checkout.paymentId);
    const failedJob = await waitUntil(() =>
      selectJobs(deployment, 'sendReceiptMail')
        .whereNotNull('last_error')
        .first(),
    );

    expect(await fetchPayment(instance, checkout)).toMatchObject({
      status: 'succeeded',
    });
    // With the queue's backoff, 25 attempts span about 4 days.
    expect(failedJob.maxAttempts).toBe(25);

    instance.proxy.cutConnections();
    instance.proxy.restoreTraffic();
    await rescheduleJobs(deployment);
    await waitUntil(
      async () => !(await selectJobs(deployment, 'sendReceiptMail').first()),
    );

    expect(listMailRecipients(deployment)).toEqual([
      buildDonationRequest().guestEmail,
    ]);
    await expectCleanExit(instance);
  },
);

it.for(OUTAGES)(
  'loses no payment while the provider is %s',
  async ([, startOutage]) => {
    const deployment = await createDeployment();
    const instance = await startProxiedInstance(
      deployment,
      'PAYMENT_PROVIDER_URL',
    );
    const paidCheckout = await startCheckout(instance);
    const { body: newIntent } = await postPayment(
      instance,
      buildDonationRequest(),
    ).expect(201);

    instance.proxy[startOutage]();
    const [confirmation, webhookStatus] = await Promise.all([
      postConfirmation(instance, newIntent),
      deployment.fakeProvider.approve(paidCheckout.paymentId),
      instance.api.get('/home').expect(200),
    ]);

    expect(confirmation.body.code).toBe('provider_unavailable');
    expect(webhookStatus).toBe(503);
    expect(await fetchPayment(instance, paidCheckout)).toMatchObject({
      status: 'pending',
    });

    instance.proxy.cutConnections();
    instance.proxy.restoreTraffic();
    await postConfirmation(instance, newIntent).expect(200);
    await enqueueJob(deployment.database, 'reconcileRecentPayments', {});
    await waitUntil(() => deployment.mailCatcher.messages.length > 0);

    expect(await fetchPayment(instance, paidCheckout)).toMatchObject({
      status: 'succeeded',
    });
    await expectCleanExit(instance);
  },
);
