import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { findTextDefects } from './findTextDefects';

const SCREENSHOTS_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const COMPARISON_INTERVAL_MS = 250;

const trackPendingImages = page => {
  const pendingRequests = new Set();
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      pendingRequests.clear();
    } else if (request.resourceType() === 'image') {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  return pendingRequests;
};

/**
 * Returns `captureScreenshot(name)`, which saves the screen once its images
 * have loaded and two consecutive frames are equal. A broken or clipped word
 * fails the test without stopping it.
 */
export const createScreenshotCapturer = (page, language) => {
  const pendingImages = trackPendingImages(page);
  const outputDirectory = path.join(SCREENSHOTS_DIRECTORY, language);

  return async name => {
    let frame = Buffer.alloc(0);
    const isScreenStable = async () => {
      const previousFrame = frame;
      frame = await page.screenshot({ animations: 'disabled' });
      return pendingImages.size === 0 && frame.equals(previousFrame);
    };
    await expect
      .poll(isScreenStable, {
        message: `screen ${name} must stop changing`,
        intervals: [COMPARISON_INTERVAL_MS],
      })
      .toBe(true);
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(path.join(outputDirectory, `${name}.png`), frame);
    expect
      .soft(await page.evaluate(findTextDefects), `text of screen ${name}`)
      .toEqual([]);
  };
};
