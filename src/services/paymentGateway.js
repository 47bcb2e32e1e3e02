/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} PaymentGateway
 * @property {(kind: Schemas['PaymentKind'], amountMinor: number | undefined, currency: Schemas['Currency'], projectId: string | null | undefined, paymentDetails: object) => Promise<Schemas['PaymentIntent']>} createIntent
 *   `paymentDetails` holds `idempotencyKey` and the remaining fields of POST /payments.
 * @property {(paymentId: string) => Promise<Schemas['PaymentConfirmation']>} confirm
 *   Starts collection. Only the provider's webhook settles a payment.
 * @property {(paymentId: string, options?: { signal?: AbortSignal }) => Promise<Schemas['Payment']>} fetchPayment
 */

export const buildClientSecretHeader = clientSecret =>
  clientSecret ? { 'X-Client-Secret': clientSecret } : {};

/** @returns {PaymentGateway} */
export const createPaymentGateway = ({ apiClient, getClientSecret }) => {
  const buildHeaders = paymentId =>
    buildClientSecretHeader(getClientSecret(paymentId));

  return {
    async createIntent(kind, amountMinor, currency, projectId, paymentDetails) {
      const { idempotencyKey, ...fields } = paymentDetails;
      const response = await apiClient.post(
        '/payments',
        { ...fields, kind, amountMinor, currency, projectId },
        { headers: { 'Idempotency-Key': idempotencyKey } },
      );
      return response.data;
    },

    async confirm(paymentId) {
      const response = await apiClient.post(
        `/payments/${paymentId}/confirm`,
        undefined,
        { headers: buildHeaders(paymentId) },
      );
      return response.data;
    },

    async fetchPayment(paymentId, { signal } = {}) {
      const response = await apiClient.get(
        `/payments/${encodeURIComponent(paymentId)}`,
        { headers: buildHeaders(paymentId), signal },
      );
      return response.data;
    },
  };
};
