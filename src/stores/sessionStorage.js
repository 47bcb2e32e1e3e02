import { listStorageKeys } from './storageScope';

export const ACCOUNT_KEY_PREFIX = 'account/';

const ACCOUNT_FILES_DIRECTORY = 'account';
const SESSION_KEY = `${ACCOUNT_KEY_PREFIX}session`;
const SESSION_VERSION = 1;

const parseUser = storedValue => {
  try {
    return JSON.parse(storedValue).user;
  } catch {
    return null;
  }
};

/** Keeps the token in the keychain and the user in storage. A session needs both. */
export const createSessionStorage = ({
  storage,
  tokenStore,
  files,
  localNotifications,
}) => {
  const removeAccountKeys = async () => {
    const keys = await listStorageKeys(storage, ACCOUNT_KEY_PREFIX);
    await Promise.all(keys.map(key => storage.removeItem(key)));
  };

  // Never rejects. Whatever remains is erased by the next launch or sign-in.
  const eraseAccount = () =>
    Promise.allSettled([
      tokenStore.deleteToken(),
      removeAccountKeys(),
      files.deleteDirectory(ACCOUNT_FILES_DIRECTORY),
      localNotifications.cancelAllNotifications(),
    ]);

  const saveUser = user =>
    storage.setItem(
      SESSION_KEY,
      JSON.stringify({ version: SESSION_VERSION, user }),
    );

  return {
    eraseAccount,
    saveUser,

    async saveSession({ token, user }) {
      await tokenStore.setToken(token);
      await saveUser(user);
    },

    async loadSession() {
      const user = parseUser(await storage.getItem(SESSION_KEY));
      let token;
      try {
        token = await tokenStore.getToken();
      } catch {
        // The keychain may be readable at the next launch, so nothing is erased.
        return null;
      }
      if (token && user) {
        return { token, user };
      }
      // The iOS keychain outlives a reinstall; storage does not.
      await eraseAccount();
      return null;
    },
  };
};
