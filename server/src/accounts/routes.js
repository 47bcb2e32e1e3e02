import { eraseUser } from '../erasure/service.js';
import { consumeRateLimit } from '../lib/rateLimits.js';
import { readUpload } from '../lib/uploads.js';
import { registerUser, signIn } from './credentials.js';
import { PHOTO_MAX_BYTES, PHOTO_UPLOADS_PER_USER } from './limits.js';
import { requestMailedCode } from './mailedCodes.js';
import { changePassword, requirePassword, resetPassword } from './passwords.js';
import { removePhoto, replacePhoto } from './photos.js';
import { buildProfile, updateProfile } from './profile.js';
import { readAddressRequest } from './requests.js';
import { endSession } from './sessions.js';

function registerSessionRoutes(router, context) {
  async function sendSession(response, { token, user }) {
    response
      .set('Cache-Control', 'private, no-store')
      .json({ token, user: await buildProfile(context, user) });
  }

  router.post('/auth/register', async (request, response) => {
    const session = await registerUser(context, readAddressRequest(request));
    await sendSession(response.status(201), session);
  });

  router.post('/auth/login', async (request, response) => {
    const session = await signIn(context, readAddressRequest(request));
    await sendSession(response, session);
  });

  router.post('/auth/logout', async (request, response) => {
    await endSession(context, request.sessionId);
    response.status(204).end();
  });

  router.post('/auth/reset', async (request, response) => {
    await requestMailedCode(context, {
      ...readAddressRequest(request),
      purpose: 'password',
    });
    response.status(204).end();
  });

  router.post('/auth/reset/confirm', async (request, response) => {
    const session = await resetPassword(context, readAddressRequest(request));
    await sendSession(response, session);
  });
}

function registerProfileRoutes(router, context) {
  router.get('/me', async (request, response) => {
    response.json(await buildProfile(context, request.user));
  });

  router.patch('/me', async (request, response) => {
    const user = await updateProfile(context, request.user, request.body);
    response.json(await buildProfile(context, user));
  });

  router.delete('/me', async ({ user, body }, response) => {
    await requirePassword(context, user, {
      password: body.password,
      field: 'password',
    });
    await eraseUser(context, user.id);
    response.status(204).end();
  });

  router.post('/me/password', async ({ user, sessionId, body }, response) => {
    await changePassword(context, { user, sessionId }, body);
    response.status(204).end();
  });

  router.post('/me/photo', async (request, response) => {
    const userId = request.user.id;
    await consumeRateLimit(context.database, PHOTO_UPLOADS_PER_USER, userId);
    const bytes = await readUpload(request, {
      field: 'photo',
      maxBytes: PHOTO_MAX_BYTES,
    });
    response.json({ photoUrl: await replacePhoto(context, userId, bytes) });
  });

  router.delete('/me/photo', async (request, response) => {
    await removePhoto(context, request.user.id);
    response.status(204).end();
  });
}

export function registerAccountRoutes(router, context) {
  registerSessionRoutes(router, context);
  registerProfileRoutes(router, context);
}
