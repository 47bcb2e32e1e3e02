import { beforeEach, describe, expect, test } from 'vitest';
import {
  createNewsItem,
  createPage,
  createProject,
} from '../fixtures/content.js';
import { createPublishedReport } from '../fixtures/reading.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe.each([
  ['a draft', { published: false, publishedAt: null }],
  ['withdrawn content', { published: true }],
])('%s', (_, publication) => {
  let records;

  beforeEach(async () => {
    const fields = { title: 'Confidential', ...publication };
    records = {
      project: await createProject(server, { ...fields, featured: true }),
      newsItem: await createNewsItem(server, fields),
      report: await createPublishedReport(server, fields),
      page: await createPage(server, fields),
    };
    for (const tableName of ['projects', 'news_items', 'reports', 'pages']) {
      await server
        .database(tableName)
        .where({ published: true })
        .update({ published: false });
    }
  });

  test('is in no list or search result', async () => {
    for (const path of [
      '/home',
      '/projects',
      '/news',
      '/reports',
      '/pages',
      '/search?q=confid',
    ]) {
      const response = await server.api.get(path).expect(200);
      expect(response.text, path).not.toContain('Confidential');
    }
  });

  test('has no detail, shared page or download', async () => {
    const { project, newsItem, report, page } = records;
    const detailPaths = [
      `/projects/${project.id}`,
      `/news/${newsItem.id}`,
      `/pages/${page.slug}`,
    ];
    const sharePaths = detailPaths.map(path => `/web${path}`);
    for (const path of [
      ...detailPaths,
      ...sharePaths,
      `/reports/${report.id}/file`,
    ]) {
      expect((await server.api.get(path)).status, path).toBe(404);
    }
  });

  test('has no report file under /media', async () => {
    await server.api
      .get(`/media/reports/${records.report.fileId}.pdf`)
      .expect(404);
  });
});
