import { beforeEach, expect, test, vi } from 'vitest';
import {
  enqueueNewsNotifications,
  enqueueProjectUpdateNotifications,
} from '../../src/notifications/broadcasts.js';
import { RECIPIENT_BATCH_SIZE } from '../../src/notifications/inbox.js';
import { createProject, createProjectUpdate } from '../fixtures/content.js';
import { broadcastNewsItem } from '../fixtures/messaging.js';
import { createUser } from '../fixtures/users.js';
import { runDelayedJobs } from '../support/jobs.js';
import { useTestServer } from '../support/useTestServer.js';
import { getInbox, patchPrefs } from './support.js';

const send = vi.fn();
const server = useTestServer({
  adapters: { createPushSender: () => ({ send }) },
  settings: { LOG_LEVEL: 'silent' },
});

beforeEach(() => {
  send.mockReset();
});

function createUsersWithPhones(userCount) {
  return server.database.raw(
    `WITH new_users AS (
       INSERT INTO users (full_name, password_hash, language)
       SELECT 'User', 'hash', (ARRAY['en', 'fr'])[1 + number % 2]
       FROM generate_series(1, ?) AS number RETURNING id
     ), new_sessions AS (
       INSERT INTO sessions (user_id, token_hash, last_used_at)
       SELECT id, id, now() FROM new_users RETURNING id
     )
     INSERT INTO push_tokens SELECT id, id FROM new_sessions`,
    [userCount],
  );
}

const listDeliveredTokens = () =>
  send.mock.calls
    .filter((_, index) => send.mock.settledResults[index].type === 'fulfilled')
    .flatMap(([recipients]) => recipients.map(({ pushToken }) => pushToken));

async function publishProjectUpdate(projectOverrides) {
  const project = await createProject(server, projectOverrides);
  const update = await createProjectUpdate(server, project.id);
  await enqueueProjectUpdateNotifications(server.database, update.id);
  await server.runJobs();
  return project;
}

test('news reaches every user once across batches, a failed push and a repeated job', async () => {
  const userCount = RECIPIENT_BATCH_SIZE * 2 + 1;
  await createUsersWithPhones(userCount);
  send
    .mockResolvedValue()
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('Push failed'));

  const newsItem = await broadcastNewsItem(server);
  await server.runJobs();
  await enqueueNewsNotifications(server.database, newsItem.id);
  await runDelayedJobs(server);

  expect(listDeliveredTokens()).toHaveLength(userCount);
  expect(new Set(listDeliveredTokens()).size).toBe(userCount);
  expect(await server.database('notifications').count()).toEqual([
    { count: userCount },
  ]);
});

test('news is listed in the language of the request, with its id', async () => {
  const user = await createUser(server);
  const { id } = await broadcastNewsItem(server, { title: 'École de Thiès' });
  await server.runJobs();
  expect(await getInbox(server, user, 'fr')).toMatchObject([
    {
      kind: 'news',
      title: 'Actualité de la fondation',
      body: 'École de Thiès',
      data: { newsId: id },
    },
  ]);
});

test('each kind follows its own toggle', async () => {
  const user = await createUser(server);
  await patchPrefs(server, user, { news: false });
  await broadcastNewsItem(server);
  const project = await publishProjectUpdate();
  expect(await getInbox(server, user)).toMatchObject([
    {
      kind: 'projectUpdate',
      title: project.title,
      data: { projectId: project.id },
    },
  ]);
});

test('unpublished content notifies nobody', async () => {
  const user = await createUser(server);
  await broadcastNewsItem(server, { published: false });
  await publishProjectUpdate({ published: false });
  expect(await getInbox(server, user)).toEqual([]);
});

test.each([
  ['news_items', () => broadcastNewsItem(server)],
  ['project_updates', publishProjectUpdate],
  ['projects', publishProjectUpdate],
])(
  'unpublishing %s removes their notifications from the inbox and its count',
  async (tableName, publishContent) => {
    const user = await createUser(server);
    await publishContent();
    await server.runJobs();
    expect(await getInbox(server, user)).toHaveLength(1);

    await server.database(tableName).update({ published: false });

    expect(await getInbox(server, user)).toEqual([]);
    await server.api
      .get('/me/unread-counts')
      .set(user.headers)
      .expect(200, { messages: 0, notifications: 0 });
  },
);
