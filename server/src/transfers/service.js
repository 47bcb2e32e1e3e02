import { parsePhone } from '../accounts/contactDetails.js';
import { parseLedgerInstant } from '../ledger/dates.js';
import { normalizeText } from '../lib/text.js';
import { lockPayment, updatePayment } from '../payments/repository.js';
import { settlePayment } from '../payments/settlePayment.js';
import { applyStaffAction } from '../payments/staffActions.js';
import { createStaffPaymentError } from '../payments/staffErrorCodes.js';
import { isPaidStatus } from '../payments/transitions.js';
import { createTransferError } from './errorCodes.js';

export function requireTransfer(payment) {
  if (payment.method !== 'transfer') {
    throw createTransferError(
      'not_a_transfer',
      `method must be transfer, found ${payment.method}`,
    );
  }
  return payment;
}

function requireUnreceivedTransfer(payment) {
  if (isPaidStatus(requireTransfer(payment).status)) {
    throw createStaffPaymentError(
      'payment_already_received',
      `The transfer is already ${payment.status}`,
    );
  }
}

/** Stores what the payer knows of the transfer. A local phone number is read as one of `country`. */
export function updateSenderDetails(
  { database },
  paymentId,
  { body, country },
) {
  return database.transaction(async transaction => {
    const payment = requireTransfer(await lockPayment(transaction, paymentId));
    // An erased payment must not gain personal data again.
    if (payment.status !== 'pending' || payment.anonymized) {
      throw createTransferError(
        'transfer_closed',
        'The transfer no longer takes sender details',
      );
    }
    await updatePayment(transaction, paymentId, {
      senderPhone: parsePhone(body.phone, country),
      transactionId: normalizeText(body.transactionId),
    });
  });
}

/** A cancelled transfer is failed, so staff can still receive it if the money arrives. */
export function cancelOwnTransfer(context, paymentId) {
  return context.database.transaction(async transaction => {
    const payment = requireTransfer(await lockPayment(transaction, paymentId));
    if (isPaidStatus(payment.status)) {
      throw createTransferError(
        'transfer_closed',
        `The transfer is already ${payment.status}`,
      );
    }
    await settlePayment(transaction, context, {
      paymentId,
      status: 'failed',
      source: 'payer',
    });
  });
}

export function cancelTransfer(context, request) {
  return applyStaffAction(
    context,
    { ...request, action: 'cancel' },
    (transaction, payment, origin) => {
      requireUnreceivedTransfer(payment);
      return settlePayment(transaction, context, {
        ...origin,
        status: 'failed',
      });
    },
  );
}

export function receiveTransfer(context, request) {
  const { date, amountMinor } = request.body;
  return applyStaffAction(
    context,
    { ...request, action: 'receive' },
    (transaction, payment, origin) => {
      requireUnreceivedTransfer(payment);
      return settlePayment(transaction, context, {
        ...origin,
        status: 'succeeded',
        paidAt: parseLedgerInstant(context, date, 'date'),
        receivedMinor: amountMinor,
      });
    },
  );
}
