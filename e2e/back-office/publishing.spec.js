import { expect, expectAccessiblePage, test } from './fixtures';
import { uploadFile, writeUploadFiles } from './formSteps';

async function selectOption(page, label, optionName) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).click();
}

async function openCreateForm(page, menuName, buttonName) {
  await page
    .getByRole('navigation')
    .getByRole('link', { name: menuName, exact: true })
    .click();
  await page.getByRole('link', { name: buttonName }).click();
}

async function publishForm(page, title) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Published in the app').check();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('link', { name: title })).toContainText(
    'Published',
  );
}

test('a new admin enrols in TOTP and publishes a project, a news item and a report', async ({
  server,
  page,
  request,
}, testInfo) => {
  const files = await writeUploadFiles(server, testInfo);
  const { email, password } = await server.runFixture('createStaffUser');
  const readApi = async path => (await request.get(server.url + path)).json();

  await test.step('sign in', async () => {
    await page.goto(`${server.url}/admin`);
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel(/^Password/).fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
    const secret = (await page.getByRole('code').innerText()).replaceAll(
      ' ',
      '',
    );
    await expectAccessiblePage(page);
    await page
      .getByLabel('6-digit code')
      .fill(await server.runFixture('generateTotpCode', secret));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByText('3 steps are left')).toBeVisible();
  });

  await test.step('publish a project', async () => {
    await page.getByRole('link', { name: 'Publish a first project' }).click();
    await page.getByLabel('Summary').fill('Clean water for six villages');
    await page.getByRole('textbox', { name: 'Text' }).fill('Three boreholes.');
    await selectOption(page, 'Domain', 'Water');
    await page.getByLabel('Location').fill('Podor, Senegal');
    await page.getByLabel('Goal').fill('2 500 000');
    await selectOption(page, 'Currency', 'CFA franc');
    await uploadFile(page, 'Add an image', files.imagePath);
    await expect(page.getByAltText('Preview of the image')).toBeVisible();
    await publishForm(page, 'Solar wells');

    const [project] = (await readApi('/projects')).items;
    expect(project).toMatchObject({
      title: 'Solar wells',
      goalMinor: 2_500_000,
      currency: 'XOF',
    });
    await expect(await request.get(project.coverUrl)).toBeOK();
  });

  await test.step('publish a news item', async () => {
    await openCreateForm(page, 'News', 'New article');
    const editor = page.getByRole('textbox', { name: 'Text' });
    await editor.fill('Water at 62 metres.');
    await uploadFile(page, 'Insert an image', files.imagePath);
    await expect(editor.locator('img')).toBeVisible();
    await publishForm(page, 'First borehole');

    const [{ id }] = (await readApi('/news')).items;
    expect((await readApi(`/news/${id}`)).body).toContain(
      `<p>Water at 62 metres.</p><img src="${server.url}/media/images/`,
    );
  });

  await test.step('publish a report', async () => {
    await openCreateForm(page, 'Reports', 'New report');
    await page.getByLabel('Period').fill('2026');
    await uploadFile(page, 'Choose a PDF', files.imagePath);
    await expect(page.getByText('not a complete PDF')).toBeVisible();
    await uploadFile(page, 'Choose a PDF', files.pdfPath);
    await expect(page.getByRole('link', { name: 'report.pdf' })).toBeVisible();
    await publishForm(page, 'Annual report');

    const [{ id }] = (await readApi('/reports')).items;
    expect(
      await (await request.get(`${server.url}/reports/${id}/file`)).text(),
    ).toMatch(/^%PDF-/);
  });

  await test.step('sign out', async () => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await page.context().cookies()).toEqual([]);
  });
});
