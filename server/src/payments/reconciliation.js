import { isUuid } from '../lib/text.js';
import { PROVIDER_METHODS } from './methods.js';
import {
  lockPayment,
  recordPaymentEvent,
  updatePayment,
} from './repository.js';
import { settlePayment } from './settlePayment.js';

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
    isUuid(paymentId) &&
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
