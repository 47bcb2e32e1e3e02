import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { fetchWallEntries } from '../payments/paymentClient.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('GET /donations/wall', () => {
  it('shows exactly the public fields of a donation', async () => {
    const project = await createProject(server);
    const payment = await createDonation(server, {
      projectId: project.id,
      amountMinor: 25_000,
      currency: 'XOF',
      publicMessage: '<b>Courage</b>',
    });
    expect(await fetchWallEntries(server)).toEqual([
      {
        id: payment.donationId,
        displayName: 'Moussa Sow',
        amountMinor: 25_000,
        currency: 'XOF',
        projectId: project.id,
        projectTitle: project.title,
        publicMessage: '<b>Courage</b>',
        paidAt: payment.paidAt.toISOString(),
      },
    ]);
  });

  it.each(['pending', 'failed', 'refunded'])(
    'leaves out a %s donation',
    async status => {
      await createDonation(server, { status });
      expect(await fetchWallEntries(server)).toEqual([]);
    },
  );

  it('leaves out a hidden donation', async () => {
    await createDonation(server);
    await server.database('donations').update({ hiddenFromWall: true });
    expect(await fetchWallEntries(server)).toEqual([]);
  });

  it('filters by project', async () => {
    const { id: projectId } = await createProject(server);
    await createDonation(server, { projectId });
    await createDonation(server);
    expect(await fetchWallEntries(server, { projectId })).toMatchObject([
      { projectId },
    ]);
  });

  it('withholds the title of an unpublished project', async () => {
    const { id: projectId } = await createProject(server, { published: false });
    await createDonation(server, { projectId });
    expect(await fetchWallEntries(server)).toMatchObject([
      { projectTitle: null },
    ]);
  });

  it('pages through donations of one instant while newer ones arrive', async () => {
    const donationIds = [];
    for (let index = 0; index < 4; index += 1) {
      donationIds.push(
        (await createDonation(server, { paidAt: '2026-01-01' })).donationId,
      );
    }
    const { body: firstPage } = await server.api.get('/donations/wall?limit=2');
    await createDonation(server, { paidAt: '2026-02-01' });
    const laterEntries = await fetchWallEntries(server, {
      cursor: firstPage.nextCursor,
    });
    expect(
      [...firstPage.items, ...laterEntries].map(entry => entry.id),
    ).toEqual(donationIds.sort().reverse());
  });
});

describe('an anonymous donation', () => {
  it('puts nothing of the donor or the payment in a public response', async () => {
    const user = await createUser(server, { photoId: randomUUID() });
    const { id: projectId } = await createProject(server);
    const payment = await createDonation(server, {
      userId: user.id,
      projectId,
      anonymous: true,
      publicMessage: 'Courage',
    });
    for (const path of ['/donations/wall', '/home', `/projects/${projectId}`]) {
      const { text } = await server.api.get(path).expect(200);
      expect(text).toContain('Courage');
      for (const privateValue of [
        user.fullName,
        user.email,
        user.id,
        user.photoId,
        payment.id,
      ]) {
        expect(text).not.toContain(privateValue);
      }
    }
  });
});
