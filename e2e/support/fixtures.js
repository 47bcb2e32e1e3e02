import { test as baseTest, expect } from '@playwright/test';

import { forkTestServer } from '../../server/tests/support/forkTestServer.cjs';
import { createTranslator } from './createTranslator';
import { startPreviewServer } from './startPreviewServer';

const START_TIMEOUT_MS = 300_000;

const buildQueryString = ({ session, permissions, ...options }) =>
  new URLSearchParams({
    ...options,
    ...permissions,
    ...(session && { session: JSON.stringify(session) }),
  });

export const test = baseTest.extend({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  workerServer: [
    async ({}, use) => {
      const server = await forkTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  /** `{ url, runFixture }` of the worker's server, emptied for this test. */
  server: async ({ workerServer }, use) => {
    await workerServer.runFixture('resetServer');
    await use(workerServer);
  },

  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer.url);
      await previewServer.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS },
  ],

  language: ({ locale }, use) => use(new Intl.Locale(locale).language),

  translate: ({ language }, use) => use(createTranslator(language)),

  /**
   * `openApp({ link, session, permissions, hasPdfViewer, serverUrl })` launches
   * the app. A second call is a relaunch: storage and the session remain.
   * An uncaught error in the page fails the test.
   */
  openApp: async ({ server, previewUrl, page, safeAreaInsets }, use) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: safeAreaInsets,
    });

    await use(async options => {
      const query = buildQueryString({ serverUrl: server.url, ...options });
      await page.goto(`${previewUrl}?${query}`);
      await page.waitForFunction(
        () => window.adapters?.splash.isVisible === false,
      );
    });

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    // An open page would keep sending requests while the server is emptied.
    await page.goto('about:blank');
  },
});

export { expect };
