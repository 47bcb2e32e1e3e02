import { ERROR_STATUSES } from './errorCodes.js';
import { ApiError, createError } from './errors.js';

const FIELD_CODE_BY_KEYWORD = {
  required: 'required',
  minLength: 'too_short',
  maxLength: 'too_long',
  minimum: 'too_small',
  maximum: 'too_large',
};

// SQLSTATE class 22 covers values that pass the schema but that PostgreSQL
// cannot store, such as a NUL character or the year 0000.
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;
const CONNECTION_CODE_PATTERN =
  /^(08...|25P03|53300|57P0.|ECONNREFUSED|EHOSTUNREACH|ENETUNREACH|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg reports a lost connection with these messages and no code.
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout expired/;

function convertValidatorError({ errors, message }) {
  if (errors.some(({ path }) => path.startsWith('/params/'))) {
    return createError('not_found', message);
  }
  const fieldErrors = {};
  for (const { path, errorCode = '' } of errors) {
    const [, location, field = location] = path.split('/');
    fieldErrors[field] ??=
      FIELD_CODE_BY_KEYWORD[errorCode.split('.')[0]] ?? 'invalid';
  }
  return createError('validation_failed', message, { fieldErrors });
}

function isConnectionError(error) {
  return (
    error.name === 'KnexTimeoutError' ||
    CONNECTION_CODE_PATTERN.test(error.code) ||
    CONNECTION_MESSAGE_PATTERN.test(error.message)
  );
}

/** Converts any thrown value to the ApiError that the client receives. */
export function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 400 && error.errors) {
    return convertValidatorError(error);
  }
  if (error.status >= 400 && error.status < 500) {
    const code = Object.keys(ERROR_STATUSES).find(
      key => ERROR_STATUSES[key] === error.status,
    );
    // The message of a file system error holds a server path.
    const message = error.expose === false ? 'Request refused' : error.message;
    return createError(code ?? 'bad_request', message, {
      headers: error.headers,
    });
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return createError(
      'validation_failed',
      `A value cannot be stored (SQLSTATE ${error.code})`,
    );
  }
  if (isConnectionError(error)) {
    return createError('service_unavailable', 'The database is unreachable', {
      headers: { 'Retry-After': '5' },
    });
  }
  return createError('internal_error', 'Unexpected server error');
}

/** Creates Express error middleware that answers through `sendError`. */
export function createErrorHandler(logger, sendError) {
  return (error, request, response, next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error({ err: error }, 'Request failed');
    }
    if (response.headersSent) {
      return response.destroy();
    }
    response.removeHeader('Content-Type');
    response.removeHeader('Content-Disposition');
    response
      .status(apiError.status)
      .set({ 'Cache-Control': 'no-store', ...apiError.headers });
    sendError(apiError, request, response);
  };
}
