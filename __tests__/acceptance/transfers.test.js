import { screen } from '@testing-library/react-native';

import { fillGuestDetails, openDonateTab } from '../support/donationSteps';
import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';
import { fillInput, pressButton, pressControl } from '../support/steps';

const server = setUpRealServer();

const confirmTransfer = async () => {
  await pressControl(/^Transfer/, 'radio');
  await pressButton('Get transfer details');
  await screen.findByText('Your reference');
};

const startGuestTransfer = async () => {
  await server.runFixture('createTransferAccount');
  const app = await renderApp({ server });
  await openDonateTab(app);
  await fillGuestDetails();
  await pressButton(/^Pay /);
  await confirmTransfer();
  return app;
};

test('a guest copies the reference and the IBAN, and no browser opens', async () => {
  const { adapters } = await startGuestTransfer();

  await pressButton('Copy the reference');
  expect(adapters.clipboard.text).toMatch(/^YW-\d{4}-\d{4}$/);
  await pressButton(/^Copy FR76/);
  expect(adapters.clipboard.text).toBe('FR7630006000011234567890189');
  expect(adapters.links.openedUrls).toEqual([]);
});

test('a guest finds the transfer after a relaunch, and adds a transaction id', async () => {
  const app = await startGuestTransfer();
  await app.relaunch();

  await pressButton(/^Transfer waiting/);
  await pressButton(/^Help us find it/);
  await fillInput('Transaction ID', 'PP1042');
  await pressButton('Save');

  expect(await screen.findByText('PP1042')).toBeOnTheScreen();
});

test('a cancelled transfer no longer waits', async () => {
  await startGuestTransfer();

  await pressButton('Cancel this transfer');
  await pressButton('Yes, cancel it');
  await screen.findByText('Transfer cancelled');
  await pressButton('Done');

  await screen.findByLabelText('Amount');
  expect(screen.queryByText('Transfer waiting')).toBeNull();
});

test('a received transfer opens its receipt, with the amount that arrived', async () => {
  const app = await startGuestTransfer();
  await server.runFixture('receivePendingTransfers', 2350);

  await app.relaunch();

  expect(await screen.findByText(/^R-\d{4}-000001$/)).toBeOnTheScreen();
  expect(screen.getByText('€23.50')).toBeOnTheScreen();
});

test('Renew shows a transfer started on another phone, also offline', async () => {
  await server.runFixture('createTransferAccount');
  const session = await server.createSession();
  const { transferReference } = await server.runFixture('createTransfer', {
    kind: 'membership',
    userId: session.user.id,
  });
  const app = await renderApp({ server, session });
  const openTransfer = async () => {
    await app.navigate('Membership');
    await pressButton(/^Transfer waiting/);
    return screen.findByText(transferReference);
  };
  await openTransfer();

  await app.setAirplaneMode(true);
  await app.relaunch();

  expect(await openTransfer()).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Cancel this transfer' }),
  ).toBeDisabled();
});

test('a link to a waiting transfer opens its instructions', async () => {
  const session = await server.createSession();
  const { id } = await server.runFixture('createTransfer', {
    userId: session.user.id,
  });

  await renderApp({ server, session, initialUrl: `yiriwa://payments/${id}` });

  expect(
    await screen.findByText(/no longer takes transfers in this currency/),
  ).toBeOnTheScreen();
});
