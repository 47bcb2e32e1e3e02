import { ApiError } from '../../src/api/ApiError';

const buildPayment = (id, fields) => ({
  id,
  status: 'pending',
  refundedMinor: 0,
  createdAt: new Date().toISOString(),
  paidAt: null,
  receiptNumber: null,
  payerName: fields.guestName ?? null,
  payerEmail: fields.guestEmail ?? null,
  displayName: fields.anonymous ? null : (fields.guestName ?? null),
  underReview: false,
  checkoutUrl: `https://checkout.example/${id}`,
  projectTitle: null,
  planName: null,
  ...fields,
  amountMinor: fields.amountMinor ?? 0,
});

/**
 * An in-memory PaymentGateway. A confirmed payment takes the status `outcome`:
 * 'succeeded', 'failed' or 'pending'. `settlePayment` changes it later, as a webhook would.
 */
export const createFakePaymentGateway = ({ outcome = 'succeeded' } = {}) => {
  const paymentsByKey = new Map();

  const getPayment = paymentId => {
    const payment = gateway.listPayments().find(({ id }) => id === paymentId);
    if (!payment) {
      throw new ApiError({ code: 'not_found', status: 404 });
    }
    return payment;
  };

  const gateway = {
    outcome,
    fetchCount: 0,

    listPayments: () => [...paymentsByKey.values()],

    settlePayment(paymentId, status) {
      const payment = getPayment(paymentId);
      payment.status = status;
      if (status === 'succeeded') {
        const sequence = String(paymentsByKey.size).padStart(6, '0');
        payment.paidAt = new Date().toISOString();
        payment.receiptNumber = `R-${payment.paidAt.slice(0, 4)}-${sequence}`;
      }
    },

    async createIntent(kind, amountMinor, currency, projectId, paymentDetails) {
      const { idempotencyKey, ...fields } = paymentDetails;
      if (!paymentsByKey.has(idempotencyKey)) {
        paymentsByKey.set(
          idempotencyKey,
          buildPayment(`payment-${paymentsByKey.size + 1}`, {
            ...fields,
            kind,
            amountMinor,
            currency,
            projectId,
          }),
        );
      }
      const { id } = paymentsByKey.get(idempotencyKey);
      return { paymentId: id, clientSecret: `secret-of-${id}` };
    },

    async confirm(paymentId) {
      const { status, checkoutUrl } = getPayment(paymentId);
      if (status !== 'pending') {
        return { status };
      }
      gateway.settlePayment(paymentId, gateway.outcome);
      return { status, checkoutUrl };
    },

    async fetchPayment(paymentId) {
      gateway.fetchCount += 1;
      return { ...getPayment(paymentId) };
    },
  };
  return gateway;
};
