import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createNewsItem,
  createPage,
  createProject,
} from '../fixtures/content.js';
import { createPublishedReport, updateContent } from '../fixtures/reading.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const NO_RESULTS = { projects: [], news: [], reports: [], pages: [] };

const requestSearch = q => server.api.get('/search').query({ q });
const fetchResults = async q => (await requestSearch(q).expect(200)).body;
const fetchNewsTitles = async q =>
  (await fetchResults(q)).news.map(({ title }) => title);
const joinSegments = segments =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

describe('matching', () => {
  test.each([
    ['École de Thiès', 'ecole'],
    ['École de Thiès', 'ÉCOLE'],
    ['École de Thiès', 'thies'],
    ['École de Thiès', 'éco'],
    ['École de Thiès', 'e\u0301coles'],
    ['École de Thiès', 'thies ecole'],
    ['L’eau d’abord', "l'eau"],
    ['Au cœur du Sahel', 'coeur'],
    ['Eau/assainissement 2025-2026', 'assainissement 2026'],
    ['Ɗemba Kɔnɛ', 'demba kone'],
    ['A new well', 'wells'],
  ])('the title %s is found by %s', async (title, q) => {
    await createNewsItem(server, { title });
    expect(await fetchNewsTitles(q)).toEqual([title]);
  });

  test('every word must match, with + as the separator', async () => {
    await createNewsItem(server, { title: 'Eau potable' });
    await createNewsItem(server, { title: 'Eau de pluie' });
    const { body } = await server.api.get('/search?q=eau+potable');
    expect(body.news).toMatchObject([{ title: 'Eau potable' }]);
  });

  test('markup is not searched, and separates only blocks', async () => {
    await createNewsItem(server, {
      title: 'Item',
      body: '<p><strong>Bao</strong>bab</p><p>seeds &amp; tools</p>',
    });
    expect(await fetchNewsTitles('baobab seeds')).toEqual(['Item']);
    expect(await fetchNewsTitles('strong')).toEqual([]);
    expect(await fetchNewsTitles('amp')).toEqual([]);
  });

  test('each kind has its own group', async () => {
    const fields = { title: 'Baobab' };
    const project = await createProject(server, fields);
    const newsItem = await createNewsItem(server, fields);
    const report = await createPublishedReport(server, fields);
    const page = await createPage(server, fields);

    expect(await fetchResults('baobab')).toMatchObject({
      projects: [{ id: project.id, domain: 'water' }],
      news: [{ id: newsItem.id }],
      reports: [{ id: report.id, fileId: report.fileId }],
      pages: [{ slug: page.slug }],
    });
  });

  test('a translated page is listed once, in the language of the request', async () => {
    await createPage(server, { slug: 'contact', title: 'Contact' });
    await createPage(server, {
      slug: 'contact',
      title: 'Nous contacter',
      language: 'fr',
    });
    const { body } = await requestSearch('contact').set(
      'Accept-Language',
      'fr',
    );
    expect(body.pages).toMatchObject([{ title: 'Nous contacter' }]);
  });
});

test('an old title match ranks above ten newer body matches', async () => {
  await createNewsItem(server, {
    title: 'Baobab',
    publishedAt: '2020-01-01T00:00:00Z',
  });
  for (let index = 0; index < 10; index += 1) {
    await createNewsItem(server, { body: '<p>Under the baobab</p>' });
  }
  const titles = await fetchNewsTitles('baobab');
  expect(titles[0]).toBe('Baobab');
  expect(titles).toHaveLength(10);
});

describe('the index', () => {
  test('follows an edit', async () => {
    const { id } = await createNewsItem(server, { title: 'Baobab' });
    await updateContent(server, 'news_items', id, { title: 'Acacia' });
    expect(await fetchNewsTitles('baobab')).toEqual([]);
    expect(await fetchNewsTitles('acacia')).toEqual(['Acacia']);
  });

  test('follows a deletion', async () => {
    await createNewsItem(server, { title: 'Baobab' });
    await server.database('news_items').delete();
    expect(await fetchResults('baobab')).toEqual(NO_RESULTS);
  });
});

describe('highlights', () => {
  test('a title keeps its accents and its angle brackets', async () => {
    await createNewsItem(server, { title: 'L’École <b>verte</b> & co' });
    const [result] = (await fetchResults('ecol')).news;
    expect(joinSegments(result.titleSegments)).toBe(
      'L’[École] <b>verte</b> & co',
    );
    expect(result.excerptSegments).toEqual([]);
  });

  test('a body match has an excerpt of whole words around it', async () => {
    const filler = '« lorem » '.repeat(100);
    await createNewsItem(server, {
      body: `<p>${filler}le marché ${filler}</p>`,
    });
    const [result] = (await fetchResults('marche')).news;
    expect(joinSegments(result.excerptSegments)).toMatch(
      /^…(lorem|[«» ])+le \[marché\](lorem|[«» ])+…$/,
    );
  });
});

describe('bad input', () => {
  test.each(['a & | ! (:*', '', '   ', "'", '\\', '%', '?'])(
    '%j gives an empty result',
    async q => {
      await createNewsItem(server, { title: 'A well' });
      expect(await fetchResults(q)).toEqual(NO_RESULTS);
    },
  );

  test.each([
    ['a NUL character', 'eau\0'],
    ['201 characters', 'a'.repeat(201)],
  ])('%s is a 422', async (_, q) => {
    await requestSearch(q).expect(422);
  });

  test('no text causes a 500', async () => {
    await createNewsItem(server);
    const textArbitrary = fc.oneof(
      fc.string({ maxLength: 60 }),
      fc.string({ unit: 'grapheme', maxLength: 30 }),
    );
    const property = fc.asyncProperty(textArbitrary, async q => {
      expect([200, 422]).toContain((await requestSearch(q)).status);
    });
    await fc.assert(property, { seed: 1 });
  });
});
