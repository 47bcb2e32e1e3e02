import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** Returns { isSignedIn, user, token, startSession, updateUser, endSession }. */
export const useSession = () => useStore(useRuntime().sessionStore);
