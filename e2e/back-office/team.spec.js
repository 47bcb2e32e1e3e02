import { expect, test } from './fixtures';

test('an admin adds a colleague, disables them, and finds both in the audit log', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/users/create');
  await page.getByLabel('Full name').fill('Ousmane Sow');
  await page.getByLabel('E-mail').fill('ousmane@example.org');
  await page.getByLabel(/^Password/).fill('a first passphrase');
  await page.getByRole('button', { name: 'Save' }).click();

  const colleagueRow = page.getByRole('link', { name: 'Ousmane Sow' });
  await colleagueRow.click();
  await page.getByLabel('Account disabled').check();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(colleagueRow).toContainText('Disabled');

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('listitem')).toContainText([
    'Changed · ousmane@example.org',
    'Created · ousmane@example.org',
  ]);
});

test('the last admin is told why they cannot step down', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/users');
  await page.getByRole('listitem').getByRole('link').click();
  await page.getByLabel('Account disabled').check();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('at least one active admin')).toBeVisible();
});
