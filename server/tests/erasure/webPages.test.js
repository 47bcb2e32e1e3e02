import { expect, test } from 'vitest';
import { getProfile } from '../accounts/support.js';
import { readMailedCode } from '../fixtures/memberships.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const postForm = (path, fields) =>
  server.api.post(path).type('form').send(fields);

test.each([
  ['/web/erasure', 'en', 'Erase your data'],
  ['/web/erasure', 'fr', 'Effacer vos données'],
  ['/web/erasure?language=fr', 'en', 'Effacer vos données'],
])('%s with Accept-Language %s shows "%s"', async (path, language, title) => {
  const { text } = await server.api.get(path).set('Accept-Language', language);

  expect(text).toContain(`<h1>${title}</h1>`);
});

test('the forms erase an account with the mailed code', async () => {
  const user = await createUser(server);
  const email = user.email.toUpperCase();
  await postForm('/web/erasure', { email }).expect(200);
  const code = await readMailedCode(server, user.email);

  const { text } = await postForm('/web/erasure/confirm', { email, code });

  expect(text).toContain('Your data is erased');
  await getProfile(server, user).expect(401);
});

test('a wrong code shows the form again, with the address kept', async () => {
  const user = await createUser(server);

  const { text } = await postForm('/web/erasure/confirm', {
    email: user.email,
    code: '00000000',
  }).expect(422);

  expect(text).toContain('This code is wrong or has expired');
  expect(text).toContain(`value="${user.email}"`);
  await getProfile(server, user).expect(200);
});

test('an invalid address is shown back as text', async () => {
  const { text } = await postForm('/web/erasure', { email: '"><b>' });

  expect(text).toContain('Enter an e-mail address');
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test.each(['', 'email=a@example.org&email=b@example.org'])(
  'the malformed form "%s" is refused',
  async body => {
    await postForm('/web/erasure/confirm', body).expect(422);
  },
);
