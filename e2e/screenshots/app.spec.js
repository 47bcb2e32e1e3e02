import { buildProject } from '../../__tests__/support/donationBuilders';
import { failRequests } from '../support/interceptRequests';
import { describeInEachLanguage, expect, test } from '../support/screenshots';

describeInEachLanguage(() => {
  test('unexpected error', async ({
    server,
    page,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    await page.route(`${server.url}/projects/malformed`, route =>
      route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: buildProject({ updates: null }),
      }),
    );
    await openApp({ link: 'yiriwa://projects/malformed' });
    await expect(page.getByText(translate('states.crash.title'))).toBeVisible();
    await captureScreenshot('unexpected-error');
  });

  test('failed refresh', async ({
    server,
    page,
    openApp,
    translate,
    captureScreenshot,
  }) => {
    const { title } = await server.runFixture('createNewsItem');
    await openApp({ link: 'yiriwa://news' });
    await expect(page.getByText(title).last()).toBeVisible();

    await failRequests(page, url => url.pathname === '/news');
    // The stored list is refetched once it is stale.
    await page.clock.setSystemTime(Date.now() + 60_000);
    await openApp({ link: 'yiriwa://news' });
    await expect(
      page.getByText(translate('states.refreshFailed')),
    ).toBeVisible();
    await captureScreenshot('news-refresh-failed');
  });
});
