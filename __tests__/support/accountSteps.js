import { waitFor } from '@testing-library/react-native';

import { buildSession } from './createTestDevice';
import { buildConfig } from './donationBuilders';
import { renderApp } from './renderApp';
import { startStubServer } from './startStubServer';
import { fillFields, pressButton } from './steps';

export const submitSignIn = async ({ email, password }) => {
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');
};

/** Waits for the real server's worker to mail a code to `email`, and enters it. */
export const enterMailedCode = async (server, email) => {
  const code = await waitFor(async () => {
    const mailedCode = await server.runFixture('readMailedCode', email);
    expect(mailedCode).not.toBeNull();
    return mailedCode;
  });
  await fillFields({ '8-digit code': code });
};

/** Sends a GET to the real server, outside the app, and resolves with the JSON body. */
export const fetchJson = async (server, path, headers) => {
  const response = await fetch(`${server.url}${path}`, { headers });
  return response.json();
};

export const renderAccountTab = async options => {
  const app = await renderApp(options);
  await app.navigate('Tabs', { screen: 'Account' });
  return app;
};

/** Opens the Account tab, signed in as the user that a fixture of the real server returned. */
export const renderAsUser = async (server, { token, headers }, options) =>
  renderAccountTab({
    server,
    session: { token, user: await fetchJson(server, '/me', headers) },
    ...options,
  });

/** Opens the Account tab, signed in unless `session` is null, against a stub with `routes`. */
export const renderWithRoutes = async (routes, options) => {
  const server = await startStubServer({
    'GET /config': buildConfig(),
    ...routes,
  });
  return {
    server,
    app: await renderAccountTab({
      server,
      session: buildSession(),
      ...options,
    }),
  };
};
