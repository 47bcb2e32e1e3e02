import { expect, test } from 'vitest';
import { CREDENTIAL_REQUESTS_PER_CLIENT } from '../../src/accounts/limits.js';
import { readMailedCode } from '../fixtures/mail.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { expectFieldErrors, getProfile, postLogin } from './support.js';

const server = useTestServer();

const NEW_PASSWORD = 'another long password';

const openSession = async user => (await postLogin(server, user)).body;

const postPasswordChange = (user, currentPassword) =>
  server.api
    .post('/me/password')
    .set(user.headers)
    .send({ currentPassword, newPassword: NEW_PASSWORD });

async function failLogins({ email }, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await postLogin(server, { email, password: 'wrong' }).expect(422);
  }
}

async function resetPassword({ email }) {
  await server.api.post('/auth/reset').send({ email }).expect(204);
  const code = await readMailedCode(server, email);
  const { body } = await server.api
    .post('/auth/reset/confirm')
    .send({ email, code, password: NEW_PASSWORD })
    .expect(200);
  return body;
}

test('a wrong password and an unknown address get the same answer', async () => {
  const { email, password } = await createUser(server);

  const wrong = await postLogin(server, { email, password: 'wrong' });
  const unknown = await postLogin(server, { email: 'a@example.org', password });

  expectFieldErrors(wrong, { password: 'invalid_credentials' });
  expect(unknown.body).toEqual(wrong.body);
});

test('signing out ends that session only', async () => {
  const user = await createUser(server);
  const otherSession = await openSession(user);

  await server.api.post('/auth/logout').set(user.headers).expect(204);

  await getProfile(server, user).expect(401);
  await getProfile(server, otherSession).expect(200);
});

test('a session lasts while it is used, and ends after 400 idle days', async () => {
  const user = await createUser(server);

  server.clock.advance({ days: 399 });
  await getProfile(server, user).expect(200);
  server.clock.advance({ days: 399 });
  await getProfile(server, user).expect(200);
  server.clock.advance({ days: 400 });
  await getProfile(server, user).expect(401);
});

test('changing the password ends every other session', async () => {
  const user = await createUser(server);
  const otherSession = await openSession(user);

  await postPasswordChange(user, user.password).expect(204);

  await getProfile(server, user).expect(200);
  await getProfile(server, otherSession).expect(401);
  await postLogin(server, user).expect(422);
  await postLogin(server, { ...user, password: NEW_PASSWORD }).expect(200);
});

test('a wrong current password is a field error, and keeps the session', async () => {
  const user = await createUser(server);

  const response = await postPasswordChange(user, 'wrong');

  expectFieldErrors(response, { currentPassword: 'wrong_password' });
  await getProfile(server, user).expect(200);
});

test('a reset ends every session and opens a new one', async () => {
  const user = await createUser(server);

  const session = await resetPassword(user);

  await getProfile(server, user).expect(401);
  await getProfile(server, session).expect(200);
  await postLogin(server, user).expect(422);
});

test('10 failures throttle that account, and no other on its IP address', async () => {
  const user = await createUser(server);
  const otherUser = await createUser(server);

  await failLogins(user, 10);

  await postLogin(server, user).expect(429).expect('Retry-After', /^\d+$/);
  await postLogin(server, otherUser).expect(200);
});

test('a successful sign-in clears the failures', async () => {
  const user = await createUser(server);
  await failLogins(user, 9);

  await postLogin(server, user).expect(200);

  await failLogins(user, 2);
});

test('a reset lifts the throttle', async () => {
  const user = await createUser(server);
  await failLogins(user, 10);

  await resetPassword(user);

  await postLogin(server, { ...user, password: NEW_PASSWORD }).expect(200);
});

test('a session gives no further password guesses', async () => {
  const user = await createUser(server);
  await failLogins(user, 10);

  await postPasswordChange(user, 'wrong').expect(429);
});

test('a client past its limit is throttled for every account', async () => {
  const { name, points } = CREDENTIAL_REQUESTS_PER_CLIENT;
  await failLogins({ email: 'a@example.org' }, 1);
  await server
    .database('rate_limits')
    .whereLike('key', `${name}:%`)
    .update({ points });

  await postLogin(server, await createUser(server)).expect(429);
});
