import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED } from '../api/queryPersistence';
import { restartQuery } from '../api/restartQuery';
import {
  fetchNotificationPage,
  fetchNotificationPrefs,
  markNotificationsRead,
  updateNotificationPrefs,
} from '../services/notificationService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';
import { unreadCountsKey } from './useUnreadCounts';

const notificationKeys = {
  inbox: buildAccountKey('notifications'),
  prefs: buildAccountKey('notificationPrefs'),
};

/** Refetches the inbox and both unread counts. */
export const refreshNotifications = queryClient =>
  Promise.all([
    restartQuery(queryClient, notificationKeys.inbox),
    restartQuery(queryClient, unreadCountsKey),
  ]);

export const useNotifications = () => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: notificationKeys.inbox,
    fetchPage: page => fetchNotificationPage(apiClient, page),
    meta: PERSISTED,
  });
};

/** `mutate(id)` marks one notification, and `mutate()` all of them. */
export const useMarkNotificationsRead = () => {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => markNotificationsRead(apiClient, id),
    onSuccess: () => refreshNotifications(queryClient),
  });
};

export const useNotificationPrefs = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: notificationKeys.prefs,
    queryFn: request => fetchNotificationPrefs(apiClient, request),
    meta: PERSISTED,
  });
};

/** `mutate({ toggle, isEnabled })` shows at once, and is undone if the request fails. */
export const useSetNotificationToggle = ({ onError }) => {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const cacheToggle = (toggle, isEnabled) =>
    queryClient.setQueryData(
      notificationKeys.prefs,
      prefs => prefs && { ...prefs, [toggle]: isEnabled },
    );

  return useMutation({
    // Requests in one scope run in order, so the last tap wins.
    scope: { id: 'notificationPrefs' },
    mutationFn: ({ toggle, isEnabled }) =>
      updateNotificationPrefs(apiClient, { [toggle]: isEnabled }),
    onMutate: async ({ toggle, isEnabled }) => {
      await queryClient.cancelQueries({ queryKey: notificationKeys.prefs });
      cacheToggle(toggle, isEnabled);
    },
    onError: (error, { toggle, isEnabled }) => {
      cacheToggle(toggle, !isEnabled);
      // A request that timed out may have been applied.
      queryClient.invalidateQueries({ queryKey: notificationKeys.prefs });
      onError(error);
    },
  });
};
