import { promisify } from 'node:util';
import multer from 'multer';
import { createError, createFieldError } from './errors.js';

export const MEGABYTE = 1024 * 1024;
const MAX_PARSED_BODY_BYTES = MEGABYTE;

/**
 * Reads the one file of a multipart request and returns its bytes. Text fields
 * are left, unvalidated, in `request.body`.
 */
export async function readUpload(request, { field, maxBytes }) {
  const parseMultipart = multer({
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 100_000 },
  }).single(field);
  try {
    await promisify(parseMultipart)(request, request.res);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? createFieldError(
          field,
          'file_too_large',
          `${field} must be at most ${maxBytes} bytes`,
        )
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

/**
 * Refuses by Content-Length a body that no parser accepts. Express's parsers
 * would answer only after receiving all of it. `readUpload` limits multipart.
 */
export function refuseOversizedBody(request, response, next) {
  const byteCount = Number(request.headers['content-length']);
  if (byteCount > MAX_PARSED_BODY_BYTES && !request.is('multipart')) {
    throw createError(
      'payload_too_large',
      `Content-Length must be at most ${MAX_PARSED_BODY_BYTES}, received ${byteCount}`,
    );
  }
  next();
}
