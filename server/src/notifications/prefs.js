import { generateToken } from '../lib/secrets.js';

export const MAX_PUSH_TOKEN_LENGTH = 512;

export const TOGGLE_BY_KIND = {
  news: 'news',
  projectUpdate: 'projectUpdates',
  membershipReminder: 'membershipReminders',
  reply: 'replies',
};

/** Builds a query of the users who have not turned `kind` off. */
export function selectSubscribedUsers(database, kind) {
  return database('users')
    .leftJoin('notification_prefs', 'notification_prefs.user_id', 'users.id')
    .whereRaw('?? IS NOT FALSE', [TOGGLE_BY_KIND[kind]]);
}

export async function getPrefs(database, { userId, sessionId }) {
  const prefs = await database('notification_prefs').where({ userId }).first();
  const tokenRow = await database('push_tokens').where({ sessionId }).first();
  const toggles = Object.values(TOGGLE_BY_KIND).map(toggle => [
    toggle,
    prefs?.[toggle] ?? true,
  ]);
  return {
    ...Object.fromEntries(toggles),
    pushToken: tokenRow?.pushToken ?? null,
  };
}

export async function updateToggles(database, userId, toggles) {
  await database('notification_prefs')
    .insert({ userId, ...toggles })
    .onConflict('user_id')
    .merge();
}

/** Moves `pushToken` to the session, from any other. Null unregisters the session. */
export async function registerPushToken(database, sessionId, pushToken) {
  await database('push_tokens')
    .where({ sessionId })
    .whereNot({ pushToken })
    .delete();
  if (pushToken !== null) {
    await database('push_tokens')
      .insert({ pushToken, sessionId })
      .onConflict('push_token')
      .merge();
  }
}

/** Returns the user's token, creating it once. It can only turn a toggle off. */
export async function getUnsubscribeToken(database, userId) {
  const [{ unsubscribeToken }] = await database('notification_prefs')
    .insert({ userId, unsubscribeToken: generateToken() })
    .onConflict('user_id')
    .merge({
      unsubscribeToken: database.raw(
        'coalesce(notification_prefs.unsubscribe_token, excluded.unsubscribe_token)',
      ),
    })
    .returning('unsubscribe_token');
  return unsubscribeToken;
}

export function findUserByUnsubscribeToken(database, unsubscribeToken) {
  return database('notification_prefs')
    .join('users', 'users.id', 'notification_prefs.user_id')
    .where({ unsubscribeToken })
    .first('users.id', 'language');
}
