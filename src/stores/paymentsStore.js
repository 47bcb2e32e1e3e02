const MAX_STORED_PAYMENTS = 20;

const createState = set => ({
  /** `{ paymentId, clientSecret, status, startedAtMs }`, newest first. */
  payments: [],

  addPayment: payment =>
    set(({ payments }) => ({
      payments: [
        payment,
        ...payments.filter(({ paymentId }) => paymentId !== payment.paymentId),
      ].slice(0, MAX_STORED_PAYMENTS),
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
