import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED } from '../api/queryPersistence';
import {
  cancelTransfer,
  fetchTransfer,
  fetchWaitingMembershipTransfers,
  saveTransferSender,
} from '../services/transferService';
import { isWaitingTransfer } from '../stores/paymentsStore';
import { useApiClient } from './useApiClient';
import { paymentKeys, useSyncPayment } from './usePayment';
import { useSession } from './useSession';
import { useStoredPayments } from './useStoredPayments';

const transferKeys = {
  buildDetail: (paymentId, isSignedIn) => [
    ...paymentKeys.buildDetail(paymentId, isSignedIn),
    'transfer',
  ],
  waitingMemberships: buildAccountKey('waiting-membership-transfers'),
};

const useTransferAccess = paymentId => {
  const { isSignedIn } = useSession();
  const clientSecret = useStoredPayments().findPayment(paymentId)?.clientSecret;
  return {
    apiClient: useApiClient(),
    access: { paymentId, clientSecret },
    queryKey: transferKeys.buildDetail(paymentId, isSignedIn),
  };
};

/** Never polls: a transfer takes days. A guest's is not persisted, like any guest payment. */
export const useTransfer = paymentId => {
  const { apiClient, access, queryKey } = useTransferAccess(paymentId);
  const syncPayment = useSyncPayment();
  const { isSignedIn } = useSession();

  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => {
      const transfer = await fetchTransfer(apiClient, access, { signal });
      if (transfer.status !== 'pending') {
        await syncPayment(paymentId, { signal });
      }
      return transfer;
    },
    staleTime: 0,
    meta: isSignedIn ? PERSISTED : undefined,
  });
};

const useTransferMutation = (paymentId, sendRequest) => {
  const { apiClient, access, queryKey } = useTransferAccess(paymentId);
  const queryClient = useQueryClient();
  const { setStatus } = useStoredPayments();

  return useMutation({
    mutationFn: values => sendRequest(apiClient, access, values),
    onSuccess: async transfer => {
      queryClient.setQueryData(queryKey, transfer);
      await setStatus(paymentId, transfer.status);
      queryClient.invalidateQueries({ queryKey: buildAccountKey() });
    },
    // A refusal can mean that staff have received the transfer meanwhile.
    onError: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
};

export const useSaveTransferSender = paymentId =>
  useTransferMutation(paymentId, saveTransferSender);

export const useCancelTransfer = paymentId =>
  useTransferMutation(paymentId, cancelTransfer);

/** The user's, from any phone. */
export const useWaitingMembershipTransfers = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: transferKeys.waitingMemberships,
    queryFn: ({ signal }) =>
      fetchWaitingMembershipTransfers(apiClient, { signal }),
    staleTime: 0,
    meta: PERSISTED,
  });
};

/** The ids of the waiting transfers started on this phone, which is a guest's only record of them. */
export const useStoredTransferIds = () => {
  const { subscribe, listPayments } = useStoredPayments();
  // A snapshot must be stable between changes, which a new array is not.
  const serializedIds = useSyncExternalStore(subscribe, () =>
    JSON.stringify(
      listPayments()
        .filter(isWaitingTransfer)
        .map(({ paymentId }) => paymentId),
    ),
  );
  return useMemo(() => JSON.parse(serializedIds), [serializedIds]);
};
