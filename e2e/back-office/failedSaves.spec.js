import { truncate } from 'node:fs/promises';

import { expect, test } from './fixtures';
import {
  clickSave,
  readStaffApi,
  uploadFile,
  writeUploadFiles,
} from './formSteps';

test("an edit conflict keeps both people's changes", async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createProject');
  await openBackOffice(`/projects/${id}`);
  await page.getByLabel('Title').fill('My title');
  await page.request.patch(`${server.url}/staff/projects/${id}`, {
    data: { version: 1, summary: 'Their summary' },
  });
  await clickSave(page);
  await page.getByRole('button', { name: 'Save my changes' }).click();

  await expect(page.getByLabel('Summary')).toHaveValue('Their summary');
  expect(await readStaffApi(page, `projects/${id}`)).toMatchObject({
    title: 'My title',
    summary: 'Their summary',
  });
});

test('a form survives the end of the session', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createNewsItem');
  const { email, password } = await openBackOffice(`/news/${id}`);
  await page.getByLabel('Title').fill('Typed before the session ended');
  await page.context().clearCookies();
  await clickSave(page);

  const dialog = page.getByRole('dialog', { name: 'Sign in' });
  await dialog.getByLabel('E-mail').fill(email);
  await dialog.getByLabel(/^Password/).fill(password);
  await dialog.getByRole('button', { name: 'Sign in' }).click();
  const secret = (await dialog.getByRole('code').innerText()).replaceAll(
    ' ',
    '',
  );
  await dialog
    .getByLabel('6-digit code')
    .fill(await server.runFixture('generateTotpCode', secret));
  await dialog.getByRole('button', { name: 'Sign in' }).click();
  await clickSave(page);

  await expect(
    page.getByRole('link', { name: 'Typed before the session ended' }),
  ).toBeVisible();
});

test('a goal keeps its currency in an edit conflict', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createProject', { currency: 'EUR' });
  await openBackOffice(`/projects/${id}`);
  await page.getByLabel('Goal').fill('2000');
  await page.request.patch(`${server.url}/staff/projects/${id}`, {
    data: { version: 1, goalMinor: 5_000_000, currency: 'XOF' },
  });
  await clickSave(page);
  await page.getByRole('button', { name: 'Save my changes' }).click();

  await expect
    .poll(() => readStaffApi(page, `projects/${id}`))
    .toMatchObject({ goalMinor: 200_000, currency: 'EUR' });
});

test('leaving a form after a failed save asks first', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createNewsItem');
  await openBackOffice(`/news/${id}`);
  await page.getByLabel('Title').fill('Unsaved');
  await page.route('**/staff/news/*', route => route.abort());
  await clickSave(page);
  await expect(page.getByText('The server cannot be reached')).toBeVisible();

  const question = page.waitForEvent('dialog').then(dialog => dialog.dismiss());
  await page.getByRole('link', { name: 'Reports' }).click();
  await question;
  await expect(page.getByLabel('Title')).toHaveValue('Unsaved');
});

test('a stalled save blocks a second tap, then times out', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createNewsItem');
  await page.clock.install();
  await openBackOffice(`/news/${id}`);
  await page.getByLabel('Title').fill('Unsaved');
  await page.route('**/staff/news/*', () => {});
  const saveRequest = page.waitForRequest('**/staff/news/*');
  await clickSave(page);
  await saveRequest;
  const saveButton = page.getByRole('button', { name: 'Save' });
  await expect(saveButton).toBeDisabled();

  await page.clock.fastForward('01:00');
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expect(saveButton).toBeEnabled();
});

test('saving again after a lost response creates one item', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/news/create');
  await page.getByLabel('Title').fill('First borehole');
  await page.getByRole('textbox', { name: 'Text' }).fill('Water at 62 metres.');
  const dropResponse = route => route.fetch().then(() => route.abort());
  await page.route('**/staff/news', dropResponse, { times: 1 });
  await clickSave(page);
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await clickSave(page);

  await expect(page.getByRole('link', { name: 'First borehole' })).toHaveCount(
    1,
  );
});

test('an image above the limit is refused without being sent', async ({
  server,
  page,
  openBackOffice,
}, testInfo) => {
  const { imagePath } = await writeUploadFiles(server, testInfo);
  await truncate(imagePath, 21 * 1024 * 1024);
  await openBackOffice('/news/create');
  await page.route('**/staff/images', route => route.abort());
  await uploadFile(page, 'Add an image', imagePath);

  await expect(
    page.getByText('This file is too large. JPEG or PNG, up to 20 MB.'),
  ).toBeVisible();
});
