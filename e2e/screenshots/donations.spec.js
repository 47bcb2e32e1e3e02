import { buildConfig } from '../../__tests__/support/donationBuilders';
import { createDonationPage } from '../support/donationPage';
import {
  describeInEachLanguage,
  expect,
  test as baseTest,
} from '../support/screenshots';
import { scrollToEnd } from '../support/scrollScreen';

const LONG_NAME =
  'Aïssatou Mame Diarra Bousso Ndèye Khady Traoré-Coulibaly Sow';

const test = baseTest.extend({
  donation: ({ page, translate }, use) =>
    use(createDonationPage(page, translate)),
  openTab: ({ openApp, donation }, use) =>
    use(async (tabName, appOptions) => {
      await openApp(appOptions);
      await donation.openTab(tabName);
    }),
});

const findSeededProjectId = async server => {
  const response = await fetch(`${server.url}/home`);
  return (await response.json()).featuredProjects[0].id;
};

describeInEachLanguage(() => {
  test('home', async ({
    server,
    page,
    openApp,
    captureLoadingStates,
    captureScreenshot,
    donation,
  }) => {
    await server.runFixture('seedSampleContent');
    await captureLoadingStates({
      name: 'home',
      requestPath: '/home',
      openScreen: openApp,
    });
    await donation.waitForText('home.featured');
    await scrollToEnd(page);
    await captureScreenshot('home-scrolled');
  });

  test('projects', async ({ server, openTab, captureLoadingStates }) => {
    await server.runFixture('seedSampleContent');
    await captureLoadingStates({
      name: 'projects',
      requestPath: '/projects',
      openScreen: () => openTab('projects'),
    });
  });

  test('nothing published', async ({
    page,
    openApp,
    translate,
    donation,
    captureScreenshot,
  }) => {
    await openApp();
    await donation.waitForText('home.emptyMessage');
    await captureScreenshot('home-empty');
    await donation.openTab('projects');
    await donation.waitForText('projects.emptyMessage');
    await captureScreenshot('projects-empty');
    await page.getByRole('radio', { name: translate('domains.water') }).click();
    await donation.waitForText('projects.noMatchTitle');
    await captureScreenshot('projects-no-match');
  });

  test('project detail and picker', async ({
    server,
    page,
    openApp,
    donation,
    translate,
    captureLoadingStates,
    captureScreenshot,
  }) => {
    await server.runFixture('seedSampleContent');
    const projectId = await findSeededProjectId(server);
    await captureLoadingStates({
      name: 'project-detail',
      requestPath: `/projects/${projectId}`,
      openScreen: () => openApp({ link: `yiriwa://projects/${projectId}` }),
    });
    await donation.waitForText('project.updates');
    await page
      .getByRole('heading', { name: translate('donations:project.updates') })
      .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
    await captureScreenshot('project-detail-updates');
    await scrollToEnd(page);
    await captureScreenshot('project-detail-donors');

    await donation.getButton('project.donate').click();
    await donation.waitForText('donate.supporting');
    await captureScreenshot('donate-project');
    await page
      .getByText(translate('donations:donate.change'), { exact: true })
      .click();
    await expect(
      page.getByRole('dialog').getByRole('radio').nth(1),
    ).toBeVisible();
    await captureScreenshot('project-picker');
  });

  test('donation wall', async ({
    server,
    page,
    openApp,
    translate,
    captureLoadingStates,
  }) => {
    await server.runFixture('seedSampleContent');
    await server.runFixture('createDonation', {
      payerName: LONG_NAME,
      amountMinor: 5_000_000,
      currency: 'XOF',
    });
    const name = translate('actions.seeAllOf', {
      title: translate('donations:wall.title'),
    });
    // The wall is opened from Home, which must be cached for the offline states.
    await openApp();
    await expect(page.getByRole('button', { name })).toBeVisible();
    await captureLoadingStates({
      name: 'donation-wall',
      requestPath: '/donations/wall',
      hasNextPage: true,
      openScreen: async () => {
        await openApp();
        await page.getByRole('button', { name }).click();
      },
    });
  });

  test('donate', async ({
    page,
    openTab,
    donation,
    captureLoadingStates,
    captureScreenshot,
  }) => {
    await captureLoadingStates({
      name: 'donate',
      requestPath: '/config',
      openScreen: () => openTab('donate'),
    });
    await donation.getField('donate.amount').fill('0,50');
    await captureScreenshot('donate-invalid');
    await donation.getField('donate.amount').fill('5000');
    await donation.payButton.click();
    await scrollToEnd(page);
    await captureScreenshot('donate-field-errors');
  });

  test('completed project', async ({
    server,
    openApp,
    donation,
    captureScreenshot,
  }) => {
    const { id } = await server.runFixture('createProject', {
      status: 'completed',
    });
    await openApp({ link: `yiriwa://projects/${id}` });
    await donation.waitForText('project.completed');
    await captureScreenshot('project-detail-completed');
  });

  test('no payment method', async ({
    server,
    page,
    openTab,
    donation,
    captureScreenshot,
  }) => {
    await page.route(`${server.url}/config`, route =>
      route.fulfill({
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: buildConfig({ methods: { EUR: [], XOF: [] } }),
      }),
    );
    await openTab('donate');
    await donation.waitForText('blockers.noMethod');
    await captureScreenshot('donate-no-method');
  });

  test('guest payment', async ({
    server,
    page,
    openTab,
    donation,
    translate,
    captureScreenshot,
  }) => {
    await openTab('donate');
    await donation.fillGuestDetails();
    await donation.getField('donate.publicMessage').fill('Courage');
    await scrollToEnd(page);
    await captureScreenshot('donate-guest');

    await server.runFixture('setProviderAvailability', false);
    await donation.payButton.click();
    await donation.waitForText('sheet.payWith');
    await captureScreenshot('payment-sheet');
    await donation.getButton('sheet.confirm').click();
    await donation.waitForText('errors.provider_unavailable');
    await captureScreenshot('payment-sheet-error');

    await server.runFixture('setProviderAvailability', true);
    await (await donation.confirmPayment()).close();
    await donation.waitForText('status.pendingTitle');
    await captureScreenshot('payment-pending');
    await server.runFixture('declineCheckout');
    await donation.waitForText('status.failedTitle');
    await captureScreenshot('payment-failed');
    await page
      .getByRole('button', { name: translate('actions.retry') })
      .click();
    await donation.waitForText('donate.paymentFailed');
    await captureScreenshot('donate-after-failure');

    await donation.payButton.click();
    await (await donation.confirmPayment()).close();
    await server.runFixture('approveCheckout');
    await donation.waitForText('receipt.received.donation');
    await captureScreenshot('receipt');
    await scrollToEnd(page);
    await captureScreenshot('receipt-scrolled');

    await server.runFixture('resetServer');
    await donation.getButton('receipt.seeWall').click();
    await donation.waitForText('wall.emptyTitle');
    await captureScreenshot('donation-wall-empty');
  });

  test('signed-in donor', async ({
    server,
    page,
    openApp,
    openTab,
    donation,
    captureScreenshot,
    captureLoadingStates,
  }) => {
    const { token, id, email, fullName } = await server.runFixture(
      'createUser',
      { fullName: LONG_NAME, email: 'aissatou@example.org' },
    );
    await openTab('donate', {
      session: { token, user: { id, email, fullName } },
    });
    await donation.waitForText('donate.wallName', { name: fullName });
    await scrollToEnd(page);
    await captureScreenshot('donate-signed-in');

    const payment = await server.runFixture('createDonation', {
      userId: id,
      status: 'refunded',
      amountMinor: 5_000_000,
      currency: 'XOF',
    });
    await captureLoadingStates({
      name: 'receipt-refunded',
      requestPath: `/payments/${payment.id}`,
      openScreen: () => openApp({ link: `yiriwa://payments/${payment.id}` }),
    });
  });
});
