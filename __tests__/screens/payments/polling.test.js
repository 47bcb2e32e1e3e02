import { act, screen } from '@testing-library/react-native';

import {
  POLL_INTERVAL_MS,
  POLL_TIMEOUT_MS,
} from '../../../src/hooks/usePaymentPolling';
import { setAppState } from '../../support/appState';
import { buildSession } from '../../support/createTestDevice';
import {
  renderDonateScreen,
  submitDonation,
} from '../../support/donationSteps';
import { pressButton } from '../../support/steps';

// One act() per second, so that React renders between the timers.
const advanceClock = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
};

const startPendingPayment = async () => {
  const { paymentGateway } = await renderDonateScreen({
    session: buildSession(),
    outcome: 'pending',
  });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  await submitDonation();
  await screen.findByText('Payment pending');
  paymentGateway.fetchCount = 0;
  return paymentGateway;
};

test('a pending payment is polled every 3 s', async () => {
  const paymentGateway = await startPendingPayment();

  await advanceClock(30_000);

  expect(paymentGateway.fetchCount).toBe(10);
});

test('after 60 s polling stops, and the screen still says pending', async () => {
  const paymentGateway = await startPendingPayment();
  await advanceClock(60_000);
  paymentGateway.fetchCount = 0;

  await advanceClock(30_000);

  expect(paymentGateway.fetchCount).toBe(0);
  expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  expect(screen.queryByText('Checking…')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check again' })).toBeEnabled();
});

test.each([
  ['Check again', () => pressButton('Check again')],
  ['a return to the foreground', () => setAppState('active')],
])('after 3 minutes, %s restarts polling', async (_trigger, restartPolling) => {
  const paymentGateway = await startPendingPayment();
  await advanceClock(3 * POLL_TIMEOUT_MS);

  await restartPolling();
  await advanceClock(POLL_INTERVAL_MS);
  paymentGateway.settlePayment('payment-1', 'succeeded');
  await advanceClock(2 * POLL_INTERVAL_MS);

  expect(
    screen.getByText('Your donation has been received.'),
  ).toBeOnTheScreen();
});

test('a failure that turns into a success leads to the Receipt', async () => {
  const paymentGateway = await startPendingPayment();
  paymentGateway.settlePayment('payment-1', 'failed');
  await advanceClock(2 * POLL_INTERVAL_MS);
  expect(screen.getByText('Payment failed')).toBeOnTheScreen();

  paymentGateway.settlePayment('payment-1', 'succeeded');
  await advanceClock(2 * POLL_INTERVAL_MS);

  expect(
    screen.getByText('Your donation has been received.'),
  ).toBeOnTheScreen();
});
