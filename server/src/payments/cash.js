import { parseLedgerInstant } from '../ledger/dates.js';
import { createFieldError } from '../lib/errors.js';
import { normalizeText, parseEmail, parseRequiredText } from '../lib/text.js';
import { enqueueInvitation } from '../members/invitations.js';
import { requireProjectId } from '../projects/requireProjectId.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { buildIdempotencyFields, insertPaymentOnce } from './idempotency.js';
import {
  buildUserPayer,
  parseDonationAmount,
  parseMembership,
} from './paymentRequests.js';
import { insertPayment } from './repository.js';
import { settlePayment } from './settlePayment.js';

async function parseCashDonation(transaction, body) {
  return {
    amountMinor: parseDonationAmount(body),
    donation: {
      projectId: await requireProjectId(transaction, body.projectId),
      anonymous: body.anonymous,
    },
  };
}

async function lockExistingUser(transaction, userId) {
  const user = await transaction('users')
    .where({ id: userId })
    .forUpdate()
    .first();
  if (!user) {
    throw createFieldError(
      'userId',
      'invalid',
      `userId ${userId} is not a user`,
    );
  }
  return user;
}

/** Inserts an unclaimed account. An address that has one is refused, so that staff select that member. */
async function insertNewMember(transaction, context, fields) {
  const [user] = await transaction('users')
    .insert({ ...fields, createdAt: context.clock.now() })
    .onConflict('email')
    .ignore()
    .returning('*');
  if (!user) {
    throw createFieldError(
      'payerEmail',
      'email_has_account',
      'payerEmail has an account, whose userId is required',
    );
  }
  if (user.email) {
    await enqueueInvitation(transaction, context, user.id);
  }
  return user;
}

async function resolvePayer(transaction, context, body) {
  const { userId, kind, anonymous, language } = body;
  if (userId) {
    const user = await lockExistingUser(transaction, userId);
    return { ...buildUserPayer(user), language: user.language };
  }
  const isNameOptional = kind === 'donation' && anonymous;
  const parseName = isNameOptional ? normalizeText : parseRequiredText;
  const payerName = parseName(body.payerName, 'payerName');
  const payerEmail =
    normalizeText(body.payerEmail) && parseEmail(body.payerEmail, 'payerEmail');
  if (kind === 'donation') {
    return { payerName, payerEmail, language };
  }
  const user = await insertNewMember(transaction, context, {
    fullName: payerName,
    email: payerEmail,
    language,
  });
  return { ...buildUserPayer(user), language };
}

/** Records and settles cash that staff received, and returns the payments row. */
export function recordCashPayment(
  context,
  staffUser,
  { idempotencyKey, ...body },
) {
  const { kind, currency } = body;
  const paidAt = parseLedgerInstant(context, body.date, 'date');
  const idempotency = buildIdempotencyFields(
    staffUser.id,
    idempotencyKey,
    body,
  );
  const parseKindFields =
    kind === 'donation' ? parseCashDonation : parseMembership;

  return insertPaymentOnce(context.database, idempotency, async transaction => {
    const { id: paymentId } = await insertPayment(transaction, {
      ...(await parseKindFields(transaction, body)),
      ...(await resolvePayer(transaction, context, body)),
      ...idempotency,
      kind,
      currency,
      method: 'cash',
      clientSecret: null,
      createdAt: context.clock.now(),
    });
    await recordAuditEvent(transaction, staffUser, {
      action: 'recordCash',
      resourceType: 'payment',
      resourceId: paymentId,
    });
    return settlePayment(transaction, context, {
      paymentId,
      status: 'succeeded',
      source: 'staff',
      staffUserId: staffUser.id,
      paidAt,
      receivedMinor: body.amountMinor,
    });
  });
}
