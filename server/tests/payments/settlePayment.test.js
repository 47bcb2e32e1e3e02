import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateNextState } from '../../src/payments/transitions.js';
import {
  applySettlement,
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { fetchDonationTotals, listPaymentEvents } from './paymentClient.js';

const server = useTestServer({
  settings: { FOUNDATION_TIME_ZONE: 'Africa/Porto-Novo' },
});

async function getMembershipEndDate(userId) {
  const user = await server.database('users').where({ id: userId }).first();
  return user.membershipEndDate;
}

describe('receipt numbers', () => {
  it('have no gap or duplicate under concurrency', async () => {
    const payments = await Promise.all(
      Array.from({ length: 9 }, () =>
        createDonation(server, { paidAt: '2027-05-01' }),
      ),
    );
    expect(payments.map(payment => payment.receiptNumber).sort()).toEqual(
      Array.from({ length: 9 }, (_, index) => `R-2027-00000${index + 1}`),
    );
  });

  it('restart with the year of the foundation time zone', async () => {
    const december = await createDonation(server, {
      paidAt: '2027-12-31T22:59:00Z',
    });
    const january = await createDonation(server, {
      paidAt: '2027-12-31T23:00:00Z',
    });
    expect([december.receiptNumber, january.receiptNumber]).toEqual([
      'R-2027-000001',
      'R-2028-000001',
    ]);
  });

  it('gain a digit when they run out', async () => {
    await server
      .database('yearly_counters')
      .insert({ name: 'receipt', year: 2027, lastValue: 999_999 });
    const payment = await createDonation(server, { paidAt: '2027-05-01' });
    expect(payment.receiptNumber).toBe('R-2027-1000000');
  });
});

describe('a received amount', () => {
  it('replaces the amount of a donation', async () => {
    const { id: paymentId } = await createDonation(server, {
      status: 'pending',
    });
    await applySettlement(server, {
      paymentId,
      status: 'succeeded',
      receivedMinor: 2400,
    });
    expect(await fetchDonationTotals(server)).toMatchObject({ eurMinor: 2400 });
  });

  it('below the price sends a membership to review, ungranted', async () => {
    const { id: userId } = await createUser(server);
    const { id: paymentId } = await createMembershipPayment(server, {
      userId,
      status: 'pending',
    });
    const payment = await applySettlement(server, {
      paymentId,
      status: 'succeeded',
      receivedMinor: 2900,
    });
    expect(payment).toMatchObject({
      status: 'succeeded',
      reviewReason: 'underpaid',
    });
    expect(await getMembershipEndDate(userId)).toBeNull();
  });
});

describe('a membership payment', () => {
  it('grants the membership and adds nothing to donation totals', async () => {
    const { id: userId } = await createUser(server);
    await createMembershipPayment(server, { userId, paidAt: '2027-05-20' });
    expect(await getMembershipEndDate(userId)).toBe('2028-05-20');
    expect(await fetchDonationTotals(server)).toEqual({
      eurMinor: 0,
      donationCount: 0,
    });
  });

  it.each([
    [1000, '2028-05-20'],
    [3000, null],
  ])('with %i of 3000 refunded ends on %s', async (refundedMinor, endDate) => {
    const { id: userId } = await createUser(server);
    const { id: paymentId } = await createMembershipPayment(server, {
      userId,
      paidAt: '2027-05-20',
    });
    await applySettlement(server, {
      paymentId,
      status: 'succeeded',
      refundedMinor,
    });
    expect(await getMembershipEndDate(userId)).toBe(endDate);
  });

  it('leaves review when it is refunded', async () => {
    const payment = await createMembershipPayment(server, {
      status: 'refunded',
    });
    const events = await listPaymentEvents(server, payment.id);
    expect(payment.reviewReason).toBeNull();
    expect(events.map(event => event.type)).toEqual([
      'paid',
      'review_required',
      'refunded',
      'review_resolved',
    ]);
  });
});

describe('payment_events', () => {
  it.each([
    ['an update', query => query.update({ amountMinor: 1 })],
    ['a deletion', query => query.delete()],
  ])('refuses %s', async (_, changeEvents) => {
    await createDonation(server);
    await expect(
      changeEvents(server.database('payment_events')),
    ).rejects.toThrow('append-only');
  });
});

describe('calculateNextState', () => {
  const pendingPayment = {
    status: 'pending',
    amountMinor: 100,
    refundedMinor: 0,
  };
  const settlementArbitrary = fc.record({
    status: fc.constantFrom('pending', 'failed', 'succeeded', 'refunded'),
    refundedMinor: fc.constantFrom(0, 1, 50, 99, 100),
  });
  const applyAll = settlements =>
    settlements.reduce(calculateNextState, pendingPayment);

  it('gives the same state when settlements are reordered and repeated', () => {
    fc.assert(
      fc.property(fc.array(settlementArbitrary), settlements => {
        expect(applyAll([...settlements.toReversed(), ...settlements])).toEqual(
          applyAll(settlements),
        );
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});
