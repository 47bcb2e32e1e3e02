import { checkAutolinking, checkBundle } from '../../scripts/bundleChecks';
import { parseServerUrl } from '../../src/native/parseServerUrl';

describe('parseServerUrl', () => {
  test.each([
    ['https://api.example.org', 'https://api.example.org'],
    ['https://api.example.org/', 'https://api.example.org'],
    ['https://example.org:8443/api/', 'https://example.org:8443/api'],
  ])('accepts %s', (serverUrl, expectedUrl) => {
    expect(parseServerUrl(serverUrl)).toBe(expectedUrl);
  });

  test.each([
    undefined,
    '',
    'http://api.example.org',
    'api.example.org',
    'https://',
    'https://api.example.org?key=1',
    'https://user:password@api.example.org',
  ])('rejects %j and names the setting', serverUrl => {
    expect(() => parseServerUrl(serverUrl)).toThrow(
      'serverUrl in app.json must be an https',
    );
  });
});

describe('checkBundle', () => {
  const bundle = {
    platform: 'ios',
    sizeBytes: 5_500_000,
    projectDirectory: '/project/',
    sourcePaths: [
      '/project/index.js',
      '/project/node_modules/library/dev/index.js',
    ],
  };

  test("accepts the maximum size and a library's own dev directory", () => {
    expect(() => checkBundle(bundle)).not.toThrow();
  });

  test('rejects a larger bundle', () => {
    expect(() => checkBundle({ ...bundle, sizeBytes: 5_500_001 })).toThrow(
      'received 5500001',
    );
  });

  test.each([
    '/project/dev/fakes/createFakeStorage.js',
    '/project/node_modules/react-native-web/dist/index.js',
  ])('rejects %s', sourcePath => {
    expect(() => checkBundle({ ...bundle, sourcePaths: [sourcePath] })).toThrow(
      sourcePath,
    );
  });
});

test('checkAutolinking names a library that lacks a platform', () => {
  const library = { name: 'ios-only', platforms: { android: null, ios: {} } };
  expect(() =>
    checkAutolinking({ dependencies: { library } }, ['ios', 'android']),
  ).toThrow('no android project in: ios-only');
});
