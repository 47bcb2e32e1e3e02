import { captureLoadingStates } from './captureLoadingStates';
import { createScreenshotCapturer } from './createScreenshotCapturer';
import { expect, test as baseTest } from './fixtures';

const PHONES = [
  {
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  {
    locale: 'fr-SN',
    viewport: { width: 320, height: 640 },
    safeAreaInsets: { top: 24, bottom: 16 },
  },
];

export const test = baseTest.extend({
  captureScreenshot: ({ page, language }, use) =>
    use(createScreenshotCapturer(page, language)),

  captureLoadingStates: ({ page, server, translate, captureScreenshot }, use) =>
    use(screen =>
      captureLoadingStates(
        { page, server, translate, captureScreenshot },
        screen,
      ),
    ),
});

/** Declares the tests of `declareTests` once for each language and phone. */
export const describeInEachLanguage = declareTests =>
  PHONES.forEach(phone =>
    test.describe(phone.locale, () => {
      test.use(phone);
      declareTests();
    }),
  );

export { expect };
