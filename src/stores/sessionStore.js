import { createStore } from 'zustand';

import { ACCOUNT_KEY_PREFIX, createSessionStorage } from './sessionStorage';
import { createStorageScope } from './storageScope';

export const createSessionStore = adapters => {
  const sessionStorage = createSessionStorage(adapters);
  let pendingErasure = Promise.resolve();

  const createAccountScope = ownerId =>
    createStorageScope(adapters.storage, `${ACCOUNT_KEY_PREFIX}${ownerId}/`);

  // A visitor's scope is never opened, so its stores live in memory only.
  const createSignedOutState = () => ({
    isSignedIn: false,
    token: null,
    user: null,
    accountScope: createAccountScope('visitor'),
  });

  return createStore((set, get) => {
    const activateSession = async ({ token, user }) => {
      const accountScope = createAccountScope(user.id);
      await accountScope.open();
      set({ isSignedIn: true, token, user, accountScope });
    };

    return {
      ...createSignedOutState(),

      async restoreSession() {
        const session = await sessionStorage.loadSession();
        if (session) {
          await activateSession(session);
        }
      },

      /** Signs in, after erasing whatever an earlier session left on the phone. */
      async startSession(session) {
        await get().endSession();
        await sessionStorage.saveSession(session);
        await activateSession(session);
      },

      /** Replaces the stored profile. Ignored unless `user` is the signed-in user. */
      async updateUser(user) {
        if (user.id === get().user?.id) {
          set({ user });
          await sessionStorage.saveUser(user);
        }
      },

      /** Signs out at once, and resolves when the account's data is erased. */
      endSession() {
        if (get().isSignedIn) {
          get().accountScope.close();
          set(createSignedOutState());
        }
        // Chained, so that a slow erasure cannot remove the next session's token.
        pendingErasure = pendingErasure.then(sessionStorage.eraseAccount);
        return pendingErasure;
      },
    };
  });
};
