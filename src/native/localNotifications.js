import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';

import { colors } from '../theme';

const HTML_REPLACEMENTS = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\n': '<br>',
};

// The library parses the title and the body as HTML on Android.
const escapeText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>\n]/g, character => HTML_REPLACEMENTS[character])
    : text;

const buildChannel = ([kind, name]) => ({
  id: kind,
  name,
  importance:
    kind === 'reply' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
  sound: 'default',
});

/** Must be called once, before the root component is registered. */
export const createLocalNotifications = () => {
  const pressListeners = new Set();
  // The library also keeps every press as the initial notification. On Android this
  // process can outlive its activity, and the next activity would open that press again.
  const reportedIds = new Set();

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS && pressListeners.size > 0) {
      reportedIds.add(detail.notification.id);
      pressListeners.forEach(listener =>
        listener(detail.notification.data ?? {}),
      );
    }
  };
  // A press that brings the app to the foreground arrives as a background event.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async showNotification({ id, kind, title, body = '', data = {} }) {
      reportedIds.delete(id);
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data,
        android: {
          channelId: kind,
          smallIcon: 'ic_notification',
          color: colors.primary,
        },
        ios: { threadId: kind, sound: 'default' },
      });
    },
    createChannels: channelNames =>
      notifee.createChannels(Object.entries(channelNames).map(buildChannel)),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onNotificationPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
    async getInitialNotificationData() {
      const { notification } = (await notifee.getInitialNotification()) ?? {};
      if (!notification || reportedIds.has(notification.id)) {
        return null;
      }
      reportedIds.add(notification.id);
      return notification.data ?? null;
    },
  };
};
