import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakePaymentGateway } from '../../dev/fakes/createFakePaymentGateway';
import { buildConfig, buildHome } from './donationBuilders';
import { renderApp } from './renderApp';
import { startStubServer } from './startStubServer';
import { fillInput, pressButton } from './steps';

export const getPayButton = () =>
  screen.getByRole('button', { name: /^Pay( |$)/ });

export const openDonateTab = async (app, params) => {
  await app.navigate('Tabs', { screen: 'Donate', params });
  await screen.findByLabelText('Amount');
};

export const fillGuestDetails = async () => {
  await fillInput('Full name', 'Moussa Sow');
  await fillInput('E-mail, for your receipt', 'moussa.sow@example.org');
};

/** Presses Pay, then confirms the payment sheet. */
export const submitDonation = async () => {
  await fireEventAsync.press(getPayButton());
  await pressButton('Confirm payment');
};

/** Opens Donate against a stub server. The gateway is the fake, unless `routes` serves payments. */
export const renderDonateScreen = async ({
  routes,
  outcome,
  params,
  ...appOptions
} = {}) => {
  const server = await startStubServer({
    'GET /config': buildConfig(),
    'GET /home': buildHome(),
    ...routes,
  });
  const paymentGateway = routes?.['POST /payments']
    ? undefined
    : createFakePaymentGateway({ outcome });
  const app = await renderApp({
    server,
    serviceOverrides: { paymentGateway },
    ...appOptions,
  });
  await openDonateTab(app, params);
  return { app, server, paymentGateway };
};
