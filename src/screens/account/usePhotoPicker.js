import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useConfig } from '../../hooks/useConfig';
import { useIsForeground } from '../../hooks/useIsForeground';

export const PHOTO_SOURCES = ['camera', 'gallery'];

/** Picks a photo and passes it to `onPick`. `isDenied` maps each source to a boolean. */
export const usePhotoPicker = onPick => {
  const { permissions, imagePicker } = useAdapters();
  const maxBytes = useConfig().data?.limits.photoMaxBytes ?? Infinity;
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState({});
  const [errorCode, setErrorCode] = useState(null);

  const setSourceDenied = useCallback(
    (source, value) =>
      setIsDenied(previous => ({ ...previous, [source]: value })),
    [],
  );

  // Runs again when the user returns from the phone's settings. After a failed check, the request decides.
  useEffect(() => {
    if (isForeground) {
      PHOTO_SOURCES.forEach(source =>
        permissions
          .checkPermission(source)
          .then(status => setSourceDenied(source, status === 'denied'), noop),
      );
    }
  }, [isForeground, permissions, setSourceDenied]);

  const pickPhoto = async source => {
    setErrorCode(null);
    try {
      if ((await permissions.requestPermission(source)) !== 'granted') {
        setSourceDenied(source, true);
        return;
      }
      const photo = await imagePicker.pickPhoto(source);
      if (photo?.sizeBytes > maxBytes) {
        setErrorCode('file_too_large');
      } else if (photo) {
        onPick(photo);
      }
    } catch (error) {
      if (error.code === 'permission_denied') {
        setSourceDenied(source, true);
      } else {
        setErrorCode(error.code ?? 'picker_failed');
      }
    }
  };

  return { isDenied, errorCode, pickPhoto };
};
