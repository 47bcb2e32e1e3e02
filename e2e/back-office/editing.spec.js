import { expect, test } from './fixtures';
import { clickSave, readStaffApi } from './formSteps';

const buildWordListItem = text =>
  `<p class=MsoListParagraph style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='mso-list:\nIgnore'>·&nbsp;</span><![endif]>${text}<o:p></o:p></p>`;

const WORD_HTML = `<h1><span style="color:#2F5496">Bilan</span></h1>
  <p class=MsoNormal><b><span style="font-family:Calibri">Trois</span></b> puits<img src="file:///C:/clip.png"></p>
  <p class=MsoNormal><o:p>&nbsp;</o:p></p>${buildWordListItem('Podor')}${buildWordListItem('Kaya')}
  <table><tr><td><p>Puits</p><p>forés</p></td><td>12</td></tr></table>`;

test('text pasted from Word is saved clean', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/news/create', { role: 'editor' });
  await page.getByLabel('Title').fill('Bilan');
  await page.getByRole('textbox', { name: 'Text' }).evaluate((editor, html) => {
    const clipboardData = new window.DataTransfer();
    clipboardData.setData('text/html', html);
    editor.dispatchEvent(new window.ClipboardEvent('paste', { clipboardData }));
  }, WORD_HTML);
  await clickSave(page);

  await expect(page.getByRole('link', { name: 'Bilan' })).toContainText(
    'Draft',
  );
  expect((await readStaffApi(page, 'news')).items[0].body).toBe(
    '<h2>Bilan</h2><p><strong>Trois</strong> puits</p><ul><li><p>Podor</p></li><li><p>Kaya</p></li></ul><p>Puits forés · 12</p>',
  );
});

test('an ambiguous goal is explained beside its field', async ({
  server,
  page,
  openBackOffice,
}) => {
  await openBackOffice(
    `/projects/${(await server.runFixture('createProject')).id}`,
  );
  await expect(page.getByLabel('Goal')).toHaveValue('1000');
  await page.getByLabel('Goal').fill('1.500');
  await clickSave(page);
  await expect(page.getByLabel('Goal')).toHaveAccessibleDescription(
    /ambiguous/,
  );
});

test("the server's field error appears beside its field, and can be corrected", async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/settings');
  await page.getByLabel('Contact e-mail').fill('contact');
  await clickSave(page);
  await expect(page.getByLabel('Contact e-mail')).toHaveAccessibleDescription(
    'Enter a valid e-mail address.',
  );

  await page.getByLabel('Contact e-mail').fill('contact@example.org');
  await clickSave(page);
  await expect(page.getByText('Saved')).toBeVisible();
  expect((await readStaffApi(page, 'settings/foundation')).contactEmail).toBe(
    'contact@example.org',
  );
});

test('an update can be started from its project', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id, title } = await server.runFixture('createProject');
  await openBackOffice(`/projects/${id}`);
  await page.getByRole('link', { name: 'New update' }).click();
  await expect(page.getByRole('combobox', { name: 'Project' })).toHaveValue(
    title,
  );
  await page.getByLabel('Title').fill('Pumps installed');
  await page.getByRole('textbox', { name: 'Text' }).fill('All three run.');
  await clickSave(page);
  await expect(
    page.getByRole('link', { name: 'Pumps installed' }),
  ).toContainText(title);
});

test('a deleted item leaves its list', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { title } = await server.runFixture('createNewsItem');
  await openBackOffice('/news');
  await page.getByRole('link', { name: title }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No news yet')).toBeVisible();
});

test('a long list loads page by page and can be searched', async ({
  server,
  page,
  openBackOffice,
}) => {
  for (let index = 0; index < 27; index++) {
    await server.runFixture('createNewsItem', { title: `Item ${index}` });
  }
  await openBackOffice('/news');
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(page.getByRole('listitem')).toHaveCount(27);
  await page.getByLabel('Search').fill('Item 26');
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

test('a goal keeps its figure when its currency changes', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id, title } = await server.runFixture('createProject', {
    goalMinor: 100_000,
    currency: 'EUR',
  });
  await openBackOffice(`/projects/${id}`);
  await page.getByRole('combobox', { name: 'Currency' }).click();
  await page.getByRole('option', { name: 'CFA franc' }).click();
  await clickSave(page);
  await expect(page.getByRole('link', { name: title })).toContainText(
    'of 1,000 F CFA',
  );
});
