import { createError } from '../lib/errors.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import { hashToken } from '../lib/secrets.js';
import { createPaymentError } from './errorCodes.js';
import { parsePaymentRequest } from './paymentRequests.js';
import { insertPayment } from './repository.js';

// Counted per user, and per IP address only for guests: a mobile operator puts
// many donors behind one address. Replayed and refused requests are not counted.
export const PAYMENT_RATE_LIMIT = {
  name: 'payment',
  points: 30,
  durationSeconds: 60,
};

function hashRequest(body) {
  return hashToken(JSON.stringify(body, Object.keys(body).sort()));
}

async function findReplayedPayment(database, idempotency) {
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

/** Keeps the account from being deleted until `transaction` ends. */
async function requireExistingUser(transaction, userId) {
  const user = await transaction('users')
    .where({ id: userId })
    .forKeyShare()
    .first('id');
  if (!user) {
    throw createError('unauthenticated', 'The account was deleted');
  }
}

async function insertPaymentOnce(transaction, fields) {
  // Concurrent requests with one key take turns, and the later ones replay.
  await transaction.raw(
    'SELECT pg_advisory_xact_lock(hashtextextended(?, 0))',
    [fields.idempotencyKeyHash],
  );
  if (fields.userId) {
    await requireExistingUser(transaction, fields.userId);
  }
  return (
    (await findReplayedPayment(transaction, fields)) ??
    insertPayment(transaction, fields)
  );
}

/** Creates a pending payment, or returns the one that the same request created before. */
export async function createPayment(
  context,
  { user, ipAddress, idempotencyKey, language, body },
) {
  const { database, clock } = context;
  const idempotency = {
    idempotencyKeyHash: hashToken(`${user?.id ?? 'guest'}:${idempotencyKey}`),
    requestHash: hashRequest(body),
  };
  const replayedPayment = await findReplayedPayment(database, idempotency);
  if (replayedPayment) {
    return replayedPayment;
  }
  const fields = await parsePaymentRequest(context, user, body);
  await consumeRateLimit(database, PAYMENT_RATE_LIMIT, user?.id ?? ipAddress);
  return database.transaction(transaction =>
    insertPaymentOnce(transaction, {
      ...fields,
      ...idempotency,
      language,
      createdAt: clock.now(),
    }),
  );
}
