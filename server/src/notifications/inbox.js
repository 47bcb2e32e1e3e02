import { addToInstant } from '../lib/dates.js';
import { enqueueJob } from '../lib/jobQueue.js';
import { fetchPage } from '../lib/pagination.js';
import { selectSubscribedUsers } from './prefs.js';
import { renderNotification } from './renderNotification.js';

const RETENTION_DAYS = 365;

/** A batch is one transaction and one push job. */
export const RECIPIENT_BATCH_SIZE = 1000;

/**
 * Stores `notification` (`{ id, kind, data?, textValues, createdAt }`) for each
 * of `userIds` whose toggle is on, and enqueues its push. Returns the users who
 * did not have it yet, so a repeated call reaches nobody twice.
 */
export async function notifyUsers(
  transaction,
  userIds,
  notification,
  jobOptions,
) {
  const subscribedUserIds = await selectSubscribedUsers(
    transaction,
    notification.kind,
  )
    .whereIn('users.id', userIds)
    // The lock keeps a concurrent account deletion from failing the insert.
    .forKeyShare('users')
    .pluck('users.id');
  if (subscribedUserIds.length === 0) {
    return [];
  }
  const insertedRows = await transaction('notifications')
    .insert(
      subscribedUserIds.map(userId => ({ userId, data: {}, ...notification })),
    )
    .onConflict(['user_id', 'id'])
    .ignore()
    .returning('user_id');
  const notifiedUserIds = insertedRows.map(row => row.userId);
  if (notifiedUserIds.length > 0) {
    await enqueueJob(
      transaction,
      'pushNotification',
      { notificationId: notification.id, userIds: notifiedUserIds },
      jobOptions,
    );
  }
  return notifiedUserIds;
}

// The id of a news or project update notification ends with the id of its content.
// The subqueries are scalar because PostgreSQL may answer EXISTS by hashing the whole table.
const IS_CONTENT_PUBLISHED_SQL = `CASE kind
  WHEN 'news' THEN (
    SELECT published FROM news_items
    WHERE id = split_part(notifications.id, ':', 2)::uuid
  )
  WHEN 'projectUpdate' THEN (
    SELECT updates.published AND projects.published
    FROM project_updates AS updates JOIN projects ON projects.id = project_id
    WHERE updates.id = split_part(notifications.id, ':', 2)::uuid
  )
  ELSE true
END`;

/** Leaves out the notifications of content that staff have withdrawn. */
function selectNotifications(database, userId) {
  return database('notifications')
    .where({ userId })
    .whereRaw(IS_CONTENT_PUBLISHED_SQL);
}

export function listNotifications(database, userId, { language, ...page }) {
  return fetchPage(selectNotifications(database, userId), {
    ...page,
    orderBy: { createdAt: 'created_at', id: 'id' },
    mapRow: row => ({
      ...renderNotification(row, language),
      createdAt: row.createdAt,
      readAt: row.readAt,
    }),
  });
}

export function selectUnreadNotifications(database, userId) {
  return selectNotifications(database, userId).where({ readAt: null });
}

export async function purgeOldNotifications({ database, clock }) {
  const cutoff = addToInstant(clock.now(), { days: -RETENTION_DAYS });
  await database('notifications').where('created_at', '<', cutoff).delete();
}
