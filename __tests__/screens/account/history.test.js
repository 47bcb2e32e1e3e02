import { screen } from '@testing-library/react-native';

import { renderWithRoutes } from '../../support/accountSteps';
import { buildPayment } from '../../support/donationBuilders';
import { buildErrorResponse, buildPage } from '../../support/startStubServer';
import { expectText, pressButton, pressControl } from '../../support/steps';

const PAYMENTS = [
  buildPayment({ refundedMinor: 900 }),
  buildPayment({
    id: 'payment-2',
    kind: 'membership',
    status: 'failed',
    planName: 'Standard annual',
    createdAt: '2026-12-02T12:00:00.000Z',
    paidAt: null,
  }),
];

const openPayments = async response => {
  const rendered = await renderWithRoutes({ 'GET /me/payments': response });
  await pressButton('Payments');
  return rendered;
};

test('payments are listed by month with their type, date, amount and status', async () => {
  await openPayments(buildPage(PAYMENTS));

  await expectText('December 2026');
  await expectText('€9 refunded');
  expect(
    screen.getByRole('button', {
      name: 'Membership, Standard annual · 2 Dec, €25.00, Failed',
    }),
  ).toBeOnTheScreen();
});

test('a payment is dated like its receipt, by the arrival of the money', async () => {
  await openPayments(
    buildPage([buildPayment({ createdAt: '2026-12-28T12:00:00.000Z' })]),
  );

  await expectText('January 2027');
  await expectText(/6\sJan$/);
});

test('a filter asks for its kind and has its own empty message', async () => {
  await openPayments(({ query }) =>
    buildPage(query.kind === 'membership' ? [] : PAYMENTS),
  );

  await pressControl('Membership', 'radio');

  await expectText('No membership payments yet');
});

test('a failed first load is an error, not an empty list', async () => {
  await openPayments(buildErrorResponse(500, 'internal_error'));

  await expectText('We could not load this');
  expect(screen.queryByText('No payments yet')).toBeNull();
});

test('payments stay readable offline after a cold start', async () => {
  const { app } = await openPayments(buildPage(PAYMENTS));
  await expectText('December 2026');

  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.navigate('PaymentHistory');

  await expectText('December 2026');
});

test('a donation to an unpublished project is not labelled as the general fund', async () => {
  await renderWithRoutes({
    'GET /me/donations': buildPage([
      buildPayment({ projectId: 'project-1', anonymous: true }),
    ]),
  });

  await pressButton('My donations');

  expect(
    await screen.findByRole('button', { name: /^Donation, Anonymous/ }),
  ).toBeOnTheScreen();
});

test('an empty list of donations leads to Donate', async () => {
  const { app } = await renderWithRoutes({
    'GET /me/donations': buildPage([]),
  });
  await pressButton('My donations');

  await pressButton('Make a donation');

  expect(app.getCurrentRoute().name).toBe('Donate');
});
