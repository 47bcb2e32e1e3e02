import {
  DONATION_AMOUNTS,
  PUBLIC_MESSAGE_MAX_LENGTH,
} from '../donations/limits.js';
import { createError, createFieldError } from '../lib/errors.js';
import { normalizeText, parseEmail, parseRequiredText } from '../lib/text.js';
import { getPlanPriceMinor, requirePlan } from '../memberships/plans.js';
import { DONATABLE_STATUSES } from '../projects/repository.js';
import { getAvailableMethods } from './methods.js';

export const NAME_MAX_LENGTH = 120;

function requireField(body, field) {
  if (body[field] === undefined) {
    throw createFieldError(
      field,
      'required',
      `${field} is required for kind ${body.kind}`,
    );
  }
  return body[field];
}

function requireMaxLength(text, field, maxLength) {
  if (text && [...text].length > maxLength) {
    throw createFieldError(
      field,
      'too_long',
      `${field} must have at most ${maxLength} code points`,
    );
  }
  return text;
}

export function parseDonationAmount(body) {
  const amountMinor = requireField(body, 'amountMinor');
  const { minAmountMinor, maxAmountMinor } = DONATION_AMOUNTS[body.currency];
  if (amountMinor < minAmountMinor || amountMinor > maxAmountMinor) {
    throw createFieldError(
      'amountMinor',
      amountMinor < minAmountMinor ? 'too_small' : 'too_large',
      `amountMinor must be from ${minAmountMinor} to ${maxAmountMinor} for ${body.currency}, received ${amountMinor}`,
    );
  }
  return amountMinor;
}

export const buildUserPayer = user => ({
  userId: user.id,
  payerName: user.fullName,
  payerEmail: user.email,
});

function parsePayer(user, { guestName, guestEmail }) {
  if (user) {
    return buildUserPayer(user);
  }
  return {
    payerName: requireMaxLength(
      parseRequiredText(guestName, 'guestName'),
      'guestName',
      NAME_MAX_LENGTH,
    ),
    payerEmail: parseEmail(
      parseRequiredText(guestEmail, 'guestEmail'),
      'guestEmail',
    ),
  };
}

async function requireDonatableProject(database, projectId) {
  const project = await database('projects')
    .where({ id: projectId, published: true })
    .whereIn('status', DONATABLE_STATUSES)
    .first('id');
  if (!project) {
    throw createFieldError(
      'projectId',
      'project_closed',
      `projectId ${projectId} is not a published project that takes donations`,
    );
  }
}

async function parseDonation(database, body) {
  const { projectId = null, anonymous } = body;
  const amountMinor = parseDonationAmount(body);
  const publicMessage = requireMaxLength(
    normalizeText(body.publicMessage),
    'publicMessage',
    PUBLIC_MESSAGE_MAX_LENGTH,
  );
  if (projectId) {
    await requireDonatableProject(database, projectId);
  }
  return { amountMinor, donation: { projectId, anonymous, publicMessage } };
}

export async function parseMembership(database, body) {
  const planId = requireField(body, 'planId');
  const plan = await requirePlan(database, planId);
  return { planId, amountMinor: getPlanPriceMinor(plan, body.currency) };
}

async function requireAvailableMethod(context, { method, currency }) {
  const methodsByCurrency = await getAvailableMethods(context);
  if (!methodsByCurrency[currency].includes(method)) {
    throw createFieldError(
      'method',
      'method_unavailable',
      `method ${method} is not available for ${currency}`,
    );
  }
}

/** Checks the body of POST /payments, and returns the fields for insertPayment. */
export async function parsePaymentRequest(context, user, body) {
  const { kind, method, currency } = body;
  if (kind === 'membership' && !user) {
    throw createError('unauthenticated', 'kind membership requires a session');
  }
  const parseKindFields = kind === 'donation' ? parseDonation : parseMembership;
  const kindFields = await parseKindFields(context.database, body);
  const payer = parsePayer(user, body);
  await requireAvailableMethod(context, body);
  return { kind, method, currency, ...kindFields, ...payer };
}
