import { describe, expect, it } from 'vitest';
import { createDonation } from '../fixtures/payments.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  fetchDonationTotals,
  fetchPayment,
  startCheckout,
} from './paymentClient.js';

const server = useTestServer();

async function startUnnotifiedSuccess() {
  const checkout = await startCheckout(server);
  server.fakeProvider.updateSession(checkout.paymentId, {
    status: 'succeeded',
  });
  return checkout;
}

describe('reconcileRecentPayments', () => {
  it('settles a payment whose webhook never arrived', async () => {
    const checkout = await startUnnotifiedSuccess();
    await server.runScheduledJob('reconcileRecentPayments');
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
    });
  });

  it('continues past payments that fail, across batches', async () => {
    const checkout = await startUnnotifiedSuccess();
    server.clock.advance({ minutes: 1 });
    const unknownCheckouts = Array.from({ length: 205 }, (_, index) => ({
      kind: 'donation',
      method: 'card',
      amountMinor: 100,
      currency: 'EUR',
      language: 'en',
      providerRef: `unknown-${index}`,
      createdAt: server.clock.now(),
    }));
    await server.database('payments').insert(unknownCheckouts);
    await server.runScheduledJob('reconcileRecentPayments');
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
    });
  });

  it('does not ask about a payment that was never confirmed', async () => {
    await createDonation(server, { status: 'pending' });
    await server.runScheduledJob('reconcileRecentPayments');
    expect(server.fakeProvider.apiState.requestCount).toBe(0);
  });
});

describe('reconcileAllOpenPayments', () => {
  it('settles an old pending payment', async () => {
    const checkout = await startUnnotifiedSuccess();
    server.clock.advance({ days: 45 });
    await server.runScheduledJob('reconcileAllOpenPayments');
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
    });
  });

  it('finds the success of a failed payment', async () => {
    const checkout = await startCheckout(server);
    await server.fakeProvider.decline(checkout.paymentId);
    server.fakeProvider.updateSession(checkout.paymentId, {
      status: 'succeeded',
    });
    await server.runScheduledJob('reconcileAllOpenPayments');
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
    });
  });

  it.each([
    [29, 0],
    [31, 10_000],
  ])(
    '%i days after an unnotified refund leaves %i counted',
    async (days, eurMinor) => {
      const { paymentId } = await startCheckout(server);
      await server.fakeProvider.approve(paymentId);
      server.fakeProvider.updateSession(paymentId, {
        status: 'refunded',
        refundedMinor: 10_000,
      });
      server.clock.advance({ days });
      await server.runScheduledJob('reconcileAllOpenPayments');
      expect(await fetchDonationTotals(server)).toMatchObject({ eurMinor });
    },
  );
});
