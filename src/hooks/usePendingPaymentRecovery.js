import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from './useConnectivity';
import { useSyncPayment } from './usePayment';
import { useRuntime } from './useRuntime';
import { useStoredPayments } from './useStoredPayments';

const MINUTE_MS = 60 * 1000;
/** A younger payment reopens its status screen at launch. */
const RESUME_TIMEOUT_MS = 30 * MINUTE_MS;
/** An older payment is no longer checked; its receipt still arrives by mail. */
const CHECK_TIMEOUT_MS = 30 * 24 * 60 * MINUTE_MS;

const isYoungerThan = ({ startedAtMs }, ageMs) =>
  Date.now() - startedAtMs < ageMs;

const hasReachedCheckout = ({ status, checkoutUrl }) =>
  status !== 'pending' || Boolean(checkoutUrl);

/**
 * Checks the stored pending payments at launch, in the foreground and on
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
      // A failed request leaves the payment pending for the next check.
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
        if (
          payment.status === 'pending' &&
          isYoungerThan(payment, CHECK_TIMEOUT_MS) &&
          !isOnScreen(payment)
        ) {
          const isLatest = index === 0;
          recoverPayment(
            payment,
            isLaunch && isLatest && isYoungerThan(payment, RESUME_TIMEOUT_MS),
          );
        }
      });
    };

    recoverPayments();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        recoverPayments();
      }
    });
    return () => subscription.remove();
  }, [isOffline, listPayments, navigationRef, syncPayment]);
};
