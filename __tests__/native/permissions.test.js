import {
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { createPermissions } from '../../src/native/permissions';
import { setPlatform } from './setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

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
  expect(await createPermissions().checkPermission(name)).toBe('granted');
  expect(await createPermissions().requestPermission(name)).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'granted'],
])('maps the iOS camera status %s to %s', async (status, expectedStatus) => {
  check.mockResolvedValue(status);
  expect(await createPermissions().checkPermission('camera')).toBe(
    expectedStatus,
  );
});

test('prompts for the camera on iOS', async () => {
  request.mockResolvedValue('blocked');
  expect(await createPermissions().requestPermission('camera')).toBe('denied');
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
    expect(await createPermissions().checkPermission('notifications')).toBe(
      expectedStatus,
    );
  },
);

describe('after the Android notification prompt is refused', () => {
  let permissions;

  beforeEach(async () => {
    setPlatform('android');
    requestNotifications.mockResolvedValue({ status: 'denied' });
    permissions = createPermissions();
    await permissions.requestPermission('notifications');
  });

  test('the permission stays denied', async () => {
    checkNotifications.mockResolvedValue({ status: 'denied' });
    expect(await permissions.checkPermission('notifications')).toBe('denied');
  });

  test('a grant in the system settings is detected', async () => {
    checkNotifications.mockResolvedValue({ status: 'granted' });
    expect(await permissions.checkPermission('notifications')).toBe('granted');
  });
});

test('openSettings opens the application settings', async () => {
  await createPermissions().openSettings();
  expect(openSettings).toHaveBeenCalledWith('application');
});
