import { parseLedgerInstant } from '../ledger/dates.js';
import { getCalendarDate, getToday } from '../lib/dates.js';
import { createFieldError } from '../lib/errors.js';
import { PROVIDER_METHODS, requirePaymentProvider } from './methods.js';
import { reconcilePayment } from './reconciliation.js';
import {
  recordPaymentEvent,
  requirePaymentDetails,
  updatePayment,
} from './repository.js';
import { settlePayment } from './settlePayment.js';
import { applyStaffAction } from './staffActions.js';
import { createStaffPaymentError } from './staffErrorCodes.js';

function requireRefundable({ status }) {
  if (status !== 'succeeded') {
    throw createStaffPaymentError(
      'payment_not_refundable',
      `status must be succeeded, found ${status}`,
    );
  }
}

function parseRefundInstant(context, { paidAt }, date = getToday(context)) {
  const paidDate = getCalendarDate(paidAt, context.config.timeZone);
  if (date < paidDate) {
    throw createFieldError(
      'date',
      'date_before_payment',
      `date ${date} is before the payment's date ${paidDate}`,
    );
  }
  return new Date(Math.max(paidAt, parseLedgerInstant(context, date, 'date')));
}

function recordManualRefund(context, request) {
  return applyStaffAction(
    context,
    { ...request, action: 'refund' },
    (transaction, payment, origin) => {
      requireRefundable(payment);
      return settlePayment(transaction, context, {
        ...origin,
        status: 'refunded',
        refundedAt: parseRefundInstant(context, payment, request.body.date),
      });
    },
  );
}

/** Commits before the provider is called, so that a call that times out still has its record. */
function recordRefundRequest(context, request, amountMinor) {
  return applyStaffAction(
    context,
    { ...request, action: 'refund' },
    async (transaction, payment, origin) => {
      await recordPaymentEvent(transaction, context, {
        ...origin,
        type: 'refund_requested',
        amountMinor,
      });
      // Returns the payment to the daily reconciliation, in case the webhook is lost.
      await updatePayment(transaction, payment.id, {
        statusChangedAt: context.clock.now(),
      });
    },
  );
}

async function refundThroughProvider(context, request, payment) {
  const paymentProvider = requirePaymentProvider(context);
  requireRefundable(payment);
  // A refund made at the provider may not have been reported yet.
  await reconcilePayment(context, payment, 'reconciliation');
  const { refundedMinor } = await requirePaymentDetails(
    context.database,
    payment.id,
  );
  const amountMinor = payment.amountMinor - refundedMinor;
  if (amountMinor === 0) {
    return;
  }
  await recordRefundRequest(context, request, amountMinor);
  await paymentProvider.refundPayment(payment.providerRef, {
    // The same for a repeated request, so that the provider refunds once.
    refundId: `${payment.id}-${refundedMinor}`,
    amountMinor,
  });
  await reconcilePayment(context, payment, 'reconciliation');
}

/** Refunds all that is left of a payment. Staff return a transfer or cash themselves. */
export async function refundPayment(context, request) {
  const payment = await requirePaymentDetails(
    context.database,
    request.paymentId,
  );
  await (PROVIDER_METHODS.includes(payment.method)
    ? refundThroughProvider(context, request, payment)
    : recordManualRefund(context, request));
}
