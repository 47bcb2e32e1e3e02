import { lockUser } from '../accounts/repository.js';
import { requireRecord } from '../lib/errors.js';
import { getTranslator } from '../lib/i18n.js';
import { BULK_JOB_PRIORITY, enqueueJob } from '../lib/jobQueue.js';
import { sendMail } from '../lib/mail.js';
import { getFoundationDetails } from '../settings/repository.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { createMemberError } from './staffErrorCodes.js';

const TASK_NAME = 'sendMemberInvitation';

const canBeInvited = user => Boolean(user?.email) && user.passwordHash === null;

const selectUnclaimedUsers = database =>
  database('users').whereNotNull('email').whereNull('password_hash');

export async function countUninvitedMembers({ database }) {
  const [{ count }] = await selectUnclaimedUsers(database)
    .whereNotExists(
      database('member_invitations').where('user_id', database.ref('users.id')),
    )
    .count();
  return count;
}

/** Invites each unclaimed account that has an address and no invitation yet, and returns their count. */
export function inviteAllMembers({ database, clock }, staffUser) {
  return database.transaction(async transaction => {
    // ON CONFLICT skips invited users. An anti-join would rescan the table that it fills.
    const { rows } = await transaction.raw(
      `WITH invited AS (
         INSERT INTO member_invitations SELECT id, ? FROM ? AS unclaimed
         ON CONFLICT DO NOTHING RETURNING user_id
       )
       SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
         SELECT (?, json_build_object('userId', user_id), NULL, NULL, NULL, NULL, ?, NULL)::graphile_worker.job_spec
         FROM invited
       ))`,
      [
        clock.now(),
        selectUnclaimedUsers(transaction).select('id').forKeyShare(),
        TASK_NAME,
        BULK_JOB_PRIORITY,
      ],
    );
    await recordAuditEvent(transaction, staffUser, {
      action: 'invite',
      resourceType: 'member',
    });
    return rows[0].count;
  });
}

export async function enqueueInvitation(transaction, { clock }, userId) {
  await transaction('member_invitations')
    .insert({ userId, invitedAt: clock.now() })
    .onConflict('user_id')
    .merge();
  await enqueueJob(
    transaction,
    TASK_NAME,
    { userId },
    { jobKey: `member_invitation:${userId}` },
  );
}

export function inviteMember(context, staffUser, userId) {
  return context.database.transaction(async transaction => {
    const user = requireRecord(await lockUser(transaction, userId), 'Member');
    if (!canBeInvited(user)) {
      throw createMemberError(
        'invitation_not_applicable',
        'The member has no email, or has already claimed the account',
      );
    }
    await enqueueInvitation(transaction, context, userId);
    await recordAuditEvent(transaction, staffUser, {
      action: 'invite',
      resourceType: 'member',
      resourceId: userId,
    });
  });
}

/** The mail holds no code: the app mails one when the member asks for it. */
export async function sendMemberInvitation(context, { userId }) {
  const { database } = context;
  const user = await database('users').where({ id: userId }).first();
  if (!canBeInvited(user)) {
    return;
  }
  const foundation = await getFoundationDetails(database);
  const t = getTranslator(user.language, 'members');
  const values = { fullName: user.fullName, foundationName: foundation.name };
  const rows = [
    { label: t('invitation.email'), value: user.email },
    { label: t('invitation.memberNumber'), value: user.memberNumber },
    { label: 'Android', value: foundation.playStoreUrl },
    { label: 'iPhone', value: foundation.appStoreUrl },
  ];
  await sendMail(context, {
    to: user.email,
    language: user.language,
    subject: t('invitation.subject', values),
    paragraphs: ['greeting', 'text', 'instructions'].map(key =>
      t(`invitation.${key}`, values),
    ),
    rows: rows.filter(row => row.value),
  });
}
