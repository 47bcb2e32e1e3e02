const UNREACHABLE_CODES = ['timeout', 'unreachable'];

/**
 * A failed API call. `code` is the server's error code, or one of the client's:
 * 'timeout', 'unreachable' or 'session_changed'. `fieldErrors` maps a field to a code.
 */
export class ApiError extends Error {
  constructor({ code, message = code, status = null, fieldErrors = {} }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.isUnreachable = UNREACHABLE_CODES.includes(code);
  }
}
