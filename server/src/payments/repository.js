import { requireRecord } from '../lib/errors.js';
import { fetchPage } from '../lib/pagination.js';
import { generateToken } from '../lib/secrets.js';

/** Inserts a pending payment, with its `donation` fields when it is one. */
export async function insertPayment(transaction, { donation, ...fields }) {
  const [payment] = await transaction('payments')
    .insert({ clientSecret: generateToken(), ...fields })
    .returning('*');
  if (donation) {
    await transaction('donations').insert({
      ...donation,
      paymentId: payment.id,
      displayName: donation.anonymous ? null : payment.payerName,
    });
  }
  return payment;
}

/**
 * Locks the payment's user, then the payment, and returns its row. Account
 * deletion takes the same order, so the two cannot deadlock.
 */
export async function lockPayment(transaction, paymentId) {
  await transaction('users')
    .whereIn(
      'id',
      transaction('payments').select('userId').where({ id: paymentId }),
    )
    .forUpdate()
    .select('id');
  return transaction('payments').where({ id: paymentId }).forUpdate().first();
}

export async function updatePayment(transaction, paymentId, changes) {
  const [payment] = await transaction('payments')
    .where({ id: paymentId })
    .update(changes)
    .returning('*');
  return payment;
}

/** Appends `{ paymentId, type, source, amountMinor?, reviewReason?, occurredAt?, staffUserId? }`. */
export async function recordPaymentEvent(transaction, { clock }, event) {
  const now = clock.now();
  await transaction('payment_events').insert({
    ...event,
    occurredAt: event.occurredAt ?? now,
    recordedAt: now,
  });
}

/** Builds a query of payments with their donation, project and plan. */
export function selectPaymentDetails(database) {
  return database('payments')
    .leftJoin('donations', 'donations.paymentId', 'payments.id')
    .leftJoin('projects', 'projects.id', 'donations.projectId')
    .leftJoin('membership_plans', 'membership_plans.id', 'payments.planId')
    .select(
      'payments.*',
      'donations.id as donationId',
      'donations.projectId',
      'donations.anonymous',
      'donations.displayName',
      'donations.publicMessage',
      'projects.title as projectTitle',
      'membership_plans.nameEn as planNameEn',
      'membership_plans.nameFr as planNameFr',
    );
}

export function findPaymentDetails(database, paymentId) {
  return selectPaymentDetails(database).where('payments.id', paymentId).first();
}

export async function requirePaymentDetails(database, paymentId) {
  return requireRecord(
    await findPaymentDetails(database, paymentId),
    'Payment',
  );
}

/** Applies the `kind`, `status`, `method` and `currency` that `filter` holds. */
export function filterPayments(query, filter) {
  for (const column of ['kind', 'status', 'method', 'currency']) {
    if (filter[column]) {
      query.where(`payments.${column}`, filter[column]);
    }
  }
  return query;
}

export function listUserPayments(database, userId, options) {
  const query = selectPaymentDetails(database).where('payments.userId', userId);
  return fetchPage(filterPayments(query, options), {
    ...options,
    orderBy: { effectiveAt: 'payments.effective_at', id: 'payments.id' },
  });
}
