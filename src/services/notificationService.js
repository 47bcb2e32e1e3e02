/** @typedef {import('../api/schema').components['schemas']} Schemas */

const PREFS_PATH = '/me/notification-prefs';

/** @returns {Promise<Schemas['UnreadCounts']>} */
export const fetchUnreadCounts = async (apiClient, { signal }) =>
  (await apiClient.get('/me/unread-counts', { signal })).data;

/** @returns {Promise<{ items: Schemas['Notification'][], nextCursor: ?string }>} */
export const fetchNotificationPage = async (apiClient, { cursor, signal }) =>
  (await apiClient.get('/me/notifications', { params: { cursor }, signal }))
    .data;

/** Marks one notification as read, or all of them when `id` is undefined. */
export const markNotificationsRead = (apiClient, id) =>
  apiClient.post('/me/notifications/read', { id });

/** @returns {Promise<Schemas['NotificationPrefs']>} */
export const fetchNotificationPrefs = async (apiClient, { signal }) =>
  (await apiClient.get(PREFS_PATH, { signal })).data;

/** @param {Schemas['NotificationPrefsChanges']} changes */
export const updateNotificationPrefs = async (apiClient, changes) =>
  (await apiClient.patch(PREFS_PATH, changes)).data;
