import { randomInt } from 'node:crypto';
import { addToInstant } from '../lib/dates.js';
import { createFieldError } from '../lib/errors.js';
import { getTranslator } from '../lib/i18n.js';
import { enqueueJob, URGENT_JOB_PRIORITY } from '../lib/jobQueue.js';
import { sendMail } from '../lib/mail.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import { hashPassword, verifyPassword } from '../lib/secrets.js';
import {
  CODE_REQUESTS_PER_ADDRESS,
  CODE_REQUESTS_PER_CLIENT,
  CREDENTIAL_REQUESTS_PER_CLIENT,
} from './limits.js';
import { findUserByEmail } from './repository.js';

const DIGIT_COUNT = 8;
const LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** @typedef {'password' | 'erasure'} Purpose */

const getExpiry = clock =>
  addToInstant(clock.now(), { minutes: LIFETIME_MINUTES });

const generateCode = () =>
  String(randomInt(10 ** DIGIT_COUNT)).padStart(DIGIT_COUNT, '0');

/**
 * Replaces the code of a normalized `email` and `purpose`, and returns its row id.
 * It does the same work for every address: only the job looks the account up.
 */
export async function requestMailedCode(
  { database, clock },
  { email, purpose, language, ipAddress },
) {
  await consumeRateLimit(database, CODE_REQUESTS_PER_CLIENT, ipAddress);
  await consumeRateLimit(database, CODE_REQUESTS_PER_ADDRESS, email);
  return database.transaction(async transaction => {
    const [{ id }] = await transaction('mailed_codes')
      .insert({
        email,
        purpose,
        language,
        codeHash: null,
        attemptCount: 0,
        expiresAt: getExpiry(clock),
      })
      .onConflict(['email', 'purpose'])
      .merge()
      .returning('id');
    await enqueueJob(
      transaction,
      'sendMailedCode',
      { mailedCodeId: id },
      { jobKey: `mailed_code:${id}`, priority: URGENT_JOB_PRIORITY },
    );
    return id;
  });
}

export function findMailedCode(database, filter) {
  return database('mailed_codes').where(filter).first();
}

/** Returns the key of the mail's text, or null when there is no password to set. */
async function selectMailKey(database, { email, purpose }) {
  if (purpose === 'erasure') {
    return 'erasure';
  }
  const user = await findUserByEmail(database, email);
  if (!user) {
    return null;
  }
  return user.passwordHash ? 'reset' : 'claim';
}

/** Generates the code here, so that it is never stored in clear, not even in the queue. */
export async function sendMailedCode(context, { mailedCodeId }) {
  const { database, clock } = context;
  const mailedCode = await findMailedCode(database, { id: mailedCodeId });
  const mailKey = mailedCode && (await selectMailKey(database, mailedCode));
  if (!mailKey) {
    return;
  }
  const code = generateCode();
  await database('mailed_codes')
    .where({ id: mailedCodeId })
    .update({
      codeHash: await hashPassword(code),
      expiresAt: getExpiry(clock),
    });
  const { email, language } = mailedCode;
  const t = getTranslator(language, 'accounts');
  await sendMail(context, {
    to: email,
    language,
    subject: t(`codeMail.${mailKey}.subject`),
    paragraphs: [
      t(`codeMail.${mailKey}.text`),
      t('codeMail.validity', { minuteCount: LIFETIME_MINUTES }),
    ],
    highlight: code,
  });
}

export const createInvalidCodeError = () =>
  createFieldError('code', 'invalid_code', 'code is wrong, expired or used');

/** Consumes the code of a normalized `email` and `purpose`, or throws a field error. */
export async function redeemMailedCode(
  { database, clock },
  { email, purpose, code, ipAddress },
) {
  await consumeRateLimit(database, CREDENTIAL_REQUESTS_PER_CLIENT, ipAddress);
  // The attempt is counted first, so that parallel guesses share the limit.
  const [mailedCode] = await database('mailed_codes')
    .where({ email, purpose })
    .where('expires_at', '>', clock.now())
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .increment('attempt_count')
    .returning(['id', 'code_hash']);
  if (!(await verifyPassword(mailedCode?.codeHash, code.replace(/\s/g, '')))) {
    throw createInvalidCodeError();
  }
  const deletedCount = await database('mailed_codes')
    .where(mailedCode)
    .delete();
  if (deletedCount === 0) {
    throw createInvalidCodeError();
  }
}

export async function purgeExpiredCodes({ database, clock }) {
  await database('mailed_codes')
    .where('expires_at', '<=', clock.now())
    .delete();
}
