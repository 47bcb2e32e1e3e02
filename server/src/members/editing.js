import { parseProfileChanges } from '../accounts/profile.js';
import { lockUser, updateUser } from '../accounts/repository.js';
import { deleteSessions, disconnectSessions } from '../accounts/sessions.js';
import { createFieldError, requireRecord } from '../lib/errors.js';
import { normalizeText, parseEmail } from '../lib/text.js';
import { requirePlan } from '../memberships/plans.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';
import { insertMembers, throwEmailConflict } from './insertMembers.js';
import { enqueueInvitation } from './invitations.js';

function parseDetails(user, fields) {
  const details = parseProfileChanges(user, fields);
  if ('email' in fields) {
    details.email = normalizeText(fields.email) && parseEmail(fields.email);
  }
  return details;
}

async function validatePeriod(database, { planId, startDate, endDate }) {
  if (endDate < startDate) {
    throw createFieldError(
      'endDate',
      'end_before_start',
      `endDate ${endDate} is before startDate ${startDate}`,
    );
  }
  await requirePlan(database, planId);
}

/**
 * Adds a member whose period no recorded payment bought, and returns the user
 * id. A repeated `clientRequestId` returns the first request's member.
 */
export async function createMember(
  context,
  staffUser,
  { clientRequestId, planId, startDate, endDate, ...fields },
) {
  const period = { planId, startDate, endDate };
  const details = parseDetails({}, fields);
  await validatePeriod(context.database, period);
  return context.database.transaction(async transaction => {
    const createdUser =
      clientRequestId &&
      (await transaction('users').where({ clientRequestId }).first('id'));
    if (createdUser) {
      return createdUser.id;
    }
    const [{ id }] = await insertMembers(transaction, context, [
      { ...details, ...period, clientRequestId },
    ]);
    await recordAuditEvent(transaction, staffUser, {
      action: 'create',
      resourceType: 'member',
      resourceId: id,
    });
    return id;
  });
}

/**
 * Whoever holds a mistyped address may have claimed the account, so it is
 * claimed again from the new one. Returns the ids of the ended sessions.
 */
async function releaseAddress(transaction, context, { user, newEmail }) {
  const userId = user.id;
  await updateUser(transaction, userId, { passwordHash: null });
  await transaction('mailed_codes').where({ email: user.email }).delete();
  await transaction('member_invitations').where({ userId }).delete();
  await transaction('payments')
    .where({ userId, payerEmail: user.email })
    .update({ payerEmail: newEmail });
  if (user.passwordHash && newEmail) {
    await enqueueInvitation(transaction, context, userId);
  }
  return deleteSessions(transaction, userId);
}

export async function updateMember(context, staffUser, { userId, fields }) {
  const endedSessionIds = await context.database.transaction(
    async transaction => {
      const user = requireRecord(await lockUser(transaction, userId), 'Member');
      const details = parseDetails(user, fields);
      const changedFields = listChangedFields(user, details);
      if (changedFields.length === 0) {
        return [];
      }
      await updateUser(transaction, userId, details).catch(throwEmailConflict);
      await recordAuditEvent(transaction, staffUser, {
        action: 'update',
        resourceType: 'member',
        resourceId: userId,
        changedFields,
      });
      return changedFields.includes('email')
        ? releaseAddress(transaction, context, {
            user,
            newEmail: details.email,
          })
        : [];
    },
  );
  disconnectSessions(context, endedSessionIds);
}
