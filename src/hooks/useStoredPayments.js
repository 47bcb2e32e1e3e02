import { useMemo, useSyncExternalStore } from 'react';

import {
  accountPaymentsStore,
  guestPaymentsStore,
} from '../stores/paymentsStore';
import { usePersistedStoreApi } from './usePersistedStore';
import { useSession } from './useSession';

/** The payments started on this phone. A guest's stay readable after signing in. */
export const useStoredPayments = () => {
  const guestStore = usePersistedStoreApi(guestPaymentsStore);
  const accountStore = usePersistedStoreApi(accountPaymentsStore);
  const { isSignedIn } = useSession();

  return useMemo(() => {
    const stores = [accountStore, guestStore];
    const listPayments = () =>
      stores.flatMap(store => store.getState().payments);

    return {
      listPayments,
      findPayment: paymentId =>
        listPayments().find(payment => payment.paymentId === paymentId),
      addPayment: (isSignedIn ? accountStore : guestStore).getState()
        .addPayment,
      setStatus: (paymentId, status) =>
        Promise.all(
          stores.map(store => store.getState().setStatus(paymentId, status)),
        ),
      subscribe: listener => {
        const unsubscribers = stores.map(store => store.subscribe(listener));
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    };
  }, [accountStore, guestStore, isSignedIn]);
};

/** The last known status of a payment started on this phone. Sends no request. */
export const useStoredPaymentStatus = paymentId => {
  const { subscribe, findPayment } = useStoredPayments();
  return useSyncExternalStore(subscribe, () => findPayment(paymentId)?.status);
};
