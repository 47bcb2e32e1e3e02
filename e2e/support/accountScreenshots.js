import { scrollToEnd } from './scrollScreen';
import { expect, test as baseTest } from './screenshots';

/** Adds `user`: steps that take keys of the accounts namespace, or `namespace:key`. */
export const test = baseTest.extend({
  user: ({ page, server, openApp, translate, captureScreenshot }, use) => {
    const getText = (key, values) =>
      translate(key, { ns: 'accounts', ...values });

    const user = {
      getText,
      press: (key, values) =>
        page
          .getByRole('button', { name: getText(key, values) })
          .last()
          .click(),
      fill: (key, text, values) =>
        page
          .getByLabel(getText(key, values), { exact: true })
          .filter({ visible: true })
          .last()
          .fill(text),

      async fetchSession(token) {
        const response = await fetch(`${server.url}/me`, {
          headers: { Authorization: `Bearer ${token}` },
        });
        return { token, user: await response.json() };
      },

      /** Runs a fixture that creates a user, and returns its row with the `session`. */
      async create(fixtureName, overrides) {
        const row = await server.runFixture(fixtureName, {
          email: 'awa.ndoye@example.org',
          ...overrides,
        });
        return { ...row, session: await user.fetchSession(row.token) };
      },

      /** Launches the app, opens the Account tab and presses each of `rowKeys`. */
      async openAccount(options, ...rowKeys) {
        await openApp(options);
        await page
          .getByRole('tab', { name: translate('tabs.account') })
          .click();
        for (const rowKey of rowKeys) {
          await user.press(rowKey);
        }
      },

      /** Captures the screen once it shows the text of `key`. */
      async capture(name, key, values) {
        await expect(
          page.getByText(getText(key, values)).filter({ visible: true }).last(),
        ).toBeVisible();
        await captureScreenshot(name);
      },

      async captureEnd(name) {
        await scrollToEnd(page);
        await captureScreenshot(name);
      },
    };
    return use(user);
  },
});
