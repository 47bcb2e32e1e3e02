import { createEmitter } from './createEmitter';

/**
 * `shownNotifications` is the notification tray, in which an `id` appears once.
 * `initialData` is the data of the notification that launched the app, reported once.
 */
export const createFakeLocalNotifications = ({ initialData = null } = {}) => {
  const pressEmitter = createEmitter();
  const notificationsById = new Map();
  const channelNames = {};
  let unreadInitialData = initialData;

  return {
    channelNames,
    get shownNotifications() {
      return [...notificationsById.values()];
    },
    pressNotification: id => {
      const notification = notificationsById.get(id);
      if (!notification) {
        throw new Error(`No notification with id ${id} is shown`);
      }
      notificationsById.delete(id);
      pressEmitter.emit(notification.data);
    },
    showNotification: async notification => {
      notificationsById.set(notification.id, notification);
    },
    createChannels: async namesByKind => {
      Object.assign(channelNames, namesByKind);
    },
    cancelAllNotifications: async () => notificationsById.clear(),
    onNotificationPress: pressEmitter.subscribe,
    getInitialNotificationData: async () => {
      const data = unreadInitialData;
      unreadInitialData = null;
      return data;
    },
  };
};
