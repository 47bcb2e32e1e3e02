import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../support/appState';
import { renderApp } from '../../support/renderApp';
import {
  buildErrorResponse,
  createDeferredResponse,
} from '../../support/startStubServer';
import { pressButton } from '../../support/steps';
import { ALL_TOGGLES_ON, renderMessagingApp } from './renderMessagingApp';

const PATCH_ROUTE = 'PATCH /me/notification-prefs';

const findNewsToggle = () => screen.findByRole('switch', { name: 'News' });

const renderSettings = async options => {
  const result = await renderMessagingApp(options);
  await result.app.navigate('NotificationSettings');
  return result;
};

test('a visitor is prompted to sign in', async () => {
  await (await renderApp()).navigate('NotificationSettings');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
  await renderSettings({
    routes: {
      'GET /me/notification-prefs': buildErrorResponse(500, 'internal_error'),
    },
  });
  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('a toggle changes before the server answers, and sends only itself', async () => {
  const response = createDeferredResponse();
  const { server } = await renderSettings({
    routes: { [PATCH_ROUTE]: response },
  });
  fireEvent.press(await findNewsToggle());
  await screen.findByRole('switch', { name: 'News', checked: false });
  await waitFor(() =>
    expect(server.getRequests(PATCH_ROUTE).map(({ body }) => body)).toEqual([
      { news: false },
    ]),
  );
  response.resolve({ ...ALL_TOGGLES_ON, news: false });
});

test('a failed change is undone and reported', async () => {
  await renderSettings({
    routes: { [PATCH_ROUTE]: buildErrorResponse(500, 'internal_error') },
  });
  fireEvent.press(await findNewsToggle());
  await screen.findByText(/Something went wrong on our side/);
  expect(
    await screen.findByRole('switch', { name: 'News', checked: true }),
  ).toBeOnTheScreen();
});

test('the toggles are disabled offline, and say why', async () => {
  const { app } = await renderSettings();
  await findNewsToggle();
  await app.setAirplaneMode(true);
  await screen.findByText('Reconnect to change these settings.');
  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(4);
});

test('a denied permission greys the toggles out until the user returns with it granted', async () => {
  const { app, pushService } = await renderSettings({ permission: 'denied' });
  await screen.findByText('Notifications are turned off');
  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(4);

  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(app.adapters.permissions.openSettingsCount).toBe(1);
  await setAppState('background');
  app.adapters.permissions.setStatus('notifications', 'granted');
  await setAppState('active');

  await waitFor(() =>
    expect(screen.getAllByRole('switch', { disabled: false })).toHaveLength(4),
  );
  await waitFor(() => expect(pushService.isRegistered).toBe(true));
});

test('a refused prompt unregisters the phone', async () => {
  const { app, pushService } = await renderSettings({
    permission: 'undetermined',
  });
  app.adapters.permissions.setPromptResult('notifications', 'denied');
  await pressButton('Allow notifications');
  await screen.findByText('Notifications are turned off');
  await waitFor(() => expect(pushService.isRegistered).toBe(false));
});
