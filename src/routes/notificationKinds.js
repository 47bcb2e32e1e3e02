/** In display order. `getRoute(data)` returns the route name and params that a press opens. */
export const NOTIFICATION_KINDS = {
  news: {
    toggle: 'news',
    icon: 'file-text',
    tone: 'primary',
    getRoute: ({ newsId }) => ['NewsDetail', { newsId }],
  },
  projectUpdate: {
    toggle: 'projectUpdates',
    icon: 'compass',
    tone: 'success',
    getRoute: ({ projectId }) => ['ProjectDetail', { projectId }],
  },
  membershipReminder: {
    toggle: 'membershipReminders',
    icon: 'calendar',
    tone: 'warning',
    getRoute: () => ['Membership', undefined],
  },
  reply: {
    toggle: 'replies',
    icon: 'message-circle',
    tone: 'primary',
    getRoute: () => ['Tabs', { screen: 'Messages' }],
  },
};

// A later server may send a kind that this release does not know.
const UNKNOWN_KIND = {
  icon: 'bell',
  tone: 'neutral',
  getRoute: () => ['NotificationInbox', undefined],
};

export const getNotificationKind = kind =>
  NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;

export const openNotificationTarget = (navigation, { kind, data }) => {
  const [routeName, params] = getNotificationKind(kind).getRoute(data);
  navigation.navigate(routeName, params, { pop: routeName === 'Tabs' });
};
