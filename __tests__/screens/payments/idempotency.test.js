import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildSession } from '../../support/createTestDevice';
import { buildPayment } from '../../support/donationBuilders';
import {
  renderDonateScreen,
  submitDonation,
} from '../../support/donationSteps';
import { buildResponse } from '../../support/startStubServer';
import { fillInput, pressButton } from '../../support/steps';

const INTENT = { paymentId: 'payment-1', clientSecret: 'secret' };

/** Submits a donation whose POST /payments response a proxy replaces with a 504. */
const submitWithLostResponse = async () => {
  const { server } = await renderDonateScreen({
    session: buildSession(),
    routes: {
      'POST /payments': buildResponse(504, 'Gateway Timeout'),
      'POST /payments/payment-1/confirm': { status: 'pending' },
      'GET /payments/payment-1': buildPayment(),
    },
  });
  await submitDonation();
  await screen.findByText(/can’t reach the foundation/);
  server.setRoutes({ 'POST /payments': INTENT });
  await screen.findByRole('button', {
    name: 'Confirm payment',
    disabled: false,
  });
  return server;
};

const findRequests = async server => {
  await screen.findByText('Your donation has been received.');
  return server.getRequests('POST /payments').map(({ headers, body }) => ({
    key: headers['idempotency-key'],
    amountMinor: body.amountMinor,
  }));
};

test('a retry after a lost response repeats the idempotency key', async () => {
  const server = await submitWithLostResponse();

  await pressButton('Confirm payment');

  const [firstRequest, retryRequest] = await findRequests(server);
  expect(firstRequest.key).toEqual(expect.any(String));
  expect(retryRequest).toEqual(firstRequest);
});

test('an amount changed after a lost response is charged under a new key', async () => {
  const server = await submitWithLostResponse();

  await pressButton('Close');
  await fillInput('Amount', '40');
  await submitDonation();

  const [firstRequest, secondRequest] = await findRequests(server);
  expect(secondRequest.amountMinor).toBe(4000);
  expect(secondRequest.key).not.toBe(firstRequest.key);
});

test('a double tap creates one payment and opens checkout once', async () => {
  const { app, paymentGateway } = await renderDonateScreen({
    session: buildSession(),
    outcome: 'pending',
  });
  await pressButton(/^Pay /);
  const button = await screen.findByRole('button', { name: 'Confirm payment' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Payment pending');
  expect(paymentGateway.listPayments()).toHaveLength(1);
  expect(app.adapters.links.openedUrls).toHaveLength(1);
});

test.each([
  ['pending', 'Payment pending', 1],
  ['failed', 'Payment failed', 2],
  ['succeeded', 'Your donation has been received.', 2],
])(
  'repeating a %s donation shows "%s" and leaves %i payment(s)',
  async (outcome, text, paymentCount) => {
    const { app, paymentGateway } = await renderDonateScreen({
      session: buildSession(),
      outcome,
    });
    await submitDonation();
    await screen.findByText(text);
    await app.navigate('Tabs', { screen: 'Donate' });

    await submitDonation();

    await screen.findByText(text);
    expect(paymentGateway.listPayments()).toHaveLength(paymentCount);
  },
);
