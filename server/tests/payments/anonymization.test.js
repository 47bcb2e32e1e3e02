import { describe, expect, it } from 'vitest';
import { anonymizePayments } from '../../src/payments/anonymization.js';
import { deleteAccount } from '../accounts/support.js';
import {
  applySettlement,
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  fetchPayment,
  fetchWallEntries,
  startCheckout,
} from './paymentClient.js';

const server = useTestServer();

const anonymizePayer = payer =>
  server.database.transaction(transaction =>
    anonymizePayments(transaction, payer),
  );

describe('anonymizePayments', () => {
  it('erases a guest, and keeps the amount, date and receipt number', async () => {
    const { paymentId } = await startCheckout(server, {
      publicMessage: 'From Fatou',
    });
    await server.fakeProvider.approve(paymentId);
    const { amountMinor, paidAt, receiptNumber } = await server
      .database('payments')
      .first();
    await anonymizePayer({ userId: null, email: 'fatou.ba@example.org' });
    expect(await server.database('payments').first()).toMatchObject({
      amountMinor,
      paidAt,
      receiptNumber,
      payerName: null,
      payerEmail: null,
      idempotencyKeyHash: null,
      requestHash: null,
    });
    expect(await fetchWallEntries(server)).toMatchObject([
      { displayName: null, publicMessage: null },
    ]);
  });

  it('leaves other payers untouched', async () => {
    const user = await createUser(server);
    await createDonation(server, { payerName: 'Koffi Mensah' });
    await anonymizePayer({ userId: user.id, email: null });
    expect(await fetchWallEntries(server)).toMatchObject([
      { displayName: 'Koffi Mensah' },
    ]);
  });

  it('stops a receipt mail that is still queued', async () => {
    const payment = await createDonation(server);
    await anonymizePayer({ userId: null, email: payment.payerEmail });
    await server.runJobs();
    expect(server.sentMail).toEqual([]);
  });
});

describe('an unpaid payment', () => {
  it.each([
    ['pending', 89, 'Moussa Sow'],
    ['pending', 90, null],
    ['failed', 90, null],
    ['succeeded', 90, 'Moussa Sow'],
  ])(
    'that is %s has, after %i days, the payer %s',
    async (status, days, payerName) => {
      await createDonation(server, { status });
      server.clock.advance({ days });
      await server.runScheduledJob('purgeUnpaidPayerDetails');
      expect(await server.database('payments').first()).toMatchObject({
        payerName,
      });
    },
  );

  it('is recorded anonymously when the money arrives after the purge', async () => {
    const checkout = await startCheckout(server);
    server.clock.advance({ days: 91 });
    await server.runScheduledJob('purgeUnpaidPayerDetails');
    await server.fakeProvider.approve(checkout.paymentId);
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'succeeded',
    });
    expect(await fetchWallEntries(server)).toMatchObject([
      { displayName: null, amountMinor: 10_000 },
    ]);
  });
});

describe('a membership payment of a deleted account', () => {
  async function createPendingMembership() {
    const user = await createUser(server);
    const payment = await createMembershipPayment(server, {
      userId: user.id,
      status: 'pending',
    });
    return { user, settlement: { paymentId: payment.id, status: 'succeeded' } };
  }

  it('is recorded and goes to review', async () => {
    const { user, settlement } = await createPendingMembership();
    await deleteAccount(server, user).expect(204);
    expect(await applySettlement(server, settlement)).toMatchObject({
      status: 'succeeded',
      userId: null,
      reviewReason: 'payer_unknown',
    });
  });

  it('settles during the erasure without a deadlock', async () => {
    for (let round = 0; round < 10; round += 1) {
      const { user, settlement } = await createPendingMembership();
      await Promise.all([
        applySettlement(server, settlement),
        anonymizePayer({ userId: user.id, email: user.email }),
      ]);
    }
    expect(
      await server.database('payments').distinct('status', 'payerName'),
    ).toEqual([{ status: 'succeeded', payerName: null }]);
  });
});
