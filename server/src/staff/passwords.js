import { createFieldError } from '../lib/errors.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import {
  hashPassword,
  MIN_PASSWORD_LENGTH,
  verifyPassword,
} from '../lib/secrets.js';
import { recordAuditEvent } from './auditLog.js';
import { endStaffSessions } from './sessions.js';
import { ACCOUNT_SIGN_IN_LIMIT } from './signIn.js';

export function hashNewPassword(password, field) {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    throw createFieldError(
      field,
      'password_too_short',
      `${field} must have at least ${MIN_PASSWORD_LENGTH} characters`,
    );
  }
  return hashPassword(password);
}

export async function changeOwnPassword(
  { database },
  staffUser,
  { currentPassword, newPassword },
) {
  const { id, email, sessionId } = staffUser;
  await consumeRateLimit(database, ACCOUNT_SIGN_IN_LIMIT, email);
  const row = await database('staff_users').where({ id }).first();
  if (!(await verifyPassword(row.passwordHash, currentPassword))) {
    throw createFieldError(
      'currentPassword',
      'wrong_password',
      'currentPassword is wrong',
    );
  }
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  await database.transaction(async transaction => {
    await transaction('staff_users').where({ id }).update({ passwordHash });
    await endStaffSessions(transaction, id, { exceptSessionId: sessionId });
    await recordAuditEvent(transaction, staffUser, {
      action: 'update',
      resourceType: 'staffUser',
      resourceId: id,
      changedFields: ['password'],
    });
  });
}
