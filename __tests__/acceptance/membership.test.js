import { screen, waitFor } from '@testing-library/react-native';

import {
  fetchJson,
  renderAccountTab,
  renderAsUser,
} from '../support/accountSteps';
import { setAppState } from '../support/appState';
import { dumpStorage } from '../support/dumpStorage';
import { setUpRealServer } from '../support/setUpRealServer';
import {
  expectText,
  fillFields,
  pressButton,
  pressControl,
} from '../support/steps';

const server = setUpRealServer();

beforeEach(() => server.runFixture('setClock', '2097-06-20T10:00:00Z'));

const payAtCheckout = async (app, fixtureName = 'approveCheckout') => {
  await pressButton('Confirm payment');
  await waitFor(() => expect(app.adapters.links.openedUrls).toHaveLength(1));
  await setAppState('background');
  await server.runFixture(fixtureName);
  await setAppState('active');
};

const closeReceipt = async app => {
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Receipt'));
  await pressButton('Done');
};

test('a new account buys the Standard plan and gets a card for one year', async () => {
  const app = await renderAccountTab({ server });
  await pressButton('Create an account');
  await fillFields({
    'Full name': 'Fatou Ba',
    'E-mail': 'fatou.ba@example.org',
    Password: 'a long passphrase',
  });
  await pressButton('Create my account');
  await pressButton('Join');
  await pressControl('EUR', 'radio');
  await screen.findByRole('radio', { name: /^Standard annual/, checked: true });
  await expectText('Valid until 20 June 2098');

  await pressButton('Join for €30');
  await payAtCheckout(app);
  await closeReceipt(app);
  await pressButton('Show my card');

  await expectText('Active');
  await expectText('20 Jun 2098');
  await expectText('M-2097-00001');
  expect(screen.getByRole('img', { name: /QR code/ })).toBeOnTheScreen();
});

test('renewing with 20 days left moves the end 12 months past the old one', async () => {
  const member = await server.runFixture('createMember', {
    endDate: '2097-07-10',
  });
  const app = await renderAsUser(server, member);
  await expectText('Expiring');
  await expectText('20 days left');

  await pressButton('Renew');
  await expectText('Valid until 10 July 2098');
  await pressButton(/^Renew for/);
  await payAtCheckout(app);
  await closeReceipt(app);
  await pressButton('Back');

  await expectText('Until 10 Jul 2098');
  await expectText('Active');
  await expectText(member.memberNumber);
});

test('an expired member renews from the card, on another plan and in francs', async () => {
  const member = await server.runFixture('createMember', {
    endDate: '2095-03-01',
  });
  const app = await renderAsUser(server, member);
  await pressButton('Membership card');
  await pressButton('Renew');
  await pressControl('F CFA', 'radio');
  await pressControl(/^Reduced annual.*CFA/, 'radio');

  await pressButton(/^Renew for 6,500/);
  await payAtCheckout(app);
  await closeReceipt(app);
  await pressButton('Show my card');

  await expectText('20 Jun 2098');
  expect(screen.queryByText('Expired')).toBeNull();
  expect(await server.runFixture('listCheckouts')).toMatchObject([
    { amountMinor: 6500, currency: 'XOF' },
  ]);
});

test('a card that was never opened is stored as soon as it is issued', async () => {
  const app = await renderAsUser(server, await server.runFixture('createUser'));
  await pressButton('Join');
  await pressButton(/^Join for/);
  await payAtCheckout(app);
  await waitFor(() => expect(dumpStorage(app.adapters)).toContain('qrPayload'));

  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.navigate('MemberCard');

  await expectText('M-2097-00001');
});

test('a declined payment gives no membership', async () => {
  const user = await server.runFixture('createUser');
  const app = await renderAsUser(server, user);
  await pressButton('Join');
  await pressButton(/^Join for/);

  await payAtCheckout(app, 'declineCheckout');
  await app.navigate('Membership');

  expect(
    await screen.findByRole('button', { name: /^Join for/ }),
  ).toBeEnabled();
  expect(await fetchJson(server, '/membership', user.headers)).toMatchObject({
    status: 'none',
  });
});
