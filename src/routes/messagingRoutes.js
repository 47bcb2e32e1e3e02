import { NotificationInboxScreen } from '../screens/notifications/NotificationInboxScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';

/** @type {import('./stackRoutes').StackRoute[]} */
export const messagingRoutes = [
  { name: 'NotificationInbox', component: NotificationInboxScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
