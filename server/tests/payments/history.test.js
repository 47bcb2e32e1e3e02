import { beforeEach, describe, expect, it } from 'vitest';
import { sumUserDonationsThisYear } from '../../src/donations/totals.js';
import {
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  server.clock.set('2027-06-01');
  user = await createUser(server);
});

const createUserDonation = overrides =>
  createDonation(server, { userId: user.id, ...overrides });

async function fetchList(path, query = {}) {
  const response = await server.api
    .get(path)
    .query(query)
    .set(user.headers)
    .expect(200);
  return response.body;
}

describe('the payment history', () => {
  let donation;
  let membership;

  beforeEach(async () => {
    donation = await createUserDonation({
      status: 'failed',
      paidAt: '2027-01-01',
    });
    membership = await createMembershipPayment(server, {
      userId: user.id,
      paidAt: '2027-02-01',
    });
    await createDonation(server, { userId: (await createUser(server)).id });
  });

  it('pages through the own payments of every status, newest first', async () => {
    const firstPage = await fetchList('/me/payments', { limit: 1 });
    const lastPage = await fetchList('/me/payments', {
      cursor: firstPage.nextCursor,
    });
    expect(firstPage.items).toMatchObject([{ id: membership.id }]);
    expect(lastPage).toMatchObject({
      items: [{ id: donation.id, status: 'failed' }],
      nextCursor: null,
    });
  });

  it('filters by kind', async () => {
    const { items } = await fetchList('/me/payments', { kind: 'membership' });
    expect(items).toMatchObject([
      { id: membership.id, planName: 'Standard annual' },
    ]);
  });

  it('lists donations with their payment id', async () => {
    const { items } = await fetchList('/me/donations');
    expect(items).toMatchObject([
      { id: donation.donationId, paymentId: donation.id },
    ]);
  });
});

describe('sumUserDonationsThisYear', () => {
  it('sums each currency apart, net of refunds', async () => {
    await createUserDonation({ amountMinor: 2500 });
    await createUserDonation({ amountMinor: 10_000, refundedMinor: 9000 });
    await createUserDonation({ amountMinor: 5000, currency: 'XOF' });
    expect(await sumUserDonationsThisYear(server.context, user.id)).toEqual([
      { currency: 'EUR', amountMinor: 3500 },
      { currency: 'XOF', amountMinor: 5000 },
    ]);
  });

  it('leaves out unpaid donations, last year and memberships', async () => {
    await createUserDonation({ status: 'pending' });
    await createUserDonation({ status: 'refunded' });
    await createUserDonation({ paidAt: '2026-12-31T23:59:59Z' });
    await createMembershipPayment(server, { userId: user.id });
    expect(await sumUserDonationsThisYear(server.context, user.id)).toEqual([]);
  });
});
