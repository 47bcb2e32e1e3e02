import {
  deleteImages,
  enqueueImageDeletion,
  listPhotoImages,
} from '../erasure/images.js';
import { requireRecord } from '../lib/errors.js';
import { deleteImage, getImageUrl, storeImage } from '../lib/images.js';
import { lockUser, updateUser } from './repository.js';

/** Returns the images of the replaced photo. */
function setPhotoId({ database }, userId, photoId) {
  return database.transaction(async transaction => {
    const user = requireRecord(await lockUser(transaction, userId), 'User');
    await updateUser(transaction, userId, { photoId });
    const images = listPhotoImages(user);
    await enqueueImageDeletion(transaction, images);
    return images;
  });
}

/** Stores `bytes` as the user's photo, deletes the previous one, and returns the URL. */
export async function replacePhoto(context, userId, bytes) {
  const { config } = context;
  const photoId = await storeImage(config, 'photos', { bytes, field: 'photo' });
  const images = await setPhotoId(context, userId, photoId).catch(
    async error => {
      await deleteImage(config, 'photos', photoId);
      throw error;
    },
  );
  await deleteImages(context, { images });
  return getImageUrl(config, 'photos', photoId);
}

export async function removePhoto(context, userId) {
  const images = await setPhotoId(context, userId, null);
  await deleteImages(context, { images });
}
