import { promisify } from 'node:util';
import multer from 'multer';
import { createError, createFieldError } from './errors.js';

export const MEGABYTE = 1024 * 1024;
const MAX_PARSED_BODY_BYTES = MEGABYTE;

/**
 * multer and Express's parsers refuse a body only after receiving all of it.
 * That suits a body near `maxBytes`, since some clients miss an earlier response.
 */
const isFarPastLimit = (request, maxBytes) =>
  Number(request.headers['content-length']) > 2 * maxBytes;

/** Refuses, before it arrives, a body that no parser accepts. `readUpload` limits multipart. */
export function refuseOversizedBody(request, response, next) {
  if (
    isFarPastLimit(request, MAX_PARSED_BODY_BYTES) &&
    !request.is('multipart')
  ) {
    throw createError(
      'payload_too_large',
      `Content-Length must be at most ${MAX_PARSED_BODY_BYTES}`,
    );
  }
  next();
}

/**
 * Reads the one file of a multipart request and returns its bytes. Text fields
 * are left, unvalidated, in `request.body`.
 */
export async function readUpload(request, { field, maxBytes }) {
  const createSizeError = () =>
    createFieldError(
      field,
      'file_too_large',
      `${field} must be at most ${maxBytes} bytes`,
    );
  if (isFarPastLimit(request, maxBytes)) {
    throw createSizeError();
  }
  const parseMultipart = multer({
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 100_000 },
  }).single(field);
  try {
    await promisify(parseMultipart)(request, request.res);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? createSizeError()
      : createFieldError(
          field,
          'invalid',
          `Malformed multipart body: ${error.message}`,
        );
  }
  if (!request.file) {
    throw createFieldError(
      field,
      'required',
      `${field} must be an uploaded file`,
    );
  }
  return request.file.buffer;
}
