import { createDonationPage } from '../support/donationPage';
import {
  describeInEachLanguage,
  expect,
  test as baseTest,
} from '../support/screenshots';
import { scrollToEnd } from '../support/scrollScreen';

const test = baseTest.extend({
  getText: ({ page, translate }, use) =>
    use(key =>
      page
        .getByText(translate(`treasury:${key}`), { exact: true })
        .filter({ visible: true })
        .first(),
    ),
});

describeInEachLanguage(() => {
  test('a guest’s transfer', async ({
    server,
    page,
    openApp,
    translate,
    getText,
    captureScreenshot,
  }) => {
    const donation = createDonationPage(page, translate);
    await server.runFixture('seedSampleContent');
    await openApp();
    await donation.openTab('donate');
    await donation.fillGuestDetails();
    await donation.payButton.click();
    await page
      .getByRole('radio', { name: translate('donations:methods.transfer') })
      .click();
    await captureScreenshot('payment-sheet-transfer');

    await getText('sheet.confirm').click();
    await expect(getText('transfer.reference')).toBeVisible();
    await captureScreenshot('transfer-guest');
    await scrollToEnd(page);
    await captureScreenshot('transfer-scrolled');

    await getText('sender.add').click();
    await page.getByLabel(translate('treasury:sender.phone')).fill('77 12');
    await getText('sender.save').click();
    await expect(
      page.getByText(translate('accounts:errors.invalid_phone')),
    ).toBeVisible();
    await captureScreenshot('transfer-sender-invalid');

    await openApp();
    await expect(page.getByText(/YW.\d{4}/)).toBeVisible();
    await captureScreenshot('home-waiting-transfer');

    await getText('waiting.title').click();
    await getText('cancel.open').click();
    await captureScreenshot('transfer-cancel');
    await getText('cancel.confirm').click();
    await expect(getText('cancel.doneTitle')).toBeVisible();
    await captureScreenshot('transfer-cancelled');
  });

  test('a membership transfer', async ({
    server,
    openApp,
    getText,
    captureScreenshot,
    captureLoadingStates,
  }) => {
    await server.runFixture('createTransferAccount');
    const { token, ...user } = await server.runFixture('createMember');
    const { id } = await server.runFixture('createTransfer', {
      kind: 'membership',
      userId: user.id,
      transactionId: 'PP270520.1042.A12345',
    });
    const openMembership = () =>
      openApp({ session: { token, user }, link: 'yiriwa://membership' });

    await openMembership();
    await expect(getText('waiting.title')).toBeVisible();
    await captureScreenshot('membership-waiting-transfer');
    await captureLoadingStates({
      name: 'transfer',
      requestPath: `/payments/${id}/transfer`,
      openScreen: async () => {
        await openMembership();
        await getText('waiting.title').click();
      },
    });
  });

  test('spending', async ({
    server,
    page,
    openApp,
    translate,
    getText,
    captureScreenshot,
    captureLoadingStates,
  }) => {
    await server.runFixture('seedSampleContent');
    const { featuredProjects } = await (
      await fetch(`${server.url}/home`)
    ).json();
    const openProject = () =>
      openApp({ link: `yiriwa://projects/${featuredProjects[0].id}` });
    const seeAllLabel = translate('actions.seeAllOf', {
      title: translate('treasury:spending.title'),
    });

    await openProject();
    await getText('spending.spent').evaluate(element =>
      element.scrollIntoView({ block: 'center' }),
    );
    await captureScreenshot('project-detail-spending');
    await captureLoadingStates({
      name: 'spending',
      requestPath: '/expenses',
      openScreen: async () => {
        await openProject();
        await page.getByRole('button', { name: seeAllLabel }).click();
      },
    });
  });

  test('the general fund', async ({
    server,
    page,
    openApp,
    translate,
    getText,
    captureScreenshot,
  }) => {
    const openGeneralFund = async () => {
      await openApp();
      await createDonationPage(page, translate).openTab('account');
      await getText('spending.generalFund').click();
    };
    await openGeneralFund();
    await expect(getText('spending.emptyTitle')).toBeVisible();
    await captureScreenshot('spending-empty');

    await server.runFixture('createExpense', {
      category: 'people',
      currency: 'XOF',
      amountMinor: 5_000_000,
      label: 'Formation des comités de gestion de l’eau de trois villages',
    });
    await openGeneralFund();
    await expect(getText('spending.advanced')).toBeVisible();
    await captureScreenshot('spending-advanced');
  });
});
