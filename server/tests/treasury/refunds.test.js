import { describe, expect, it } from 'vitest';
import {
  approveCheckout,
  setProviderAvailability,
} from '../fixtures/payments.js';
import { createTransfer } from '../fixtures/treasury.js';
import { createUser } from '../fixtures/users.js';
import {
  fetchDonationTotals,
  startCheckout,
} from '../payments/paymentClient.js';
import { TODAY, useTreasury } from './useTreasury.js';

const { server, postAction, postCash, fetchStaffBody, findUser } =
  useTreasury();

describe('a refund through the provider', () => {
  async function payByCard() {
    const { paymentId } = await startCheckout(server);
    await approveCheckout(server, paymentId);
    return paymentId;
  }

  it('returns the money once for concurrent requests', async () => {
    const paymentId = await payByCard();
    await Promise.all([1, 2].map(() => postAction(paymentId, 'refund')));

    expect(server.fakeProvider.getSession(paymentId).refundedMinor).toBe(
      10_000,
    );
    expect((await fetchStaffBody(`payments/${paymentId}`)).status).toBe(
      'refunded',
    );
    expect(await fetchDonationTotals(server)).toEqual({
      eurMinor: 0,
      donationCount: 0,
    });
  });

  it('returns only what an unreported partial refund left', async () => {
    const paymentId = await payByCard();
    server.fakeProvider.updateSession(paymentId, { refundedMinor: 9000 });
    const { body } = await postAction(paymentId, 'refund').expect(200);

    expect(
      body.events.map(({ type, amountMinor }) => [type, amountMinor]),
    ).toEqual([
      ['paid', 10_000],
      ['refunded', 9000],
      ['refund_requested', 1000],
      ['refunded', 1000],
    ]);
  });

  it('changes nothing while the provider is down', async () => {
    const paymentId = await payByCard();
    setProviderAvailability(server, false);
    await postAction(paymentId, 'refund').expect(503);
    expect((await fetchStaffBody(`payments/${paymentId}`)).status).toBe(
      'succeeded',
    );
  });
});

describe('a recorded refund', () => {
  it('has its own date, and is audited', async () => {
    const { id } = (await postCash({ date: '2027-03-01' })).body;
    const { body } = await postAction(id, 'refund', {
      date: '2027-04-02',
    }).expect(200);

    expect(body.events.at(-1)).toMatchObject({
      type: 'refunded',
      occurredAt: '2027-04-02T12:00:00.000Z',
    });
    expect(
      await server
        .database('audit_events')
        .where({ action: 'refund', resourceId: id }),
    ).toHaveLength(1);
  });

  it('cannot precede the payment', async () => {
    const { id } = (await postCash()).body;
    const { body } = await postAction(id, 'refund', {
      date: '2027-05-19',
    }).expect(422);
    expect(body.fieldErrors).toEqual({ date: 'date_before_payment' });
  });

  it.each(['pending', 'failed', 'refunded'])(
    'is refused for a %s payment',
    async status => {
      const { id } = await createTransfer(server, { status });
      await postAction(id, 'refund').expect(409);
    },
  );
});

describe('an underpaid membership', () => {
  async function receiveUnderpayment() {
    const user = await createUser(server);
    const { id } = await createTransfer(server, {
      kind: 'membership',
      userId: user.id,
    });
    return (
      await postAction(id, 'receive', {
        date: TODAY,
        amountMinor: 2900,
      }).expect(200)
    ).body;
  }

  it('waits in the review list, with no membership', async () => {
    await postCash();
    const { id, userId } = await receiveUnderpayment();

    expect(
      (await fetchStaffBody('payments', { underReview: true })).items,
    ).toMatchObject([{ id, reviewReason: 'underpaid' }]);
    expect((await fetchStaffBody('payments/tasks')).reviewCount).toBe(1);
    expect((await findUser(userId)).memberNumber).toBeNull();
  });

  it.each([
    ['review', { resolution: 'grant' }, '2028-05-20'],
    ['review', { resolution: 'dismiss' }, null],
    ['refund', {}, null],
  ])('leaves the list after %s %j', async (action, body, expectedEndDate) => {
    const { id, userId } = await receiveUnderpayment();
    await postAction(id, action, body).expect(200);

    expect((await fetchStaffBody('payments/tasks')).reviewCount).toBe(0);
    expect((await findUser(userId)).membershipEndDate).toBe(expectedEndDate);
    await postAction(id, 'review', { resolution: 'grant' }).expect(409);
  });

  it('cannot be granted once the account is erased', async () => {
    const { id, userId } = await receiveUnderpayment();
    await server.database('users').where({ id: userId }).delete();
    const { body } = await postAction(id, 'review', {
      resolution: 'grant',
    }).expect(409);
    expect(body.code).toBe('membership_not_grantable');
  });
});
