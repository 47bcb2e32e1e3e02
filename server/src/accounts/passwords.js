import { createFieldError } from '../lib/errors.js';
import { consumeRateLimit, resetRateLimit } from '../lib/rateLimits.js';
import { hashPassword, verifyPassword } from '../lib/secrets.js';
import { PASSWORD_ATTEMPTS_PER_ADDRESS } from './limits.js';
import { createInvalidCodeError, redeemMailedCode } from './mailedCodes.js';
import {
  createSession,
  deleteSessions,
  disconnectSessions,
} from './sessions.js';

/** Returns whether `password` matches, and throws a 429 after too many failures for `email`. */
export async function checkPassword(
  { database },
  { email, passwordHash },
  password,
) {
  await consumeRateLimit(database, PASSWORD_ATTEMPTS_PER_ADDRESS, email);
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) {
    await resetRateLimit(database, PASSWORD_ATTEMPTS_PER_ADDRESS, email);
  }
  return isCorrect;
}

const createWrongPasswordError = field =>
  createFieldError(field, 'wrong_password', `${field} is wrong`);

/** Throws a field error for `field` unless `password` is the signed-in user's. */
export async function requirePassword(context, user, { password, field }) {
  if (!(await checkPassword(context, user, password))) {
    throw createWrongPasswordError(field);
  }
}

/** Sets the password of the user that matches `userFilter`, if any, and ends their sessions. */
async function replacePassword(
  context,
  userFilter,
  { password, keptSessionId },
) {
  const passwordHash = await hashPassword(password);
  const { user, sessionIds } = await context.database.transaction(
    async transaction => {
      const [updatedUser] = await transaction('users')
        .where(userFilter)
        .update({ passwordHash })
        .returning('*');
      return {
        user: updatedUser,
        sessionIds: updatedUser
          ? await deleteSessions(transaction, updatedUser.id, keptSessionId)
          : [],
      };
    },
  );
  disconnectSessions(context, sessionIds);
  return user;
}

export async function changePassword(
  context,
  { user, sessionId },
  { currentPassword, newPassword },
) {
  const field = 'currentPassword';
  await requirePassword(context, user, { password: currentPassword, field });
  // Matching the verified hash keeps this from undoing a concurrent reset.
  const updatedUser = await replacePassword(
    context,
    { id: user.id, passwordHash: user.passwordHash },
    { password: newPassword, keptSessionId: sessionId },
  );
  if (!updatedUser) {
    throw createWrongPasswordError(field);
  }
}

/** Resets a password, or claims an account that staff added, and returns `{ token, user }`. */
export async function resetPassword(
  context,
  { email, code, password, ipAddress },
) {
  await redeemMailedCode(context, {
    email,
    purpose: 'password',
    code,
    ipAddress,
  });
  const user = await replacePassword(context, { email }, { password });
  if (!user) {
    throw createInvalidCodeError();
  }
  await resetRateLimit(context.database, PASSWORD_ATTEMPTS_PER_ADDRESS, email);
  return { token: await createSession(context, user.id), user };
}
