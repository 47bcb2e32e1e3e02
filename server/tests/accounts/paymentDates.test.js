import { expect, test } from 'vitest';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('the history follows paidAt, also for a payment recorded later', async () => {
  const { id: userId, headers } = await createUser(server);
  const january = await createDonation(server, {
    userId,
    paidAt: '2027-01-05',
  });
  const december = await createDonation(server, {
    userId,
    paidAt: '2026-12-20',
    createdAt: new Date('2027-01-08'),
  });

  const { body } = await server.api.get('/me/payments').set(headers);

  expect(body.items.map(item => item.id)).toEqual([january.id, december.id]);
});
