import { waitFor } from '@testing-library/react-native';

import {
  enterMailedCode,
  fetchJson,
  renderAccountTab,
  renderAsUser,
  submitSignIn,
} from '../support/accountSteps';
import {
  fillGuestDetails,
  openDonateTab,
  submitDonation,
} from '../support/donationSteps';
import { dumpStorage } from '../support/dumpStorage';
import { setUpRealServer } from '../support/setUpRealServer';
import {
  expectText,
  fillFields,
  fillInput,
  pressButton,
} from '../support/steps';

const server = setUpRealServer();

const requestDeletion = async (password, confirmation = 'DELETE') => {
  await pressButton('Delete account');
  await fillFields({
    Password: password,
    'Type DELETE to confirm': confirmation,
  });
  await pressButton('Delete my account');
};

const eraseData = async email => {
  await pressButton('Privacy and my data');
  await fillFields({ 'E-mail': email });
  await pressButton('Send me a code');
  await enterMailedCode(server, email.toLowerCase());
  await pressButton('Erase my data for good');
  await expectText('Your data is erased');
};

test('deleting the account signs out, refuses the old credentials and anonymises the wall', async () => {
  const user = await server.runFixture('createMember');
  await server.runFixture('createDonation', { userId: user.id });
  const app = await renderAsUser(server, user);
  await app.navigate('DonationWall');
  await expectText(user.fullName);
  await app.navigate('Tabs', { screen: 'Account' });

  await requestDeletion(user.password);

  await expectText('Your account has been deleted');
  expect(await app.adapters.tokenStore.getToken()).toBeNull();
  await pressButton('Sign in');
  await submitSignIn(user);
  await expectText('The e-mail or password is wrong.');
  await app.navigate('DonationWall');
  await expectText('Anonymous');
  await waitFor(() =>
    expect(dumpStorage(app.adapters)).not.toContain(user.fullName),
  );
});

test.each([
  ['password', () => ['not the password'], 'This password is wrong.'],
  ['confirmation', user => [user.password, 'yes'], 'Type DELETE to continue.'],
])(
  'a wrong %s deletes nothing and keeps the session',
  async (_field, buildInput, message) => {
    const user = await server.runFixture('createUser');
    const app = await renderAsUser(server, user);

    await requestDeletion(...buildInput(user));

    await expectText(message);
    expect(await app.adapters.tokenStore.getToken()).toBe(user.token);
    expect(await fetchJson(server, '/me', user.headers)).toMatchObject({
      id: user.id,
    });
  },
);

test('a guest donor erases their data with a mailed code', async () => {
  const { payerEmail } = await server.runFixture('createDonation', {
    publicMessage: 'Courage',
  });
  await renderAccountTab({ server });

  await eraseData(payerEmail);

  const wall = await fetchJson(server, '/donations/wall');
  expect(wall.items).toMatchObject([
    { displayName: null, publicMessage: null },
  ]);
});

test("erasure removes a guest's payment from the phone", async () => {
  const app = await renderAccountTab({ server });
  await openDonateTab(app);
  await fillInput('Amount', '1000');
  await fillGuestDetails();
  await submitDonation();
  await expectText('Payment pending');
  await server.runFixture('approveCheckout');
  await pressButton('Done');
  const [{ paymentId }] = await server.runFixture('listCheckouts');
  expect(dumpStorage(app.adapters)).toContain(paymentId);
  await app.navigate('Tabs', { screen: 'Account' });

  await eraseData('moussa.sow@example.org');

  await waitFor(() =>
    expect(dumpStorage(app.adapters)).not.toContain('Moussa Sow'),
  );
  expect(dumpStorage(app.adapters)).not.toContain(paymentId);
});

test("erasing the signed-in user's address signs out", async () => {
  const user = await server.runFixture('createUser');
  const app = await renderAsUser(server, user);

  await eraseData(user.email.toUpperCase());

  expect(await app.adapters.tokenStore.getToken()).toBeNull();
});

test('Delete account leads to the erasure that also covers guest donations', async () => {
  const user = await server.runFixture('createUser');
  await server.runFixture('createDonation', { payerEmail: user.email });
  await renderAsUser(server, user);
  await pressButton('Delete account');

  await pressButton('Erase everything with a code');
  await pressButton('Send me a code');
  await enterMailedCode(server, user.email);
  await pressButton('Erase my data for good');

  await expectText('Your data is erased');
  const wall = await fetchJson(server, '/donations/wall');
  expect(wall.items).toMatchObject([{ displayName: null }]);
});
