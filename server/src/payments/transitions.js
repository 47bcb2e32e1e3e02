const STATUS_ORDER = ['pending', 'failed', 'succeeded', 'refunded'];

export const isPaidStatus = status =>
  status === 'succeeded' || status === 'refunded';

/** Returns the amount that counts towards totals. */
export const getCountedMinor = payment =>
  isPaidStatus(payment.status)
    ? payment.amountMinor - payment.refundedMinor
    : 0;

function selectLaterStatus(firstStatus, secondStatus) {
  return STATUS_ORDER.indexOf(secondStatus) > STATUS_ORDER.indexOf(firstStatus)
    ? secondStatus
    : firstStatus;
}

/**
 * Returns the `{ status, amountMinor, refundedMinor }` that follow from a
 * settlement. The status and the refunded amount never decrease, so repeated
 * and reordered settlements give the same result.
 */
export function calculateNextState(payment, settlement) {
  if (!isPaidStatus(settlement.status)) {
    return {
      status: selectLaterStatus(payment.status, settlement.status),
      amountMinor: payment.amountMinor,
      refundedMinor: payment.refundedMinor,
    };
  }
  const amountMinor = isPaidStatus(payment.status)
    ? payment.amountMinor
    : (settlement.receivedMinor ?? payment.amountMinor);
  const impliedRefundMinor = settlement.status === 'refunded' ? amountMinor : 0;
  const refundedMinor = Math.max(
    payment.refundedMinor,
    settlement.refundedMinor || impliedRefundMinor,
  );
  return {
    status: refundedMinor === amountMinor ? 'refunded' : 'succeeded',
    amountMinor,
    refundedMinor,
  };
}

/** Returns the payment's review reason once it is in `nextState`, or null. */
export function selectReviewReason(payment, nextState) {
  if (nextState.status === 'refunded') {
    return null;
  }
  if (isPaidStatus(payment.status) || nextState.status !== 'succeeded') {
    return payment.reviewReason;
  }
  if (payment.kind !== 'membership') {
    return null;
  }
  if (!payment.userId) {
    return 'payer_unknown';
  }
  return nextState.amountMinor < payment.amountMinor ? 'underpaid' : null;
}

/** Returns the payment_events fields that describe a change of state. */
export function listStateEvents(previous, payment, { refundedAt }) {
  const refundMinor = payment.refundedMinor - previous.refundedMinor;
  const hasNewReviewReason = payment.reviewReason !== previous.reviewReason;
  return [
    payment.status === 'failed' && { type: 'failed' },
    isPaidStatus(payment.status) &&
      !isPaidStatus(previous.status) && {
        type: 'paid',
        amountMinor: payment.amountMinor,
        occurredAt: payment.paidAt,
      },
    refundMinor > 0 && {
      type: 'refunded',
      amountMinor: refundMinor,
      occurredAt: refundedAt,
    },
    hasNewReviewReason && {
      type: payment.reviewReason ? 'review_required' : 'review_resolved',
      reviewReason: payment.reviewReason ?? previous.reviewReason,
    },
  ].filter(Boolean);
}
