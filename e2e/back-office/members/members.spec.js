import { expect, expectAccessiblePage, test } from '../fixtures';

const MEMBER_LIST = `Nom complet;Courriel;Date de fin
Inès Ouédraogo;ines@example.org;03/04/2099
Issa Ka;issa.example.org;31/12/2099
Awa Ndoye;awa@example.org;31/12/2099`;

const chooseFile = (page, buffer) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name: 'membres.csv', mimeType: 'text/csv', buffer });

const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

test('previews a list, imports it and invites its members', async ({
  page,
  server,
  openBackOffice,
}) => {
  await server.runFixture('createUser', { email: 'awa@example.org' });
  await openBackOffice('/members/import');

  await chooseFile(page, Buffer.from(MEMBER_LIST));
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Line 2' }),
  ).toContainText('3 April 2099');
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Line 3' }),
  ).toContainText('is not an e-mail address');
  await expectAccessiblePage(page);

  await page.getByRole('checkbox', { name: 'Attach Awa Ndoye' }).check();
  await clickButton(page, 'Import 2 members');
  await expect(page.getByText('2 members imported')).toBeVisible();

  await clickButton(page, 'Send invitations');
  await clickButton(page.getByRole('dialog'), 'Send');
  await expect(page.getByText('has not been invited')).toBeHidden();

  await page.getByRole('link', { name: 'See the members' }).click();
  await expect(page.getByRole('link', { name: /Active/ })).toHaveCount(2);
  await expectAccessiblePage(page);
});

test('says how to save a file that is not UTF-8', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/members/import');

  await chooseFile(page, Buffer.from(MEMBER_LIST, 'latin1'));

  await expect(page.getByRole('alert')).toContainText(
    'Save As, then “CSV UTF-8”',
  );
});

test('adds a member with no address and opens their card', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/members/create');
  await page.getByLabel('Full name').fill('Ɗemba Kɔnɛ');
  await page.getByRole('combobox', { name: /Plan/ }).click();
  await page.getByRole('option', { name: 'Standard annual' }).click();
  await page.getByLabel('End date').fill('2099-04-03');
  await expectAccessiblePage(page);
  await clickButton(page, 'Save');

  await page.getByRole('link', { name: 'Print the card' }).click();

  await expect(
    page.getByRole('img', { name: 'QR code of the card' }),
  ).toBeVisible();
  await expect(page.getByText('Valid until 3 Apr 2099')).toBeVisible();
  await expectAccessiblePage(page);
});

test('finds a member and corrects their address', async ({
  page,
  server,
  openBackOffice,
}) => {
  await server.runFixture('createMember', { fullName: 'Inès Ouédraogo' });
  await server.runFixture('createMember');
  await openBackOffice('/members');
  await page.getByLabel('Name, e-mail, phone or number').fill('ines');
  await expect(page.getByRole('link', { name: /Active/ })).toHaveCount(1);
  await page.getByRole('link', { name: /Inès/ }).click();
  await page.getByRole('link', { name: 'Edit details' }).click();

  await page.getByLabel('E-mail', { exact: true }).fill('ines@example.org');
  await clickButton(page, 'Save');

  await expect(page.getByRole('definition').first()).toHaveText(
    'ines@example.org',
  );
  await expectAccessiblePage(page);
});

test('keeps a corrected address when an earlier read answers late', async ({
  page,
  server,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createMember');
  await openBackOffice(`/members/${id}/show`);
  await expect(page.getByRole('definition').first()).toBeVisible();
  let releaseRead;
  await page.route(
    `**/staff/members/${id}`,
    async route => {
      const response = await route.fetch();
      releaseRead = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await page.getByRole('link', { name: 'Edit details' }).click();
  await expect.poll(() => releaseRead).toBeDefined();
  await page.getByLabel('E-mail', { exact: true }).fill('ines@example.org');
  await clickButton(page, 'Save');
  await expect(page.getByRole('link', { name: 'Edit details' })).toBeVisible();

  await Promise.all([page.waitForEvent('requestfinished'), releaseRead()]);

  await expectAccessiblePage(page);
  await expect(page.getByRole('definition').first()).toHaveText(
    'ines@example.org',
  );
});

test('erases a member', async ({ page, server, openBackOffice }) => {
  const { id } = await server.runFixture('createMember');
  await openBackOffice(`/members/${id}/show`);

  await clickButton(page, 'Erase this person’s data');
  await clickButton(page.getByRole('dialog'), 'Erase for good');

  await expect(page.getByText('No members yet')).toBeVisible();
});

test('downloads the export', async ({ page, openBackOffice }) => {
  await openBackOffice('/members');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Export' }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(
    /^members-.+\.csv$/,
  );
});

test("changes a plan's price", async ({ page, openBackOffice }) => {
  await openBackOffice('/plans');
  await page.getByRole('link', { name: /Standard annual/ }).click();

  await page.getByLabel('Price in euros').fill('35,50');
  await clickButton(page, 'Save');

  await expect(
    page.getByRole('link', { name: /Standard annual/ }),
  ).toContainText('€35.50');
});
