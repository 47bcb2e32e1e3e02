import { test } from '../support/accountScreenshots';
import { describeInEachLanguage } from '../support/screenshots';

const LONG_NAME =
  'Marie-Madeleine Aïssatou Ouédraogo-Diallo de la Sainte-Croix';

describeInEachLanguage(() => {
  test('dashboard', async ({ user, server, captureLoadingStates }) => {
    const { id: userId, token } = await user.create('createMember', {
      daysRemaining: 20,
    });
    await server.runFixture('createDonation', { userId, amountMinor: 13_500 });
    const session = await user.fetchSession(token);
    await captureLoadingStates({
      name: 'account',
      requestPath: '/membership',
      openScreen: () => user.openAccount({ session }),
    });
    await user.captureEnd('account-scrolled');
  });

  test('member card', async ({ user, captureLoadingStates }) => {
    const { session } = await user.create('createMember');
    await captureLoadingStates({
      name: 'member-card',
      requestPath: '/membership/card',
      openScreen: () => user.openAccount({ session }, 'card.title'),
    });
  });

  test('expired member with a long name', async ({ user, server }) => {
    const { id: userId, session } = await user.create('createMember', {
      daysRemaining: -7,
      fullName: LONG_NAME,
    });
    await server.runFixture('createDonation', { userId });
    await server.runFixture('createDonation', {
      userId,
      currency: 'XOF',
      amountMinor: 5_000_000,
    });
    await user.openAccount({ session });
    await user.capture('account-expired', 'common:statuses.expired');
    await user.press('card.title');
    await user.capture('member-card-expired', 'card.validFrom');
    await user.press('membership.renew');
    await user.capture('membership-renew', 'membership.validUntil', {
      date: '',
    });
  });

  test('plans', async ({ user, openApp, captureLoadingStates }) => {
    const { session } = await user.create('createUser');
    await captureLoadingStates({
      name: 'membership',
      requestPath: '/membership/plans',
      openScreen: () => openApp({ session, link: 'yiriwa://membership' }),
    });
  });

  test('joining', async ({ user, server, page }) => {
    const { session } = await user.create('createUser', {
      photoId: await server.runFixture('storePortrait'),
    });
    await user.openAccount({}, 'membership.joinTitle');
    await user.capture('membership-signed-out', 'membership.signInToJoin');
    await user.openAccount({ session });
    await user.capture('account-not-a-member', 'summary.invitation');
    await user.press('card.title');
    await user.capture('member-card-empty', 'card.emptyTitle');
    await user.press('membership.joinTitle');
    await user.press('membership.joinFor', { amount: '' });
    await user.capture('membership-sheet', 'donations:sheet.confirm');
    await Promise.all([
      page.waitForResponse(/\/confirm$/),
      user.press('donations:sheet.confirm'),
    ]);
    await server.runFixture('approveCheckout');
    await user.press('common:actions.done');
    await user.capture('membership-paid', 'membership.paidMessage');
    await user.press('membership.showCard');
    await user.capture('member-card-photo', 'card.validFrom');
  });
});
