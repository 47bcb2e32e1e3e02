import { expect, test } from 'vitest';
import { eraseUser } from '../../src/erasure/service.js';
import { reserveMemberNumbers } from '../../src/memberships/memberNumbers.js';
import { createMembershipPayment } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const reserveNumbers = (...memberNumbers) =>
  reserveMemberNumbers(server.database, memberNumbers);

async function joinInYear(year) {
  const { id } = await createUser(server);
  await createMembershipPayment(server, {
    userId: id,
    paidAt: `${year}-06-01T10:00:00Z`,
  });
  return server.database('users').where({ id }).first();
}

test('the number of a deleted account is never issued or imported again', async () => {
  await reserveNumbers('M-2027-00006');
  const member = await joinInYear(2027);

  await eraseUser(server.context, member.id);

  expect(member.memberNumber).toBe('M-2027-00007');
  expect((await joinInYear(2027)).memberNumber).toBe('M-2027-00008');
  expect(await reserveNumbers('M-2027-00007')).toEqual([]);
});

test('importing a lower number does not move the counter back', async () => {
  await reserveNumbers('M-2027-00040');

  expect(await reserveNumbers('M-2027-00002')).toEqual(['M-2027-00002']);
  expect((await joinInYear(2027)).memberNumber).toBe('M-2027-00041');
});

test('the counter restarts each year', async () => {
  await joinInYear(2027);

  expect((await joinInYear(2028)).memberNumber).toBe('M-2028-00001');
});

test('the number gains a digit after 99999', async () => {
  await reserveNumbers('M-2027-99999');

  expect((await joinInYear(2027)).memberNumber).toBe('M-2027-100000');
});

test('members who join in parallel get consecutive numbers', async () => {
  const members = await Promise.all([2027, 2027, 2027].map(joinInYear));

  expect(members.map(member => member.memberNumber).sort()).toEqual([
    'M-2027-00001',
    'M-2027-00002',
    'M-2027-00003',
  ]);
});
