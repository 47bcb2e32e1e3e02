import { createDonationPage } from '../support/donationPage';
import { expect, test } from '../support/fixtures';

test('a guest donates to a project through the checkout page', async ({
  server,
  page,
  openApp,
  translate,
}) => {
  const project = await server.runFixture('createProject');
  const donation = createDonationPage(page, translate);
  await openApp();

  await donation.openTab('projects');
  await page
    .getByRole('button', { name: /^Solar wells for Podor/ })
    .last()
    .click();
  await donation.getButton('project.donate').click();
  await donation.getField('donate.amount').fill('250');
  await donation.fillGuestDetails();
  await donation.getField('donate.publicMessage').fill('Courage');
  await donation.payButton.click();
  const checkoutPage = await donation.confirmPayment();
  await checkoutPage.getByRole('button', { name: 'Approve' }).click();
  const returnUrl = await checkoutPage
    .locator('a[href^="yiriwa://"]')
    .getAttribute('href');
  await checkoutPage.close();
  await page.evaluate(url => window.adapters.links.emitUrl(url), returnUrl);

  await expect(page.getByText('Thank you, Moussa')).toBeVisible();
  await donation.getButton('receipt.seeWall').click();
  await expect(
    page.getByTestId('wall-row').filter({ visible: true }),
  ).toContainText(/Moussa Sow.*€250.*Solar wells for Podor.*Courage/);

  await openApp({ link: `yiriwa://projects/${project.id}` });
  await expect(
    page.getByRole('progressbar', { name: '€250 raised of €1,000, 25%' }),
  ).toBeVisible();
});
