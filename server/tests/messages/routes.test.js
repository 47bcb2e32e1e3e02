import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { answerNewMessages } from '../../dev/teamReplies.js';
import { listAttachmentIds } from '../../src/messages/attachments.js';
import {
  createStaffReply,
  createUserMessage,
  listStoredMessages,
} from '../fixtures/messaging.js';
import { buildUploadImage } from '../fixtures/staff.js';
import { createStaffUser, createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { connectUser, listEvents } from './socketClient.js';

const server = useTestServer();
let user;
let editor;
let conversationPath;

beforeEach(async () => {
  server.clock.set('2027-06-01T10:00:00Z');
  user = await createUser(server, { membershipEndDate: '2027-06-20' });
  editor = await createStaffUser(server, { role: 'editor' });
  const { conversationId } = await createUserMessage(server, user.id, 'Hello');
  conversationPath = `/staff/conversations/${conversationId}`;
});

const postReply = () =>
  server.api.post(`${conversationPath}/messages`).set(editor.headers);
const getAsEditor = async url =>
  (await server.api.get(url).set(editor.headers).expect(200)).body;
const listBodies = page => page.items.map(({ body }) => body);

describe('history', () => {
  test('pages newest first, unaffected by a new message', async () => {
    await createStaffReply(server, user.id, { body: 'Second' });
    const getPage = async query =>
      (await server.api.get('/messages').query(query).set(user.headers)).body;
    const firstPage = await getPage({ limit: 1 });
    await createUserMessage(server, user.id, 'Third');
    const secondPage = await getPage({ cursor: firstPage.nextCursor });
    expect([firstPage, secondPage].map(listBodies)).toEqual([
      ['Second'],
      ['Hello'],
    ]);
  });

  test('is empty for another user', async () => {
    const { headers } = await createUser(server);
    await server.api
      .get('/messages')
      .set(headers)
      .expect(200, { items: [], nextCursor: null });
  });
});

describe('a staff reply', () => {
  test('reaches the user with a read receipt, and is audited', async () => {
    const socket = await connectUser(server, user);
    await postReply().send({ body: 'Welcome' }).expect(201);
    expect(await listEvents(socket, 'message:new')).toMatchObject([
      { body: 'Welcome', senderRole: 'staff', sequence: 2 },
    ]);
    expect(await listEvents(socket, 'message:read')).toMatchObject([
      { senderRole: 'member', sequence: 1 },
    ]);
    expect(await server.database('audit_events')).toMatchObject([
      { staffUserId: editor.id, action: 'reply', resourceType: 'conversation' },
    ]);
  });

  test('is refused when blank', async () => {
    const response = await postReply().send({ body: ' ' }).expect(422);
    expect(response.body.fieldErrors).toEqual({ body: 'required' });
  });

  test('is stored once, with one image, when its request is repeated', async () => {
    const imageBytes = await buildUploadImage();
    const postImage = () =>
      postReply()
        .field('clientMessageId', 'a')
        .attach('image', imageBytes, 'map.png')
        .expect(201);
    const [first, second] = [await postImage(), await postImage()];
    expect(second.body).toEqual(first.body);
    expect(
      await readdir(path.join(server.config.mediaDirectory, 'attachments')),
    ).toHaveLength(1);
  });

  test('is refused when its image is not JPEG or PNG', async () => {
    const response = await postReply()
      .attach('image', Buffer.from('<svg/>'), 'map.png')
      .expect(422);
    expect(response.body.fieldErrors).toEqual({ image: 'unsupported_image' });
  });
});

test('an attachment opens only for its user and for staff', async () => {
  const { id, attachmentId } = await createStaffReply(server, user.id, {
    withImage: true,
  });
  const url = `/messages/${id}/attachment`;
  const otherUser = await createUser(server);
  await server.api
    .get(url)
    .set(user.headers)
    .expect('Content-Type', 'image/webp')
    .expect('Cache-Control', 'private, no-store');
  await server.api.get(`/staff${url}`).set(editor.headers).expect(200);
  await server.api.get(url).set(otherUser.headers).expect(404);
  await server.api.get(url).expect(401);
  await server.api
    .get(`/media/attachments/${attachmentId}/large.webp`)
    .expect(404);
});

test('listAttachmentIds returns the images of one conversation', async () => {
  const { attachmentId } = await createStaffReply(server, user.id, {
    withImage: true,
  });
  const otherUser = await createUser(server);
  expect(await listAttachmentIds(server.database, user.id)).toEqual([
    attachmentId,
  ]);
  expect(await listAttachmentIds(server.database, otherUser.id)).toEqual([]);
});

describe('the staff inbox', () => {
  test('lists an unanswered conversation before a newer answered one', async () => {
    server.clock.advance({ hours: 1 });
    const answeredUser = await createUser(server);
    await createUserMessage(server, answeredUser.id);
    await createStaffReply(server, answeredUser.id);
    const firstPage = await getAsEditor('/staff/conversations?limit=1');
    const secondPage = await getAsEditor(
      `/staff/conversations?cursor=${firstPage.nextCursor}`,
    );
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      {
        unanswered: true,
        unreadCount: 1,
        lastMessage: { body: 'Hello' },
        user: { id: user.id, membershipStatus: 'expiring' },
      },
      { unanswered: false, unreadCount: 0, user: { membershipStatus: 'none' } },
    ]);
  });

  test('keeps a conversation unanswered once it is read', async () => {
    await server.api
      .post(`${conversationPath}/read`)
      .set(editor.headers)
      .expect(204);
    expect(await getAsEditor(conversationPath)).toMatchObject({
      unanswered: true,
      unreadCount: 0,
    });
    const { items } = await getAsEditor(`${conversationPath}/messages`);
    expect(items[0].readAt).toBe('2027-06-01T10:00:00.000Z');
  });

  test('closes a conversation without a reply until the user writes again', async () => {
    const response = await server.api
      .patch(conversationPath)
      .set(editor.headers)
      .send({ unanswered: false });
    expect(response.body.unanswered).toBe(false);
    await createUserMessage(server, user.id);
    expect((await getAsEditor(conversationPath)).unanswered).toBe(true);
  });
});

test('the development server answers a message once', async () => {
  const startedAt = server.clock.now();
  server.clock.advance({ seconds: 5 });
  await answerNewMessages(server.context, startedAt);
  await answerNewMessages(server.context, startedAt);
  const messages = await listStoredMessages(server, user.id);
  expect(messages.map(({ senderRole }) => senderRole)).toEqual([
    'member',
    'staff',
  ]);
});
