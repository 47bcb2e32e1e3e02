import { getTranslator } from '../lib/i18n.js';
import { sendMail } from '../lib/mail.js';
import { getUnsubscribeToken, selectSubscribedUsers } from './prefs.js';

/** Maps each kind that also goes by mail to the app link that its mail opens. */
export const APP_URL_BY_MAILED_KIND = {
  membershipReminder: 'yiriwa://membership',
  reply: 'yiriwa://messages',
};

/**
 * Returns the stored notification with its user's details, unless it was
 * mailed already, its toggle is now off or the user has no address.
 */
export function findUnmailedNotification(
  database,
  { userId, notificationId, kind },
) {
  return selectSubscribedUsers(database, kind)
    .join('notifications', 'notifications.user_id', 'users.id')
    .where({
      'users.id': userId,
      'notifications.id': notificationId,
      mailed: false,
    })
    .whereNotNull('email')
    .first(
      'notifications.*',
      'email',
      'full_name',
      'language',
      'membership_end_date',
    );
}

/** Mails a result of findUnmailedNotification, with a link that turns its toggle off. */
export async function sendNotificationMail(context, notification, paragraphs) {
  const { database, config } = context;
  const { id, userId, kind, email, fullName, language } = notification;
  const t = getTranslator(language, 'notifications');
  const token = await getUnsubscribeToken(database, userId);
  const unsubscribeUrl = `${config.publicUrl}/web/unsubscribe/${kind}?token=${token}`;
  await sendMail(context, {
    to: email,
    language,
    subject: t(`${kind}.title`),
    paragraphs: [t('mail.greeting', { fullName }), ...paragraphs],
    // Mail clients drop links with a custom scheme, so a web page forwards them.
    action: {
      label: t(`${kind}.mailAction`),
      url: `${config.publicUrl}/web/notifications/${kind}`,
    },
    footerLink: { label: t('mail.unsubscribe'), url: unsubscribeUrl },
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
  await database('notifications')
    .where({ userId, id })
    .update({ mailed: true });
}
