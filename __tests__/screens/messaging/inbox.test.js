import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocalNotifications } from '../../../dev/fakes/createFakeLocalNotifications';
import { renderApp } from '../../support/renderApp';
import { buildErrorResponse, buildPage } from '../../support/startStubServer';
import { pressButton } from '../../support/steps';
import { openThread, renderMessagingApp } from './renderMessagingApp';

const READ_ROUTE = 'POST /me/notifications/read';

const NEWS_NOTIFICATION = {
  id: 'news:1',
  kind: 'news',
  title: 'News from the foundation',
  body: 'The clinic opens',
  data: { newsId: 'news-1' },
  createdAt: new Date().toISOString(),
  readAt: null,
};
const UNREAD_ROUTES = {
  'GET /me/notifications': buildPage([NEWS_NOTIFICATION]),
  'GET /me/unread-counts': { messages: 0, notifications: 1 },
};

const renderInbox = async routes => {
  const result = await renderMessagingApp({ routes });
  await result.app.navigate('NotificationInbox');
  return result;
};

const waitForReadRequest = (server, body) =>
  waitFor(() =>
    expect(server.getRequests(READ_ROUTE).map(request => request.body)).toEqual(
      [body],
    ),
  );

describe('the inbox', () => {
  test('prompts a visitor to sign in', async () => {
    await (await renderApp()).navigate('NotificationInbox');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('has its own empty message', async () => {
    await renderInbox();
    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('offers a retry after a failed load', async () => {
    await renderInbox({
      'GET /me/notifications': buildErrorResponse(500, 'internal_error'),
    });
    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
  });

  test('opens from the bell, which counts unread notifications', async () => {
    const { app } = await renderMessagingApp({ routes: UNREAD_ROUTES });
    await pressButton('Notifications, 1 unread');
    expect(await screen.findByText('The clinic opens')).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('NotificationInbox');
  });

  test('opens a pressed row and marks it as read', async () => {
    const { app, server } = await renderInbox(UNREAD_ROUTES);
    await pressButton(/^Unread, News/);
    await waitForReadRequest(server, { id: 'news:1' });
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'NewsDetail',
      params: { newsId: 'news-1' },
    });
  });

  test('says why nothing can be marked as read offline', async () => {
    const { app } = await renderInbox(UNREAD_ROUTES);
    await screen.findByRole('button', { name: 'Mark all as read' });
    await app.setAirplaneMode(true);
    await screen.findByText('Reconnect to mark notifications as read.');
    expect(screen.queryByText('Mark all as read')).toBeNull();
  });

  test('marks everything as read', async () => {
    const { server } = await renderInbox(UNREAD_ROUTES);
    const button = await screen.findByRole('button', {
      name: 'Mark all as read',
    });
    server.setRoutes({
      'GET /me/notifications': buildPage([
        { ...NEWS_NOTIFICATION, readAt: NEWS_NOTIFICATION.createdAt },
      ]),
    });
    fireEvent.press(button);
    await waitForReadRequest(server, {});
    expect(
      await screen.findByRole('button', { name: /^News from/ }),
    ).toBeOnTheScreen();
  });
});

describe('a push', () => {
  test.each([
    ['news', { newsId: 'n' }, { name: 'NewsDetail', params: { newsId: 'n' } }],
    [
      'projectUpdate',
      { projectId: 'p' },
      { name: 'ProjectDetail', params: { projectId: 'p' } },
    ],
    ['membershipReminder', {}, { name: 'Membership' }],
    ['reply', {}, { name: 'Messages' }],
  ])(
    'of kind %s is shown, and a press opens its screen',
    async (kind, data, expectedRoute) => {
      const { app, pushService } = await renderMessagingApp();
      const { localNotifications } = app.adapters;
      await app.navigate('NotificationSettings');
      pushService.emitPush({ id: 'push-1', kind, data });
      await act(async () => localNotifications.pressNotification('push-1'));
      expect(app.getCurrentRoute()).toMatchObject(expectedRoute);
      expect(localNotifications.channelNames).toHaveProperty(kind);
    },
  );

  test('of a project update refetches the open project', async () => {
    const { app, server, pushService } = await renderMessagingApp();
    await app.navigate('ProjectDetail', { projectId: 'p' });
    await screen.findByText('No longer available');
    pushService.emitPush({ kind: 'projectUpdate', data: { projectId: 'p' } });
    await waitFor(() =>
      expect(server.getRequests('GET /projects/p')).toHaveLength(2),
    );
  });

  test('that launched the app opens its screen', async () => {
    const initialData = { kind: 'reply', notificationId: 'reply:1' };
    const { app, server } = await renderMessagingApp({
      adapters: {
        localNotifications: createFakeLocalNotifications({ initialData }),
      },
    });
    await waitForReadRequest(server, { id: 'reply:1' });
    expect(app.getCurrentRoute().name).toBe('Messages');
  });

  test('of a reply is not shown over the open thread', async () => {
    const { app, pushService } = await renderMessagingApp();
    await openThread(app);
    pushService.emitPush({ id: 'reply', kind: 'reply' });
    pushService.emitPush({ id: 'news', kind: 'news' });
    expect(app.adapters.localNotifications.shownNotifications).toMatchObject([
      { id: 'news' },
    ]);
  });
});
