import {
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createPermissions } from '../../src/native/permissions';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['android', 'gallery'],
  ['android', 'camera'],
  ['ios', 'gallery'],
])('%s grants %s without a prompt', async (platformName, name) => {
  setPlatform(platformName);
  expect(await createPermissions(storage).checkPermission(name)).toBe(
    'granted',
  );
  expect(await createPermissions(storage).requestPermission(name)).toBe(
    'granted',
  );
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'granted'],
])('maps the iOS camera status %s to %s', async (status, expectedStatus) => {
  check.mockResolvedValue(status);
  expect(await createPermissions(storage).checkPermission('camera')).toBe(
    expectedStatus,
  );
});

test('prompts for the camera on iOS', async () => {
  request.mockResolvedValue('blocked');
  expect(await createPermissions(storage).requestPermission('camera')).toBe(
    'denied',
  );
  expect(request).toHaveBeenCalledWith('ios.permission.CAMERA');
});

test.each([
  ['ios', 17, 'undetermined'],
  ['android', 33, 'undetermined'],
  ['android', 32, 'denied'],
])(
  'disabled notifications on %s %d are %s',
  async (platformName, version, expectedStatus) => {
    setPlatform(platformName, version);
    checkNotifications.mockResolvedValue({ status: 'denied' });
    expect(
      await createPermissions(storage).checkPermission('notifications'),
    ).toBe(expectedStatus);
  },
);

describe('after the Android notification prompt is refused', () => {
  let permissions;

  beforeEach(async () => {
    setPlatform('android');
    requestNotifications.mockResolvedValue({ status: 'denied' });
    permissions = createPermissions(storage);
    await permissions.requestPermission('notifications');
  });

  test('the permission stays denied', async () => {
    checkNotifications.mockResolvedValue({ status: 'denied' });
    expect(await permissions.checkPermission('notifications')).toBe('denied');
  });

  test('the permission stays denied after a relaunch', async () => {
    checkNotifications.mockResolvedValue({ status: 'denied' });
    expect(
      await createPermissions(storage).checkPermission('notifications'),
    ).toBe('denied');
  });

  test('a grant in the system settings is detected', async () => {
    checkNotifications.mockResolvedValue({ status: 'granted' });
    expect(await permissions.checkPermission('notifications')).toBe('granted');
  });
});

test('openSettings opens the application settings', async () => {
  await createPermissions(storage).openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
