import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';

const server = setUpRealServer();

test('the Offline banner follows airplane mode, and the session stays', async () => {
  const session = await server.createSession();
  const app = await renderApp({ server, session });

  await app.setAirplaneMode(true);
  expect(await screen.findByText('Offline')).toBeOnTheScreen();

  await app.setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
  expect(app.runtime.sessionStore.getState().token).toBe(session.token);
});

test('an unchanged resource costs a 304', async () => {
  const { apiClient } = (await renderApp({ server })).runtime;

  const { data } = await apiClient.get('/health/ready');

  expect(await apiClient.get('/health/ready')).toMatchObject({
    status: 304,
    data,
  });
});
