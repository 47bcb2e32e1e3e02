import { addToInstant } from '../lib/dates.js';
import { generateToken, hashToken } from '../lib/secrets.js';

export const STAFF_COOKIE_NAME = 'yiriwa_staff';
export const STAFF_SESSION_HOURS = 12;

/** Creates a staff session and returns its token. Only the token's hash is stored. */
export async function createStaffSession({ database, clock }, staffUserId) {
  const token = generateToken();
  await database('staff_sessions').insert({
    staffUserId,
    tokenHash: hashToken(token),
    expiresAt: addToInstant(clock.now(), { hours: STAFF_SESSION_HOURS }),
  });
  return token;
}

/** Returns the enabled staff user of a live token, else undefined. */
export function findStaffUserByToken({ database, clock }, token) {
  return database('staff_sessions')
    .join('staff_users', 'staff_users.id', 'staff_sessions.staff_user_id')
    .where({ tokenHash: hashToken(token), disabled: false })
    .where('expires_at', '>', clock.now())
    .first(
      'staff_users.id',
      'email',
      'full_name',
      'role',
      'staff_sessions.id as session_id',
    );
}

export async function purgeExpiredStaffSessions({ database, clock }) {
  await database('staff_sessions')
    .where('expires_at', '<=', clock.now())
    .delete();
}

export async function endStaffSession(database, sessionId) {
  await database('staff_sessions').where({ id: sessionId }).delete();
}

export async function endStaffSessions(
  database,
  staffUserId,
  { exceptSessionId } = {},
) {
  await database('staff_sessions')
    .where({ staffUserId })
    .whereNot(exceptSessionId ? { id: exceptSessionId } : {})
    .delete();
}
