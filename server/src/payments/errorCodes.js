import { createErrorFactory } from '../lib/errors.js';

export const ERROR_STATUSES = {
  invalid_signature: 400,
  receipt_unavailable: 409,
  idempotency_key_reused: 422,
  provider_unavailable: 503,
};

export const FIELD_ERROR_CODES = ['method_unavailable', 'project_closed'];

export const createPaymentError = createErrorFactory(ERROR_STATUSES);
