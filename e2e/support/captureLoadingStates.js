import { expect } from '@playwright/test';

import {
  disconnectRequests,
  failRequests,
  stallRequests,
} from './interceptRequests';
import { scrollToEnd } from './scrollScreen';

/**
 * Captures each state of the screen that `openScreen` launches and that loads
 * `requestPath`. The states without a cache come first, so the screen must not
 * have loaded earlier in the test. The screen is left open.
 */
export const captureLoadingStates = async (
  { page, server, translate, captureScreenshot },
  { name, requestPath, openScreen, hasNextPage = false, isCached = true },
) => {
  const isServerUrl = url => url.origin === server.url;
  const isScreenUrl = url => isServerUrl(url) && url.pathname === requestPath;
  const isNextPageUrl = url =>
    isScreenUrl(url) && url.searchParams.has('cursor');
  const waitForRequest = isMatch =>
    page.waitForRequest(request => isMatch(new URL(request.url())));
  const getVisibleText = key =>
    page.getByText(translate(key)).filter({ visible: true }).first();

  const captureState = async (state, interception, showState) => {
    const removeInterception = await interception;
    await showState();
    await captureScreenshot(`${name}-${state}`);
    // A released request would otherwise fill the cache for the next state.
    await page.goto('about:blank');
    await removeInterception();
  };
  const openScreenWithText = async key => {
    await openScreen();
    await expect(getVisibleText(key)).toBeVisible();
  };

  await captureState('skeleton', stallRequests(page, isScreenUrl), () =>
    Promise.all([waitForRequest(isScreenUrl), openScreen()]),
  );
  await captureState('error', failRequests(page, isScreenUrl), () =>
    openScreenWithText('actions.retry'),
  );
  await captureState(
    'offline-no-cache',
    disconnectRequests(page, isServerUrl),
    () => openScreenWithText('actions.retry'),
  );

  await Promise.all([
    page.waitForResponse(response => isScreenUrl(new URL(response.url()))),
    openScreen(),
  ]);
  await captureScreenshot(name);

  if (isCached) {
    await captureState('offline', disconnectRequests(page, isServerUrl), () =>
      openScreenWithText('offline'),
    );
  }
  if (hasNextPage) {
    await captureState(
      'next-page',
      stallRequests(page, isNextPageUrl),
      async () => {
        await Promise.all([
          waitForRequest(isNextPageUrl),
          openScreen().then(() => scrollToEnd(page)),
        ]);
      },
    );
  }
  await openScreen();
};
