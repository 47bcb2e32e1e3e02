import { consumeRateLimit, resetRateLimit } from '../lib/rateLimits.js';
import { verifyPassword } from '../lib/secrets.js';
import { normalizeEmail } from '../lib/text.js';
import { recordAuditEvent } from './auditLog.js';
import { createStaffSession } from './sessions.js';
import { createStaffError } from './staffErrorCodes.js';
import { consumeTotpCode, issueTotpSecret, isTotpEnrolled } from './totp.js';

export const ACCOUNT_SIGN_IN_LIMIT = {
  name: 'staff_sign_in_account',
  points: 10,
  durationSeconds: 900,
};
const CLIENT_SIGN_IN_LIMIT = {
  name: 'staff_sign_in_client',
  points: 100,
  durationSeconds: 900,
};

async function verifyCredentials({ database }, { email, password, ipAddress }) {
  const normalizedEmail = normalizeEmail(email);
  await consumeRateLimit(database, CLIENT_SIGN_IN_LIMIT, ipAddress);
  await consumeRateLimit(database, ACCOUNT_SIGN_IN_LIMIT, normalizedEmail);
  const staffUser = await database('staff_users')
    .where({ email: normalizedEmail, disabled: false })
    .first();
  if (!(await verifyPassword(staffUser?.passwordHash, password))) {
    throw createStaffError('invalid_credentials', 'email or password is wrong');
  }
  return staffUser;
}

async function verifyTotpCode({ database, clock }, staffUser, code) {
  if (!code || !staffUser.totpSecret) {
    throw isTotpEnrolled(staffUser)
      ? createStaffError('totp_required', 'totpCode is required')
      : createStaffError(
          'totp_enrolment_required',
          'Call POST /staff/auth/totp-enrolment, then send totpCode',
        );
  }
  await database.transaction(async transaction => {
    if (
      !(await consumeTotpCode(transaction, staffUser, {
        code,
        now: clock.now(),
      }))
    ) {
      throw createStaffError(
        'invalid_totp_code',
        'totpCode is wrong or already used',
      );
    }
    if (!isTotpEnrolled(staffUser)) {
      await recordAuditEvent(transaction, staffUser, {
        action: 'update',
        resourceType: 'staffUser',
        resourceId: staffUser.id,
        changedFields: ['totp'],
      });
    }
  });
}

export async function startTotpEnrolment(context, credentials) {
  return issueTotpSecret(
    context.database,
    await verifyCredentials(context, credentials),
  );
}

/** Only a complete sign-in resets the account's limit, so that it also bounds guesses of the code. */
export async function signInStaffUser(context, credentials) {
  const staffUser = await verifyCredentials(context, credentials);
  if (context.config.staffTotpRequired) {
    await verifyTotpCode(context, staffUser, credentials.totpCode);
  }
  await resetRateLimit(
    context.database,
    ACCOUNT_SIGN_IN_LIMIT,
    staffUser.email,
  );
  return { staffUser, token: await createStaffSession(context, staffUser.id) };
}
