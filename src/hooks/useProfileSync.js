import { useEffect } from 'react';

import { useIsOffline } from './useIsOffline';
import { useLanguage } from './useLanguage';
import { useProfileQuery, useUpdateProfile } from './useProfile';
import { useSession } from './useSession';

/** Keeps the stored profile fresh, and the language of mail and pushes equal to the app's. */
export const useProfileSync = () => {
  const { isSuccess } = useProfileQuery();
  const { mutate: updateProfile } = useUpdateProfile();
  const { language } = useLanguage();
  const { user } = useSession();
  const isOffline = useIsOffline();
  const storedLanguage = isSuccess && !isOffline ? user?.language : undefined;

  useEffect(() => {
    if (storedLanguage && storedLanguage !== language) {
      updateProfile({ language });
    }
  }, [storedLanguage, language, updateProfile]);
};
