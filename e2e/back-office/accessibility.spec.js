import { expect, expectAccessiblePage, test } from './fixtures';

const LIST_PATHS = [
  'conversations',
  'projects',
  'project-updates',
  'news',
  'reports',
  'pages',
  'users',
  'payments',
  'expenses',
  'transfer-accounts',
  'members',
  'plans',
];
const OTHER_PATHS = [
  '',
  'donations',
  'settings',
  'audit-events',
  'account',
  'payments/create',
  'expenses/create',
  'transfer-accounts/create',
  'payment-reviews',
  'totals',
  'members/create',
  'members/import',
];

async function expectUsablePage(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('.MuiSkeleton-root')).toHaveCount(0);
  await expectAccessiblePage(page);
  const overflowWidth = await page
    .locator('html')
    .evaluate(root => root.scrollWidth - root.clientWidth);
  expect(overflowWidth, `horizontal overflow of ${page.url()}`).toBe(0);
}

for (const [description, options] of Object.entries({
  'in English on a computer': {},
  'in French on a phone': {
    locale: 'fr-SN',
    viewport: { width: 320, height: 640 },
  },
})) {
  test.describe(description, () => {
    test.use(options);

    test('every page passes axe and fits the screen', async ({
      server,
      page,
      openBackOffice,
    }) => {
      await server.runFixture('seedSampleContent');
      await openBackOffice('/');
      for (const path of [...OTHER_PATHS, ...LIST_PATHS]) {
        await page.goto(`${server.url}/admin/#/${path}`);
        await expectUsablePage(page);
        if (LIST_PATHS.includes(path)) {
          await page.getByRole('listitem').getByRole('link').first().click();
          await expectUsablePage(page);
        }
      }
    });
  });
}
