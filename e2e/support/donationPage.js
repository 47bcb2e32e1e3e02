import { expect } from '@playwright/test';

/** The steps of a donation in the preview, in the language of `translate`. */
export const createDonationPage = (page, translate) => {
  const translateDonations = (key, values) =>
    translate(`donations:${key}`, values);
  const getField = key =>
    page.getByRole('textbox', { name: translateDonations(key), exact: true });
  const getButton = key =>
    page.getByRole('button', { name: translateDonations(key), exact: true });
  const payButton = page.getByRole('button', {
    name: new RegExp(`^${translateDonations('donate.pay')}\\b`),
  });

  return {
    getField,
    getButton,
    payButton,

    openTab: tabName =>
      page.getByRole('tab', { name: translate(`tabs.${tabName}`) }).click(),

    waitForText: (key, values) =>
      expect(
        page
          .getByText(translateDonations(key, values))
          .filter({ visible: true })
          .first(),
      ).toBeVisible(),

    async fillGuestDetails(fullName = 'Moussa Sow') {
      await getField('donate.fullName').fill(fullName);
      await getField('donate.email').fill('moussa.sow@example.org');
    },

    /** Confirms the open payment sheet, and resolves with the checkout page. */
    async confirmPayment() {
      const [checkoutPage] = await Promise.all([
        page.context().waitForEvent('page'),
        getButton('sheet.confirm').click(),
      ]);
      return checkoutPage;
    },
  };
};
