import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { createStaffUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { useStaffApi } from './useStaffApi.js';

const NEW_PASSWORD = ' a new passphrase ';

const server = useTestServer({ settings: { STAFF_TOTP_REQUIRED: 'false' } });
const admin = useStaffApi(server, { email: 'admin@example.org' });

const signIn = (email, password) =>
  server.api.post('/staff/auth/login').send({ email, password });
const updateStaffUser = ({ id }, fields) =>
  admin.api.patch(`/staff/users/${id}`).send(fields);
const readIdentity = ({ headers }) =>
  server.api.get('/staff/auth/me').set(headers);

describe('managing colleagues', () => {
  const postStaffUser = fields =>
    admin.api.post('/staff/users').send({
      email: 'Awa@example.org',
      role: 'editor',
      password: NEW_PASSWORD,
      ...fields,
    });

  it('creates an account that can sign in', async () => {
    await postStaffUser().expect(201);
    expect((await signIn('awa@example.org', NEW_PASSWORD)).body.role).toBe(
      'editor',
    );
  });

  it.each([
    [{ email: 'ADMIN@example.org' }, { email: 'email_taken' }],
    [{ password: 'short' }, { password: 'password_too_short' }],
  ])('refuses %o', async (fields, fieldErrors) => {
    expect((await postStaffUser(fields)).body.fieldErrors).toEqual(fieldErrors);
  });

  it('lists no password hash and no TOTP secret', async () => {
    const { body } = await admin.api.get('/staff/users');
    expect(Object.keys(body.items[0]).sort()).toEqual([
      'createdAt',
      'disabled',
      'email',
      'fullName',
      'id',
      'role',
      'totpEnrolled',
    ]);
  });

  it.each([
    { disabled: true },
    { role: 'editor' },
    { password: NEW_PASSWORD },
    { resetTotp: true },
  ])('ends the sessions after %o', async fields => {
    const colleague = await createStaffUser(server);
    await updateStaffUser(colleague, fields).expect(200);
    await readIdentity(colleague).expect(401);
  });

  it('resets the password and the authenticator', async () => {
    const colleague = await createStaffUser(server, {
      totpSecret: 'AAAA',
      totpLastCounter: 1,
    });
    const { body } = await updateStaffUser(colleague, {
      password: NEW_PASSWORD,
      resetTotp: true,
    });
    expect(body.totpEnrolled).toBe(false);
    await signIn(colleague.email, NEW_PASSWORD).expect(200);
  });

  it.each([{ disabled: true }, { role: 'editor' }])(
    'refuses %o for the last admin',
    async fields => {
      expect((await updateStaffUser(admin.user, fields)).body.code).toBe(
        'last_admin',
      );
    },
  );

  it('keeps an admin when two step down at once', async () => {
    const colleague = await createStaffUser(server);
    const responses = await Promise.all(
      [admin.user, colleague].map(({ id, headers }) =>
        server.api
          .patch(`/staff/users/${id}`)
          .set(headers)
          .send({ role: 'editor' }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('audits the names of the changed fields, without their values', async () => {
    const colleague = await createStaffUser(server);
    await updateStaffUser(colleague, {
      fullName: 'Awa Sow',
      password: NEW_PASSWORD,
    });
    const { body, text } = await admin.api
      .get('/staff/audit-events')
      .query({ staffUserId: admin.user.id });
    expect(body.items).toMatchObject([
      {
        action: 'update',
        resourceId: colleague.id,
        changedFields: ['fullName', 'password'],
      },
    ]);
    expect(text).not.toMatch(/Awa Sow|passphrase/);
  });
});

describe("changing one's own password", () => {
  const changePassword = currentPassword =>
    admin.api
      .post('/staff/auth/password')
      .send({ currentPassword, newPassword: NEW_PASSWORD });

  it('needs the current one', async () => {
    expect((await changePassword('wrong')).body.fieldErrors).toEqual({
      currentPassword: 'wrong_password',
    });
  });

  it('ends only the other sessions', async () => {
    const otherSession = await signIn(admin.user.email, admin.user.password);
    await changePassword(admin.user.password).expect(204);
    await readIdentity(admin.user).expect(200);
    await readIdentity({
      headers: { Cookie: otherSession.headers['set-cookie'] },
    }).expect(401);
  });
});

describe('npm run staff:create', () => {
  const runCommand = (role, input) =>
    spawnSync(
      process.execPath,
      [
        'src/commands/createStaffUser.js',
        '--email',
        'first@example.org',
        '--role',
        role,
      ],
      {
        cwd: new URL('../..', import.meta.url),
        env: { ...process.env, DATABASE_URL: server.config.databaseUrl },
        encoding: 'utf8',
        input,
      },
    );

  it.each(['', '\n', '\r\n'])(
    'reads a password that ends in %j from standard input',
    async lineEnd => {
      expect(runCommand('admin', NEW_PASSWORD + lineEnd).status).toBe(0);
      await signIn('first@example.org', NEW_PASSWORD).expect(200);
    },
  );

  it.each([
    ['admin', 'short\n', /^password must have at least 10/],
    ['admin', '', /^Standard input must hold the password/],
    ['owner', NEW_PASSWORD, /^Usage/],
  ])(
    'explains the refusal of role %s with input %j',
    (role, input, message) => {
      expect(runCommand(role, input)).toMatchObject({
        status: 1,
        stderr: expect.stringMatching(message),
      });
    },
  );
});
