import { act } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeDeviceLocale } from '../../dev/fakes/createFakeDeviceLocale';
import { createSessionStorage } from '../../src/stores/sessionStorage';
import { startNetworkProxy } from './startNetworkProxy';
import { startStubServer } from './startStubServer';

/** A `{ token, user }` for tests against a stub server. */
export const buildSession = (userOverrides = {}) => {
  const user = {
    id: 'user-1',
    email: 'fatou.ba@example.org',
    fullName: 'Fatou Ba',
    phone: null,
    country: null,
    city: null,
    photoUrl: null,
    memberNumber: null,
    createdAt: '2027-01-04T09:00:00.000Z',
    ...userOverrides,
  };
  return { token: `token-of-${user.id}`, user };
};

/** The state that outlives a launch: the fake adapters and the connection to `server`. */
export const createTestDevice = async ({
  server,
  adapters: adapterOverrides,
  language = 'en',
  session,
  isOffline = false,
} = {}) => {
  const proxy = await startNetworkProxy(
    (server ?? (await startStubServer())).url,
  );
  proxy.setConnected(!isOffline);

  const adapters = createFakeAdapters({
    serverUrl: proxy.url,
    deviceLocale: createFakeDeviceLocale({ language }),
    ...adapterOverrides,
  });
  if (session) {
    await createSessionStorage(adapters).saveSession(session);
  }

  return {
    adapters,
    setAirplaneMode: isEnabled =>
      act(async () => {
        proxy.setConnected(!isEnabled);
        adapters.network.setConnected(!isEnabled);
      }),
  };
};
