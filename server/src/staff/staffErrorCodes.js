import { createErrorFactory } from '../lib/errors.js';

export const ERROR_STATUSES = {
  invalid_credentials: 422,
  invalid_totp_code: 422,
  totp_required: 422,
  totp_enrolment_required: 422,
  totp_already_enrolled: 409,
  last_admin: 409,
  version_conflict: 409,
  project_in_use: 409,
};

export const FIELD_ERROR_CODES = [
  'email_taken',
  'invalid_url',
  'password_too_short',
  'slug_taken',
  'unsupported_pdf',
  'wrong_password',
];

export const createStaffError = createErrorFactory(ERROR_STATUSES);
