import { useEffect, useRef } from 'react';

import { DAY_MS, MINUTE_MS } from '../utils/durations';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import { useIsOffline } from './useIsOffline';
import { useSyncPayment } from './usePayment';
import { useRuntime } from './useRuntime';
import { useStoredPayments } from './useStoredPayments';

/** A younger payment reopens its status screen at launch. */
const RESUME_TIMEOUT_MS = 30 * MINUTE_MS;
/**
 * An older payment is no longer checked; its receipt still arrives by mail.
 * A failed one can succeed for as long as its checkout page is open.
 */
const CHECK_TIMEOUT_MS_BY_STATUS = {
  pending: 30 * DAY_MS,
  failed: DAY_MS,
};

const isYoungerThan = ({ startedAtMs }, ageMs) =>
  Date.now() - startedAtMs < ageMs;

const shouldCheck = payment =>
  payment.status in CHECK_TIMEOUT_MS_BY_STATUS &&
  isYoungerThan(payment, CHECK_TIMEOUT_MS_BY_STATUS[payment.status]);

const isResumable = payment =>
  payment.status === 'pending' && isYoungerThan(payment, RESUME_TIMEOUT_MS);

const hasReachedCheckout = ({ status, checkoutUrl }) =>
  status !== 'pending' || Boolean(checkoutUrl);

/**
 * Checks the stored unpaid payments at launch, in the foreground and on
 * reconnection, and opens the Receipt of one that has succeeded.
 */
export const usePendingPaymentRecovery = () => {
  const { navigationRef } = useRuntime();
  const { listPayments } = useStoredPayments();
  const syncPayment = useSyncPayment();
  const isOffline = useIsOffline();
  const isLaunchRef = useRef(true);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    const isOnScreen = ({ paymentId }) =>
      navigationRef.getCurrentRoute()?.params?.paymentId === paymentId;

    const recoverPayment = async (storedPayment, shouldResume) => {
      const { paymentId } = storedPayment;
      // A failed request leaves the payment for the next check.
      const payment = await syncPayment(paymentId).catch(() => null);
      if (!payment || !navigationRef.isReady() || isOnScreen(storedPayment)) {
        return;
      }
      if (payment.status === 'succeeded') {
        navigationRef.navigate('Receipt', { paymentId, isNew: true });
      } else if (shouldResume && hasReachedCheckout(payment)) {
        navigationRef.navigate('PaymentStatus', { paymentId });
      }
    };

    const recoverPayments = () => {
      const isLaunch = isLaunchRef.current;
      isLaunchRef.current = false;
      listPayments().forEach((payment, index) => {
        if (shouldCheck(payment) && !isOnScreen(payment)) {
          const isLatest = index === 0;
          recoverPayment(payment, isLaunch && isLatest && isResumable(payment));
        }
      });
    };

    recoverPayments();
    return subscribeToForeground(recoverPayments);
  }, [isOffline, listPayments, navigationRef, syncPayment]);
};
