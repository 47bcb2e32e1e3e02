import { promisify } from 'node:util';
import multer from 'multer';
import { createFieldError } from './errors.js';

export const MEGABYTE = 1024 * 1024;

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
