import { useEffect } from 'react';

import { useMarkNotificationsRead } from '../hooks/useNotifications';
import { useRuntime } from '../hooks/useRuntime';
import { openNotificationTarget } from './notificationKinds';

/** Opens the notification that launched the app, and each one pressed later. */
export const useNotificationPresses = () => {
  const { adapters, navigationRef, readLaunchNotification } = useRuntime();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(() => {
    const handlePress = data => {
      if (data?.notificationId) {
        markRead(data.notificationId);
        openNotificationTarget(navigationRef, { kind: data.kind, data });
      }
    };
    readLaunchNotification().then(handlePress);
    return adapters.localNotifications.onNotificationPress(handlePress);
  }, [adapters, navigationRef, markRead, readLaunchNotification]);
};
