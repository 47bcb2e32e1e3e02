import { test } from '../support/accountScreenshots';
import { describeInEachLanguage, expect } from '../support/screenshots';

const EMAIL = 'awa.ndoye@example.org';

describeInEachLanguage(() => {
  test('signing in', async ({ user }) => {
    await user.create('createUser');
    await user.openAccount();
    await user.capture('account-signed-out', 'visitor.title');
    await user.press('common:actions.signIn');
    await user.capture('sign-in', 'signIn.subtitle');
    await user.fill('fields.email', EMAIL);
    await user.fill('fields.password', 'not the password');
    await user.press('common:actions.signIn');
    await user.capture('sign-in-refused', 'errors.invalid_credentials');
    await user.press('signIn.forgotPassword');
    await user.capture('reset-password', 'reset.subtitle');
    await user.press('code.send');
    await user.capture('reset-password-code', 'code.hint');
  });

  test('creating an account', async ({ user }) => {
    await user.create('createMember', { passwordHash: null });
    await user.openAccount({}, 'common:actions.createAccount');
    await user.capture('create-account', 'createAccount.subtitle');
    await user.fill('fields.email', 'awa@');
    await user.fill('fields.password', 'short');
    await user.press('createAccount.submit');
    await user.capture('create-account-invalid', 'errors:fields.invalid_email');
    await user.fill('fields.fullName', 'Awa Ndoye');
    await user.fill('fields.email', EMAIL);
    await user.fill('fields.password', 'a long passphrase');
    await user.press('createAccount.submit');
    await user.capture('claim-account', 'code.hint');
  });

  test('profile', async ({ user, server }) => {
    const { session } = await user.create('createUser', {
      photoId: await server.runFixture('storePortrait'),
      phone: '+221771234567',
      country: 'SN',
      city: 'Thiès',
    });
    await user.openAccount(
      { session, permissions: { gallery: 'denied' } },
      'profile.title',
    );
    await user.capture('profile', 'photo.change');
    await user.press('photo.change');
    await user.capture('profile-photo-denied', 'photo.gallery.deniedTitle');
    await user.press('common:actions.close');
    await user.press('country.label');
    await user.capture('profile-country', 'country.none');
    await user.fill('country.search', 'zzz');
    await user.capture('profile-country-empty', 'country.noMatch');
    await user.press('common:actions.close');
    await user.fill('fields.phone', '12');
    await user.press('common:actions.save');
    await user.capture('profile-invalid', 'errors.invalid_phone');
    await user.press('common:actions.back');
    await user.capture('profile-discard', 'discard.title');
    await user.press('discard.cancel');
    await user.press('changePassword.title');
    await user.capture('change-password', 'changePassword.otherDevices');
  });

  test('settings and leaving', async ({ user, server }) => {
    const { session } = await user.create('createUser');
    await user.openAccount({ session }, 'language.title');
    await user.capture('language', 'language.hint');
    await user.openAccount({}, 'signOut.label');
    await user.capture('sign-out', 'signOut.message');
    await user.openAccount({}, 'deleteAccount.title');
    await user.capture('delete-account', 'statement.kept');
    await user.openAccount({}, 'erasure.title');
    await user.capture('data-erasure', 'erasure.introduction');
    await user.press('code.send');
    await user.capture('data-erasure-code', 'code.hint');
    const readCode = () => server.runFixture('readMailedCode', EMAIL);
    await expect.poll(readCode).not.toBeNull();
    await user.fill('code.label', await readCode());
    await user.press('erasure.submit');
    await user.capture('data-erasure-done', 'erasure.doneTitle');
  });

  test('empty history', async ({ user }) => {
    const { session } = await user.create('createUser');
    await user.openAccount({ session }, 'donations.title');
    await user.capture('my-donations-empty', 'donations.emptyMessage');
    await user.openAccount({}, 'payments.title');
    await user.capture('payments-empty', 'payments.empty.all');
  });

  [
    { name: 'payments', requestPath: '/me/payments', rowKey: 'payments.title' },
    {
      name: 'my-donations',
      requestPath: '/me/donations',
      rowKey: 'donations.title',
    },
  ].forEach(({ rowKey, ...screen }) =>
    test(`${screen.name} states`, async ({
      user,
      server,
      captureLoadingStates,
    }) => {
      const { id: userId, session } = await user.create('createUser');
      const { id: projectId } = await server.runFixture('createProject');
      const paidAt = '2026-12-02T10:00:00Z';
      for (const donation of [
        ...Array(20).fill({ paidAt: '2026-10-05T10:00:00Z' }),
        { status: 'failed', paidAt },
        { status: 'refunded', paidAt, projectId },
        { status: 'pending', currency: 'XOF', amountMinor: 5_000_000 },
        { projectId, anonymous: true, publicMessage: 'Courage à tous' },
      ]) {
        await server.runFixture('createDonation', { userId, ...donation });
      }
      await server.runFixture('createMembershipPayment', { userId });
      await user.openAccount({ session });
      await captureLoadingStates({
        ...screen,
        hasNextPage: true,
        openScreen: () => user.openAccount({}, rowKey),
      });
    }),
  );
});
