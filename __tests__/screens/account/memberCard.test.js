import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDisplay } from '../../../dev/fakes/createFakeDisplay';
import { buildMemberCard } from '../../support/accountBuilders';
import { renderWithRoutes } from '../../support/accountSteps';
import { setAppState } from '../../support/appState';
import {
  buildErrorResponse,
  createDeferredResponse,
} from '../../support/startStubServer';
import { expectText, pressButton } from '../../support/steps';

const BRIGHT = { isFullBrightness: true, isKeepAwakeActive: true };
const RESTORED = { isFullBrightness: false, isKeepAwakeActive: false };

const openCard = async (response = buildMemberCard(), options) => {
  const { app, server } = await renderWithRoutes(
    { 'GET /membership/card': response },
    options,
  );
  await app.navigate('MemberCard');
  return { app, server, display: app.adapters.display };
};

test('the display is bright and awake until the user leaves the card', async () => {
  const { display } = await openCard();
  await waitFor(() => expect(display).toMatchObject(BRIGHT));

  await pressButton('Back');

  expect(display).toMatchObject(RESTORED);
});

test('the display is restored while the app is in the background', async () => {
  const { display } = await openCard();
  await expectText('Valid until');

  await setAppState('background');
  expect(display).toMatchObject(RESTORED);

  await setAppState('active');
  expect(display).toMatchObject(BRIGHT);
});

test('Renew on an expired card opens the plans and restores the display', async () => {
  const { app, display } = await openCard(
    buildMemberCard({ status: 'expired' }),
  );
  await screen.findByRole('alert', { name: 'Expired' });

  await pressButton('Renew');

  expect(app.getCurrentRoute().name).toBe('Membership');
  expect(display).toMatchObject(RESTORED);
});

test('the card renders when the brightness call rejects', async () => {
  const display = createFakeDisplay({ isBrightnessFailing: true });
  await openCard(undefined, { adapters: { display } });
  await screen.findByRole('img', { name: /QR code/ });

  await pressButton('Back');

  expect(display).toMatchObject(RESTORED);
});

test('a skeleton shows while the card loads', async () => {
  await openCard(createDeferredResponse());

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('a user who has not joined is invited to', async () => {
  const { display } = await openCard(buildErrorResponse(404, 'not_found'));

  await expectText('No card yet');
  expect(display).toMatchObject(RESTORED);
});

test('a failed first load offers a retry', async () => {
  const { server } = await openCard(buildErrorResponse(500, 'internal_error'));
  await expectText('We could not load this');

  server.setRoutes({ 'GET /membership/card': buildMemberCard() });
  await pressButton('Try again');

  await expectText('M-2027-00007');
});

test('offline with no stored card says so', async () => {
  await openCard(undefined, { isOffline: true });

  await expectText('No connection');
});
