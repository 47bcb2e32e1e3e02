import { createFieldError } from '../lib/errors.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import { hashPassword } from '../lib/secrets.js';
import { parseRequiredText } from '../lib/text.js';
import { createAccountError } from './errorCodes.js';
import { CREDENTIAL_REQUESTS_PER_CLIENT } from './limits.js';
import { requestMailedCode } from './mailedCodes.js';
import { checkPassword } from './passwords.js';
import { findUserByEmail, lockUser } from './repository.js';
import { createSession } from './sessions.js';

const createCredentialsError = () =>
  createFieldError(
    'password',
    'invalid_credentials',
    'email or password is wrong',
  );

/** Creates the account of a normalized `email`, and returns `{ token, user }`. */
export async function registerUser(
  context,
  { email, password, fullName, language, ipAddress },
) {
  const { database, clock } = context;
  await consumeRateLimit(database, CREDENTIAL_REQUESTS_PER_CLIENT, ipAddress);
  const [user] = await database('users')
    .insert({
      email,
      fullName: parseRequiredText(fullName, 'fullName'),
      passwordHash: await hashPassword(password),
      language,
      createdAt: clock.now(),
    })
    .onConflict('email')
    .ignore()
    .returning('*');
  if (user) {
    return { token: await createSession(context, user.id), user };
  }

  const existingUser = await findUserByEmail(database, email);
  if (existingUser?.passwordHash !== null) {
    throw createFieldError('email', 'email_taken', 'email has an account');
  }
  await requestMailedCode(context, {
    email,
    purpose: 'password',
    language,
    ipAddress,
  });
  throw createAccountError(
    'account_claim_required',
    'email belongs to a member: send the mailed code to /auth/reset/confirm',
  );
}

/** Returns `{ token, user }` for a normalized `email` and its password. */
export async function signIn(context, { email, password, ipAddress }) {
  const { database, clock } = context;
  await consumeRateLimit(database, CREDENTIAL_REQUESTS_PER_CLIENT, ipAddress);
  const { id, passwordHash } = (await findUserByEmail(database, email)) ?? {};
  if (!(await checkPassword(context, { email, passwordHash }, password))) {
    throw createCredentialsError();
  }
  // A password replaced during the verification must not open a session.
  return database.transaction(async transaction => {
    const user = await lockUser(transaction, id);
    if (user?.passwordHash !== passwordHash) {
      throw createCredentialsError();
    }
    const token = await createSession({ database: transaction, clock }, id);
    return { token, user };
  });
}
