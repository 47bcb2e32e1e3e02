import { broadcastNotification } from './broadcasts.js';
import { purgeOldNotifications } from './inbox.js';
import { pushNotification } from './pushes.js';
import {
  mailMembershipReminder,
  sendMembershipReminders,
} from './reminders.js';
import { mailUnreadReplies } from './replies.js';

export const notificationJobs = {
  broadcastNotification: { run: broadcastNotification },
  pushNotification: { run: pushNotification },
  mailUnreadReplies: { run: mailUnreadReplies },
  mailMembershipReminder: { run: mailMembershipReminder },
  sendMembershipReminders: {
    schedule: '0 9 * * *',
    run: sendMembershipReminders,
  },
  purgeOldNotifications: { schedule: '40 2 * * *', run: purgeOldNotifications },
};
