import { addToInstant } from '../lib/dates.js';

const UNPAID_RETENTION_DAYS = 90;
const PURGE_BATCH_SIZE = 500;

/** Amounts, dates and receipt numbers stay. The caller holds the rows' locks. */
export async function erasePayerDetails(transaction, paymentIds) {
  await transaction('payments').whereRaw('id = ANY(?)', [paymentIds]).update({
    anonymized: true,
    userId: null,
    payerName: null,
    payerEmail: null,
    senderPhone: null,
    transactionId: null,
    // Both hashes derive from personal data and could confirm a guess of it.
    idempotencyKeyHash: null,
    requestHash: null,
    checkoutUrl: null,
  });
  await transaction('donations')
    .whereRaw('payment_id = ANY(?)', [paymentIds])
    .update({ anonymous: true, displayName: null, publicMessage: null });
}

/**
 * Erases the payer from the payments of `userId` and from the guest payments of
 * the normalized `email`. Either may be null. Like settlePayment, it locks the
 * user before the payments.
 */
export async function anonymizePayments(transaction, { userId, email }) {
  if (userId) {
    await transaction('users').where({ id: userId }).forUpdate().select('id');
  }
  const paymentIds = await transaction('payments')
    .whereRaw('user_id = ? OR (user_id IS NULL AND payer_email = ?)', [
      userId ?? null,
      email ?? null,
    ])
    .orderBy('id')
    .forUpdate()
    .pluck('id');
  await erasePayerDetails(transaction, paymentIds);
}

async function purgeUnpaidBatch(transaction, createdBefore) {
  const paymentIds = await transaction('payments')
    .whereRaw("status IN ('pending', 'failed') AND NOT anonymized")
    .where('createdAt', '<=', createdBefore)
    .limit(PURGE_BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .pluck('id');
  await erasePayerDetails(transaction, paymentIds);
  return paymentIds.length;
}

/** Erases the payer from every payment that has stayed unpaid for 90 days. */
export async function purgeUnpaidPayerDetails({ database, clock }) {
  const createdBefore = addToInstant(clock.now(), {
    days: -UNPAID_RETENTION_DAYS,
  });
  let purgedCount;
  do {
    purgedCount = await database.transaction(transaction =>
      purgeUnpaidBatch(transaction, createdBefore),
    );
  } while (purgedCount === PURGE_BATCH_SIZE);
}
