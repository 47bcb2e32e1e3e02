import { noop } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { restartQuery } from '../api/restartQuery';
import { useIsOffline } from '../hooks/useIsOffline';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { refreshNotifications } from '../hooks/useNotifications';
import { usePersistedStore } from '../hooks/usePersistedStore';
import { projectKeys } from '../hooks/useProjects';
import { useRuntime } from '../hooks/useRuntime';
import { useIsSocketConnected } from '../hooks/useSocket';
import { NOTIFICATION_KINDS } from '../routes/notificationKinds';
import { createPushService } from '../services/pushService';
import { pushTokenStore } from '../stores/pushTokenStore';
import { isThreadVisible } from './isThreadVisible';

const usePushService = socket => {
  const { adapters, apiClient, serviceOverrides } = useRuntime();
  const getOrCreatePushToken = usePersistedStore(
    pushTokenStore,
    state => state.getOrCreatePushToken,
  );
  return useMemo(
    () =>
      serviceOverrides.pushService ??
      createPushService({
        apiClient,
        socket,
        getPushToken: () => getOrCreatePushToken(adapters.generateId),
      }),
    [adapters, apiClient, serviceOverrides, socket, getOrCreatePushToken],
  );
};

/** Android drops a notification whose channel does not exist. */
const useNotificationChannels = () => {
  const { t } = useTranslation('messaging');
  const { localNotifications } = useRuntime().adapters;
  useEffect(() => {
    const channelNames = Object.keys(NOTIFICATION_KINDS).map(kind => [
      kind,
      t(`kinds.${kind}.title`),
    ]);
    localNotifications.createChannels(Object.fromEntries(channelNames));
  }, [localNotifications, t]);
};

/** Registers this phone with the PushService, and shows each push as a local notification. */
export const usePushes = socket => {
  const { adapters, queryClient, navigationRef } = useRuntime();
  const pushService = usePushService(socket);
  const { status } = useNotificationPermission();
  const isConnected = useIsSocketConnected();
  const isOffline = useIsOffline();
  useNotificationChannels();

  // A failed request is repeated at the next connection or recovery.
  useEffect(() => {
    if (status && isConnected && !isOffline) {
      const request =
        status === 'denied' ? pushService.unregister() : pushService.register();
      request.catch(noop);
    }
  }, [pushService, status, isConnected, isOffline]);

  useEffect(
    () =>
      pushService.onMessage(push => {
        const { id, kind, data } = push;
        if (kind === 'reply' && isThreadVisible(navigationRef)) {
          return;
        }
        refreshNotifications(queryClient);
        // A press must not lead to a cached timeline that lacks the update.
        if (kind === 'projectUpdate') {
          restartQuery(queryClient, projectKeys.buildDetail(data.projectId));
        }
        if (status === 'granted') {
          adapters.localNotifications.showNotification({
            ...push,
            data: { ...data, kind, notificationId: id },
          });
        }
      }),
    [pushService, status, adapters, queryClient, navigationRef],
  );
};
