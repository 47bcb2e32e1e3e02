import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import { readMailedCode } from '../fixtures/mail.js';
import {
  createStaffReply,
  createUserMessage,
  listStoredMessages,
} from '../fixtures/messaging.js';
import {
  createStaffUser,
  createUser,
  TEST_PASSWORD,
} from '../fixtures/users.js';
import { createTestServer } from '../support/createTestServer.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  connectSocket,
  connectUser,
  listEvents,
  waitForEvent,
} from './socketClient.js';

const server = useTestServer();

async function connectNewUser() {
  const user = await createUser(server);
  return { user, socket: await connectUser(server, user) };
}

const sendMessage = (socket, body, clientMessageId = body) =>
  socket.emitWithAck('message:send', { body, clientMessageId });

describe('handshake', () => {
  test.each([{}, { token: 'unknown' }])('refuses auth %j', async auth => {
    await expect(connectSocket(server.url, { auth })).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  test('refuses a user token on the staff namespace', async () => {
    const { token } = await createUser(server);
    await expect(
      connectSocket(`${server.url}/staff`, { auth: { token } }),
    ).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });
});

describe('message:send', () => {
  test('acknowledges the stored message and lists it in the history', async () => {
    const { user, socket } = await connectNewUser();
    const { message } = await sendMessage(socket, ' Hello <b> ', 'first');
    expect(message).toMatchObject({
      body: 'Hello <b>',
      senderRole: 'member',
      sequence: 1,
      readAt: null,
    });
    const history = await server.api.get('/messages').set(user.headers);
    expect(history.body).toEqual({ items: [message], nextCursor: null });
  });

  test('stores one message when a lost acknowledgement is retried in parallel', async () => {
    const { user, socket } = await connectNewUser();
    const secondSocket = await connectUser(server, user);
    const results = await Promise.all(
      [socket, secondSocket, socket].map(sender =>
        sendMessage(sender, 'Hello'),
      ),
    );
    expect(new Set(results.map(({ message }) => message.id)).size).toBe(1);
    expect(await listStoredMessages(server, user.id)).toHaveLength(1);
    expect(await listEvents(socket, 'message:new')).toHaveLength(1);
  });

  test('keeps the order of messages sent without waiting', async () => {
    const { user, socket } = await connectNewUser();
    const bodies = ['1', '2', '3', '4', '5', '6'];
    await Promise.all(bodies.map(body => sendMessage(socket, body)));
    const messages = await listStoredMessages(server, user.id);
    expect(messages.map(({ body }) => body)).toEqual(bodies);
  });

  test('counts the 4,000 character limit in code points', async () => {
    const { socket } = await connectNewUser();
    const accepted = await sendMessage(socket, '🙂'.repeat(4000), 'a');
    const refused = await sendMessage(socket, 'x'.repeat(4001), 'b');
    expect([...accepted.message.body]).toHaveLength(4000);
    expect(refused.error.fieldErrors).toEqual({ body: 'too_long' });
  });

  test.each([null, 'Hello', { body: ' ' }, { body: 7 }, { body: 'a\0b' }])(
    'refuses the payload %j',
    async payload => {
      const { user, socket } = await connectNewUser();
      const { error } = await socket.emitWithAck('message:send', payload);
      expect(error.code).toBe('validation_failed');
      expect(await listStoredMessages(server, user.id)).toEqual([]);
    },
  );

  test('refuses the 31st message of a minute', async () => {
    const { socket } = await connectNewUser();
    const results = await Promise.all(
      Array.from({ length: 31 }, (_, index) => sendMessage(socket, `${index}`)),
    );
    expect(results.filter(result => result.message)).toHaveLength(30);
    expect(results.at(-1).error.code).toBe('rate_limited');
  });

  test('tells staff sockets the conversation id, and other users nothing', async () => {
    const { socket } = await connectNewUser();
    const otherUser = await connectNewUser();
    const staffSocket = await connectSocket(`${server.url}/staff`, {
      extraHeaders: (await createStaffUser(server)).headers,
    });
    const update = waitForEvent(staffSocket, 'conversation:updated');
    const { message } = await sendMessage(socket, 'Hello');
    expect(await update).toEqual({ conversationId: message.conversationId });
    expect(await listEvents(otherUser.socket, 'message:new')).toEqual([]);
  });
});

describe('message:read', () => {
  test('marks replies and their notifications as read up to the sequence', async () => {
    const { user, socket } = await connectNewUser();
    await createUserMessage(server, user.id);
    const { sequence } = await createStaffReply(server, user.id);
    await createStaffReply(server, user.id);
    await socket.emitWithAck('message:read', { sequence });
    const counts = await server.api.get('/me/unread-counts').set(user.headers);
    expect(counts.body).toEqual({ messages: 1, notifications: 1 });
    expect(await listEvents(socket, 'message:read')).toContainEqual({
      senderRole: 'staff',
      sequence,
      readAt: expect.any(String),
    });
  });
});

describe('an ended session', () => {
  test.each([
    ['post', '/auth/logout', undefined],
    ['delete', '/me', { password: TEST_PASSWORD }],
  ])('disconnects its socket after %s %s', async (method, url, body) => {
    const { user, socket } = await connectNewUser();
    const disconnection = waitForEvent(socket, 'disconnect');
    await server.api[method](url).set(user.headers).send(body).expect(204);
    expect(await disconnection).toBe('io server disconnect');
  });

  test('disconnects the other phones after a password change', async () => {
    const { user, socket } = await connectNewUser();
    const otherSocket = await connectUser(server, {
      token: await createSession(server.context, user.id),
    });
    const disconnection = waitForEvent(otherSocket, 'disconnect');
    await server.api.post('/me/password').set(user.headers).send({
      currentPassword: TEST_PASSWORD,
      newPassword: 'another long password',
    });
    expect(await disconnection).toBe('io server disconnect');
    expect(await sendMessage(socket, 'Hello')).toHaveProperty('message');
  });

  test('disconnects its socket after a password reset', async () => {
    const { user, socket } = await connectNewUser();
    const { email } = user;
    const disconnection = waitForEvent(socket, 'disconnect');
    await server.api.post('/auth/reset').send({ email });
    const code = await readMailedCode(server, email);
    await server.api
      .post('/auth/reset/confirm')
      .send({ email, code, password: 'another long password' })
      .expect(200);
    expect(await disconnection).toBe('io server disconnect');
  });

  test('cannot send on a socket that is still open', async () => {
    const { user, socket } = await connectNewUser();
    const disconnection = waitForEvent(socket, 'disconnect');
    await server.database('sessions').delete();
    socket.emit('message:send', { body: 'Hello' });
    await disconnection;
    expect(await listStoredMessages(server, user.id)).toEqual([]);
  });
});

test('a reply and its push through one instance reach a user on another', async () => {
  const secondServer = await createTestServer({
    settings: { DATABASE_URL: server.config.databaseUrl },
  });
  onTestFinished(() => secondServer.stop());
  const user = await createUser(server);
  const socket = await connectUser(secondServer, user, 'phone');
  await vi.waitFor(
    async () => expect(await server.context.io.fetchSockets()).toHaveLength(1),
    { timeout: 20_000 },
  );
  const { conversationId } = await createUserMessage(server, user.id);
  const push = waitForEvent(socket, 'notification:new');
  // Larger than a NOTIFY payload, so it crosses through the adapter's table.
  const body = '🙂'.repeat(4000);

  await server.api
    .post(`/staff/conversations/${conversationId}/messages`)
    .set((await createStaffUser(server)).headers)
    .send({ body })
    .expect(201);
  await server.runJobs();

  expect(await push).toMatchObject({ kind: 'reply' });
  await vi.waitFor(
    () =>
      expect(socket.events).toContainEqual([
        'message:new',
        expect.objectContaining({ body }),
      ]),
    { timeout: 20_000 },
  );
});
