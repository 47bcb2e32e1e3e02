import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { buildAccountKey } from '../api/queryKeys';
import {
  deletePhoto,
  fetchProfile,
  updateProfile,
  uploadPhoto,
} from '../services/accountService';
import { useApiClient } from './useApiClient';
import { membershipKeys } from './useMembership';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

const profileKeys = { current: buildAccountKey('profile') };

/** Refreshes the session's `user`, which is the copy that screens read. */
export const useProfileQuery = () => {
  const apiClient = useApiClient();
  const { updateUser } = useSession();
  return useQuery({
    queryKey: profileKeys.current,
    queryFn: async ({ signal }) => {
      const user = await fetchProfile(apiClient, { signal });
      await updateUser(user);
      return user;
    },
  });
};

/** `sendChange(apiClient, variables)` resolves with the user's changed fields. */
const useProfileMutation = sendChange => {
  const { apiClient, queryClient, sessionStore } = useRuntime();
  return useMutation({
    mutationFn: variables => sendChange(apiClient, variables),
    onSuccess: async changes => {
      // A read that started before the change would restore the old values.
      await queryClient.cancelQueries({ queryKey: profileKeys.current });
      const { user, updateUser } = sessionStore.getState();
      if (user) {
        await updateUser({ ...user, ...changes });
        queryClient.invalidateQueries({ queryKey: membershipKeys.card });
      }
    },
  });
};

export const useUpdateProfile = () => useProfileMutation(updateProfile);

/** Takes a result of `imagePicker.pickPhoto`, or null to remove the photo. */
export const useUpdatePhoto = () =>
  useProfileMutation(async (apiClient, photo) => {
    if (photo) {
      return { photoUrl: await uploadPhoto(apiClient, photo.formDataPart) };
    }
    await deletePhoto(apiClient);
    return { photoUrl: null };
  });

/** Returns a function that refetches everything loaded about the user. */
export const useRefreshAccount = () => {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: buildAccountKey() });
};
