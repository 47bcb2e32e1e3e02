import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { createFakeTokenStore } from '../../dev/fakes/createFakeTokenStore';
import { buildAccountKey } from '../../src/api/queryKeys';
import { PERSISTED } from '../../src/api/queryPersistence';
import { useApiClient } from '../../src/hooks/useApiClient';
import { useSession } from '../../src/hooks/useSession';
import { buildSession } from '../support/createTestDevice';
import { dumpStorage } from '../support/dumpStorage';
import { renderHookWithRuntime } from '../support/renderWithRuntime';
import {
  createDeferredResponse,
  startStubServer,
} from '../support/startStubServer';
import { waitForPendingWrites } from '../support/waitForPendingWrites';

const firstSession = buildSession({ id: 'user-1', fullName: 'Fatou Ba' });
const secondSession = buildSession({
  id: 'user-2',
  fullName: 'Moussa Diop',
  email: 'moussa@example.org',
});

const useSessionAndProfile = () => {
  const apiClient = useApiClient();
  const { data: profile } = useQuery({
    queryKey: buildAccountKey('profile'),
    queryFn: async () => (await apiClient.get('/me')).data,
    meta: PERSISTED,
  });
  return { ...useSession(), profile };
};

const renderSession = async ({ profile = firstSession.user, ...options }) => {
  const server = await startStubServer({ 'GET /me': profile });
  const app = await renderHookWithRuntime(useSessionAndProfile, {
    server,
    ...options,
  });
  return { app, server };
};

const waitForProfile = (app, user) =>
  waitFor(() => expect(app.result.current.profile).toEqual(user));

test('a session survives a relaunch, with its token in the keychain only', async () => {
  const { app } = await renderSession({});

  await act(() => app.result.current.startSession(firstSession));
  await app.relaunch();

  expect(app.result.current).toMatchObject(firstSession);
  expect(dumpStorage(app.adapters)).not.toContain(firstSession.token);
});

test('an account query waits for sign-in', async () => {
  const { app, server } = await renderSession({});

  await act(() => app.result.current.startSession(firstSession));
  await waitForProfile(app, firstSession.user);

  expect(server.getRequests('GET /me')).toHaveLength(1);
});

test('an updated user survives a relaunch', async () => {
  const { app } = await renderSession({ session: firstSession });

  await act(() =>
    app.result.current.updateUser({ ...firstSession.user, city: 'Thiès' }),
  );
  await app.relaunch();

  expect(app.result.current.user.city).toBe('Thiès');
});

test("signing out erases the account's token, queries, keys and files", async () => {
  const { app } = await renderSession({ session: firstSession });
  const { storage, tokenStore, files } = app.adapters;
  await waitForProfile(app, firstSession.user);
  await storage.setItem('device/other', 'kept');
  files.blobsByFileName.set('account/photo.jpg', new Blob());
  files.blobsByFileName.set('reports/2026.pdf', new Blob());

  await act(() => app.result.current.endSession());
  await waitForPendingWrites();

  expect(app.result.current).toMatchObject({ user: null, profile: undefined });
  expect(await tokenStore.getToken()).toBeNull();
  expect(await storage.getAllKeys()).toEqual(['device/other']);
  expect([...files.blobsByFileName.keys()]).toEqual(['reports/2026.pdf']);
});

test('nothing remains of a user who signs out with GET /me in flight', async () => {
  const firstResponse = createDeferredResponse();
  const { app, server } = await renderSession({
    session: firstSession,
    profile: firstResponse,
  });
  await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(1));
  server.setRoutes({ 'GET /me': secondSession.user });

  await act(async () => {
    app.result.current.endSession();
    await app.result.current.startSession(secondSession);
  });
  firstResponse.resolve(firstSession.user);
  await waitForProfile(app, secondSession.user);
  await waitForPendingWrites();

  expect(dumpStorage(app.adapters)).toContain('Moussa Diop');
  expect(dumpStorage(app.adapters)).not.toMatch(/user-1|fatou/i);
  expect(await app.adapters.tokenStore.getToken()).toBe(secondSession.token);
});

test('a token left in the keychain by an earlier install is discarded', async () => {
  const tokenStore = createFakeTokenStore('token-of-earlier-install');

  const { app } = await renderSession({ adapters: { tokenStore } });

  expect(app.result.current.isSignedIn).toBe(false);
  expect(await tokenStore.getToken()).toBeNull();
});

test("an account's data is erased when the keychain has lost its token", async () => {
  const { app } = await renderSession({ session: firstSession });
  await waitForProfile(app, firstSession.user);

  await app.adapters.tokenStore.deleteToken();
  await app.relaunch();

  expect(app.result.current.isSignedIn).toBe(false);
  expect(await app.adapters.storage.getAllKeys()).toEqual([]);
});

test('a keychain that fails once does not cost the session', async () => {
  const { app } = await renderSession({ session: firstSession });
  jest
    .spyOn(app.adapters.tokenStore, 'getToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));

  await app.relaunch();
  expect(app.result.current.isSignedIn).toBe(false);

  await app.relaunch();
  expect(app.result.current.isSignedIn).toBe(true);
});
