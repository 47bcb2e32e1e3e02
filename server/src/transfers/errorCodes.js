import { createErrorFactory } from '../lib/errors.js';

export const ERROR_STATUSES = { not_a_transfer: 409, transfer_closed: 409 };

export const FIELD_ERROR_CODES = [];

export const createTransferError = createErrorFactory(ERROR_STATUSES);
