import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from './useAdapters';

const PERMISSION_NAME = 'notifications';
const PERMISSION_KEY = ['permission', PERMISSION_NAME];

/**
 * `status` is 'granted', 'undetermined' or 'denied', and undefined until it is read.
 * It is read again whenever the app returns from the phone's settings.
 */
export const useNotificationPermission = () => {
  const { permissions } = useAdapters();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => permissions.checkPermission(PERMISSION_NAME),
    staleTime: 0,
  });

  const requestPermission = async () => {
    const nextStatus = await permissions.requestPermission(PERMISSION_NAME);
    queryClient.setQueryData(PERMISSION_KEY, nextStatus);
  };

  return {
    status,
    requestPermission,
    openSettings: () => permissions.openSettings(),
  };
};
