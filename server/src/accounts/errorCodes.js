import { createErrorFactory } from '../lib/errors.js';

export const ERROR_STATUSES = {
  account_claim_required: 409,
};

export const FIELD_ERROR_CODES = [
  'email_taken',
  'invalid_code',
  'invalid_credentials',
  'invalid_phone',
  'wrong_password',
];

export const createAccountError = createErrorFactory(ERROR_STATUSES);
