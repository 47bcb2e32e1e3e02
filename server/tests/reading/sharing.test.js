import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  createNewsItem,
  createPage,
  createProject,
} from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const fetchHtml = async (path, language = 'en') =>
  (await server.api.get(path).set('Accept-Language', language).expect(200))
    .text;

test('the share URL of a project shows its progress and opens the app', async () => {
  const coverId = randomUUID();
  const { id } = await createProject(server, { coverId });
  await createDonation(server, { projectId: id, amountMinor: 25_000 });
  const { shareUrl } = (await server.api.get(`/projects/${id}`)).body;

  const html = await (await fetch(shareUrl)).text();

  expect(html).toContain('property="og:title" content="Solar wells for Podor"');
  expect(html).toContain(
    `property="og:image" content="${server.url}/media/images/${coverId}/medium.webp"`,
  );
  expect(html).toMatch(/<progress[^>]+value="25"/);
  expect(html).toContain('€250.00');
  expect(html).toContain(`href="yiriwa://projects/${id}"`);
});

test('a news page has a plain description, in the language of the browser', async () => {
  const { id } = await createNewsItem(server, {
    body: '<p>Deux <em>infirmières</em>.</p>',
    publishedAt: '2026-10-14T09:00:00Z',
  });

  const html = await fetchHtml(`/web/news/${id}`, 'fr');

  expect(html).toContain(
    'property="og:description" content="Deux infirmières."',
  );
  expect(html).toContain('14 octobre 2026');
  expect(html).toContain(`href="yiriwa://news/${id}"`);
});

test('a title stays text', async () => {
  const { id } = await createNewsItem(server, {
    title: '"><script>alert(1)</script>',
  });
  expect(await fetchHtml(`/web/news/${id}`)).not.toContain('<script>');
});

test('a page links to the stores that staff have set', async () => {
  await server
    .database('foundation_settings')
    .update({ playStoreUrl: 'https://example.org/android' });
  await createPage(server, { slug: 'privacy' });

  const html = await fetchHtml('/web/pages/privacy');

  expect(html).toContain('href="https://example.org/android"');
  expect(html).not.toContain('App Store');
});

test.each(['/web/news/truncated', '/web/projects/1', '/web/pages/%00'])(
  '%s is the not-found page',
  async path => {
    const response = await server.api.get(path).expect(404);
    expect(response.text).toContain('Page not found');
  },
);
