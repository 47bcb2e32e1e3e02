import { hashToken } from '../lib/secrets.js';
import { createPaymentError } from './errorCodes.js';

/** Returns the payments columns that bind `idempotencyKey` to its caller and body. */
export function buildIdempotencyFields(callerId, idempotencyKey, body) {
  return {
    idempotencyKeyHash: hashToken(`${callerId}:${idempotencyKey}`),
    requestHash: hashToken(JSON.stringify(body, Object.keys(body).sort())),
  };
}

export async function findReplayedPayment(database, idempotency) {
  const { idempotencyKeyHash, requestHash } = idempotency;
  const payment = await database('payments')
    .where({ idempotencyKeyHash })
    .first();
  if (payment && payment.requestHash !== requestHash) {
    throw createPaymentError(
      'idempotency_key_reused',
      'Idempotency-Key was already used with another body',
    );
  }
  return payment;
}

/**
 * Runs `insert(transaction)` unless the key already has a payment. Concurrent
 * requests with one key are serialized, and the later ones replay.
 */
export function insertPaymentOnce(database, idempotency, insert) {
  return database.transaction(async transaction => {
    await transaction.raw(
      'SELECT pg_advisory_xact_lock(hashtextextended(?, 0))',
      [idempotency.idempotencyKeyHash],
    );
    return (
      (await findReplayedPayment(transaction, idempotency)) ??
      insert(transaction)
    );
  });
}
