import { listAuditEvents } from './auditLog.js';
import { changeOwnPassword } from './passwords.js';
import {
  endStaffSession,
  STAFF_COOKIE_NAME,
  STAFF_SESSION_HOURS,
} from './sessions.js';
import { signInStaffUser, startTotpEnrolment } from './signIn.js';
import {
  createStaffUser,
  getStaffUser,
  listStaffUsers,
  updateStaffUser,
} from './staffUsers.js';

const HOUR_MS = 3_600_000;

const serializeIdentity = ({ id, email, fullName, role }) => ({
  id,
  email,
  fullName,
  role,
});

const readCredentials = request => ({
  ...request.body,
  ipAddress: request.ip,
});

function registerAuthRoutes(router, context) {
  const cookieOptions = {
    httpOnly: true,
    sameSite: 'strict',
    secure: context.config.publicUrl.startsWith('https:'),
  };

  router.post('/staff/auth/login', async (request, response) => {
    const { staffUser, token } = await signInStaffUser(
      context,
      readCredentials(request),
    );
    response
      .cookie(STAFF_COOKIE_NAME, token, {
        ...cookieOptions,
        maxAge: STAFF_SESSION_HOURS * HOUR_MS,
      })
      .json(serializeIdentity(staffUser));
  });

  router.post('/staff/auth/totp-enrolment', async (request, response) => {
    response.json(await startTotpEnrolment(context, readCredentials(request)));
  });

  router.post('/staff/auth/logout', async (request, response) => {
    await endStaffSession(context.database, request.staffUser.sessionId);
    response.clearCookie(STAFF_COOKIE_NAME, cookieOptions).status(204).end();
  });

  router.get('/staff/auth/me', (request, response) => {
    response.json(serializeIdentity(request.staffUser));
  });

  router.post('/staff/auth/password', async (request, response) => {
    await changeOwnPassword(context, request.staffUser, request.body);
    response.status(204).end();
  });
}

export function registerStaffRoutes(router, context) {
  const { database } = context;
  registerAuthRoutes(router, context);

  router.get('/staff/users', async (request, response) => {
    response.json(await listStaffUsers(database, request.query));
  });

  router.post('/staff/users', async (request, response) => {
    response
      .status(201)
      .json(await createStaffUser(database, request.body, request.staffUser));
  });

  router.get('/staff/users/:id', async (request, response) => {
    response.json(await getStaffUser(database, request.params.id));
  });

  router.patch(
    '/staff/users/:id',
    async ({ staffUser, params, body }, response) => {
      response.json(await updateStaffUser(context, staffUser, params.id, body));
    },
  );

  router.get('/staff/audit-events', async (request, response) => {
    response.json(await listAuditEvents(database, request.query));
  });
}
