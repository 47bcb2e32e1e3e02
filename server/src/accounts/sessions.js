import { addToInstant } from '../lib/dates.js';
import { generateToken, hashToken } from '../lib/secrets.js';

const IDLE_TIMEOUT_DAYS = 400;
const USAGE_WRITE_INTERVAL_MS = 60 * 60 * 1000;

const getIdleCutoff = clock =>
  addToInstant(clock.now(), { days: -IDLE_TIMEOUT_DAYS });

/** The Socket.IO room that every socket of a session joins. */
export const getSessionRoom = sessionId => `session:${sessionId}`;

/** Creates a session and returns its token. Only the token's hash is stored. */
export async function createSession({ database, clock }, userId) {
  const token = generateToken();
  await database('sessions').insert({
    userId,
    tokenHash: hashToken(token),
    lastUsedAt: clock.now(),
  });
  return token;
}

/** Returns `{ sessionId, user }` for a live token, else null. `user` is the users row. */
export async function findSession({ database, clock }, token) {
  const row = await database('sessions')
    .join('users', 'users.id', 'sessions.user_id')
    .where('token_hash', hashToken(token))
    .where('last_used_at', '>', getIdleCutoff(clock))
    .first('users.*', 'sessions.id as session_id', 'last_used_at');
  if (!row) {
    return null;
  }
  const { sessionId, lastUsedAt, ...user } = row;
  if (clock.now() - lastUsedAt > USAGE_WRITE_INTERVAL_MS) {
    await database('sessions')
      .where({ id: sessionId })
      .update({ lastUsedAt: clock.now() });
  }
  return { sessionId, user };
}

/**
 * Deletes a user's sessions, except `keptSessionId`, and returns their ids. Pass
 * them to `disconnectSessions` once the transaction has committed.
 */
export async function deleteSessions(
  transaction,
  userId,
  keptSessionId = null,
) {
  const sessions = await transaction('sessions')
    .where({ userId })
    .whereNot({ id: keptSessionId })
    .delete()
    .returning('id');
  return sessions.map(session => session.id);
}

/** Closes the sockets of ended sessions on every instance. */
export function disconnectSessions({ io }, sessionIds) {
  for (const sessionId of sessionIds) {
    io.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }
}

export async function endSession(context, sessionId) {
  await context.database('sessions').where({ id: sessionId }).delete();
  disconnectSessions(context, [sessionId]);
}

export async function purgeIdleSessions({ database, clock }) {
  await database('sessions')
    .where('last_used_at', '<=', getIdleCutoff(clock))
    .delete();
}
