import { describe, expect, test } from 'vitest';
import {
  createStaffReply,
  createUserMessage,
  broadcastNewsItem,
  listPushTokens,
} from '../fixtures/messaging.js';
import { createUser } from '../fixtures/users.js';
import { connectUser, listEvents } from '../messages/socketClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { getInbox, patchPrefs } from './support.js';

const server = useTestServer();

async function replyTo(user, body) {
  await createUserMessage(server, user.id);
  await createStaffReply(server, user.id, { body });
  await server.runJobs();
}

const listPushes = socket => listEvents(socket, 'notification:new');

describe('preferences', () => {
  test('default to on, and a change leaves the others alone', async () => {
    const user = await createUser(server);
    await patchPrefs(server, user, { news: false });
    await patchPrefs(server, user, { pushToken: 'phone' });
    await server.api
      .get('/me/notification-prefs')
      .set(user.headers)
      .expect(200, {
        news: false,
        projectUpdates: true,
        membershipReminders: true,
        replies: true,
        pushToken: 'phone',
      });
  });
});

describe('a reply', () => {
  test('is pushed in the language of the user', async () => {
    const user = await createUser(server, { language: 'fr' });
    const socket = await connectUser(server, user, 'phone');
    await replyTo(user, 'Bienvenue {{date}}');
    expect(await listPushes(socket)).toMatchObject([
      {
        kind: 'reply',
        title: 'L’équipe vous a répondu',
        body: 'Bienvenue {{date}}',
      },
    ]);
  });

  test('reaches the thread but is not pushed when Replies is off', async () => {
    const user = await createUser(server);
    await patchPrefs(server, user, { replies: false });
    const socket = await connectUser(server, user, 'phone');
    await replyTo(user);
    expect(await listEvents(socket, 'message:new')).toHaveLength(2);
    expect(await listPushes(socket)).toEqual([]);
    expect(await getInbox(server, user)).toEqual([]);
  });
});

describe('a push token', () => {
  test('that two accounts register in turn receives only the later account', async () => {
    const [firstUser, secondUser] = [
      await createUser(server),
      await createUser(server),
    ];
    const firstSocket = await connectUser(server, firstUser, 'phone');
    const secondSocket = await connectUser(server, secondUser);
    await patchPrefs(server, secondUser, { pushToken: 'phone' });
    await replyTo(firstUser, 'For the first');
    await replyTo(secondUser, 'For the second');
    expect(await listPushes(firstSocket)).toEqual([]);
    expect(await listPushes(secondSocket)).toMatchObject([
      { body: 'For the second' },
    ]);
  });

  test('replaces the earlier token of its session, and null removes it', async () => {
    const user = await createUser(server);
    await patchPrefs(server, user, { pushToken: 'old' });
    await patchPrefs(server, user, { pushToken: 'new' });
    expect(await listPushTokens(server)).toEqual(['new']);
    await patchPrefs(server, user, { pushToken: null });
    expect(await listPushTokens(server)).toEqual([]);
  });

  test('ends with its session', async () => {
    const user = await createUser(server);
    await patchPrefs(server, user, { pushToken: 'phone' });
    await server.api.post('/auth/logout').set(user.headers).expect(204);
    expect(await listPushTokens(server)).toEqual([]);
  });
});

describe('the inbox', () => {
  test('marks one notification, then all, as read for the caller only', async () => {
    const [user, otherUser] = [
      await createUser(server),
      await createUser(server),
    ];
    await broadcastNewsItem(server);
    await broadcastNewsItem(server);
    await server.runJobs();
    const markRead = body =>
      server.api
        .post('/me/notifications/read')
        .set(user.headers)
        .send(body)
        .expect(204);
    const getUnreadCount = async ({ headers }) =>
      (await server.api.get('/me/unread-counts').set(headers)).body
        .notifications;

    await markRead({ id: (await getInbox(server, user))[0].id });
    expect(await getUnreadCount(user)).toBe(1);
    await markRead({});
    expect(await getUnreadCount(user)).toBe(0);
    expect(await getUnreadCount(otherUser)).toBe(2);
  });

  test('drops a notification after a year', async () => {
    const user = await createUser(server);
    await replyTo(user, 'Old');
    server.clock.advance({ days: 366 });
    await replyTo(user, 'Recent');
    await server.runScheduledJob('purgeOldNotifications');
    expect(await getInbox(server, user)).toMatchObject([{ body: 'Recent' }]);
  });
});
