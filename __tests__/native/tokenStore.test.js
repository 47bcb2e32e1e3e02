import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { tokenStore } from '../../src/native/tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

// Stored sessions are lost if this value changes.
const service = 'org.yiriwa.app.session';

test.each([
  [{ username: 'session', password: 'token' }, 'token'],
  [false, null],
])('getToken maps %j to %j', async (credentials, expectedToken) => {
  getGenericPassword.mockResolvedValueOnce(credentials);
  expect(await tokenStore.getToken()).toBe(expectedToken);
  expect(getGenericPassword).toHaveBeenLastCalledWith({ service });
});

test('setToken binds the token to this device', async () => {
  setGenericPassword.mockResolvedValueOnce({ service });
  await tokenStore.setToken('token');
  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setToken rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(tokenStore.setToken('token')).rejects.toThrow(
    'Keychain write failed',
  );
});

test('deleteToken resets the service', async () => {
  await tokenStore.deleteToken();
  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
