import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createProject, createProjectUpdate } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function fetchProject(projectId) {
  const response = await server.api.get(`/projects/${projectId}`).expect(200);
  return response.body;
}

async function fetchTitles(query) {
  const response = await server.api.get('/projects').query(query).expect(200);
  return response.body.items.map(project => project.title);
}

describe('GET /projects', () => {
  it.each([
    [{}, ['School', 'Pump', 'Well']],
    [{ domain: 'water' }, ['Pump', 'Well']],
    [{ domain: 'water', status: 'completed' }, ['Well']],
    [{ acceptsDonations: true }, ['School', 'Pump']],
    [{ acceptsDonations: false }, ['Well']],
  ])('with %j lists the published projects %j', async (query, titles) => {
    await createProject(server, {
      title: 'Well',
      status: 'completed',
      publishedAt: '2026-01-01',
    });
    await createProject(server, { title: 'Pump', publishedAt: '2026-02-01' });
    await createProject(server, {
      title: 'School',
      domain: 'education',
      status: 'planned',
      publishedAt: '2026-03-01',
    });
    await createProject(server, { title: 'Draft', published: false });
    expect(await fetchTitles(query)).toEqual(titles);
  });

  it('keeps its pages stable while projects are added', async () => {
    await createProject(server, { title: 'Well', publishedAt: '2026-01-01' });
    await createProject(server, { title: 'Pump', publishedAt: '2026-02-01' });
    const firstPage = await server.api.get('/projects?limit=1');
    await createProject(server, { title: 'School', publishedAt: '2026-03-01' });
    expect(await fetchTitles({ cursor: firstPage.body.nextCursor })).toEqual([
      'Well',
    ]);
  });
});

describe('the progress of a project', () => {
  it.each([
    [{ EUR: [25_000] }, 100_000, 'EUR', 25_000, 25],
    [{ EUR: [25_000], XOF: [100_000] }, 100_000, 'EUR', 40_245, 40],
    [{ EUR: [29_000] }, 100_000, 'EUR', 29_000, 29],
    [{ EUR: [99_999] }, 100_000, 'EUR', 99_999, 99],
    [{ EUR: [120_000] }, 100_000, 'EUR', 120_000, 100],
    [{ EUR: [50_000] }, 1_000_000, 'XOF', 327_979, 32],
    [{ XOF: [500, 500, 500] }, 100_000, 'EUR', 229, 0],
    [{}, 100_000, 'EUR', 0, 0],
  ])(
    'with %j towards %i %s is %i, %i percent',
    async (
      amountsByCurrency,
      goalMinor,
      goalCurrency,
      raisedMinor,
      percentRaised,
    ) => {
      const project = await createProject(server, {
        goalMinor,
        currency: goalCurrency,
      });
      for (const [currency, amounts] of Object.entries(amountsByCurrency)) {
        for (const amountMinor of amounts) {
          await createDonation(server, {
            projectId: project.id,
            currency,
            amountMinor,
          });
        }
      }
      expect(await fetchProject(project.id)).toMatchObject({
        raisedMinor,
        percentRaised,
      });
    },
  );

  it('counts only its own succeeded donations', async () => {
    const { id: projectId } = await createProject(server);
    for (const status of ['pending', 'failed', 'succeeded', 'refunded']) {
      await createDonation(server, { projectId, status, amountMinor: 1000 });
    }
    await createDonation(server);
    expect(await fetchProject(projectId)).toMatchObject({
      raisedMinor: 1000,
      donationCount: 1,
      recentDonations: [{ amountMinor: 1000 }],
    });
  });
});

describe('GET /projects/:id', () => {
  it('shows the published updates with their images, newest first', async () => {
    const { id: projectId } = await createProject(server);
    const imageId = randomUUID();
    await createProjectUpdate(server, projectId, {
      date: '2026-05-01',
      imageIds: [imageId],
    });
    await createProjectUpdate(server, projectId, { date: '2026-04-01' });
    await createProjectUpdate(server, projectId, { published: false });
    expect((await fetchProject(projectId)).updates).toMatchObject([
      {
        date: '2026-05-01',
        imageUrls: [`${server.url}/media/images/${imageId}/large.webp`],
      },
      { date: '2026-04-01', imageUrls: [] },
    ]);
  });

  it('does not find a draft', async () => {
    const project = await createProject(server, { published: false });
    const response = await server.api.get(`/projects/${project.id}`);
    expect(response.status).toBe(404);
  });
});
