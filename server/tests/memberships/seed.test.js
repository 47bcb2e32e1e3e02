import { expect, test } from 'vitest';
import { seedUsers, USER_LOGINS } from '../../dev/seed/users.js';
import { postLogin } from '../accounts/support.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function getStatus(login) {
  const { token } = (await postLogin(server, login).expect(200)).body;
  const { body } = await server.api
    .get('/membership')
    .auth(token, { type: 'bearer' });
  return body.status;
}

test('the development logins cover every membership status', async () => {
  await seedUsers(server.context);

  expect(await Promise.all(USER_LOGINS.map(getStatus))).toEqual([
    'active',
    'expiring',
    'expired',
    'none',
  ]);
});
