import { expect, test } from '../support/fixtures';

test('a deep link selects the first screen', async ({ page, openApp }) => {
  await openApp({ link: 'yiriwa://messages' });

  await expect(
    page.getByRole('tab', { name: 'Messages', selected: true }),
  ).toBeVisible();
});

test('a wide window shows the app at the width of a phone', async ({
  page,
  server,
  previewUrl,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto(`${previewUrl}?serverUrl=${server.url}`);

  const tabBar = page.frameLocator('iframe').getByRole('tablist');
  expect((await tabBar.boundingBox()).width).toBeLessThanOrEqual(390);
});

test.describe('in a French browser', () => {
  test.use({ locale: 'fr-SN' });

  test('the app starts in French', async ({ page, openApp }) => {
    await openApp();

    await expect(page.getByRole('tab', { name: 'Accueil' })).toBeVisible();
  });
});
