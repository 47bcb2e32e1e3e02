import { describe, expect, test } from 'vitest';
import { createNewsItem, createPage } from '../fixtures/content.js';
import {
  createPublishedReport,
  replaceReportFile,
} from '../fixtures/reading.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const listTitles = response => response.body.items.map(item => item.title);

describe('news', () => {
  test('the list is newest first and keeps its order while items are added', async () => {
    for (const day of [2, 3, 1]) {
      await createNewsItem(server, {
        title: `Day ${day}`,
        publishedAt: `2026-05-0${day}T10:00:00Z`,
      });
    }
    const firstPage = await server.api.get('/news?limit=2');
    await createNewsItem(server, { title: 'Added later' });
    const secondPage = await server.api
      .get('/news')
      .query({ limit: 2, cursor: firstPage.body.nextCursor });

    expect(listTitles(firstPage)).toEqual(['Day 3', 'Day 2']);
    expect(listTitles(secondPage)).toEqual(['Day 1']);
  });

  test('an item has absolute image URLs and a share URL', async () => {
    const { id } = await createNewsItem(server, {
      body: '<img src="/media/images/a/large.webp" />',
    });

    const { body } = await server.api.get(`/news/${id}`).expect(200);

    expect(body.body).toContain(
      `src="${server.url}/media/images/a/large.webp"`,
    );
    expect(body.shareUrl).toBe(`${server.url}/web/news/${id}`);
  });
});

describe('reports', () => {
  test('the file is a PDF of the listed size, revalidated on each use', async () => {
    await createPublishedReport(server, {
      title: 'Rapport d’activité 2025/2026',
    });
    const [report] = (await server.api.get('/reports')).body.items;

    const response = await fetch(report.fileUrl);
    const bytes = Buffer.from(await response.arrayBuffer());

    expect(response.headers.get('Content-Type')).toBe('application/pdf');
    expect(response.headers.get('Cache-Control')).toBe('no-cache');
    expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
    expect(bytes).toHaveLength(report.sizeBytes);
  });

  test('a replaced file changes fileId and the download', async () => {
    const { id } = await createPublishedReport(server);
    const { fileId, sizeBytes } = await replaceReportFile(server, id);

    expect((await server.api.get('/reports')).body.items).toMatchObject([
      { id, fileId },
    ]);
    await server.api
      .get(`/reports/${id}/file`)
      .expect('Content-Length', String(sizeBytes));
  });
});

describe('pages', () => {
  const getInFrench = path => server.api.get(path).set('Accept-Language', 'fr');

  test('the list has one page per slug, in the order set by staff', async () => {
    await createPage(server, { slug: 'terms', title: 'Terms', sortOrder: 2 });
    await createPage(server, { slug: 'about', title: 'About', sortOrder: 1 });
    await createPage(server, {
      slug: 'about',
      title: 'À propos',
      language: 'fr',
      sortOrder: 1,
    });

    expect(listTitles(await getInFrench('/pages'))).toEqual([
      'À propos',
      'Terms',
    ]);
    expect(listTitles(await server.api.get('/pages'))).toEqual([
      'About',
      'Terms',
    ]);
  });

  test('a page whose translation is a draft falls back to the other language', async () => {
    await createPage(server, { slug: 'terms' });
    await createPage(server, {
      slug: 'terms',
      language: 'fr',
      published: false,
    });

    const response = await getInFrench('/pages/terms').expect(200);

    expect(response.body.language).toBe('en');
    expect(response.headers.vary).toContain('Accept-Language');
  });
});
