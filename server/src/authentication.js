import { findSession } from './accounts/sessions.js';
import { createError } from './lib/errors.js';
import { findStaffUserByToken, STAFF_COOKIE_NAME } from './staff/sessions.js';

export function requireSession(session) {
  if (!session) {
    throw createError('unauthenticated', 'The session is missing or invalid');
  }
  return session;
}

async function authenticateUser(context, request) {
  const token = request.get('Authorization')?.replace(/^Bearer /i, '');
  const session = requireSession(token && (await findSession(context, token)));
  request.user = session.user;
  request.sessionId = session.sessionId;
}

export async function authenticateStaffUser(context, request) {
  const token = request.cookies[STAFF_COOKIE_NAME];
  request.staffUser = requireSession(
    typeof token === 'string' && (await findStaffUserByToken(context, token)),
  );
}

async function authenticateAdmin(context, request) {
  await authenticateStaffUser(context, request);
  if (request.staffUser.role !== 'admin') {
    throw createError(
      'forbidden',
      `role must be admin, received ${request.staffUser.role}`,
    );
  }
}

const AUTHENTICATOR_BY_SCHEME = {
  userSession: authenticateUser,
  staffSession: authenticateStaffUser,
  adminSession: authenticateAdmin,
};

/**
 * Enforces the `security` of the matched openapi.yaml operation, and sets
 * `request.user` and `request.sessionId`, or `request.staffUser`.
 *
 * An operation with more than one requirement also admits a caller without a
 * session. A token that is present must still be valid, so that an expired
 * session never becomes a guest silently.
 */
async function authenticateRequest(context, request) {
  const { security } = request.openapi.schema;
  const admitsGuests = security.length !== 1;
  if (
    security.length === 0 ||
    (admitsGuests && !request.get('Authorization'))
  ) {
    return;
  }
  const [scheme] = Object.keys(security[0]);
  request.res.set('Cache-Control', 'private, no-store');
  await AUTHENTICATOR_BY_SCHEME[scheme](context, request);
}

/**
 * Returns middleware to mount after the OpenAPI validator. It also runs for a
 * request that the validator refused, so that 401 and 403 precede 422.
 */
export function createAuthenticationMiddleware(context) {
  const authenticateInvalidRequest = async (error, request, response, next) => {
    if (request.openapi) {
      await authenticateRequest(context, request);
    }
    next(error);
  };
  const authenticateValidRequest = async (request, response, next) => {
    await authenticateRequest(context, request);
    next();
  };
  return [authenticateInvalidRequest, authenticateValidRequest];
}
