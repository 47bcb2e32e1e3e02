import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { buildSession } from '../../support/createTestDevice';
import {
  fillGuestDetails,
  renderDonateScreen,
  submitDonation,
} from '../../support/donationSteps';
import { dumpStorage } from '../../support/dumpStorage';
import { fillInput, getInput, pressButton } from '../../support/steps';

const startGuestPayment = async () => {
  const { app, paymentGateway } = await renderDonateScreen({
    outcome: 'pending',
  });
  await fillInput('Amount', '1500');
  await fillInput('Public message (optional)', 'Courage');
  await fillGuestDetails();
  await submitDonation();
  await screen.findByText('Payment pending');
  const settlePayment = status =>
    paymentGateway.settlePayment('payment-1', status);
  return { app, paymentGateway, settlePayment };
};

const emitReturnLink = app =>
  act(async () => app.adapters.links.emitUrl('yiriwa://payments/payment-1'));

const listRouteNames = app =>
  app.runtime.navigationRef.getRootState().routes.map(({ name }) => name);

const expectFilledForm = async () => {
  await screen.findByText(/^Your payment did not go through/);
  expect(screen.getByRole('button', { name: 'Pay €1,500' })).toBeEnabled();
  expect(getInput('Full name')).toHaveDisplayValue('Moussa Sow');
  expect(getInput('Public message (optional)')).toHaveDisplayValue('Courage');
};

test('checkout opens in the system browser, and can be reopened', async () => {
  const { app } = await startGuestPayment();

  await pressButton('Reopen the payment page');

  const checkoutUrl = 'https://checkout.example/payment-1';
  expect(app.adapters.links.openedUrls).toEqual([checkoutUrl, checkoutUrl]);
});

test('the return link alone does not settle a payment', async () => {
  const { app } = await startGuestPayment();

  await emitReturnLink(app);

  expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  expect(listRouteNames(app)).toEqual(['Tabs', 'PaymentStatus']);
});

test('a return link that arrives after the Receipt opens no second one', async () => {
  const { app, settlePayment } = await startGuestPayment();
  settlePayment('succeeded');
  await setAppState('active');
  await screen.findByText('Thank you, Moussa');

  await emitReturnLink(app);

  await screen.findByText('Thank you, Moussa');
  expect(listRouteNames(app)).toEqual(['Tabs', 'Receipt']);
});

test('a failure returns to the filled form', async () => {
  const { app, settlePayment } = await startGuestPayment();
  settlePayment('failed');
  await emitReturnLink(app);

  await pressButton('Try again');

  await expectFilledForm();
});

test('a failure while the app was closed refills the form', async () => {
  const { app, settlePayment } = await startGuestPayment();
  await app.relaunch({ whileClosed: () => settlePayment('failed') });

  await pressButton('Try again');

  await expectFilledForm();
});

test('a payment that fails and then succeeds leads to the Receipt', async () => {
  const { app, settlePayment } = await startGuestPayment();
  settlePayment('failed');
  await emitReturnLink(app);
  await screen.findByText('Payment failed');

  settlePayment('succeeded');
  await emitReturnLink(app);

  expect(await screen.findByText('Thank you, Moussa')).toBeOnTheScreen();
});

test('a failed payment that succeeds while the app is closed leads to the Receipt', async () => {
  const { app, settlePayment } = await startGuestPayment();
  settlePayment('failed');
  await emitReturnLink(app);
  await screen.findByText('Payment failed');

  await app.relaunch({ whileClosed: () => settlePayment('succeeded') });

  expect(await screen.findByText('Thank you, Moussa')).toBeOnTheScreen();
});

test('a failure that was shown does not return at the next launch', async () => {
  const { app, paymentGateway, settlePayment } = await startGuestPayment();
  settlePayment('failed');
  await emitReturnLink(app);
  await screen.findByText('Payment failed');
  paymentGateway.fetchCount = 0;

  await app.relaunch();
  await waitFor(() => expect(paymentGateway.fetchCount).toBe(1));

  expect(app.getCurrentRoute().name).toBe('Home');
});

test('a success clears the form', async () => {
  const { app, settlePayment } = await startGuestPayment();
  settlePayment('succeeded');
  await emitReturnLink(app);

  await pressButton('Done');
  await app.navigate('Tabs', { screen: 'Donate' });

  expect(getInput('Public message (optional)')).toHaveDisplayValue('');
});

test('a success after the donor left the status screen opens the Receipt in the foreground', async () => {
  const { settlePayment } = await startGuestPayment();
  await pressButton('Back');
  await setAppState('background');
  settlePayment('succeeded');

  await setAppState('active');

  expect(await screen.findByText('Thank you, Moussa')).toBeOnTheScreen();
});

test('a relaunch resumes a payment that is still pending', async () => {
  const { app } = await startGuestPayment();

  await app.relaunch();

  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
});

test('a Receipt that was shown does not return at the next launch', async () => {
  const { app, paymentGateway, settlePayment } = await startGuestPayment();
  await app.relaunch({ whileClosed: () => settlePayment('succeeded') });
  await screen.findByText('Thank you, Moussa');
  const { fetchCount } = paymentGateway;

  await app.relaunch();

  expect(paymentGateway.fetchCount).toBe(fetchCount);
  expect(app.getCurrentRoute().name).toBe('Home');
});

test('signing out erases a user’s stored payment', async () => {
  const { app } = await renderDonateScreen({ session: buildSession() });
  await submitDonation();
  await pressButton('Done');
  expect(dumpStorage(app.adapters)).toContain('secret-of-payment-1');

  await act(() => app.runtime.sessionStore.getState().endSession());

  expect(dumpStorage(app.adapters)).not.toContain('payment-1');
});
