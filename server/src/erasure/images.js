import { deleteImage } from '../lib/images.js';
import { enqueueJob } from '../lib/jobQueue.js';

/** `images` is a list of `{ collection, imageId }`. Missing files are ignored. */
export async function deleteImages({ config }, { images }) {
  for (const { collection, imageId } of images) {
    await deleteImage(config, collection, imageId);
  }
}

/** Deletes `images` even if the process stops right after `transaction` commits. */
export async function enqueueImageDeletion(transaction, images) {
  if (images.length > 0) {
    await enqueueJob(transaction, 'deleteImages', { images });
  }
}

export function listPhotoImages({ photoId }) {
  return photoId ? [{ collection: 'photos', imageId: photoId }] : [];
}
