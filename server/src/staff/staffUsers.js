import { createFieldError, requireRecord } from '../lib/errors.js';
import { fetchPage } from '../lib/pagination.js';
import { resetRateLimit } from '../lib/rateLimits.js';
import { normalizeText, parseEmail } from '../lib/text.js';
import { listChangedFields, recordAuditEvent } from './auditLog.js';
import { hashNewPassword } from './passwords.js';
import { endStaffSessions } from './sessions.js';
import { ACCOUNT_SIGN_IN_LIMIT } from './signIn.js';
import { createStaffError } from './staffErrorCodes.js';
import { isTotpEnrolled } from './totp.js';

function serializeStaffUser(row) {
  const { id, email, fullName, role, disabled, createdAt } = row;
  return {
    id,
    email,
    fullName,
    role,
    disabled,
    createdAt,
    totpEnrolled: isTotpEnrolled(row),
  };
}

export function listStaffUsers(database, { cursor, limit }) {
  return fetchPage(database('staff_users'), {
    cursor,
    limit,
    orderBy: { email: 'email' },
    direction: 'asc',
    mapRow: serializeStaffUser,
  });
}

export async function getStaffUser(database, id) {
  return serializeStaffUser(
    requireRecord(
      await database('staff_users').where({ id }).first(),
      'Staff user',
    ),
  );
}

/** Without an `actor`, as from the command line, the audit event names the new user. */
export async function createStaffUser(
  database,
  { email, fullName, role, password },
  actor,
) {
  const fields = {
    email: parseEmail(email),
    fullName: normalizeText(fullName),
    role,
    passwordHash: await hashNewPassword(password, 'password'),
  };
  return database.transaction(async transaction => {
    const [row] = await transaction('staff_users')
      .insert(fields)
      .onConflict('email')
      .ignore()
      .returning('*');
    if (!row) {
      throw createFieldError(
        'email',
        'email_taken',
        'email already belongs to a staff user',
      );
    }
    await recordAuditEvent(transaction, actor ?? row, {
      action: 'create',
      resourceType: 'staffUser',
      resourceId: row.id,
    });
    return serializeStaffUser(row);
  });
}

async function requireEnabledAdmin(transaction) {
  if (
    !(await transaction('staff_users')
      .where({ role: 'admin', disabled: false })
      .first())
  ) {
    throw createStaffError(
      'last_admin',
      'At least one enabled admin must remain',
    );
  }
}

/** Any change but the name ends the user's sessions, except the one that makes the change. */
export async function updateStaffUser(
  { database },
  actor,
  id,
  { fullName, role, disabled, password, resetTotp },
) {
  const fields = {
    fullName: fullName === undefined ? undefined : normalizeText(fullName),
    role,
    disabled,
  };
  const credentialFields = {
    ...(password && {
      passwordHash: await hashNewPassword(password, 'password'),
    }),
    ...(resetTotp && { totpSecret: null, totpLastCounter: null }),
  };
  const staffUser = await database.transaction(async transaction => {
    // Locking every row keeps two admins from demoting each other at once.
    const rows = await transaction('staff_users')
      .orderBy('id')
      .forNoKeyUpdate();
    const row = requireRecord(
      rows.find(candidate => candidate.id === id),
      'Staff user',
    );
    const changedFields = [
      ...listChangedFields(row, fields),
      password && 'password',
      resetTotp && 'totp',
    ].filter(Boolean);
    if (changedFields.length > 0) {
      await transaction('staff_users')
        .where({ id })
        .update({ ...fields, ...credentialFields });
      await requireEnabledAdmin(transaction);
      await recordAuditEvent(transaction, actor, {
        action: 'update',
        resourceType: 'staffUser',
        resourceId: id,
        changedFields,
      });
    }
    if (changedFields.some(name => name !== 'fullName')) {
      await endStaffSessions(transaction, id, {
        exceptSessionId: actor.sessionId,
      });
    }
    return getStaffUser(transaction, id);
  });
  if (password || resetTotp) {
    await resetRateLimit(database, ACCOUNT_SIGN_IN_LIMIT, staffUser.email);
  }
  return staffUser;
}
