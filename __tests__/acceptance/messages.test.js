import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openThread, sendText } from '../screens/messaging/renderMessagingApp';
import { renderApp } from '../support/renderApp';
import { setUpRealServer } from '../support/setUpRealServer';

const server = setUpRealServer();

/** Signs in, sends "Hello" and waits until the phone can receive pushes. */
const startConversation = async () => {
  const session = await server.createSession();
  const app = await renderApp({ server, session });
  await openThread(app);
  await screen.findByText('No messages yet');
  sendText('Hello');
  await screen.findByText(/· Sent$/);
  await waitFor(async () =>
    expect(await server.runFixture('listPushTokens')).toHaveLength(1),
  );
  const sendReply = body =>
    server.runFixture('createStaffReply', session.user.id, { body });
  return { app, session, sendReply };
};

const listShownKinds = app =>
  app.adapters.localNotifications.shownNotifications.map(({ kind }) => kind);

describe('a message and its reply', () => {
  test('"Hello" appears in the thread, and a reply triggers a push when Replies is on', async () => {
    const { app, sendReply } = await startConversation();
    expect(screen.getByText('Hello')).toBeOnTheScreen();
    await app.navigate('NotificationSettings');

    await sendReply('Welcome, Awa');

    const { localNotifications } = app.adapters;
    await waitFor(() =>
      expect(localNotifications.shownNotifications).toMatchObject([
        { kind: 'reply', title: 'The team has replied', body: 'Welcome, Awa' },
      ]),
    );
    localNotifications.pressNotification(
      localNotifications.shownNotifications[0].id,
    );
    expect(await screen.findByText('Welcome, Awa')).toBeOnTheScreen();
    expect(screen.getByText(/· Read$/)).toBeOnTheScreen();
  });

  test('a reply triggers no push when Replies is off', async () => {
    const { app, sendReply } = await startConversation();
    await app.navigate('NotificationSettings');
    fireEvent.press(
      await screen.findByRole('switch', { name: 'Message replies' }),
    );
    await screen.findByRole('switch', {
      name: 'Message replies',
      checked: false,
    });
    await waitFor(() => expect(app.runtime.queryClient.isMutating()).toBe(0));

    await sendReply('Welcome, Awa');
    // The news push is enqueued later, so a push of the reply would precede it.
    await server.runFixture('broadcastNewsItem');

    await waitFor(() => expect(listShownKinds(app)).toContain('news'));
    expect(listShownKinds(app)).toEqual(['news']);
    await openThread(app);
    expect(await screen.findByText('Welcome, Awa')).toBeOnTheScreen();
  });
});

test('a reply sent while the socket is down appears once after reconnecting', async () => {
  const { app, sendReply } = await startConversation();
  await app.setAirplaneMode(true);
  await screen.findByText('Offline');
  await sendReply('Welcome, Awa');
  await app.setAirplaneMode(false);
  expect(await screen.findAllByText('Welcome, Awa')).toHaveLength(1);
});

test('a session that ends on the server signs the open app out', async () => {
  const { session } = await startConversation();
  await fetch(`${server.url}/auth/logout`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.token}` },
  });
  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});
