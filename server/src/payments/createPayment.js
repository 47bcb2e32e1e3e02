import { createError } from '../lib/errors.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import { insertTransfer } from '../transfers/insertTransfer.js';
import {
  buildIdempotencyFields,
  findReplayedPayment,
  insertPaymentOnce,
} from './idempotency.js';
import { parsePaymentRequest } from './paymentRequests.js';
import { insertPayment } from './repository.js';

// Counted per user, and per IP address only for guests: a mobile operator puts
// many donors behind one address. Replayed and refused requests are not counted.
export const PAYMENT_RATE_LIMIT = {
  name: 'payment',
  points: 30,
  durationSeconds: 60,
};

// Counted per recipient, since each transfer mails an unverified address.
export const TRANSFER_RATE_LIMIT = {
  name: 'transfer',
  points: 10,
  durationSeconds: 3600,
};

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

/** Creates a pending payment, or returns the one that the same request created before. */
export async function createPayment(
  context,
  { user, ipAddress, idempotencyKey, language, body },
) {
  const { database, clock } = context;
  const idempotency = buildIdempotencyFields(
    user?.id ?? 'guest',
    idempotencyKey,
    body,
  );
  const replayedPayment = await findReplayedPayment(database, idempotency);
  if (replayedPayment) {
    return replayedPayment;
  }
  const fields = await parsePaymentRequest(context, user, body);
  const isTransfer = fields.method === 'transfer';
  await consumeRateLimit(database, PAYMENT_RATE_LIMIT, user?.id ?? ipAddress);
  if (isTransfer) {
    await consumeRateLimit(
      database,
      TRANSFER_RATE_LIMIT,
      user?.id ?? fields.payerEmail,
    );
  }
  return insertPaymentOnce(database, idempotency, async transaction => {
    if (user) {
      await requireExistingUser(transaction, user.id);
    }
    const insert = isTransfer ? insertTransfer : insertPayment;
    return insert(transaction, {
      ...fields,
      ...idempotency,
      language,
      createdAt: clock.now(),
    });
  });
}
