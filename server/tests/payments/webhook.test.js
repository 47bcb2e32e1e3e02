import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { generateWebhookSecret } from '../../dev/fakeProvider/checkoutSessions.js';
import { addToInstant } from '../../src/lib/dates.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  fetchDonationTotals,
  fetchPayment,
  fetchWallEntries,
  listPaymentEvents,
  startCheckout,
} from './paymentClient.js';

const server = useTestServer();
let checkout;

beforeEach(async () => {
  checkout = await startCheckout(server, { amountMinor: 10_000 });
});

const updateSession = changes =>
  server.fakeProvider.updateSession(checkout.paymentId, changes);
const sendWebhook = options =>
  server.fakeProvider.sendWebhook(checkout.paymentId, options);

async function reportStatus(status, changes) {
  updateSession({ status, ...changes });
  expect(await sendWebhook()).toBe(204);
}

describe('a success', () => {
  it('applies once when delivered 10 times in parallel, then under a new event id', async () => {
    updateSession({ status: 'succeeded' });
    const httpStatuses = await Promise.all(
      Array.from({ length: 10 }, () => sendWebhook({ eventId: 'event-1' })),
    );
    httpStatuses.push(await sendWebhook({ eventId: 'event-2' }));
    await server.runJobs();

    expect(httpStatuses).toEqual(Array(11).fill(204));
    expect(await fetchWallEntries(server)).toHaveLength(1);
    expect(await fetchDonationTotals(server)).toEqual({
      eurMinor: 10_000,
      donationCount: 1,
    });
    expect((await fetchPayment(server, checkout)).receiptNumber).toMatch(
      /^R-\d{4}-000001$/,
    );
    expect(server.sentMail).toHaveLength(1);
  });

  it('takes its dates from the provider', async () => {
    await reportStatus('succeeded', { paidAt: '2025-12-31T23:30:00-00:00' });
    expect(await fetchPayment(server, checkout)).toMatchObject({
      paidAt: '2025-12-31T23:30:00.000Z',
      receiptNumber: 'R-2025-000001',
    });
  });

  it('is applied when the providerRef was never stored', async () => {
    await server.database('payments').update({ providerRef: null });
    await reportStatus('succeeded');
    expect(await server.database('payments').first()).toMatchObject({
      status: 'succeeded',
      providerRef: server.fakeProvider.getSession(checkout.paymentId)
        .providerRef,
    });
  });
});

describe('the order of reports', () => {
  it.each([
    ['failed', 'succeeded', 'succeeded', 10_000],
    ['succeeded', 'failed', 'succeeded', 10_000],
    ['refunded', 'succeeded', 'refunded', 0],
    ['succeeded', 'refunded', 'refunded', 0],
    ['failed', 'pending', 'failed', 0],
  ])('turns %s, then %s into %s', async (first, second, status, eurMinor) => {
    await reportStatus(first);
    await reportStatus(second);
    expect(await fetchPayment(server, checkout)).toMatchObject({ status });
    expect(await fetchDonationTotals(server)).toMatchObject({ eurMinor });
  });
});

describe('a refund', () => {
  it('before the first webhook leaves the payment uncounted and without a receipt', async () => {
    await reportStatus('refunded', { refundedMinor: 10_000 });
    await server.runJobs();
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'refunded',
      receiptNumber: null,
    });
    expect(await server.database('donation_totals')).toEqual([]);
    expect(await fetchWallEntries(server)).toEqual([]);
    expect(server.sentMail).toEqual([]);
  });

  it('of 90 EUR out of 100 counts 10 EUR and removes the wall entry', async () => {
    await reportStatus('succeeded');
    await server.fakeProvider.refund(checkout.paymentId, 9000);
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
      refundedMinor: 9000,
    });
    expect(await fetchDonationTotals(server)).toEqual({
      eurMinor: 1000,
      donationCount: 1,
    });
    expect(await fetchWallEntries(server)).toEqual([]);
  });

  it('is its own dated event', async () => {
    server.clock.set('2027-01-10T10:00:00Z');
    await reportStatus('succeeded');
    server.clock.set('2027-02-01T10:00:00Z');
    await server.fakeProvider.refund(checkout.paymentId, 9000);
    server.clock.set('2027-03-01T10:00:00Z');
    await server.fakeProvider.refund(checkout.paymentId, 1000);
    expect(await listPaymentEvents(server, checkout.paymentId)).toMatchObject([
      {
        type: 'paid',
        amountMinor: 10_000,
        occurredAt: new Date('2027-01-10T10:00:00Z'),
      },
      {
        type: 'refunded',
        amountMinor: 9000,
        occurredAt: new Date('2027-02-01T10:00:00Z'),
      },
      {
        type: 'refunded',
        amountMinor: 1000,
        occurredAt: new Date('2027-03-01T10:00:00Z'),
      },
    ]);
  });

  it('requested twice under one refundId is made once', async () => {
    await reportStatus('succeeded');
    const { providerRef } = server.fakeProvider.getSession(checkout.paymentId);
    const refund = { refundId: randomUUID(), amountMinor: 4000 };
    await server.context.paymentProvider.refundPayment(providerRef, refund);
    await server.context.paymentProvider.refundPayment(providerRef, refund);
    expect(await fetchPayment(server, checkout)).toMatchObject({
      refundedMinor: 4000,
    });
  });
});

describe('a webhook that changes nothing', () => {
  beforeEach(() => updateSession({ status: 'succeeded' }));

  it.each([
    ['a bad signature', 400, () => ({ secret: generateWebhookSecret() })],
    [
      'a timestamp 6 minutes old',
      400,
      () => ({ timestamp: addToInstant(new Date(), { minutes: -6 }) }),
    ],
    ['another event type', 204, () => ({ event: { type: 'payout.created' } })],
    [
      'an unknown payment',
      204,
      () => ({
        event: {
          type: 'payment.updated',
          data: { paymentId: 'unknown', providerRef: 'unknown' },
        },
      }),
    ],
  ])('with %s gets %i', async (_, httpStatus, buildOptions) => {
    expect(await sendWebhook(buildOptions())).toBe(httpStatus);
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'pending',
    });
  });

  it('with no signature gets 400', async () => {
    const response = await server.api
      .post('/webhooks/payments')
      .send({ type: 'payment.updated' });
    expect(response.body.code).toBe('invalid_signature');
  });

  it('during a provider outage gets 503, so that it is delivered again', async () => {
    server.fakeProvider.apiState.isAvailable = false;
    expect(await sendWebhook()).toBe(503);
  });
});

describe('a report that differs from the payment', () => {
  it.each([
    { amountMinor: 100 },
    { currency: 'XOF' },
    { paymentId: 'another' },
    { refundedMinor: 10_001 },
  ])('by %j is not settled, and goes to review', async changes => {
    await reportStatus('succeeded', changes);
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'pending',
      underReview: true,
    });
    expect(await fetchDonationTotals(server)).toMatchObject({ eurMinor: 0 });
  });

  it('asks for one review when repeated', async () => {
    await reportStatus('succeeded', { amountMinor: 100 });
    await sendWebhook();
    expect(await listPaymentEvents(server, checkout.paymentId)).toMatchObject([
      { type: 'review_required', reviewReason: 'provider_mismatch' },
    ]);
  });

  it('is settled once the provider corrects it', async () => {
    await reportStatus('succeeded', { amountMinor: 100 });
    await reportStatus('succeeded', { amountMinor: 10_000 });
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
      underReview: false,
    });
  });
});
