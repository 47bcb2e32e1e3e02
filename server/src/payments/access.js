import { createError, requireRecord } from '../lib/errors.js';
import { hashToken } from '../lib/secrets.js';
import { requirePaymentDetails } from './repository.js';

// Hashes are compared, so that the comparison's duration reveals nothing.
function matchesClientSecret(payment, clientSecret) {
  return (
    Boolean(clientSecret && payment.clientSecret) &&
    hashToken(clientSecret) === hashToken(payment.clientSecret)
  );
}

/**
 * Returns the details of payment `:id` when the request carries its owner's
 * session or its X-Client-Secret. Anyone else's payment is not found.
 */
export async function requireOwnPayment({ database }, request) {
  const { user } = request;
  const clientSecret = request.get('X-Client-Secret');
  if (!user && !clientSecret) {
    throw createError(
      'unauthenticated',
      'A session or X-Client-Secret is required',
    );
  }
  request.res.set('Cache-Control', 'private, no-store');
  const payment = await requirePaymentDetails(database, request.params.id);
  const isOwner =
    (user && payment.userId === user.id) ||
    matchesClientSecret(payment, clientSecret);
  return requireRecord(isOwner && payment, 'Payment');
}
