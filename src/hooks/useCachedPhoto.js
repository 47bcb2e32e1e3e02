import { useQuery } from '@tanstack/react-query';

import { buildAccountKey } from '../api/queryKeys';
import { getImageVariantUrl } from '../utils/getImageVariantUrl';
import { useAdapters } from './useAdapters';
import { useSession } from './useSession';

const PHOTO_DIRECTORY = 'account/photo';

/** Leaves the photo at `photoUrl` as the only file of the directory, and resolves with its name. */
const storePhoto = async (files, photoUrl, signal) => {
  // Every upload has a URL of its own, whose last directory is the image's id.
  const fileName =
    photoUrl && `${PHOTO_DIRECTORY}/${photoUrl.split('/').at(-2)}.webp`;
  if (fileName && (await files.hasFile(fileName))) {
    return fileName;
  }
  await files.deleteDirectory(PHOTO_DIRECTORY);
  if (fileName) {
    await files.downloadFile({
      url: getImageVariantUrl(photoUrl, 'small'),
      fileName,
      contentType: 'image/webp',
      signal,
    });
  }
  return fileName;
};

/** The URI of the user's photo: the copy on the phone once it is stored, else its URL, or null. */
export const useCachedPhoto = () => {
  const { files } = useAdapters();
  const photoUrl = useSession().user?.photoUrl ?? null;
  const { data: fileName } = useQuery({
    queryKey: buildAccountKey('photo-file', photoUrl),
    queryFn: ({ signal }) => storePhoto(files, photoUrl, signal),
    gcTime: 0,
  });
  return fileName ? files.getFileUri(fileName) : photoUrl;
};
