import { expect, test } from 'vitest';
import { createMember } from '../fixtures/memberships.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({
  settings: { FOUNDATION_TIME_ZONE: 'Africa/Nairobi' },
});

const getBody = async (path, user) =>
  (await server.api.get(path).set(user.headers).expect(200)).body;

test('a user who never joined has no membership and no card', async () => {
  const user = await createUser(server);

  expect(await getBody('/membership', user)).toMatchObject({
    status: 'none',
    endDate: null,
    daysRemaining: null,
    memberNumber: null,
  });
  await server.api.get('/membership/card').set(user.headers).expect(404);
});

test.each([
  [31, 'active'],
  [30, 'expiring'],
  [0, 'expiring'],
  [-1, 'expired'],
])('with %i days remaining the status is %s', async (daysRemaining, status) => {
  server.clock.set('2027-03-01T10:00:00Z');
  const member = await createMember(server, { daysRemaining });

  expect(await getBody('/membership', member)).toMatchObject({
    status,
    daysRemaining,
  });
});

test.each([
  ['expiringAt', '2027-06-09T21:00:00.000Z', 'active', 'expiring'],
  ['expiresAt', '2027-07-10T21:00:00.000Z', 'expiring', 'expired'],
])(
  'the status changes at the card’s %s, midnight in the foundation’s zone',
  async (field, instant, statusBefore, statusAfter) => {
    server.clock.set(new Date(instant) - 1);
    const member = await createMember(server, { endDate: '2027-07-10' });
    const card = await getBody('/membership/card', member);

    server.clock.set(instant);

    expect(card).toMatchObject({ [field]: instant, status: statusBefore });
    expect((await getBody('/membership', member)).status).toBe(statusAfter);
  },
);

test('a visitor sees both plans in euros, ending a year from today', async () => {
  server.clock.set('2027-01-10T10:00:00Z');

  const { body } = await server.api.get('/membership/plans').expect(200);

  const fields = { currency: 'EUR', endDateIfPaidToday: '2028-01-10' };
  expect(body.items).toMatchObject([
    { name: 'Standard annual', priceMinor: 3000, ...fields },
    { name: 'Reduced annual', priceMinor: 1000, ...fields },
  ]);
});

test('plans take limit and cursor like every list', async () => {
  const listPlans = query => server.api.get('/membership/plans').query(query);
  const { body: firstPage } = await listPlans({ limit: 1 });

  const { body } = await listPlans({ limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ name: 'Standard annual' }]);
  expect(body).toMatchObject({
    items: [{ name: 'Reduced annual' }],
    nextCursor: null,
  });
});

test('plans follow the requested currency and language', async () => {
  const { body } = await server.api
    .get('/membership/plans?currency=XOF')
    .set('Accept-Language', 'fr');

  expect(body.items).toMatchObject([
    { name: 'Annuelle standard', priceMinor: 20000, currency: 'XOF' },
    { priceMinor: 6500, currency: 'XOF' },
  ]);
});

test('a member sees the end date that a renewal would give', async () => {
  server.clock.set('2027-06-20T10:00:00Z');
  const member = await createMember(server, { endDate: '2027-07-10' });

  const { items } = await getBody('/membership/plans', member);

  expect(items[0].endDateIfPaidToday).toBe('2028-07-10');
});
