export const ERROR_STATUSES = {
  bad_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  method_not_allowed: 405,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'invalid_email',
  'too_short',
  'too_long',
  'too_small',
  'too_large',
  'file_too_large',
  'image_too_large',
  'unsupported_image',
];
