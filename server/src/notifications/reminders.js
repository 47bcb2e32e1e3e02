import { addToDate, getToday } from '../lib/dates.js';
import { BULK_JOB_PRIORITY, enqueueJob } from '../lib/jobQueue.js';
import { notifyUsers, RECIPIENT_BATCH_SIZE } from './inbox.js';
import {
  findUnmailedNotification,
  sendNotificationMail,
} from './notificationMail.js';
import { renderNotification } from './renderNotification.js';

const KIND = 'membershipReminder';
const THRESHOLD_DAYS = [7, 30];
const JOB_OPTIONS = { priority: BULK_JOB_PRIORITY };

async function remindBatch(transaction, userIds, notification) {
  const notifiedUserIds = await notifyUsers(
    transaction,
    userIds,
    notification,
    JOB_OPTIONS,
  );
  for (const userId of notifiedUserIds) {
    await enqueueJob(
      transaction,
      'mailMembershipReminder',
      { userId, notificationId: notification.id },
      JOB_OPTIONS,
    );
  }
}

async function remindMembersExpiringIn(context, remainingDays) {
  const { database, clock } = context;
  const endDate = addToDate(getToday(context), { days: remainingDays });
  const thresholdDays = THRESHOLD_DAYS.find(days => remainingDays <= days);
  const notification = {
    id: `${KIND}:${endDate}:${thresholdDays}`,
    kind: KIND,
    textValues: { endDate },
    createdAt: clock.now(),
  };
  const userIds = await database('users')
    .where({ membershipEndDate: endDate })
    .pluck('id');
  while (userIds.length > 0) {
    const batchUserIds = userIds.splice(0, RECIPIENT_BATCH_SIZE);
    await database.transaction(transaction =>
      remindBatch(transaction, batchUserIds, notification),
    );
  }
}

/**
 * Reminds each member once per end date and threshold. Every day up to the
 * last threshold is examined, so a run that was missed is made up by the next.
 */
export async function sendMembershipReminders(context) {
  for (let days = 0; days <= THRESHOLD_DAYS.at(-1); days += 1) {
    await remindMembersExpiringIn(context, days);
  }
}

export async function mailMembershipReminder(context, payload) {
  const reminder = await findUnmailedNotification(context.database, {
    ...payload,
    kind: KIND,
  });
  // The member may have renewed while the job waited.
  if (reminder && reminder.membershipEndDate === reminder.textValues.endDate) {
    const { body } = renderNotification(reminder, reminder.language);
    await sendNotificationMail(context, reminder, [body]);
  }
}
