import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { findBestLanguageTag, getCountry } from 'react-native-localize';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createNativeAdapters } from '../../src/native/createNativeAdapters';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-brightness-newarch', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getCountry: jest.fn(),
}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('uuid', () => ({ v4: require('node:crypto').randomUUID }));

const SERVER_URL = 'https://api.example.org';
const adapters = createNativeAdapters(SERVER_URL);
const [netInfoConfiguration] = NetInfo.configure.mock.lastCall;

test('builds the same adapters as the fakes that the screen tests use', () => {
  const fakeAdapters = createFakeAdapters({ serverUrl: SERVER_URL });
  expect(Object.keys(adapters).sort()).toEqual(
    Object.keys(fakeAdapters).sort(),
  );
});

test('storage writes, lists and removes values', async () => {
  await adapters.storage.setItem('card', 'cached');
  expect(await adapters.storage.getItem('card')).toBe('cached');
  expect(await adapters.storage.getAllKeys()).toEqual(['card']);
  await adapters.storage.removeItem('card');
  expect(await adapters.storage.getItem('card')).toBeNull();
});

test('network sends no reachability probe', () => {
  expect(netInfoConfiguration.reachabilityShouldRun()).toBe(false);
  expect(netInfoConfiguration.reachabilityUrl).toBe(
    `${SERVER_URL}/health/live`,
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('network reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  adapters.network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expectedValue);
});

test.each([
  [{ languageTag: 'fr' }, 'fr'],
  [undefined, 'en'],
])(
  'deviceLocale maps the best language %j to %s',
  (bestLanguage, expectedLanguage) => {
    findBestLanguageTag.mockReturnValueOnce(bestLanguage);
    expect(adapters.deviceLocale.getLanguage()).toBe(expectedLanguage);
  },
);

test('deviceLocale returns the region', () => {
  getCountry.mockReturnValueOnce('SN');
  expect(adapters.deviceLocale.getRegion()).toBe('SN');
});

test('links rejects when no app opens the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(adapters.links.openUrl(SERVER_URL)).rejects.toThrow(
    'No Activity found',
  );
});

test('links returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('yiriwa://messages');
  expect(await adapters.links.getInitialUrl()).toBe('yiriwa://messages');
});

test('links forwards incoming URLs until unsubscribed', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);

  const unsubscribe = adapters.links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'yiriwa://membership' });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith('yiriwa://membership');
  expect(subscription.remove).toHaveBeenCalled();
});

test('clipboard copies the text', () => {
  adapters.clipboard.copyText('M-2027-00007');
  expect(Clipboard.setString).toHaveBeenCalledWith('M-2027-00007');
});

test('splash fades out', async () => {
  await adapters.splash.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('generateId returns distinct UUIDs', () => {
  expect(adapters.generateId()).toMatch(
    /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
  );
  expect(adapters.generateId()).not.toBe(adapters.generateId());
});
