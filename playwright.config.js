const { randomUUID } = require('node:crypto');
const os = require('node:os');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');
const which = require('which');

// Workers load this file again and inherit the variables. Directories of its
// own keep a run apart from others in the same checkout.
process.env.E2E_RUN_ID ??= randomUUID().slice(0, 8);
process.env.E2E_TEMPORARY_DIRECTORY ??= path.join(
  os.tmpdir(),
  `yiriwa-e2e-${process.env.E2E_RUN_ID}`,
);

const executablePath =
  process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
if (!executablePath) {
  throw new Error(
    'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

module.exports = defineConfig({
  outputDir: `build/test-results/${process.env.E2E_RUN_ID}`,
  preserveOutput: 'failures-only',
  globalTeardown: './e2e/support/removeTemporaryDirectory.js',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(4, os.availableParallelism()),
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    launchOptions: { executablePath, args: ['--disable-gpu'] },
    actionTimeout: 45_000,
    navigationTimeout: 90_000,
    locale: 'en-GB',
    timezoneId: 'Africa/Dakar',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'build-preview', testMatch: 'e2e/setup/buildPreview.spec.js' },
    {
      name: 'build-back-office',
      testMatch: 'e2e/setup/buildBackOffice.spec.js',
    },
    {
      name: 'preview',
      testDir: 'e2e/preview',
      dependencies: ['build-preview'],
      use: phone,
    },
    {
      name: 'back-office',
      testDir: 'e2e/back-office',
      dependencies: ['build-back-office'],
      use: { viewport: { width: 1366, height: 900 } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['build-preview'],
      use: {
        ...phone,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
