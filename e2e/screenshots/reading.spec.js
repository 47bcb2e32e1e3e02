import {
  disconnectRequests,
  failRequests,
  stallRequests,
} from '../support/interceptRequests';
import { describeInEachLanguage, expect, test } from '../support/screenshots';
import { scrollScreen, scrollToEnd } from '../support/scrollScreen';

const getButton = (page, name) =>
  page.getByRole('button', { name }).filter({ visible: true }).first();

// Chromium's viewer stays blank for a moment, and has no event for its first page.
const BLANK_VIEWER_MAX_BYTES = 15_000;
const waitForPdfPage = page =>
  expect
    .poll(async () => (await page.getByTitle('PDF').screenshot()).length)
    .toBeGreaterThan(BLANK_VIEWER_MAX_BYTES);

const fetchFirstItem = async (server, path) =>
  (await (await fetch(`${server.url}${path}`)).json()).items[0];

describeInEachLanguage(() => {
  test('empty lists', async ({
    page,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    for (const name of ['news', 'reports', 'pages']) {
      await openApp({ link: `yiriwa://${name}` });
      await expect(
        page.getByText(translate(`reading:${name}.empty.title`)),
      ).toBeVisible();
      await captureScreenshot(`${name}-empty`);
    }
  });

  test('news list', async ({ server, openApp, captureLoadingStates }) => {
    await server.runFixture('seedSamplePublications');
    for (let index = 0; index < 20; index += 1) {
      await server.runFixture('createNewsItem', {
        publishedAt: '2020-03-01T09:00:00Z',
      });
    }
    await captureLoadingStates({
      name: 'news',
      requestPath: '/news',
      hasNextPage: true,
      openScreen: () => openApp({ link: 'yiriwa://news' }),
    });
  });

  test('news detail', async ({
    server,
    page,
    openApp,
    translate,
    captureScreenshot,
    captureLoadingStates,
  }) => {
    await server.runFixture('seedSamplePublications');
    const { id, title } = await fetchFirstItem(server, '/news');
    // Home would store the article before its uncached states are captured.
    await stallRequests(page, url => url.pathname === '/home');
    await captureLoadingStates({
      name: 'news-detail',
      requestPath: `/news/${id}`,
      openScreen: () => openApp({ link: `yiriwa://news/${id}` }),
    });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await scrollScreen(page, 560);
    await captureScreenshot('news-detail-scrolled');
    await getButton(page, title).click();
    await captureScreenshot('news-detail-image');

    await server.runFixture('updateContent', 'news_items', id, {
      published: false,
    });
    await openApp({ link: `yiriwa://news/${id}` });
    await expect(
      page.getByText(translate('states.notFound.title')),
    ).toBeVisible();
    await captureScreenshot('news-detail-withdrawn');
  });

  test('reports', async ({
    server,
    page,
    openApp,
    translate,
    captureScreenshot,
    captureLoadingStates,
  }) => {
    await server.runFixture('seedSamplePublications');
    const { items: reports } = await (
      await fetch(`${server.url}/reports`)
    ).json();
    const openScreen = () =>
      openApp({ link: 'yiriwa://reports', hasPdfViewer: false });
    const pressAction = (action, { title }) =>
      getButton(
        page,
        translate(`reading:reports.actions.${action}`, { title }),
      ).click();
    const isFileUrl = report => url =>
      url.pathname === `/reports/${report.id}/file`;
    await captureLoadingStates({
      name: 'reports',
      requestPath: '/reports',
      openScreen,
    });

    for (const report of [reports[1], reports[2]]) {
      await pressAction('download', report);
      await waitForPdfPage(page);
      await captureScreenshot('reports-viewer');
      await getButton(page, translate('actions.close')).click();
    }
    await server.runFixture('replaceReportFile', reports[2].id);
    await openScreen();
    await stallRequests(page, isFileUrl(reports[0]));
    await failRequests(page, isFileUrl(reports[3]));
    await pressAction('download', reports[3]);
    await pressAction('download', reports[0]);
    await expect(
      page.getByText(translate('reading:reports.newVersion')),
    ).toBeVisible();
    await captureScreenshot('reports-downloads');
    await pressAction('more', reports[2]);
    await captureScreenshot('reports-options');
  });

  test('pages', async ({ server, openApp, captureLoadingStates }) => {
    await server.runFixture('seedSamplePublications');
    await captureLoadingStates({
      name: 'pages',
      requestPath: '/pages',
      openScreen: () => openApp({ link: 'yiriwa://pages' }),
    });
  });

  test('page detail', async ({
    server,
    page,
    language,
    openApp,
    translate,
    captureScreenshot,
    captureLoadingStates,
  }) => {
    await server.runFixture('seedSamplePublications');
    await captureLoadingStates({
      name: 'page-detail',
      requestPath: '/pages/who-we-are',
      openScreen: () => openApp({ link: 'yiriwa://pages/who-we-are' }),
    });
    await openApp({ link: 'yiriwa://pages/faq' });
    await getButton(page, /\?$/).click();
    await captureScreenshot('page-detail-questions');

    const { slug } = await server.runFixture('createPage', {
      language: language === 'en' ? 'fr' : 'en',
    });
    await openApp({ link: `yiriwa://pages/${slug}` });
    await expect(
      page.getByText(translate('reading:pages.otherLanguage')),
    ).toBeVisible();
    await captureScreenshot('page-detail-other-language');
  });

  test('search', async ({
    server,
    page,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    await server.runFixture('seedSampleContent');
    await openApp();
    await getButton(page, translate('actions.search')).click();
    await captureScreenshot('search-prompt');

    const isSearchUrl = url => url.pathname === '/search';
    const captureSearch = async (name, searchText, expectedElement) => {
      await page.getByRole('textbox').fill(searchText);
      await expect(expectedElement).toBeVisible();
      await captureScreenshot(name);
    };
    const resumeRequests = await stallRequests(page, isSearchUrl);
    await captureSearch(
      'search-skeleton',
      'wa',
      page.getByLabel(translate('loading')),
    );
    await resumeRequests();
    await captureSearch('search', 'water', page.getByTestId('search-reports'));
    await scrollToEnd(page);
    await captureScreenshot('search-scrolled');
    await captureSearch(
      'search-empty',
      'penguin',
      page.getByText(translate('reading:search.empty.title')),
    );
    await failRequests(page, isSearchUrl);
    await captureSearch(
      'search-error',
      'clinic',
      getButton(page, translate('actions.retry')),
    );
    await disconnectRequests(page, url => url.origin === server.url);
    await captureSearch(
      'search-offline',
      'school',
      page.getByText(translate('reading:search.offline.title')),
    );
  });

  test('flagging a wall entry', async ({
    server,
    page,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    await server.runFixture('createDonation', {
      publicMessage: 'Cheap watches at my shop, call me today',
    });
    await openApp();
    await getButton(
      page,
      translate('actions.seeAllOf', {
        title: translate('donations:wall.title'),
      }),
    ).click();
    await getButton(
      page,
      translate('reading:flags.open', { displayName: 'Moussa Sow' }),
    ).click();
    await captureScreenshot('wall-flag');
    await getButton(page, translate('reading:flags.confirm')).click();
    await expect(page.getByText(translate('reading:flags.sent'))).toBeVisible();
    await captureScreenshot('wall-flag-sent');
  });

  test('shared pages', async ({ server, page, captureScreenshot }) => {
    await server.runFixture('seedSampleContent');
    for (const collection of ['projects', 'news']) {
      const { id } = await fetchFirstItem(server, `/${collection}`);
      await page.goto(`${server.url}/web/${collection}/${id}`);
      await captureScreenshot(`shared-${collection}`);
    }
  });
});
