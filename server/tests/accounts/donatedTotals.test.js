import { expect, test } from 'vitest';
import {
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { getProfile } from './support.js';

const server = useTestServer();

test('the profile sums this year’s donations per currency, net of refunds', async () => {
  server.clock.set('2027-06-01T10:00:00Z');
  const user = await createUser(server);
  const userId = user.id;
  for (const fields of [
    { amountMinor: 2500 },
    { amountMinor: 10_000, refundedMinor: 9000 },
    { amountMinor: 5000, currency: 'XOF' },
    { status: 'pending' },
    { status: 'refunded' },
    { paidAt: '2026-12-31T23:59:00Z' },
  ]) {
    await createDonation(server, { userId, ...fields });
  }
  await createMembershipPayment(server, { userId });

  const { body } = await getProfile(server, user);

  expect(body.donatedThisYear).toEqual({
    year: 2027,
    totals: [
      { currency: 'EUR', amountMinor: 3500 },
      { currency: 'XOF', amountMinor: 5000 },
    ],
  });
});

test('a guest donation is not attached to the account of its address', async () => {
  const user = await createUser(server);
  await createDonation(server, { payerEmail: user.email });

  const profile = await getProfile(server, user);
  const donations = await server.api.get('/me/donations').set(user.headers);

  expect(profile.body.donatedThisYear.totals).toEqual([]);
  expect(donations.body.items).toEqual([]);
});
