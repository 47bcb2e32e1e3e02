import { stat } from 'node:fs/promises';
import { createFieldError } from '../lib/errors.js';
import { getImagePath } from '../lib/images.js';

const IMAGE_URL_PATTERN =
  /\/media\/images\/([0-9a-f-]{36})\/(small|medium|large)\.webp$/;

export const findImageId = url => IMAGE_URL_PATTERN.exec(url)?.[1];

/** Returns the size of an uploaded file, or throws a field error when `filePath` names none. */
export async function requireUploadedFile(filePath, { field, uploadPath }) {
  const stats = filePath && (await stat(filePath).catch(() => null));
  if (!stats) {
    throw createFieldError(
      field,
      'invalid',
      `${field} must be a URL returned by POST ${uploadPath}`,
    );
  }
  return stats.size;
}

export async function parseImageUrl(config, url, field) {
  const imageId = findImageId(url);
  await requireUploadedFile(
    imageId && getImagePath(config, 'images', imageId),
    { field, uploadPath: '/staff/images' },
  );
  return imageId;
}

/** An absent `url` stays undefined, and an empty one becomes null. */
export async function parseOptionalImageUrl(config, url, field) {
  if (url === undefined) {
    return undefined;
  }
  return url ? parseImageUrl(config, url, field) : null;
}
