import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { useTestServer } from '../support/useTestServer.js';
import { useStaffApi } from './useStaffApi.js';

const server = useTestServer();
const editor = useStaffApi(server, { role: 'editor' });

const flagEntry = ({ donationId }) =>
  server.api.post(`/donations/${donationId}/flags`).send({});
const reviewEntry = ({ donationId }, hiddenFromWall) =>
  editor.api
    .patch(`/staff/donations/${donationId}`)
    .send({ hiddenFromWall })
    .expect(200);
const listIds = async request =>
  (await request.expect(200)).body.items.map(({ id }) => id);
const listPublicIds = () => listIds(server.api.get('/donations/wall'));
const listStaffIds = view =>
  listIds(editor.api.get('/staff/donations').query({ view }));

it('lists a flagged entry before newer ones', async () => {
  const older = await createDonation(server, { paidAt: '2026-01-01' });
  const newer = await createDonation(server, { paidAt: '2026-06-01' });
  await flagEntry(older).expect(204);
  expect(await listStaffIds()).toEqual([older.donationId, newer.donationId]);
});

it('keeps a flagged entry public until staff hide it', async () => {
  const donation = await createDonation(server);
  await server.api.post(`/donations/${donation.donationId}/flags`).expect(204);
  expect(await listPublicIds()).toEqual([donation.donationId]);
});

it('hides and restores an entry', async () => {
  const donation = await createDonation(server);
  await reviewEntry(donation, true);
  expect(await listPublicIds()).toEqual([]);
  expect(await listStaffIds('hidden')).toEqual([donation.donationId]);
  await reviewEntry(donation, false);
  expect(await listPublicIds()).toEqual([donation.donationId]);
});

it('changes no total when hiding', async () => {
  const project = await createProject(server);
  await reviewEntry(
    await createDonation(server, { projectId: project.id, amountMinor: 2500 }),
    true,
  );
  expect(
    (await server.api.get(`/projects/${project.id}`)).body.raisedMinor,
  ).toBe(2500);
});

it.each([true, false, undefined])(
  'clears the flags with hiddenFromWall %s',
  async hiddenFromWall => {
    const donation = await createDonation(server);
    await flagEntry(donation);
    await reviewEntry(donation, hiddenFromWall);
    expect(await listStaffIds('flagged')).toEqual([]);
  },
);

it('leaves an entry hidden when a colleague only dismisses its flags', async () => {
  const donation = await createDonation(server);
  await reviewEntry(donation, true);
  await reviewEntry(donation, undefined);
  expect(await listPublicIds()).toEqual([]);
});

it('audits each decision once', async () => {
  const donation = await createDonation(server);
  await flagEntry(donation);
  for (const hiddenFromWall of [undefined, true, true, false]) {
    await reviewEntry(donation, hiddenFromWall);
  }
  expect(
    await server.database('audit_events').orderBy('createdAt').pluck('action'),
  ).toEqual(['dismissFlags', 'hide', 'restore']);
});

it('ignores a flag on a hidden entry', async () => {
  const donation = await createDonation(server);
  await reviewEntry(donation, true);
  await flagEntry(donation).expect(204);
  expect(await listStaffIds('flagged')).toEqual([]);
});

it('answers 404 for a flag on what is not on the wall', async () => {
  await flagEntry(await createDonation(server, { status: 'pending' })).expect(
    404,
  );
  await flagEntry({ donationId: randomUUID() }).expect(404);
});

it('limits the flags of one client', async () => {
  const donation = await createDonation(server);
  await Promise.all(
    Array.from({ length: 30 }, () => flagEntry(donation).expect(204)),
  );
  await flagEntry(donation).expect(429);
});

it("does not show an anonymous donor's name to editors", async () => {
  await createDonation(server, { anonymous: true, payerName: 'Moussa Sow' });
  expect(
    (await editor.api.get('/staff/donations').expect(200)).text,
  ).not.toContain('Moussa');
});
