import { createErrorFactory } from '../lib/errors.js';

export const ERROR_STATUSES = {
  invitation_not_applicable: 409,
};

export const FIELD_ERROR_CODES = ['end_before_start', 'unknown_address'];

export const createMemberError = createErrorFactory(ERROR_STATUSES);
