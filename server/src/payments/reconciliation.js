import { z } from 'zod';
import { addToInstant } from '../lib/dates.js';
import { fetchPage } from '../lib/pagination.js';
import { PROVIDER_METHODS } from './methods.js';
import {
  lockPayment,
  recordPaymentEvent,
  updatePayment,
} from './repository.js';
import { settlePayment } from './settlePayment.js';

const BATCH_SIZE = 200;
const CONCURRENCY = 4;
const RECENT_CHECKOUT_DAYS = 2;
const SETTLED_WINDOW_DAYS = 30;

function matchesPayment(report, payment) {
  return (
    report.paymentId === payment.id &&
    report.amountMinor === payment.amountMinor &&
    report.currency === payment.currency &&
    report.refundedMinor <= payment.amountMinor
  );
}

/** Asks for a review once, so that a later run does not reopen what staff resolved. */
async function flagMismatch(transaction, context, { paymentId, source }) {
  const reviewReason = 'provider_mismatch';
  const event = { paymentId, type: 'review_required', reviewReason };
  await lockPayment(transaction, paymentId);
  if (await transaction('payment_events').where(event).first()) {
    return;
  }
  await updatePayment(transaction, paymentId, { reviewReason });
  await recordPaymentEvent(transaction, context, { ...event, source });
  context.logger.warn(
    { paymentId },
    'Provider report differs from the payment',
  );
}

/** Fetches the provider's state of a payments row and applies it. Call it outside a transaction. */
export async function reconcilePayment(context, payment, source) {
  const report = await context.paymentProvider.fetchPaymentStatus(
    payment.providerRef,
  );
  const paymentId = payment.id;
  const { status, paidAt, refundedMinor } = report;
  await context.database.transaction(async transaction => {
    if (!matchesPayment(report, payment)) {
      return flagMismatch(transaction, context, { paymentId, source });
    }
    await settlePayment(transaction, context, {
      paymentId,
      source,
      status,
      paidAt,
      refundedMinor,
    });
    // A webhook can arrive before the checkout's providerRef was stored.
    await transaction('payments')
      .where({ id: paymentId, providerRef: null })
      .update({ providerRef: payment.providerRef });
  });
}

/** Handles a verified webhook, which is only a trigger: the status comes from the provider. */
export async function reconcileNotifiedPayment(context, notice) {
  const { database, logger } = context;
  const { paymentId, providerRef } = notice;
  const payment =
    z.guid().safeParse(paymentId).success &&
    (await database('payments')
      .where({ id: paymentId })
      .whereIn('method', PROVIDER_METHODS)
      .first());
  if (!payment) {
    logger.error({ paymentId, providerRef }, 'Webhook matches no payment');
    return;
  }
  await reconcilePayment(
    context,
    { ...payment, providerRef: payment.providerRef ?? providerRef },
    'webhook',
  );
}

/** A payment that fails is logged and left for the next run. */
async function reconcileBatch(context, payments) {
  const paymentIterator = payments.values();
  async function reconcileRemainingPayments() {
    for (const payment of paymentIterator) {
      await reconcilePayment(context, payment, 'reconciliation').catch(error =>
        context.logger.warn(
          { err: error, paymentId: payment.id },
          'Payment reconciliation failed',
        ),
      );
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENCY }, reconcileRemainingPayments),
  );
}

async function reconcileCheckouts(context, query, timeColumn) {
  if (!context.paymentProvider) {
    return;
  }
  let cursor;
  do {
    const page = await fetchPage(query.clone().whereNotNull('providerRef'), {
      cursor,
      limit: BATCH_SIZE,
      orderBy: { [timeColumn]: timeColumn, id: 'id' },
    });
    await reconcileBatch(context, page.items);
    cursor = page.nextCursor;
  } while (cursor);
}

const subtractDays = ({ clock }, days) =>
  addToInstant(clock.now(), { days: -days });

const selectPendingPayments = ({ database }) =>
  database('payments').where({ status: 'pending' });

export async function reconcileRecentPayments(context) {
  const createdAfter = subtractDays(context, RECENT_CHECKOUT_DAYS);
  await reconcileCheckouts(
    context,
    selectPendingPayments(context).where('createdAt', '>', createdAfter),
    'createdAt',
  );
}

/** Covers every pending payment, and those that failed or succeeded in the last 30 days. */
export async function reconcileAllOpenPayments(context) {
  const changedAfter = subtractDays(context, SETTLED_WINDOW_DAYS);
  await reconcileCheckouts(
    context,
    context
      .database('payments')
      .whereIn('status', ['failed', 'succeeded'])
      .where('statusChangedAt', '>', changedAfter),
    'statusChangedAt',
  );
  await reconcileCheckouts(
    context,
    selectPendingPayments(context),
    'createdAt',
  );
}
