import { filterByRange, parseDateRange } from '../ledger/dates.js';
import { fetchPage } from '../lib/pagination.js';
import { getAvailableMethods } from './methods.js';
import {
  filterPayments,
  requirePaymentDetails,
  selectPaymentDetails,
} from './repository.js';
import { serializePayment } from './serialization.js';
import { buildSearchFilter } from './staffSearch.js';

function serializeStaffPayment(payment, language) {
  return {
    ...serializePayment(payment, language),
    checkoutUrl: null,
    userId: payment.userId,
    anonymized: payment.anonymized,
    requestedMinor: payment.requestedMinor,
    reviewReason: payment.reviewReason,
    providerRef: payment.providerRef,
    senderPhone: payment.senderPhone,
    transactionId: payment.transactionId,
  };
}

export async function listStaffPayments(context, options, language) {
  const { q, projectId, underReview, cursor, limit } = options;
  const query = selectPaymentDetails(context.database)
    .modify(filterPayments, options)
    .modify(await buildSearchFilter(context.database, q))
    .modify(filterByRange, 'effectiveAt', parseDateRange(context, options));
  if (projectId) {
    query.where('donations.projectId', projectId);
  }
  if (underReview) {
    query.whereNotNull('reviewReason');
  }
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { effectiveAt: 'payments.effective_at', id: 'payments.id' },
    mapRow: payment => serializeStaffPayment(payment, language),
  });
}

function listEvents(database, paymentId) {
  return database('payment_events as events')
    .leftJoin('staff_users', 'staff_users.id', 'events.staffUserId')
    .where({ paymentId })
    .orderBy('events.id')
    .select(
      'events.id',
      'type',
      'source',
      'amountMinor',
      'reviewReason',
      'occurredAt',
      'recordedAt',
      database.raw('coalesce(full_name, email) AS staff_user_name'),
    );
}

/** Returns a payment with its history. */
export async function getStaffPayment(database, paymentId, language) {
  const payment = await requirePaymentDetails(database, paymentId);
  return {
    ...serializeStaffPayment(payment, language),
    events: await listEvents(database, paymentId),
  };
}

export async function countPaymentTasks(context) {
  const { rows } = await context.database.raw(`
    SELECT (SELECT count(*) FROM payments WHERE review_reason IS NOT NULL) AS review_count,
      (SELECT count(*) FROM payments
        WHERE method = 'transfer' AND status = 'pending') AS waiting_transfer_count`);
  const methods = Object.values(await getAvailableMethods(context)).flat();
  return { ...rows[0], hasPaymentMethod: methods.length > 0 };
}
