import { expect, it } from 'vitest';
import { seedDatabase } from '../../dev/seed/index.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const listDistinctValues = (items, field) =>
  [...new Set(items.map(item => item[field]))].sort();

it('seeds every domain, status and currency, with real donations', async () => {
  await seedDatabase(server.context, { withContent: true });

  const { items } = (await server.api.get('/projects').expect(200)).body;
  expect(listDistinctValues(items, 'domain')).toHaveLength(7);
  expect(listDistinctValues(items, 'status')).toHaveLength(3);
  expect(listDistinctValues(items, 'currency')).toEqual(['EUR', 'XOF']);
  const { donationTotals } = (await server.api.get('/home')).body;
  expect(
    await server
      .database('payments')
      .where({ kind: 'donation', status: 'succeeded' }),
  ).toHaveLength(donationTotals.donationCount);
});

it('leaves no row behind when it fails midway', async () => {
  const failingClock = {
    now() {
      throw new Error('Clock failure');
    },
  };

  await expect(
    seedDatabase(
      { ...server.context, clock: failingClock },
      { withContent: true },
    ),
  ).rejects.toThrow('Clock failure');

  expect(await server.database('staff_users')).toEqual([]);
});
