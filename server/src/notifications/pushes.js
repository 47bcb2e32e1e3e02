import { LANGUAGES } from '../lib/i18n.js';
import { renderNotification } from './renderNotification.js';

async function pushInLanguage(context, { notificationId, userIds }, language) {
  const { database, pushSender } = context;
  const notifications = await database('notifications')
    .join('users', 'users.id', 'notifications.user_id')
    .whereIn('user_id', userIds)
    .where({ 'notifications.id': notificationId, pushed: false, language })
    .select('notifications.*');
  if (notifications.length === 0) {
    return;
  }
  const pendingUserIds = notifications.map(row => row.userId);
  const recipients = await database('push_tokens')
    .join('sessions', 'sessions.id', 'push_tokens.session_id')
    .whereIn('user_id', pendingUserIds)
    .select('push_token', 'session_id');
  if (recipients.length > 0) {
    await pushSender.send(
      recipients,
      renderNotification(notifications[0], language),
    );
  }
  await database('notifications')
    .whereIn('user_id', pendingUserIds)
    .where({ id: notificationId })
    .update({ pushed: true });
}

/** Hands a stored notification to the PushSender. A retry skips those already handed over. */
export async function pushNotification(context, payload) {
  for (const language of LANGUAGES) {
    await pushInLanguage(context, payload, language);
  }
}
