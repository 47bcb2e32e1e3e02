import path from 'node:path';

import { expect, test } from '../support/fixtures';

const FILE_NAME = 'reports/health.json';
const IMAGE_PATH = path.join(__dirname, '../../src/assets/logo.png');

test('a downloaded file survives a relaunch', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await page.evaluate(request => window.adapters.files.downloadFile(request), {
    url: `${server.url}/health/live`,
    fileName: FILE_NAME,
    contentType: 'application/json',
  });

  await openApp();

  const storedText = await page.evaluate(async fileName => {
    const response = await fetch(window.adapters.files.getFileUri(fileName));
    return response.text();
  }, FILE_NAME);
  const response = await fetch(`${server.url}/health/live`);
  expect(storedText).toBe(await response.text());
});

test('a picked image becomes a JPEG upload', async ({ page, openApp }) => {
  await openApp();
  page.once('filechooser', chooser => chooser.setFiles(IMAGE_PATH));

  const uploadType = await page.evaluate(async () => {
    const photo = await window.adapters.imagePicker.pickPhoto('gallery');
    return photo.formDataPart.type;
  });

  expect(uploadType).toBe('image/jpeg');
});
