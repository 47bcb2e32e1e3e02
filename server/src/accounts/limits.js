import { MEGABYTE } from '../lib/uploads.js';

export const PHOTO_MAX_BYTES = 5 * MEGABYTE;

const HOUR_SECONDS = 60 * 60;

// A mobile operator or an event's Wi-Fi puts many users behind one IP address,
// so the strict limits are per e-mail address and those per client are loose.
export const PASSWORD_ATTEMPTS_PER_ADDRESS = {
  name: 'password_attempts',
  points: 10,
  durationSeconds: 15 * 60,
};

export const CODE_REQUESTS_PER_ADDRESS = {
  name: 'code_requests',
  points: 5,
  durationSeconds: HOUR_SECONDS,
};

export const CODE_REQUESTS_PER_CLIENT = {
  name: 'client_code_requests',
  points: 300,
  durationSeconds: HOUR_SECONDS,
};

export const CREDENTIAL_REQUESTS_PER_CLIENT = {
  name: 'client_credential_requests',
  points: 1000,
  durationSeconds: 15 * 60,
};

export const PHOTO_UPLOADS_PER_USER = {
  name: 'photo_uploads',
  points: 30,
  durationSeconds: HOUR_SECONDS,
};
