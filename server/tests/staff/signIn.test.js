import { beforeEach, describe, expect, it } from 'vitest';
import { generateTotpCode } from '../fixtures/staff.js';
import { createStaffUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const buildCredentials = ({ email, password }, fields) => ({
  email,
  password,
  ...fields,
});

describe('with TOTP required', () => {
  const server = useTestServer();
  let staffUser;
  beforeEach(async () => {
    server.clock.set('2027-01-10T12:00:00Z');
    staffUser = await createStaffUser(server, { email: 'awa@example.org' });
  });

  const signIn = fields =>
    server.api
      .post('/staff/auth/login')
      .send(buildCredentials(staffUser, fields));
  const startEnrolment = fields =>
    server.api
      .post('/staff/auth/totp-enrolment')
      .send(buildCredentials(staffUser, fields));
  const readIdentity = headers => server.api.get('/staff/auth/me').set(headers);

  async function enrolAuthenticator() {
    const { secret } = (await startEnrolment()).body;
    const response = await signIn({
      totpCode: generateTotpCode(server, secret),
    }).expect(200);
    return { secret, cookie: response.headers['set-cookie'][0] };
  }

  it('gives no session before enrolment', async () => {
    const response = await signIn().expect(422);
    expect(response.body.code).toBe('totp_enrolment_required');
    expect(response.headers['set-cookie']).toBeUndefined();
  });

  it('sets an HttpOnly, SameSite=Strict cookie once a code confirms the enrolment', async () => {
    const { cookie } = await enrolAuthenticator();
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect((await readIdentity({ Cookie: cookie })).body.email).toBe(
      'awa@example.org',
    );
  });

  it('asks an enrolled user for a code', async () => {
    await enrolAuthenticator();
    expect((await signIn()).body.code).toBe('totp_required');
  });

  it('refuses a code that was already used', async () => {
    const { secret } = await enrolAuthenticator();
    const response = await signIn({
      totpCode: generateTotpCode(server, secret),
    });
    expect(response.body.code).toBe('invalid_totp_code');
  });

  it('accepts one of several concurrent uses of a code', async () => {
    const { secret } = await enrolAuthenticator();
    server.clock.advance({ seconds: 30 });
    const totpCode = generateTotpCode(server, secret);
    const responses = await Promise.all(
      [1, 2, 3].map(() => signIn({ totpCode })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 422, 422,
    ]);
  });

  it('accepts an address in capitals and a code with a space', async () => {
    const { secret } = (await startEnrolment()).body;
    const totpCode = generateTotpCode(server, secret).replace(/^.../, '$& ');
    await signIn({ email: ' Awa@Example.org', totpCode }).expect(200);
  });

  it('does not let the password alone replace an authenticator', async () => {
    await enrolAuthenticator();
    expect((await startEnrolment()).body.code).toBe('totp_already_enrolled');
  });

  it.each([{ password: 'wrong' }, { email: 'unknown@example.org' }])(
    'refuses %o',
    async fields => {
      expect((await signIn(fields)).body.code).toBe('invalid_credentials');
      expect((await startEnrolment(fields)).body.code).toBe(
        'invalid_credentials',
      );
    },
  );

  it('throttles wrong codes for that account only', async () => {
    await enrolAuthenticator();
    for (let attempt = 0; attempt < 10; attempt++) {
      await signIn({ totpCode: 'wrong' }).expect(422);
    }
    await signIn().expect(429).expect('Retry-After', /\d+/);
    await signIn({ email: 'other@example.org' }).expect(422);
  });

  it('ends the session at sign-out', async () => {
    await server.api
      .post('/staff/auth/logout')
      .set(staffUser.headers)
      .expect(204);
    await readIdentity(staffUser.headers).expect(401);
  });

  it('ends the session after 12 hours', async () => {
    server.clock.advance({ hours: 12 });
    await readIdentity(staffUser.headers).expect(401);
  });
});

describe('with STAFF_TOTP_REQUIRED=false', () => {
  const server = useTestServer({ settings: { STAFF_TOTP_REQUIRED: 'false' } });
  const signIn = staffUser =>
    server.api.post('/staff/auth/login').send(buildCredentials(staffUser));

  it('accepts the password alone', async () => {
    await signIn(await createStaffUser(server)).expect(200);
  });

  it('refuses a disabled account', async () => {
    await signIn(await createStaffUser(server, { disabled: true })).expect(422);
  });
});
