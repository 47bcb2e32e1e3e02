import { subscribeToSocket } from '../api/socketClient';
import { updateNotificationPrefs } from './notificationService';

/**
 * @typedef {object} PushService
 * @property {() => Promise<void>} register Routes the account's pushes to this phone.
 * @property {() => Promise<void>} unregister
 * @property {(handler: (push: { id, kind, title, body, data }) => void) => () => void} onMessage
 *   Returns the function that unsubscribes.
 */

/**
 * Receives pushes over the app's own socket, so only while the app runs.
 * @returns {PushService}
 */
export const createPushService = ({ apiClient, socket, getPushToken }) => ({
  async register() {
    await updateNotificationPrefs(apiClient, { pushToken: getPushToken() });
  },
  async unregister() {
    await updateNotificationPrefs(apiClient, { pushToken: null });
  },
  onMessage: handler =>
    subscribeToSocket(socket, { 'notification:new': handler }),
});
