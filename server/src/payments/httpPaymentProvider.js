import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { createPaymentError } from './errorCodes.js';

// Shorter than the app's request timeout, so that the donor gets our error.
const REQUEST_TIMEOUT_MS = 10_000;

const checkoutSessionSchema = z.object({
  providerRef: z.string().min(1),
  checkoutUrl: z.url({ protocol: /^https?$/ }),
});

const paymentStatusSchema = z.object({
  paymentId: z.string(),
  status: z.enum(['pending', 'failed', 'succeeded', 'refunded']),
  amountMinor: z.int(),
  currency: z.string(),
  refundedMinor: z
    .int()
    .min(0)
    .nullish()
    .transform(value => value ?? 0),
  paidAt: z.iso
    .datetime({ offset: true })
    .transform(timestamp => new Date(timestamp))
    .nullish(),
});

const paymentEventSchema = z.object({
  type: z.literal('payment.updated'),
  data: z.object({ paymentId: z.string(), providerRef: z.string().min(1) }),
});

const getSessionPath = providerRef =>
  `/checkout-sessions/${encodeURIComponent(providerRef)}`;

/** Creates the PaymentProvider that speaks the protocol in docs/payments.md. */
export function createHttpPaymentProvider({ url, apiKey, webhookSecret }) {
  const webhook = new Webhook(webhookSecret);

  async function sendRequest(method, path, { body, responseSchema }) {
    try {
      const response = await fetch(`${url}${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${apiKey}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const text = await response.text();
      if (!response.ok) {
        throw new Error(`HTTP ${response.status}`);
      }
      return responseSchema?.parse(JSON.parse(text));
    } catch (cause) {
      throw createPaymentError(
        'provider_unavailable',
        `${method} to the payment provider failed: ${cause.message}`,
        { cause, headers: { 'Retry-After': '10' } },
      );
    }
  }

  function verifySignature(rawBody, headers) {
    try {
      return webhook.verify(rawBody, headers);
    } catch (cause) {
      throw createPaymentError('invalid_signature', cause.message, { cause });
    }
  }

  return {
    createCheckoutSession: body =>
      sendRequest('POST', '/checkout-sessions', {
        body,
        responseSchema: checkoutSessionSchema,
      }),

    /** Returns `{ paymentId, providerRef }`, or null for another type of event. */
    verifyWebhook(rawBody, headers) {
      const event = verifySignature(rawBody, headers);
      return paymentEventSchema.safeParse(event).data?.data ?? null;
    },

    fetchPaymentStatus: providerRef =>
      sendRequest('GET', getSessionPath(providerRef), {
        responseSchema: paymentStatusSchema,
      }),

    refundPayment: (providerRef, { refundId, amountMinor }) =>
      sendRequest('POST', `${getSessionPath(providerRef)}/refunds`, {
        body: { refundId, amountMinor },
      }),
  };
}
