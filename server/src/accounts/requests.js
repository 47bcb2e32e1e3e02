import { getRequestLanguage } from '../lib/i18n.js';
import { parseEmail } from '../lib/text.js';

/** Returns the JSON body with its `email` normalized, and the caller's `language` and `ipAddress`. */
export function readAddressRequest(request) {
  return {
    ...request.body,
    email: parseEmail(request.body.email),
    language: getRequestLanguage(request),
    ipAddress: request.ip,
  };
}
