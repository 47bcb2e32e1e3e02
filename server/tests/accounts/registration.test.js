import { describe, expect, test } from 'vitest';
import { readMailedCode } from '../fixtures/mail.js';
import { createMember } from '../fixtures/memberships.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { expectFieldErrors, getProfile, postLogin } from './support.js';

const server = useTestServer();

const ACCOUNT = {
  email: 'fatou.ba@example.org',
  password: 'a long password',
  fullName: 'Fatou Ba',
};

const postRegistration = overrides =>
  server.api.post('/auth/register').send({ ...ACCOUNT, ...overrides });

test('registration signs in, and stores the language of the request', async () => {
  const { body } = await postRegistration()
    .set('Accept-Language', 'fr')
    .expect(201);

  const profile = await getProfile(server, body).expect(200);
  expect(profile.body).toEqual(body.user);
  expect(body.user).toMatchObject({
    fullName: 'Fatou Ba',
    language: 'fr',
    country: null,
    memberNumber: null,
  });
});

test('an address is trimmed and compared without case', async () => {
  const registration = await postRegistration({
    email: 'Fatou.Ba@Example.org ',
  });

  const login = await postLogin(server, ACCOUNT).expect(200);

  expect(login.body.user.id).toBe(registration.body.user.id);
  expectFieldErrors(await postRegistration(), { email: 'email_taken' });
});

test('parallel registrations of one address create one account', async () => {
  const responses = await Promise.all([postRegistration(), postRegistration()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
});

test.each([
  [{ email: 'fatou@example' }, { email: 'invalid_email' }],
  [{ password: '123456789' }, { password: 'too_short' }],
  [{ fullName: '  ' }, { fullName: 'required' }],
])('registration refuses %j', async (overrides, fieldErrors) => {
  expectFieldErrors(await postRegistration(overrides), fieldErrors);
});

test('a name of invisible characters is blank', async () => {
  const response = await postRegistration({ fullName: '\u200B \u200E' });

  expectFieldErrors(response, { fullName: 'required' });
});

test('a password is never trimmed', async () => {
  const password = ` ${ACCOUNT.password} `;
  await postRegistration({ password });

  await postLogin(server, ACCOUNT).expect(422);
  await postLogin(server, { ...ACCOUNT, password }).expect(200);
});

test('a password matches whichever way its accents are encoded', async () => {
  const password = 'été à Thiès';
  await postRegistration({ password: password.normalize('NFD') });

  await postLogin(server, { ...ACCOUNT, password }).expect(200);
});

test('the password is stored with Argon2id and the token as a hash', async () => {
  const { body } = await postRegistration();

  const [user] = await server.database('users');
  const sessions = await server.database('sessions');
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  expect(sessions).toHaveLength(1);
  expect(JSON.stringify(sessions)).not.toContain(body.token);
});

describe('a member whom staff added', () => {
  const createUnclaimedMember = () =>
    createMember(server, { email: ACCOUNT.email, passwordHash: null });

  async function confirmClaim() {
    const { email, password } = ACCOUNT;
    const code = await readMailedCode(server, email);
    const { body } = await server.api
      .post('/auth/reset/confirm')
      .send({ email, code, password })
      .expect(200);
    return body.user;
  }

  test('claims the account from Create account', async () => {
    const member = await createUnclaimedMember();

    const { body } = await postRegistration().expect(409);

    expect(body.code).toBe('account_claim_required');
    expect((await confirmClaim()).memberNumber).toBe(member.memberNumber);
    expect(server.sentMail[0].subject).toContain('activate your account');
  });

  test('claims the account from Reset password', async () => {
    const member = await createUnclaimedMember();

    await server.api.post('/auth/reset').send({ email: ACCOUNT.email });

    expect((await confirmClaim()).id).toBe(member.id);
  });

  test('cannot be taken over by registering without the code', async () => {
    await createUser(server, { email: ACCOUNT.email, passwordHash: null });

    await postRegistration();

    await postLogin(server, ACCOUNT).expect(422);
  });
});
