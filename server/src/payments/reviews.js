import { grantMembership } from '../memberships/paymentEffects.js';
import { recordPaymentEvent, updatePayment } from './repository.js';
import { applyStaffAction } from './staffActions.js';
import { createStaffPaymentError } from './staffErrorCodes.js';

async function grantUnderpaidMembership(transaction, context, payment, origin) {
  if (payment.reviewReason !== 'underpaid' || !payment.userId) {
    throw createStaffPaymentError(
      'membership_not_grantable',
      'Only an underpaid membership whose account exists can be granted',
    );
  }
  await grantMembership(transaction, context, payment);
  await recordPaymentEvent(transaction, context, {
    ...origin,
    type: 'membership_granted',
  });
}

/** Closes a review with `body.resolution`, grant or dismiss. A refund closes it too. */
export function resolveReview(context, request) {
  const isGrant = request.body.resolution === 'grant';
  const action = isGrant ? 'grantMembership' : 'dismissReview';
  return applyStaffAction(
    context,
    { ...request, action },
    async (transaction, payment, origin) => {
      const { reviewReason } = payment;
      if (!reviewReason) {
        throw createStaffPaymentError(
          'payment_not_under_review',
          'The payment has no open review',
        );
      }
      if (isGrant) {
        await grantUnderpaidMembership(transaction, context, payment, origin);
      }
      await updatePayment(transaction, payment.id, { reviewReason: null });
      await recordPaymentEvent(transaction, context, {
        ...origin,
        type: 'review_resolved',
        reviewReason,
      });
    },
  );
}
