import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createMember, getStandardPlan } from '../fixtures/memberships.js';
import { createUser } from '../fixtures/users.js';
import { fetchWallEntries } from '../payments/paymentClient.js';
import { useTreasury } from './useTreasury.js';

const { server, staff, postCash, postAction, findUser } = useTreasury();

const postCashMembership = async overrides =>
  postCash({
    kind: 'membership',
    planId: (await getStandardPlan(server)).id,
    amountMinor: undefined,
    ...overrides,
  });

it('is anonymous on the wall by default', async () => {
  await postCash().expect(201);
  expect(await fetchWallEntries(server)).toMatchObject([
    { displayName: null, amountMinor: 25_000 },
  ]);
});

it('names a donor who agreed, for a project that has since been completed', async () => {
  const { id: projectId } = await createProject(server, {
    status: 'completed',
  });
  await postCash({ anonymous: false, projectId, date: '2027-04-03' }).expect(
    201,
  );
  expect(await fetchWallEntries(server)).toMatchObject([
    {
      displayName: 'Aïssatou Traoré',
      projectId,
      paidAt: '2027-04-03T12:00:00.000Z',
    },
  ]);
});

it('mails a receipt only when there is an address', async () => {
  await postCash({ payerName: null }).expect(201);
  await postCash({ payerEmail: ' Aissatou@Example.org' }).expect(201);
  await server.runJobs();
  expect(server.sentMail.map(mail => mail.to)).toEqual([
    'aissatou@example.org',
  ]);
});

it('has a receipt that staff can print', async () => {
  const { body } = await postCash();
  await staff.api
    .get(`/staff/payments/${body.id}/receipt`)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
});

it('is recorded once when the form is sent twice', async () => {
  await Promise.all(
    [1, 2].map(() => postCash({ idempotencyKey: 'key' }).expect(201)),
  );
  expect(await server.database('payments')).toHaveLength(1);
});

it('creates a member who has no address, from the real date', async () => {
  const { body } = await postCashMembership({ date: '2027-04-03' });
  expect(body).toMatchObject({
    status: 'succeeded',
    method: 'cash',
    amountMinor: 20_000,
  });
  expect(await findUser(body.userId)).toMatchObject({
    email: null,
    memberNumber: 'M-2027-00001',
    membershipEndDate: '2028-04-03',
  });
});

it('renews an existing member from the end date', async () => {
  const { id } = await createMember(server, { endDate: '2027-07-10' });
  await postCashMembership({ userId: id });
  expect((await findUser(id)).membershipEndDate).toBe('2028-07-10');
});

it('refuses a new member whose address has an account, and records nothing', async () => {
  const { email } = await createUser(server);
  const { body } = await postCashMembership({ payerEmail: email });
  expect(body.fieldErrors).toEqual({ payerEmail: 'email_has_account' });
  expect(await server.database('payments')).toEqual([]);
});

it('can have its donor erased without an address', async () => {
  const { id, receiptNumber } = (await postCash({ anonymous: false })).body;
  const { body } = await postAction(id, 'erase-payer').expect(200);
  expect(body).toMatchObject({
    payerName: null,
    displayName: null,
    receiptNumber,
  });
});
