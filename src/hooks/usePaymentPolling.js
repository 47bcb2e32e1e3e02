import { useCallback, useEffect, useState } from 'react';

import { subscribeToForeground } from '../utils/subscribeToForeground';
import { isPaidStatus, usePayment } from './usePayment';

export const POLL_INTERVAL_MS = 3_000;
export const POLL_TIMEOUT_MS = 60_000;

// A failed payment can still succeed, when the payer tries again at checkout.
const shouldPoll = ({ data, error }) =>
  !isPaidStatus(data?.status) && ![401, 404].includes(error?.status);

/**
 * Polls an unpaid payment for POLL_TIMEOUT_MS. `restartPolling` and each return
 * to the foreground fetch at once and start a new period.
 */
export const usePaymentPolling = paymentId => {
  const [periodIndex, setPeriodIndex] = useState(0);
  const [expiredPeriodIndex, setExpiredPeriodIndex] = useState(null);
  const isPolling = periodIndex !== expiredPeriodIndex;

  const query = usePayment(paymentId, {
    refetchInterval: ({ state }) =>
      isPolling && shouldPoll(state) && POLL_INTERVAL_MS,
  });
  const { refetch } = query;

  const restartPolling = useCallback(() => {
    setPeriodIndex(index => index + 1);
    refetch({ cancelRefetch: false });
  }, [refetch]);

  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredPeriodIndex(periodIndex),
      POLL_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [periodIndex]);

  useEffect(() => subscribeToForeground(restartPolling), [restartPolling]);

  return { query, isPolling, restartPolling };
};
