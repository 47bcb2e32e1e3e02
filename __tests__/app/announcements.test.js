import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setAppState } from '../support/appState';
import { buildHome } from '../support/donationBuilders';
import {
  fillGuestDetails,
  renderDonateScreen,
  submitDonation,
} from '../support/donationSteps';
import { renderApp } from '../support/renderApp';
import {
  buildErrorResponse,
  buildPage,
  createDeferredResponse,
  startStubServer,
} from '../support/startStubServer';
import { fillInput } from '../support/steps';

const { announceForAccessibility } = AccessibilityInfo;
const SERVER_ERROR = buildErrorResponse(500, 'internal_error');

beforeEach(() => announceForAccessibility.mockClear());

const expectAnnouncement = text =>
  waitFor(() =>
    expect(announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(text),
    ),
  );

test.each([
  ['succeeded', 'Your donation has been received.'],
  ['failed', 'Payment failed'],
])('announces a pending payment, then that it %s', async (status, text) => {
  const { paymentGateway } = await renderDonateScreen({ outcome: 'pending' });
  await fillGuestDetails();
  await submitDonation();
  await expectAnnouncement('Payment pending');

  paymentGateway.settlePayment('payment-1', status);
  await setAppState('active');

  await expectAnnouncement(text);
});

test('announces a field error', async () => {
  await renderDonateScreen();

  await fillInput('Amount', '0.50');

  await expectAnnouncement('The minimum donation is €1');
});

test('announces a failed load', async () => {
  const server = await startStubServer({
    'GET /home': buildHome(),
    'GET /news': SERVER_ERROR,
  });
  const app = await renderApp({ server });

  await app.navigate('NewsList');

  await expectAnnouncement('We could not load this');
});

test('does not announce the error of a covered screen', async () => {
  const homeResponse = createDeferredResponse();
  const server = await startStubServer({
    'GET /home': homeResponse,
    'GET /news': buildPage([]),
  });
  const app = await renderApp({ server });
  await app.navigate('NewsList');

  homeResponse.resolve(SERVER_ERROR);

  await screen.findByText('We could not load this', {
    includeHiddenElements: true,
  });
  expect(announceForAccessibility).not.toHaveBeenCalled();
});
