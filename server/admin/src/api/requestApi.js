import { HttpError } from 'react-admin';

const REQUEST_TIMEOUT_MS = 60_000;

/** `message` and the values of `body.errors` are translation keys, which react-admin displays. */
function createApiError(status, { code, fieldErrors = {}, ...details }) {
  const errors = Object.fromEntries(
    Object.entries(fieldErrors).map(([field, fieldCode]) => [
      field,
      `fieldErrors.${fieldCode}`,
    ]),
  );
  const message = `errors.${code}`;
  // A form without any error counts as saved, and stops guarding its changes.
  if (Object.keys(errors).length === 0) {
    errors.root = { serverError: message };
  }
  const error = new HttpError(message, status, { errors });
  return Object.assign(error, { code, fieldErrors, details });
}

/** Builds the URL of a path under /staff/, without the query's empty values. */
export function buildApiUrl(path, query = {}) {
  const queryString = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value != null && value !== ''),
  ).toString();
  return `/staff/${path}${queryString && `?${queryString}`}`;
}

// AbortSignal.timeout is missing from the oldest supported browsers.
function createTimeoutSignal() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return controller.signal;
}

/** Calls a path under /staff/. `body` is FormData, or an object to send as JSON. */
export async function requestApi(path, { method = 'GET', query, body } = {}) {
  const isUpload = body instanceof FormData;
  const isJson = body !== undefined && !isUpload;
  const response = await fetch(buildApiUrl(path, query), {
    method,
    headers: {
      'Accept-Language': document.documentElement.lang,
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: isUpload ? undefined : createTimeoutSignal(),
  }).catch(() => {
    throw createApiError(0, { code: 'network_error' });
  });
  if (response.status === 204) {
    return null;
  }
  // A proxy in front of the server answers its own failures with HTML.
  const responseBody = await response.json().catch(() => {
    const code =
      response.status === 413 ? 'payload_too_large' : 'network_error';
    throw createApiError(response.status, { code });
  });
  if (!response.ok) {
    throw createApiError(response.status, responseBody);
  }
  return responseBody;
}

export function buildFormData(fields) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) {
      formData.append(name, value);
    }
  }
  return formData;
}
