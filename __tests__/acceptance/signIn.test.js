import { screen, waitFor } from '@testing-library/react-native';

import {
  enterMailedCode,
  fetchJson,
  renderAccountTab,
  renderAsUser,
  submitSignIn,
} from '../support/accountSteps';
import { dumpStorage } from '../support/dumpStorage';
import { setUpRealServer } from '../support/setUpRealServer';
import { expectText, fillFields, pressButton } from '../support/steps';

const EMAIL = 'fatou.ba@example.org';
const PASSWORD = ' a long passphrase ';

const server = setUpRealServer();

const createAccount = async email => {
  await pressButton('Create an account');
  await fillFields({
    'Full name': 'Fatou Ba',
    'E-mail': email,
    Password: PASSWORD,
  });
  await pressButton('Create my account');
};

const signOut = async () => {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
};

test('an address is one account whatever its case, and the password is never trimmed', async () => {
  await renderAccountTab({ server });
  await createAccount('Fatou.Ba@Example.org ');
  await signOut();
  await pressButton('Sign in');

  await submitSignIn({ email: EMAIL, password: PASSWORD.trim() });
  await expectText('The e-mail or password is wrong.');
  await submitSignIn({ email: EMAIL, password: PASSWORD });

  await expectText('Fatou Ba');
});

test('an address that has an account gets a field error', async () => {
  await server.runFixture('createUser', { email: EMAIL });
  await renderAccountTab({ server });

  await createAccount(EMAIL);

  await expectText(/already has an account/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Fatou Ba');
});

test('a member whom staff added claims the account with a mailed code', async () => {
  const member = await server.runFixture('createMember', {
    email: EMAIL,
    passwordHash: null,
  });
  await renderAccountTab({ server });
  await createAccount(EMAIL);

  await enterMailedCode(server, EMAIL);
  await pressButton('Activate my account');

  await expectText(member.memberNumber);
});

test('a mailed code resets the password and signs in, after a wrong code is refused', async () => {
  const user = await server.runFixture('createUser', { email: EMAIL });
  const app = await renderAccountTab({ server });
  await pressButton('Sign in');
  await fillFields({ 'E-mail': EMAIL });
  await pressButton('Forgot your password?');
  await pressButton('Send me a code');

  await fillFields({ '8-digit code': '0000 0000', 'New password': PASSWORD });
  await pressButton('Save new password');
  await expectText(/code is wrong or has expired/);
  await enterMailedCode(server, EMAIL);
  await pressButton('Save new password');

  await expectText(user.fullName);
  expect(app.getCurrentRoute().name).toBe('Account');
});

test('signing in returns to the screen that asked for it, past an abandoned form', async () => {
  const user = await server.runFixture('createUser');
  const app = await renderAccountTab({ server });
  await pressButton('Become a member');
  await app.navigate('CreateAccount');
  await fillFields({ 'Full name': 'Awa' });
  await pressButton('Sign in');

  await submitSignIn(user);

  expect(
    await screen.findByRole('button', { name: /^Join for/ }),
  ).toBeOnTheScreen();
  expect(app.getCurrentRoute().name).toBe('Membership');
});

test('signing out ends the session on the server and leaves nothing on the phone', async () => {
  const member = await server.runFixture('createMember');
  const { adapters } = await renderAsUser(server, member);
  await expectText('Active');

  await signOut();

  await waitFor(async () =>
    expect(await fetchJson(server, '/me', member.headers)).toMatchObject({
      code: 'unauthenticated',
    }),
  );
  expect(await adapters.tokenStore.getToken()).toBeNull();
  expect(dumpStorage(adapters)).not.toContain(member.memberNumber);
  expect(screen.queryByText(member.fullName)).toBeNull();
});

test('the password changes once the current one is right, and the user stays signed in', async () => {
  const user = await server.runFixture('createUser');
  const app = await renderAsUser(server, user);
  await app.navigate('ChangePassword');

  await fillFields({
    'Current password': 'not the password',
    'New password': PASSWORD,
  });
  await pressButton('Save new password');
  await expectText('This password is wrong.');
  await fillFields({ 'Current password': user.password });
  await pressButton('Save new password');
  await expectText('Password changed');

  await signOut();
  await pressButton('Sign in');
  await submitSignIn({ email: user.email, password: PASSWORD });
  await expectText(user.fullName);
});
