import { useQueryClient } from '@tanstack/react-query';

import { guestPaymentsStore } from '../stores/paymentsStore';
import { useAdapters } from './useAdapters';
import { paymentKeys } from './usePayment';
import { usePersistedStore } from './usePersistedStore';
import { GUEST_RECEIPTS_DIRECTORY } from './useReceiptFile';

/** Returns `forgetGuestPayments()`, which erases guests' secrets and receipts from the phone. */
export const useForgetGuestPayments = () => {
  const { files } = useAdapters();
  const queryClient = useQueryClient();
  const clearPayments = usePersistedStore(
    guestPaymentsStore,
    state => state.clearPayments,
  );

  return async () => {
    queryClient.removeQueries({ queryKey: paymentKeys.guestDetails });
    await Promise.all([
      clearPayments(),
      files.deleteDirectory(GUEST_RECEIPTS_DIRECTORY),
    ]);
  };
};
