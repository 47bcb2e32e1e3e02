import { readFile } from 'node:fs/promises';

import { expect, expectAccessiblePage, test } from './fixtures';

const pressButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

async function chooseOption(page, label, optionName) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name: optionName }).click();
}

async function confirmAction(page, name) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog'), name);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('an admin enters an account, after a mistyped IBAN', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/transfer-accounts/create');
  await chooseOption(page, 'Currency', 'Euro');
  await page.getByRole('textbox', { name: 'Bank' }).fill('Crédit Coopératif');
  await page.getByLabel('Account name').fill('Fondation Yiriwa');
  await page.getByLabel('IBAN').fill('FR7630006000011234567890198');
  await pressButton(page, 'Save');
  await expect(page.getByText('This IBAN has a typing error.')).toBeVisible();

  await page.getByLabel('IBAN').fill('FR7630006000011234567890189');
  await pressButton(page, 'Save');
  await expect(page.getByRole('listitem')).toContainText(
    'FR76 3000 6000 0112 3456 7890 189',
  );
});

test('an underpaid transfer is found, received, reviewed and granted', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id: userId } = await server.runFixture('createUser', {
    fullName: 'Awa Ndiaye',
  });
  await server.runFixture('createTransfer');
  await server.runFixture('createTransfer', {
    kind: 'membership',
    userId,
    senderPhone: '+221771234567',
  });
  await openBackOffice('/');
  await page.getByRole('link', { name: '2 transfers waiting' }).click();
  await page.getByLabel('Name, reference, phone').fill('77 123 45 67');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await page.getByRole('link', { name: 'Awa Ndiaye' }).click();

  await pressButton(page, 'Mark as received');
  await page.getByLabel('Amount received').fill('28,50');
  await expect(page.locator('.MuiDialog-container')).toHaveCSS('opacity', '1');
  await expectAccessiblePage(page);
  await pressButton(page.getByRole('dialog'), 'Mark as received');
  await expect(
    page.getByText('Less than the plan’s price arrived'),
  ).toBeVisible();

  await page.getByRole('link', { name: 'Dashboard' }).click();
  await page.getByRole('link', { name: '1 payment to review' }).click();
  await page.getByRole('link', { name: /Awa Ndiaye.*€28.50/ }).click();
  await confirmAction(page, 'Grant the membership');
  await page.getByRole('link', { name: 'Awa Ndiaye' }).click();
  await expect(page.getByText(/M-\d{4}-00001/).first()).toBeVisible();
});

test('cash is recorded, refunded, totalled and exported', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/payments/create');
  await page.getByLabel('Amount').fill('25 000');
  await page.getByLabel('Full name').fill('Aïssatou Traoré');
  await pressButton(page, 'Record and issue the receipt');
  await expect(page.getByText(/^R-\d{4}-000001$/)).toBeVisible();
  await expect(page.getByText('Anonymous', { exact: true })).toBeVisible();
  await confirmAction(page, 'Record a refund');

  await page.getByRole('link', { name: 'Totals and export' }).click();
  await expect(
    page.getByText('25,000 F CFA received, 25,000 F CFA refunded').first(),
  ).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Export as CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /refund,.*,XOF,,25000,Aïssatou Traoré/,
  );
});

test('a cash donor with no address is erased', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/payments/create');
  await page.getByLabel('Amount').fill('5000');
  await page.getByLabel('Full name').fill('Aïssatou Traoré');
  await pressButton(page, 'Record and issue the receipt');
  await confirmAction(page, 'Erase the payer');

  await expect(page.getByRole('definition').first()).toHaveText('Erased');
});

test('payments are filtered by project', async ({
  server,
  page,
  openBackOffice,
}) => {
  const project = await server.runFixture('createProject', {
    title: 'A well in Thiès',
  });
  await server.runFixture('createDonation', { projectId: project.id });
  await server.runFixture('createDonation');
  await openBackOffice('/payments');
  await expect(page.getByRole('listitem')).toHaveCount(2);

  await chooseOption(page, 'Project', project.title);

  await expect(page.getByRole('listitem')).toHaveText([/A well in Thiès/]);
});

