import sharp from 'sharp';
import { expect } from 'vitest';
import { readMailedCode } from '../fixtures/mail.js';

export const postLogin = (server, { email, password }) =>
  server.api.post('/auth/login').send({ email, password });

export const getProfile = (server, { token }) =>
  server.api.get('/me').auth(token, { type: 'bearer' });

export function expectFieldErrors(response, fieldErrors) {
  expect(response.status).toBe(422);
  expect(response.body.fieldErrors).toEqual(fieldErrors);
}

/** Returns a sharp pipeline of a plain 60 × 40 image. */
export const buildImage = () =>
  sharp({
    create: { width: 60, height: 40, channels: 3, background: '#F4B740' },
  });

export const postPhoto = (server, user, bytes, contentType = 'image/jpeg') =>
  server.api
    .post('/me/photo')
    .set(user.headers)
    .attach('photo', bytes, { filename: 'photo.jpg', contentType });

export const deleteAccount = (server, { headers, password }) =>
  server.api.delete('/me').set(headers).send({ password });

export async function eraseByMailedCode(server, email) {
  await server.api.post('/erasure-requests').send({ email }).expect(204);
  const code = await readMailedCode(server, email);
  return server.api.post('/erasure-requests/confirm').send({ email, code });
}
