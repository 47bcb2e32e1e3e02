import { expect, test } from 'vitest';
import { createMember } from '../fixtures/memberships.js';
import {
  applySettlement,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({
  settings: { FOUNDATION_TIME_ZONE: 'Africa/Nairobi' },
});

const payMembership = (user, paidAt, overrides) =>
  createMembershipPayment(server, { userId: user.id, paidAt, ...overrides });

const refundPayment = payment =>
  applySettlement(server, { paymentId: payment.id, status: 'refunded' });

const getMembership = async user =>
  (await server.api.get('/membership').set(user.headers).expect(200)).body;

test('joining gives a member number and a year from the payment’s date', async () => {
  server.clock.set('2027-01-12T10:00:00Z');
  const user = await createUser(server);

  const payment = await payMembership(user, '2027-01-10T10:00:00Z');

  expect(await getMembership(user)).toEqual({
    status: 'active',
    startDate: '2027-01-10',
    endDate: '2028-01-10',
    daysRemaining: 363,
    memberNumber: 'M-2027-00001',
    planId: payment.planId,
  });
});

test('the date and the number’s year are those of the foundation’s zone', async () => {
  const user = await createUser(server);

  await payMembership(user, '2027-12-31T22:00:00Z');

  expect(await getMembership(user)).toMatchObject({
    startDate: '2028-01-01',
    memberNumber: 'M-2028-00001',
  });
});

test.each([
  '2027-06-20T00:01+03:00',
  '2027-06-20T23:59+03:00',
  '2027-07-10T23:59+03:00',
])('renewing at %s extends 2027-07-10 to 2028-07-10', async paidAt => {
  const member = await createMember(server, { endDate: '2027-07-10' });

  await payMembership(member, paidAt);

  expect(await getMembership(member)).toMatchObject({
    startDate: '2026-07-10',
    endDate: '2028-07-10',
  });
});

test('an expired membership restarts on the payment’s date, with its number', async () => {
  const member = await createMember(server, { endDate: '2025-03-01' });

  await payMembership(member, '2027-05-20T10:00:00Z');

  expect(await getMembership(member)).toMatchObject({
    startDate: '2027-05-20',
    endDate: '2028-05-20',
    memberNumber: member.memberNumber,
  });
});

test('joining on 29 February ends on 28 February', async () => {
  const user = await createUser(server);

  await payMembership(user, '2028-02-29T10:00:00Z');

  expect((await getMembership(user)).endDate).toBe('2029-02-28');
});

test('two renewals that succeed at the same moment give 24 months', async () => {
  const member = await createMember(server, { endDate: '2027-07-10' });
  const paidAt = '2027-06-20T10:00:00Z';

  await Promise.all([
    payMembership(member, paidAt),
    payMembership(member, paidAt),
  ]);

  expect((await getMembership(member)).endDate).toBe('2029-07-10');
});

test('an unpaid membership gives no dates and no number', async () => {
  const user = await createUser(server);

  await payMembership(user, '2027-06-20T10:00:00Z', { status: 'failed' });

  expect(await getMembership(user)).toMatchObject({
    status: 'none',
    memberNumber: null,
  });
});

test('a refunded renewal restores the previous end date, and the number stays', async () => {
  const member = await createMember(server, { endDate: '2027-07-10' });

  await refundPayment(await payMembership(member, '2027-06-20T10:00:00Z'));

  expect(await getMembership(member)).toMatchObject({
    endDate: '2027-07-10',
    memberNumber: member.memberNumber,
  });
});

test('refunding an earlier payment moves the later period forward', async () => {
  const user = await createUser(server);
  const firstPayment = await payMembership(user, '2027-01-10T10:00:00Z');
  await payMembership(user, '2027-01-11T10:00:00Z');

  await refundPayment(firstPayment);

  expect(await getMembership(user)).toMatchObject({
    startDate: '2027-01-11',
    endDate: '2028-01-11',
  });
});

test('refunding the only payment withdraws the card, and the number stays', async () => {
  const user = await createUser(server);

  await refundPayment(await payMembership(user, '2027-01-10T10:00:00Z'));

  expect(await getMembership(user)).toMatchObject({
    status: 'none',
    memberNumber: 'M-2027-00001',
  });
  await server.api.get('/membership/card').set(user.headers).expect(404);
});
