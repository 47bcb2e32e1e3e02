const MAX_STORED_PAYMENTS = 20;

/** It is kept past MAX_STORED_PAYMENTS, since a guest has no other way back to it. */
export const isWaitingTransfer = ({ method, status }) =>
  method === 'transfer' && status === 'pending';

const createState = set => ({
  /** `{ paymentId, clientSecret, method, status, startedAtMs }`, newest first. */
  payments: [],

  addPayment: payment =>
    set(({ payments }) => ({
      payments: [
        payment,
        ...payments.filter(({ paymentId }) => paymentId !== payment.paymentId),
      ].filter(
        (storedPayment, index) =>
          index < MAX_STORED_PAYMENTS || isWaitingTransfer(storedPayment),
      ),
    })),

  clearPayments: () => set({ payments: [] }),

  setStatus: (paymentId, status) =>
    set(({ payments }) => ({
      payments: payments.map(payment =>
        payment.paymentId === paymentId ? { ...payment, status } : payment,
      ),
    })),
});

/** The payments that guests started on this phone. Only their secrets open them. */
export const guestPaymentsStore = {
  name: 'guestPayments',
  scope: 'device',
  version: 1,
  createState,
};

/** The payments that the signed-in user started on this phone. */
export const accountPaymentsStore = {
  name: 'payments',
  scope: 'account',
  version: 1,
  createState,
};