test('a cash membership renews an existing member', async ({
  server,
  page,
  openBackOffice,
}) => {
  await server.runFixture('createUser', { fullName: 'Awa Ndiaye' });
  await openBackOffice('/payments/create');
  await page.getByRole('radio', { name: 'Membership' }).check();
  await chooseOption(page, 'Plan', 'Reduced annual');
  await page.getByLabel('Existing member').fill('awa');
  await page.getByRole('option', { name: 'Awa Ndiaye' }).click();
  await pressButton(page, 'Record and issue the receipt');

  await expect(page.getByText('Membership · Reduced annual')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Awa Ndiaye' })).toBeVisible();
});

test('an expense of a project is recorded', async ({
  server,
  page,
  openBackOffice,
}) => {
  await server.runFixture('createProject', { title: 'A well in Thiès' });
  await openBackOffice('/expenses/create');
  await page.getByLabel('Label').fill('Solar pump');
  await chooseOption(page, 'Project', 'A well in Thiès');
  await chooseOption(page, 'Category', 'Equipment');
  await page.getByLabel('Amount').fill('1 250 000');
  await expectAccessiblePage(page);
  await pressButton(page, 'Save');

  await expect(page.getByRole('listitem')).toContainText(
    /Solar pump.*A well in Thiès · Equipment.*1,250,000/,
  );
});

test('an expense is recorded once when its response is lost', async ({
  page,
  openBackOffice,
}) => {
  await openBackOffice('/expenses/create');
  await page.getByLabel('Label').fill('Solar pump');
  await chooseOption(page, 'Category', 'Equipment');
  await page.getByLabel('Amount').fill('5000');
  await page.route(
    '**/staff/expenses',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await Promise.all([
    page.waitForEvent('requestfailed'),
    pressButton(page, 'Save'),
  ]);

  await pressButton(page, 'Save');

  await expect(page.getByRole('listitem')).toHaveText([/5,000\sF\sCFA/]);
});

test('an edited expense stays in francs', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createExpense', {
    currency: 'XOF',
    amountMinor: 50_000,
  });
  await openBackOffice(`/expenses/${id}`);
  await expect(page.getByLabel('Amount')).toHaveValue('50000');
  await page.getByLabel('Amount').fill('55 000');
  await pressButton(page, 'Save');

  await expect(page.getByRole('listitem')).toContainText('55,000 F CFA');
});

test('a card payment is refunded through the provider', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createCheckoutDonation');
  await openBackOffice(`/payments/${id}/show`);
  await confirmAction(page, 'Refund');

  await expect(page.getByRole('listitem').last()).toContainText(
    /Refunded.*€25.00/,
  );
  expect(await server.runFixture('listCheckouts')).toMatchObject([
    { status: 'refunded' },
  ]);
});

test('on a phone, more filters open on request', async ({
  server,
  page,
  openBackOffice,
}) => {
  await server.runFixture('createTransfer');
  await server.runFixture('createDonation');
  await page.setViewportSize({ width: 320, height: 640 });
  await openBackOffice('/payments');
  await expect(page.getByRole('listitem').first()).toBeInViewport();

  await pressButton(page, 'More filters');
  await chooseOption(page, 'Method', 'Transfer');

  await expect(page.getByRole('listitem')).toHaveText([/Transfer/]);
});

test('deleting an edited expense does not ask to keep the edits', async ({
  server,
  page,
  openBackOffice,
}) => {
  const { id } = await server.runFixture('createExpense');
  await openBackOffice(`/expenses/${id}`);
  await page.getByLabel('Label').fill('Pump');
  await confirmAction(page, 'Delete');

  await expect(page.getByText('No expenses yet')).toBeVisible();
});
