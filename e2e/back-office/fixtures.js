import AxeBuilder from '@axe-core/playwright';

import { expect, test as baseTest } from '../support/fixtures';

export const test = baseTest.extend({
  /** Fails the test on an uncaught error in the page. */
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await use(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  /** `openBackOffice(path, staffFields)` opens a page as a new staff user, and returns that user. */
  openBackOffice: ({ server, page }, use) =>
    use(async (path, staffFields) => {
      const staffUser = await server.runFixture('createStaffUser', {
        fullName: 'Mariama Diallo',
        ...staffFields,
      });
      await page
        .context()
        .addCookies([
          { name: 'yiriwa_staff', value: staffUser.token, url: server.url },
        ]);
      await page.goto(`${server.url}/admin/#${path}`);
      return staffUser;
    }),
});

export async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect(failures, `accessibility of ${page.url()}`).toEqual([]);
}

export { expect };
