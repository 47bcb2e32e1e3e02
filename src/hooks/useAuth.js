import { noop, useQueryClient } from '@tanstack/react-query';

import {
  changePassword,
  confirmErasure,
  deleteAccount,
  requestErasure,
} from '../services/accountService';
import {
  confirmPasswordReset,
  createSession,
  registerAccount,
  requestPasswordReset,
  revokeSession,
} from '../services/authService';
import { useApiClient } from './useApiClient';
import { useForgetGuestPayments } from './useForgetGuestPayments';
import { useSession } from './useSession';

/**
 * The actions that start, change or end a session. They are plain functions,
 * since the mutation cache would keep their passwords in memory.
 */
export const useAuth = () => {
  const apiClient = useApiClient();
  const { user, startSession, endSession } = useSession();
  const forgetGuestPayments = useForgetGuestPayments();
  const queryClient = useQueryClient();

  const forgetErasedData = async () => {
    // The server has erased the data, so a failed local cleanup must not report a failure.
    await forgetGuestPayments().catch(noop);
    // Public lists on the phone, such as the wall, still hold the erased name.
    queryClient.invalidateQueries({ refetchType: 'all' });
  };

  return {
    signIn: async credentials =>
      startSession(await createSession(apiClient, credentials)),
    createAccount: async account =>
      startSession(await registerAccount(apiClient, account)),
    requestPasswordReset: email => requestPasswordReset(apiClient, email),
    resetPassword: async reset =>
      startSession(await confirmPasswordReset(apiClient, reset)),
    changePassword: passwords => changePassword(apiClient, passwords),

    // Signing out must work offline, so it does not wait for the server.
    signOut: () => {
      revokeSession(apiClient).catch(noop);
      return endSession();
    },

    deleteAccount: async password => {
      await deleteAccount(apiClient, password);
      await endSession();
      await forgetErasedData();
    },

    requestErasure: email => requestErasure(apiClient, email),
    confirmErasure: async ({ email, code }) => {
      await confirmErasure(apiClient, { email, code });
      if (email.trim().toLowerCase() === user?.email?.toLowerCase()) {
        await endSession();
      }
      await forgetErasedData();
    },
  };
};
