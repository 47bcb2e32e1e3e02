import { BULK_JOB_PRIORITY, enqueueJob } from '../lib/jobQueue.js';
import { notifyUsers, RECIPIENT_BATCH_SIZE } from './inbox.js';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

async function findNewsContent(transaction, newsId) {
  const newsItem = await transaction('news_items')
    .where({ id: newsId, published: true })
    .first('title');
  return newsItem && { data: { newsId }, textValues: newsItem };
}

async function findProjectUpdateContent(transaction, projectUpdateId) {
  const row = await transaction('project_updates as updates')
    .join('projects', 'projects.id', 'updates.project_id')
    .where({
      'updates.id': projectUpdateId,
      'updates.published': true,
      'projects.published': true,
    })
    .first('project_id', 'updates.title', 'projects.title as project_title');
  return (
    row && {
      data: { projectId: row.projectId },
      textValues: { title: row.title, projectTitle: row.projectTitle },
    }
  );
}

const CONTENT_FINDER_BY_KIND = {
  news: findNewsContent,
  projectUpdate: findProjectUpdateContent,
};

function enqueueBatch(transaction, kind, contentId, afterUserId) {
  return enqueueJob(
    transaction,
    'broadcastNotification',
    { kind, contentId, afterUserId },
    {
      jobKey: `${kind}:${contentId}:${afterUserId ?? NIL_UUID}`,
      priority: BULK_JOB_PRIORITY,
    },
  );
}

/** Notifies every user of a news item, once `transaction` commits. */
export function enqueueNewsNotifications(transaction, newsId) {
  return enqueueBatch(transaction, 'news', newsId);
}

/** Notifies every user of a project update, once `transaction` commits. */
export function enqueueProjectUpdateNotifications(
  transaction,
  projectUpdateId,
) {
  return enqueueBatch(transaction, 'projectUpdate', projectUpdateId);
}

/**
 * Notifies the batch of users after `afterUserId`, and enqueues the next one.
 * Unpublishing the content stops the remaining batches.
 */
export function broadcastNotification(
  { database, clock },
  { kind, contentId, afterUserId = NIL_UUID },
) {
  return database.transaction(async transaction => {
    const content = await CONTENT_FINDER_BY_KIND[kind](transaction, contentId);
    if (!content) {
      return;
    }
    // A member whom staff added has no inbox until the account is claimed.
    const userIds = await transaction('users')
      .whereNotNull('password_hash')
      .where('id', '>', afterUserId)
      .orderBy('id')
      .limit(RECIPIENT_BATCH_SIZE)
      .pluck('id');
    await notifyUsers(
      transaction,
      userIds,
      { id: `${kind}:${contentId}`, kind, createdAt: clock.now(), ...content },
      { priority: BULK_JOB_PRIORITY },
    );
    if (userIds.length === RECIPIENT_BATCH_SIZE) {
      await enqueueBatch(transaction, kind, contentId, userIds.at(-1));
    }
  });
}
