import { beforeEach, describe, expect, test } from 'vitest';
import { markRepliesRead } from '../../src/messages/service.js';
import { createStaffReply, createUserMessage } from '../fixtures/messaging.js';
import { createUser } from '../fixtures/users.js';
import { runDelayedJobs } from '../support/jobs.js';
import { useTestServer } from '../support/useTestServer.js';
import { patchPrefs } from './support.js';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
  await createUserMessage(server, user.id);
  await createStaffReply(server, user.id, { body: 'Come <b>in</b> March' });
});

describe('an unread reply', () => {
  test('is not mailed at once', async () => {
    await server.runJobs();
    expect(server.sentMail).toEqual([]);
  });

  test('shares one mail with the next reply, and stays text', async () => {
    await createStaffReply(server, user.id, { body: 'Bring a hat' });
    await runDelayedJobs(server);
    expect(server.sentMail).toMatchObject([{ to: user.email }]);
    expect(server.sentMail[0].text).toContain(
      'Come <b>in</b> March\n\nBring a hat',
    );
    expect(server.sentMail[0].html).not.toContain('<b>in</b>');
  });

  test('is mailed in the language of the user', async () => {
    await server
      .database('users')
      .where({ id: user.id })
      .update({ language: 'fr' });
    await runDelayedJobs(server);
    expect(server.sentMail).toMatchObject([
      {
        subject: 'L’équipe vous a répondu',
        html: expect.stringContaining('<html lang="fr">'),
      },
    ]);
  });

  test('is not mailed once it is read', async () => {
    await markRepliesRead(server.context, user.id, {});
    await runDelayedJobs(server);
    expect(server.sentMail).toEqual([]);
  });

  test('is not mailed once Replies is off', async () => {
    await patchPrefs(server, user, { replies: false });
    await runDelayedJobs(server);
    expect(server.sentMail).toEqual([]);
  });
});

describe('the links of a mail', () => {
  const getLinkPath = label =>
    server.sentMail[0].text.match(
      new RegExp(`${label}: ${server.url}(\\S+)`),
    )[1];
  const getPrefs = async () =>
    (await server.api.get('/me/notification-prefs').set(user.headers)).body;

  beforeEach(() => runDelayedJobs(server));

  test('lead to the conversation in the app', async () => {
    const page = await server.api
      .get(getLinkPath('Open the conversation'))
      .expect(200);
    expect(page.text).toContain('href="yiriwa://messages"');
  });

  test('do not unsubscribe on a GET', async () => {
    const page = await server.api.get(getLinkPath('Unsubscribe')).expect(200);
    expect(page.text).toContain('method="post"');
    expect((await getPrefs()).replies).toBe(true);
  });

  test('turn one toggle off on a POST, without a session', async () => {
    const linkPath = getLinkPath('Unsubscribe');
    await server.api
      .post(linkPath)
      .type('form')
      .send('List-Unsubscribe=One-Click')
      .expect(200);
    expect(await getPrefs()).toMatchObject({
      replies: false,
      membershipReminders: true,
    });
    expect(server.sentMail[0].headers['List-Unsubscribe']).toBe(
      `<${server.url}${linkPath}>`,
    );
  });

  test('refuse a wrong or missing token', async () => {
    await server.api.post(`${getLinkPath('Unsubscribe')}x`).expect(404);
    await server.api.post('/web/unsubscribe/reply').expect(404);
    expect((await getPrefs()).replies).toBe(true);
  });
});
