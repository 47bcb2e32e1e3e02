import { waitFor } from '@testing-library/react-native';

import { useApiClient } from '../../src/hooks/useApiClient';
import { buildSession } from '../support/createTestDevice';
import { renderHookWithRuntime } from '../support/renderWithRuntime';
import {
  buildErrorResponse,
  buildResponse,
  createDeferredResponse,
  startStubServer,
} from '../support/startStubServer';

const session = buildSession();

const startClient = async routes => {
  const server = await startStubServer(routes);
  const { runtime, result } = await renderHookWithRuntime(useApiClient, {
    server,
    session,
    language: 'fr',
  });
  return {
    server,
    apiClient: result.current,
    getSession: runtime.sessionStore.getState,
    isOffline: () => runtime.connectivityStore.getState().isOffline,
  };
};

const buildHtmlResponse = status =>
  buildResponse(status, '<html>Recharge</html>', {
    'Content-Type': 'text/html',
  });

test('sends the bearer token and the language, with a 15 s timeout', async () => {
  const { server, apiClient } = await startClient({ 'GET /me': {} });

  const response = await apiClient.get('/me');

  expect(response.config.timeout).toBe(15_000);
  expect(server.getRequests('GET /me')[0].headers).toMatchObject({
    authorization: `Bearer ${session.token}`,
    'accept-language': 'fr',
  });
});

test('rejects a 422 with its code and field errors', async () => {
  const { apiClient } = await startClient({
    'PATCH /me': buildErrorResponse(422, 'validation_failed', {
      phone: 'invalid',
    }),
  });

  await expect(apiClient.patch('/me', {})).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fieldErrors: { phone: 'invalid' },
    isUnreachable: false,
  });
});

test('accepts a response without a body', async () => {
  const { apiClient } = await startClient({
    'POST /auth/logout': buildResponse(204),
  });

  expect((await apiClient.post('/auth/logout')).status).toBe(204);
});

test('answers from its copy when revalidation returns 304', async () => {
  const { apiClient } = await startClient({
    'GET /news': ({ headers }) =>
      headers['if-none-match'] === '"v1"'
        ? buildResponse(304)
        : buildResponse(200, { items: ['a'] }, { ETag: '"v1"' }),
  });

  await apiClient.get('/news');

  expect(await apiClient.get('/news')).toMatchObject({
    status: 304,
    data: { items: ['a'] },
  });
});

test('goes offline and keeps the session when a request times out', async () => {
  const { apiClient, isOffline, getSession } = await startClient({
    'GET /news': createDeferredResponse(),
  });

  await expect(apiClient.get('/news', { timeout: 20 })).rejects.toMatchObject({
    code: 'timeout',
    isUnreachable: true,
  });
  expect(isOffline()).toBe(true);
  expect(getSession().isSignedIn).toBe(true);
});

test.each([200, 401, 502, 503, 504])(
  'goes offline and keeps the session on an HTML page with status %i',
  async status => {
    const { apiClient, isOffline, getSession } = await startClient({
      'GET /news': buildHtmlResponse(status),
    });

    await expect(apiClient.get('/news')).rejects.toMatchObject({
      code: 'unreachable',
      isUnreachable: true,
    });
    expect(isOffline()).toBe(true);
    expect(getSession().isSignedIn).toBe(true);
  },
);

test("stays online when a 502 carries the API's own error", async () => {
  const { apiClient, isOffline } = await startClient({
    'POST /payments': buildErrorResponse(502, 'provider_unavailable'),
  });

  await expect(apiClient.post('/payments')).rejects.toMatchObject({
    code: 'provider_unavailable',
  });
  expect(isOffline()).toBe(false);
});

test('stays online when the caller aborts a request', async () => {
  const { apiClient, isOffline } = await startClient({
    'GET /search': createDeferredResponse(),
  });
  const abortController = new AbortController();

  const request = apiClient.get('/search', { signal: abortController.signal });
  abortController.abort();

  await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(isOffline()).toBe(false);
});

test('signs out on a 401', async () => {
  const { apiClient, getSession } = await startClient({
    'GET /me': buildErrorResponse(401, 'unauthenticated'),
  });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(getSession().isSignedIn).toBe(false);
});

test.each([
  ['a 200', session.user],
  ['a 401', buildErrorResponse(401, 'unauthenticated')],
])('drops %s that answers an earlier session', async (_name, response) => {
  const deferredResponse = createDeferredResponse();
  const { server, apiClient, getSession } = await startClient({
    'GET /me': deferredResponse,
  });
  const request = apiClient.get('/me');
  await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(1));

  await getSession().startSession(buildSession({ id: 'user-2' }));
  deferredResponse.resolve(response);

  await expect(request).rejects.toMatchObject({ code: 'session_changed' });
  expect(getSession().user.id).toBe('user-2');
});
