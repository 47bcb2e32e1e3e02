import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED } from '../api/queryPersistence';
import { usePaymentGateway } from './usePaymentGateway';
import { useSession } from './useSession';
import { useStoredPayments } from './useStoredPayments';

const PAYMENT_KEY = 'paymentDetail';

export const paymentKeys = {
  guestDetails: [PAYMENT_KEY],
  buildDetail: (paymentId, isSignedIn) =>
    isSignedIn
      ? buildAccountKey(PAYMENT_KEY, paymentId)
      : [PAYMENT_KEY, paymentId],
};

/** True once the money has been received, even if it was refunded later. */
export const isPaidStatus = status =>
  status === 'succeeded' || status === 'refunded';

/**
 * Returns `syncPayment(paymentId)`, which fetches a payment and records its status.
 * A new status changes totals, the wall, the history and the membership, so it
 * invalidates every other query.
 */
export const useSyncPayment = () => {
  const paymentGateway = usePaymentGateway();
  const queryClient = useQueryClient();
  const { findPayment, setStatus } = useStoredPayments();
  const { isSignedIn } = useSession();

  return useCallback(
    async (paymentId, options) => {
      const payment = await paymentGateway.fetchPayment(paymentId, options);
      const knownPayment =
        findPayment(paymentId) ??
        queryClient.getQueryData(
          paymentKeys.buildDetail(paymentId, isSignedIn),
        );
      if (knownPayment && knownPayment.status !== payment.status) {
        await setStatus(paymentId, payment.status);
        queryClient.invalidateQueries({
          predicate: ({ queryKey }) => !queryKey.includes(PAYMENT_KEY),
        });
      }
      return payment;
    },
    [paymentGateway, queryClient, findPayment, setStatus, isSignedIn],
  );
};

/** A guest's payment is not persisted, since no sign-out would erase it. */
export const usePayment = (paymentId, queryOptions) => {
  const syncPayment = useSyncPayment();
  const { isSignedIn } = useSession();

  return useQuery({
    queryKey: paymentKeys.buildDetail(paymentId, isSignedIn),
    queryFn: ({ signal }) => syncPayment(paymentId, { signal }),
    staleTime: 0,
    meta: isSignedIn ? PERSISTED : undefined,
    ...queryOptions,
  });
};
