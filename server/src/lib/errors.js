import { ERROR_STATUSES } from './errorCodes.js';

/** An error that the client may see, as `{ code, message, fieldErrors? }`. */
export class ApiError extends Error {
  constructor({ status, code, message, fieldErrors, headers, cause }) {
    super(message, { cause });
    Object.assign(this, { status, code, fieldErrors, headers });
  }

  toJSON() {
    return {
      code: this.code,
      message: this.message,
      fieldErrors: this.fieldErrors,
    };
  }
}

/** Returns a `createError(code, message, options)` for one errorCodes.js table. */
export function createErrorFactory(statusByCode) {
  return (code, message, options) =>
    new ApiError({ status: statusByCode[code], code, message, ...options });
}

export const createError = createErrorFactory(ERROR_STATUSES);

export function createFieldError(field, fieldCode, message) {
  return createError('validation_failed', message, {
    fieldErrors: { [field]: fieldCode },
  });
}

export function requireRecord(record, resourceName) {
  if (!record) {
    throw createError('not_found', `${resourceName} not found`);
  }
  return record;
}
