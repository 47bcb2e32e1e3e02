import { useQuery } from '@tanstack/react-query';

import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED } from '../api/queryPersistence';
import { fetchUnreadCounts } from '../services/notificationService';
import { useApiClient } from './useApiClient';

export const unreadCountsKey = buildAccountKey('unreadCounts');

const useUnreadCount = countName => {
  const apiClient = useApiClient();
  const { data = 0 } = useQuery({
    queryKey: unreadCountsKey,
    queryFn: request => fetchUnreadCounts(apiClient, request),
    select: counts => counts[countName],
    meta: PERSISTED,
  });
  return data;
};

export const useUnreadMessageCount = () => useUnreadCount('messages');

export const useUnreadNotificationCount = () => useUnreadCount('notifications');
