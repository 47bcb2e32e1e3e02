import { getRequestLanguage } from '../lib/i18n.js';
import { selectUnreadReplies } from '../messages/repository.js';
import { listNotifications, selectUnreadNotifications } from './inbox.js';
import { getPrefs, registerPushToken, updateToggles } from './prefs.js';

const MAX_UNREAD_COUNT = 100;

export function registerNotificationRoutes(router, { database, clock }) {
  const getSessionPrefs = ({ user, sessionId }) =>
    getPrefs(database, { userId: user.id, sessionId });

  async function countUnreadRows(query) {
    const [{ count }] = await database
      .from(query.select('read_at').limit(MAX_UNREAD_COUNT).as('unread'))
      .count();
    return count;
  }

  router.get('/me/notification-prefs', async (request, response) => {
    response.json(await getSessionPrefs(request));
  });

  router.patch('/me/notification-prefs', async (request, response) => {
    const { pushToken, ...toggles } = request.body;
    await database.transaction(async transaction => {
      await updateToggles(transaction, request.user.id, toggles);
      if (pushToken !== undefined) {
        await registerPushToken(transaction, request.sessionId, pushToken);
      }
    });
    response.json(await getSessionPrefs(request));
  });

  router.get('/me/notifications', async (request, response) => {
    const { cursor, limit } = request.query;
    const language = getRequestLanguage(request);
    response.json(
      await listNotifications(database, request.user.id, {
        language,
        cursor,
        limit,
      }),
    );
  });

  router.post('/me/notifications/read', async (request, response) => {
    const { id } = request.body;
    await selectUnreadNotifications(database, request.user.id)
      .where(id ? { id } : {})
      .update({ readAt: clock.now() });
    response.status(204).end();
  });

  router.get('/me/unread-counts', async ({ user }, response) => {
    response.json({
      messages: await countUnreadRows(selectUnreadReplies(database, user.id)),
      notifications: await countUnreadRows(
        selectUnreadNotifications(database, user.id),
      ),
    });
  });
}
