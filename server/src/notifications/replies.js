import { addToInstant } from '../lib/dates.js';
import { getTranslator } from '../lib/i18n.js';
import { enqueueJob } from '../lib/jobQueue.js';
import { selectUnreadReplies } from '../messages/repository.js';
import { notifyUsers, selectUnreadNotifications } from './inbox.js';
import {
  findUnmailedNotification,
  sendNotificationMail,
} from './notificationMail.js';

const KIND = 'reply';
const MAIL_DELAY_MINUTES = 15;
const MAX_EXCERPT_LENGTH = 140;
const MAX_QUOTED_REPLY_COUNT = 5;

const getNotificationId = messageId => `${KIND}:${messageId}`;

function buildExcerpt(body) {
  const codePoints = [...body.replace(/\s+/g, ' ')];
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

export async function notifyOfReply(transaction, userId, message) {
  const notificationId = getNotificationId(message.id);
  await notifyUsers(transaction, [userId], {
    id: notificationId,
    kind: KIND,
    textValues: { excerpt: buildExcerpt(message.body) },
    createdAt: message.sentAt,
  });
  // A later reply replaces the waiting job, so consecutive replies share one mail.
  await enqueueJob(
    transaction,
    'mailUnreadReplies',
    { userId, notificationId },
    {
      jobKey: `mailUnreadReplies:${userId}`,
      runAt: addToInstant(message.sentAt, { minutes: MAIL_DELAY_MINUTES }),
    },
  );
}

export async function markReplyNotificationsRead(
  transaction,
  { userId, messageIds, readAt },
) {
  await selectUnreadNotifications(transaction, userId)
    .whereIn('id', messageIds.map(getNotificationId))
    .update({ readAt });
}

export async function mailUnreadReplies(context, payload) {
  const { database } = context;
  const notification = await findUnmailedNotification(database, {
    ...payload,
    kind: KIND,
  });
  const replies = await selectUnreadReplies(database, payload.userId)
    .orderBy('sequence', 'desc')
    .limit(MAX_QUOTED_REPLY_COUNT)
    .select('body', 'attachment_id');
  if (!notification || replies.length === 0) {
    return;
  }
  const t = getTranslator(notification.language, 'notifications');
  const quotedParagraphs = replies
    .reverse()
    .flatMap(({ body, attachmentId }) => [
      ...body.split('\n'),
      attachmentId && t('reply.mailImage'),
    ])
    .filter(Boolean);
  await sendNotificationMail(context, notification, [
    t('reply.mailIntroduction'),
    ...quotedParagraphs,
  ]);
}
