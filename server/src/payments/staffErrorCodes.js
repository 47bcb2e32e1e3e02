import { createErrorFactory } from '../lib/errors.js';

export const ERROR_STATUSES = {
  payment_already_received: 409,
  payment_not_refundable: 409,
  payment_not_under_review: 409,
  membership_not_grantable: 409,
  payer_has_account: 409,
};

export const FIELD_ERROR_CODES = [
  'date_in_future',
  'date_too_early',
  'date_before_payment',
  'email_has_account',
  'invalid_iban',
];

export const createStaffPaymentError = createErrorFactory(ERROR_STATUSES);
