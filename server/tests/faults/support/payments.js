import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { postConfirmation, postPayment } from '../../payments/paymentClient.js';
import { retryUntilPassing } from './concurrency.js';

/** Gives each guest its own address, and so its own rate limit. Only the header carries it. */
export const buildClientHeaders = index => ({
  'X-Forwarded-For': `2001:db8:${index.toString(16)}::1`,
});

/**
 * Creates and confirms a payment as the app does, repeating each request until
 * it succeeds. `selectInstance` chooses the instance of each attempt.
 */
export async function startCheckoutWithRetries(
  selectInstance,
  { body, headers },
) {
  const idempotentHeaders = { ...headers, 'Idempotency-Key': randomUUID() };
  const { body: intent } = await retryUntilPassing(() =>
    postPayment(selectInstance(), body, idempotentHeaders).expect(201),
  );
  await retryUntilPassing(() =>
    postConfirmation(selectInstance(), intent).expect(200),
  );
  return intent.paymentId;
}

/** Repeats one event until an instance accepts it, as a provider does. */
export function deliverWebhook(
  { fakeProvider },
  selectInstance,
  { paymentId, eventId },
) {
  return retryUntilPassing(async () => {
    const url = `${selectInstance().url}/webhooks/payments`;
    expect(await fakeProvider.sendWebhook(paymentId, { url, eventId })).toBe(
      204,
    );
  });
}

export async function fetchRaisedMinor({ api }, projectId) {
  const { body } = await api.get(`/projects/${projectId}`).expect(200);
  return body.raisedMinor;
}
