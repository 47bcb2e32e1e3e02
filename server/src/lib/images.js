import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createFieldError } from './errors.js';
import { encodeSizes } from './imageEncoding.js';

const MAX_PIXEL_COUNT = 100_000_000;

/**
 * `images` (content) and `photos` (profiles) are served under /media by their
 * unguessable ids. `attachments` are served only by routes that check a session.
 * @typedef {'images' | 'photos' | 'attachments'} Collection
 */

function getImageDirectory(config, collection, imageId) {
  return path.join(config.mediaDirectory, collection, imageId);
}

export function getImagePath(config, collection, imageId, size = 'large') {
  return path.join(
    getImageDirectory(config, collection, imageId),
    `${size}.webp`,
  );
}

/** Returns the large size's URL, or null when `imageId` is null. */
export function getImageUrl(config, collection, imageId) {
  return (
    imageId && `${config.publicUrl}/media/${collection}/${imageId}/large.webp`
  );
}

/** Returns null for unreadable `bytes`. sharp throws synchronously for an empty buffer. */
async function readMetadata(bytes) {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    return null;
  }
}

async function validateImage(bytes, field) {
  const metadata = await readMetadata(bytes);
  if (!['jpeg', 'png'].includes(metadata?.format)) {
    throw createFieldError(
      field,
      'unsupported_image',
      `${field} must hold JPEG or PNG data`,
    );
  }
  if (metadata.width * metadata.height > MAX_PIXEL_COUNT) {
    throw createFieldError(
      field,
      'image_too_large',
      `${field} must have at most ${MAX_PIXEL_COUNT} pixels`,
    );
  }
}

/**
 * Stores `bytes` upright, without metadata, in every size, and returns the new
 * image id. Unusable bytes throw a field error for `field`.
 */
export async function storeImage(config, collection, { bytes, field }) {
  await validateImage(bytes, field);
  const bytesBySize = await encodeSizes(bytes).catch(() => {
    throw createFieldError(
      field,
      'unsupported_image',
      `${field} holds damaged image data`,
    );
  });
  const imageId = randomUUID();
  await mkdir(getImageDirectory(config, collection, imageId), {
    recursive: true,
  });
  for (const [size, encodedBytes] of bytesBySize) {
    await writeFile(
      getImagePath(config, collection, imageId, size),
      encodedBytes,
    );
  }
  return imageId;
}

export async function deleteImage(config, collection, imageId) {
  await rm(getImageDirectory(config, collection, imageId), {
    recursive: true,
    force: true,
  });
}
