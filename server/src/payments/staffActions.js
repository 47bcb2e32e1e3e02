import { requireRecord } from '../lib/errors.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { erasePayerDetails } from './anonymization.js';
import { lockPayment } from './repository.js';
import { createStaffPaymentError } from './staffErrorCodes.js';

/**
 * Runs `apply(transaction, payment, origin)` under the payment's lock, and
 * audits it as `action`. `origin` holds the fields that attribute a settlement
 * or an event to the staff user.
 */
export function applyStaffAction(
  { database },
  { staffUser, paymentId, action },
  apply,
) {
  return database.transaction(async transaction => {
    const payment = requireRecord(
      await lockPayment(transaction, paymentId),
      'Payment',
    );
    await apply(transaction, payment, {
      paymentId,
      source: 'staff',
      staffUserId: staffUser.id,
    });
    await recordAuditEvent(transaction, staffUser, {
      action,
      resourceType: 'payment',
      resourceId: paymentId,
    });
  });
}

/** Erases a payer who has no account, and perhaps no address that an erasure request could name. */
export function eraseGuestPayer(context, request) {
  return applyStaffAction(
    context,
    { ...request, action: 'erase' },
    (transaction, payment) => {
      if (payment.userId) {
        throw createStaffPaymentError(
          'payer_has_account',
          'The payer has an account, which must be erased instead',
        );
      }
      return erasePayerDetails(transaction, [payment.id]);
    },
  );
}
