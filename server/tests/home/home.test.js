import { describe, expect, it } from 'vitest';
import { seedDonations } from '../../dev/seed/donations.js';
import { seedProjects } from '../../dev/seed/projects.js';
import { createNewsItem, createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function fetchHome() {
  const response = await server.api.get('/home').expect(200);
  return response.body;
}

describe('GET /home', () => {
  it('is empty with no content', async () => {
    expect(await fetchHome()).toEqual({
      featuredProjects: [],
      latestNews: [],
      recentDonations: [],
      donationTotals: {
        raisedMinor: { EUR: 0, XOF: 0 },
        donationCount: 0,
        projectCount: 0,
      },
    });
  });

  it('shows only featured projects when there are some', async () => {
    const project = await createProject(server, { featured: true });
    await createProject(server);
    await createProject(server, { featured: true, published: false });
    expect((await fetchHome()).featuredProjects).toMatchObject([
      { id: project.id },
    ]);
  });

  it('shows the newest projects when none is featured', async () => {
    const project = await createProject(server);
    expect((await fetchHome()).featuredProjects).toMatchObject([
      { id: project.id },
    ]);
  });

  it('shows the three latest published news items', async () => {
    for (const year of ['2023', '2024', '2025', '2026']) {
      await createNewsItem(server, {
        title: year,
        publishedAt: `${year}-01-01`,
      });
    }
    await createNewsItem(server, { published: false });
    const { latestNews } = await fetchHome();
    expect(latestNews.map(newsItem => newsItem.title)).toEqual([
      '2026',
      '2025',
      '2024',
    ]);
  });

  it('totals projects and the general fund in each currency', async () => {
    const { id: projectId } = await createProject(server);
    await createDonation(server, { projectId, amountMinor: 25_000 });
    await createDonation(server, { amountMinor: 100_000, currency: 'XOF' });
    expect((await fetchHome()).donationTotals).toEqual({
      raisedMinor: { EUR: 40_245, XOF: 263_989 },
      donationCount: 2,
      projectCount: 1,
    });
  });

  it('shows funded projects from the development seed', async () => {
    await seedProjects(server.context);
    await seedDonations(server.context);
    const { featuredProjects, donationTotals } = await fetchHome();
    expect(donationTotals.projectCount).toBe(7);
    expect(featuredProjects.map(project => project.raisedMinor > 0)).toEqual([
      true,
      true,
      true,
    ]);
  });
});
