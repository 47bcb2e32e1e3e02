jest.mock('../../App', () => ({ App: 'App' }));
jest.mock('../../src/native/createNativeAdapters', () => ({
  createNativeAdapters: serverUrl => ({ serverUrl }),
}));

/** Loads an entry point and returns the props that it passes to App. */
const loadEntryPoint = (modulePath, { scriptURL, serverUrl }) => {
  jest.resetModules();
  jest.doMock('../../app.json', () => ({ name: 'Yiriwa', serverUrl }));
  const { AppRegistry, TurboModuleRegistry } = require('react-native');
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation();
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  require(modulePath);

  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent()().props;
};

test('the release entry point uses serverUrl from app.json', () => {
  const { adapters } = loadEntryPoint('../../index', {
    serverUrl: 'https://api.example.org/',
  });
  expect(adapters.serverUrl).toBe('https://api.example.org');
});

test('the release entry point does not start without serverUrl', () => {
  expect(() => loadEntryPoint('../../index', { serverUrl: '' })).toThrow(
    'serverUrl in app.json',
  );
});

test("the debug entry point uses Metro's host", () => {
  const scriptURL = 'http://10.0.2.2:8081/dev/index.bundle?platform=android';
  const { adapters } = loadEntryPoint('../../dev/index', { scriptURL });
  expect(adapters.serverUrl).toBe('http://10.0.2.2:4000');
});

test('the debug entry point does not start from an embedded bundle', () => {
  const scriptURL = 'file:///Yiriwa.app/main.jsbundle';
  expect(() => loadEntryPoint('../../dev/index', { scriptURL })).toThrow(
    'from Metro',
  );
});
