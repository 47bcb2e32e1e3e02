import { addToDonationTotals } from '../donations/totals.js';
import { incrementYearlyCounter } from '../lib/counters.js';
import { getCalendarDate, getYear } from '../lib/dates.js';
import { requireRecord } from '../lib/errors.js';
import { enqueueJob } from '../lib/jobQueue.js';
import {
  grantMembership,
  revokeMembership,
} from '../memberships/paymentEffects.js';
import {
  lockPayment,
  recordPaymentEvent,
  updatePayment,
} from './repository.js';
import {
  calculateNextState,
  getCountedMinor,
  isPaidStatus,
  listStateEvents,
  selectReviewReason,
} from './transitions.js';

const RECEIPT_DIGIT_COUNT = 6;

const hasJustSucceeded = (previous, next) =>
  next.status === 'succeeded' && previous.status !== 'succeeded';

async function issueReceiptNumber(transaction, { config }, paidAt) {
  const year = getYear(getCalendarDate(paidAt, config.timeZone));
  const value = await incrementYearlyCounter(transaction, 'receipt', year);
  return `R-${year}-${String(value).padStart(RECEIPT_DIGIT_COUNT, '0')}`;
}

async function storeNextState(transaction, context, change) {
  const { previous, nextState, settlement } = change;
  const now = context.clock.now();
  const paidAt = isPaidStatus(nextState.status)
    ? (previous.paidAt ?? settlement.paidAt ?? now)
    : null;
  return updatePayment(transaction, previous.id, {
    ...nextState,
    paidAt,
    requestedMinor:
      nextState.amountMinor === previous.amountMinor
        ? previous.requestedMinor
        : previous.amountMinor,
    statusChangedAt: now,
    reviewReason: selectReviewReason(previous, nextState),
    receiptNumber: hasJustSucceeded(previous, nextState)
      ? await issueReceiptNumber(transaction, context, paidAt)
      : previous.receiptNumber,
  });
}

async function applyDonationEffects(transaction, previous, payment) {
  const amountMinor = getCountedMinor(payment) - getCountedMinor(previous);
  if (amountMinor === 0) {
    return;
  }
  const [{ projectId }] = await transaction('donations')
    .where({ paymentId: payment.id })
    .update({
      wallListedAt: payment.refundedMinor === 0 ? payment.paidAt : null,
    })
    .returning('projectId');
  await addToDonationTotals(transaction, {
    projectId,
    currency: payment.currency,
    amountMinor,
    donationCount:
      Number(payment.status === 'succeeded') -
      Number(previous.status === 'succeeded'),
  });
}

async function applyMembershipEffects(transaction, context, previous, payment) {
  if (!payment.userId) {
    return;
  }
  if (hasJustSucceeded(previous, payment) && !payment.reviewReason) {
    await grantMembership(transaction, context, payment);
  }
  if (previous.status === 'succeeded' && payment.status === 'refunded') {
    await revokeMembership(transaction, context, payment);
  }
}

/**
 * The only code that changes a payment's status. Applies `settlement` and all
 * its effects under the payment's row lock, and returns the payment's row. A
 * repeated or outdated settlement changes nothing.
 *
 * @param {object} settlement
 * @param {string} settlement.paymentId
 * @param {'pending' | 'failed' | 'succeeded' | 'refunded'} settlement.status
 * @param {'webhook' | 'reconciliation' | 'staff' | 'payer'} settlement.source
 * @param {Date} [settlement.paidAt] When the money arrived. Defaults to now.
 * @param {number} [settlement.receivedMinor] Replaces the amount of an unpaid payment.
 * @param {number} [settlement.refundedMinor] The sum of all refunds so far.
 *   Defaults to the whole amount when `status` is refunded.
 * @param {Date} [settlement.refundedAt] Defaults to now.
 * @param {string} [settlement.staffUserId] Who acted, when `source` is staff.
 */
export async function settlePayment(transaction, context, settlement) {
  const { paymentId, source, staffUserId } = settlement;
  const previous = requireRecord(
    await lockPayment(transaction, paymentId),
    'Payment',
  );
  const nextState = calculateNextState(previous, settlement);
  if (
    nextState.status === previous.status &&
    nextState.refundedMinor === previous.refundedMinor
  ) {
    return previous;
  }

  const payment = await storeNextState(transaction, context, {
    previous,
    nextState,
    settlement,
  });
  for (const event of listStateEvents(previous, payment, settlement)) {
    await recordPaymentEvent(transaction, context, {
      ...event,
      paymentId,
      source,
      staffUserId,
    });
  }
  if (payment.kind === 'donation') {
    await applyDonationEffects(transaction, previous, payment);
  } else {
    await applyMembershipEffects(transaction, context, previous, payment);
  }
  if (hasJustSucceeded(previous, payment) && payment.payerEmail) {
    await enqueueJob(transaction, 'sendReceiptMail', { paymentId });
  }
  return payment;
}
