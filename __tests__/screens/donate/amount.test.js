import { screen } from '@testing-library/react-native';

import { createFakeDeviceLocale } from '../../../dev/fakes/createFakeDeviceLocale';
import { buildConfig } from '../../support/donationBuilders';
import {
  fillGuestDetails,
  getPayButton,
  openDonateTab,
  renderDonateScreen,
  submitDonation,
} from '../../support/donationSteps';
import {
  fillInput,
  getInput,
  pressButton,
  pressControl,
} from '../../support/steps';

const getRadio = name => screen.getByRole('radio', { name });

test.each([
  ['EUR', '0,50', 'The minimum donation is €1'],
  ['EUR', '10000,01', 'The maximum donation is €10,000'],
  ['EUR', '1.500', /ambiguous\. Write thousands with no separator/],
  ['F CFA', '499', 'The minimum donation is 500 F CFA'],
  ['F CFA', '5000001', 'The maximum donation is 5,000,000 F CFA'],
  ['F CFA', '750,5', 'CFA francs have no decimals'],
  ['EUR', '', 'Enter an amount'],
])('%s "%s" disables Pay and says why', async (currency, text, message) => {
  await renderDonateScreen();
  await pressControl(currency, 'radio');

  await fillInput('Amount', text);

  expect(getPayButton()).toBeDisabled();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([
  ['EUR', '1 250,50', 'Pay €1,250.50'],
  ['EUR', '1', 'Pay €1'],
  ['F CFA', '5000000', 'Pay 5,000,000 F CFA'],
])('%s "%s" enables "%s"', async (currency, text, name) => {
  await renderDonateScreen();
  await pressControl(currency, 'radio');

  await fillInput('Amount', text);

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

test('changing the currency replaces a preset with its counterpart', async () => {
  await renderDonateScreen();
  await pressControl('€50', 'radio');

  await pressControl('F CFA', 'radio');

  expect(getRadio('5,000 F CFA')).toBeChecked();
});

test('changing the currency keeps a typed amount', async () => {
  await renderDonateScreen();
  await fillInput('Amount', '25000');

  await pressControl('F CFA', 'radio');

  expect(getInput('Amount')).toHaveDisplayValue('25000');
});

test.each([
  ['SN', 'F CFA', /^Mobile wallet/],
  ['FR', 'EUR', /^Card/],
])('a phone in %s defaults to %s and %s', async (region, currency, method) => {
  await renderDonateScreen({
    adapters: { deviceLocale: createFakeDeviceLocale({ region }) },
  });
  expect(getRadio(currency)).toBeChecked();

  await fillGuestDetails();
  await pressButton(/^Pay /);

  expect(await screen.findByRole('radio', { name: method })).toBeChecked();
});

test('the last used currency and method are the defaults after a relaunch', async () => {
  const { app } = await renderDonateScreen();
  await pressControl('F CFA', 'radio');
  await fillGuestDetails();
  await pressButton(/^Pay /);
  await pressControl(/^Mobile wallet/, 'radio');
  await pressButton('Confirm payment');
  await screen.findByText('Thank you, Moussa');

  await app.relaunch();
  await openDonateTab(app);
  await fillGuestDetails();
  await submitDonation();

  await screen.findByText('2,500 F CFA');
  expect(await screen.findByText('Mobile wallet')).toBeOnTheScreen();
});

test.each([
  [{ EUR: [], XOF: [] }, /cannot take payments in the app yet/],
  [{ EUR: [] }, /No payment method takes this currency/],
])('the methods %j disable Pay and say why', async (methods, message) => {
  await renderDonateScreen({
    routes: { 'GET /config': buildConfig({ methods }) },
  });

  expect(getPayButton()).toBeDisabled();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('offline, the cached form disables Pay and says why', async () => {
  const { app } = await renderDonateScreen();

  await app.setAirplaneMode(true);
  await app.relaunch();
  await openDonateTab(app);

  await screen.findByText('You are offline. Reconnect to pay.');
  expect(getPayButton()).toBeDisabled();
});
