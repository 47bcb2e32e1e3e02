import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { createExpense } from '../fixtures/treasury.js';
import { TODAY, useTreasury } from './useTreasury.js';

const { server, staff } = useTreasury();

const fetchBody = async (path, query = {}) =>
  (await server.api.get(path).query(query).expect(200)).body;

it('shows what a project raised, spent and has left, in its currency', async () => {
  const { id: projectId } = await createProject(server, { currency: 'EUR' });
  await createDonation(server, { projectId, amountMinor: 100_000 });
  await createExpense(server, {
    projectId,
    category: 'transport',
    amountMinor: 100_000,
    currency: 'XOF',
  });
  await createExpense(server, { projectId, amountMinor: 25_000 });
  await createExpense(server);

  expect(await fetchBody('/expenses/summary', { projectId })).toEqual({
    currency: 'EUR',
    raisedMinor: 100_000,
    spentMinor: 40_245,
    remainingMinor: 59_755,
    categories: [
      { category: 'works', amountMinor: 25_000 },
      { category: 'transport', amountMinor: 15_245 },
    ],
  });
});

it('rounds once, with categories that add up to the total', async () => {
  for (const category of ['works', 'people', 'other']) {
    await createExpense(server, {
      category,
      amountMinor: 1000,
      currency: 'XOF',
    });
  }
  const { spentMinor, remainingMinor, categories } =
    await fetchBody('/expenses/summary');
  expect([spentMinor, remainingMinor]).toEqual([457, -457]);
  expect(categories.map(({ amountMinor }) => amountMinor)).toEqual([
    153, 152, 152,
  ]);
});

it.each(['/expenses', '/expenses/summary'])(
  '%s hides an unpublished project',
  async path => {
    const { id: projectId } = await createProject(server, { published: false });
    await server.api.get(path).query({ projectId }).expect(404);
  },
);

it('publishes what staff record, correct and delete', async () => {
  const fields = {
    date: TODAY,
    category: 'people',
    label: 'Nurse',
    amountMinor: 5000,
    currency: 'EUR',
  };
  const { id } = (
    await staff.api.post('/staff/expenses').send(fields).expect(201)
  ).body;
  await staff.api
    .patch(`/staff/expenses/${id}`)
    .send({ label: 'Midwife', version: 1 })
    .expect(200);
  expect((await fetchBody('/expenses')).items).toEqual([
    { ...fields, id, projectId: null, label: 'Midwife' },
  ]);

  await staff.api.delete(`/staff/expenses/${id}`).expect(204);
  expect((await fetchBody('/expenses')).items).toEqual([]);
  expect(
    await server.database('audit_events').orderBy('createdAt').pluck('action'),
  ).toEqual(['create', 'update', 'delete']);
});

it('records one expense when a form is corrected and sent again', async () => {
  const fields = {
    clientRequestId: 'form-1',
    date: TODAY,
    category: 'people',
    label: 'Nurse',
    currency: 'EUR',
  };
  for (const amountMinor of [5000, 5500]) {
    await staff.api
      .post('/staff/expenses')
      .send({ ...fields, amountMinor })
      .expect(201);
  }
  expect((await fetchBody('/expenses')).items).toMatchObject([
    { amountMinor: 5500 },
  ]);
});

it('refuses a change to an outdated version', async () => {
  const { id } = await createExpense(server, { version: 2 });
  await staff.api
    .patch(`/staff/expenses/${id}`)
    .send({ label: 'Pump', version: 1 })
    .expect(409);
});

it('keeps a project that has expenses from being deleted', async () => {
  const { id: projectId } = await createProject(server);
  await createExpense(server, { projectId });
  await staff.api.delete(`/staff/projects/${projectId}`).expect(409);
});
