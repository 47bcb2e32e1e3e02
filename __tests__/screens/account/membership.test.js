import { screen, waitFor } from '@testing-library/react-native';

import { createFakeMembership } from '../../../dev/fakes/createFakeMembership';
import { createFakePaymentGateway } from '../../../dev/fakes/createFakePaymentGateway';
import {
  buildMemberCard,
  buildMembership,
  buildPlan,
} from '../../support/accountBuilders';
import { renderWithRoutes } from '../../support/accountSteps';
import { buildErrorResponse, buildPage } from '../../support/startStubServer';
import { expectText, pressButton } from '../../support/steps';

const PLANS = [
  buildPlan(),
  buildPlan({ id: 'plan-reduced', name: 'Reduced annual', priceMinor: 1000 }),
];

const renderWithFakes = ({ endDate, outcome, plans = PLANS } = {}) => {
  const paymentGateway = createFakePaymentGateway({ outcome });
  const membership = createFakeMembership({
    paymentGateway,
    today: '2027-01-10',
    period: endDate && {
      startDate: '2026-01-09',
      endDate,
      planId: 'plan-reduced',
    },
  });
  return renderWithRoutes(
    { 'GET /membership/plans': buildPage(plans) },
    { serviceOverrides: { paymentGateway, membership } },
  );
};

const payForPlan = async () => {
  await pressButton(/^(Join|Renew)$/);
  await pressButton(/^(Join|Renew) for/);
  await pressButton('Confirm payment');
};

test.each([
  [undefined, 'Not a member', 'Join to get your membership card'],
  ['2027-02-10', 'Active', '31 days left'],
  ['2027-02-09', 'Expiring', '30 days left'],
  ['2027-01-10', 'Expiring', 'Last day'],
  ['2027-01-09', 'Expired', 'Ended on 9 Jan 2027'],
])(
  'the dashboard shows the end date %s as %s',
  async (endDate, status, detail) => {
    await renderWithFakes({ endDate });

    await expectText(status);
    await expectText(detail);
  },
);

test('the dashboard keeps its links when the membership fails to load, and retries', async () => {
  const { server } = await renderWithRoutes({
    'GET /membership': buildErrorResponse(500, 'internal_error'),
  });
  await expectText('We could not load your membership');
  expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();

  server.setRoutes({ 'GET /membership': buildMembership() });
  await pressButton('Try again');

  await expectText('Active');
});

test("offline, the dashboard takes the card's status and drops the stored day count", async () => {
  const { app } = await renderWithRoutes({
    'GET /membership': buildMembership(),
    'GET /membership/card': buildMemberCard({
      expiringAt: '2020-01-01T00:00:00.000Z',
    }),
  });
  await pressButton('Membership card');
  await expectText('Valid until');
  await pressButton('Back');
  await expectText('200 days left');

  await app.setAirplaneMode(true);

  await expectText('Expiring');
  expect(screen.queryByText('200 days left')).toBeNull();
});

test('a renewal starts on the current plan', async () => {
  await renderWithFakes({ endDate: '2027-01-30' });

  await pressButton('Renew');

  expect(
    await screen.findByRole('radio', { name: /^Reduced annual/ }),
  ).toBeChecked();
});

test.each([
  [undefined, 'Until 10 Jan 2028'],
  ['2027-01-30', 'Until 30 Jan 2028'],
])(
  'paying with the end date %s shows "%s" and no second pay button',
  async (endDate, text) => {
    await renderWithFakes({ endDate });

    await payForPlan();
    await pressButton('Done');

    await expectText('Thank you!');
    expect(
      screen.queryByRole('button', { name: /^(Join|Renew) for/ }),
    ).toBeNull();
    await pressButton('Back');
    await expectText(text);
  },
);

test('a payment left pending is pointed out above the plans', async () => {
  const { app } = await renderWithFakes({ outcome: 'pending' });
  await payForPlan();
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('PaymentStatus'));

  await app.navigate('Membership');

  await expectText(/still waiting for confirmation/);
});

test('stored plans show offline, but cannot be paid', async () => {
  const { app } = await renderWithFakes();
  await pressButton('Join');
  await expectText('Standard annual');

  await app.setAirplaneMode(true);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Join for/ })).toBeDisabled(),
  );
});

test('no plans gets its own message', async () => {
  await renderWithFakes({ plans: [] });

  await pressButton('Join');

  await expectText('No plans for now');
});
