import { expect, test } from 'vitest';
import { CODE_REQUESTS_PER_ADDRESS } from '../../src/accounts/limits.js';
import { getProfile } from '../accounts/support.js';
import { readMailedCode } from '../fixtures/mail.js';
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
  await postForm('/web/erasure', { email }).expect(303);
  const code = await readMailedCode(server, user.email);

  const { text } = await postForm('/web/erasure/confirm', { email, code });

  expect(text).toContain('Your data is erased');
  await getProfile(server, user).expect(401);
});

test('the code form has a URL of its own, which sends no mail and omits the address', async () => {
  const email = 'guest@example.org';
  const { headers } = await postForm('/web/erasure?language=fr', { email });
  await server.runJobs();

  const { text } = await server.api.get(headers.location).expect(200);

  await server.runJobs();
  expect(server.sentMail).toHaveLength(1);
  expect(headers.location).not.toContain('guest');
  expect(text).toContain('Saisissez votre code');
  expect(text).toContain(`value="${email}"`);
});

test.each(['', '?id=1', '?id=0b9c7a52-3d1e-4f6a-8b2c-5e4d3c2b1a09'])(
  '/web/erasure/confirm%s without a request asks for the address',
  async query => {
    const { text } = await server.api.get(`/web/erasure/confirm${query}`);

    expect(text).toContain('<h1>Erase your data</h1>');
  },
);

test('past the request limit, the latest code can still be entered', async () => {
  const fields = { email: 'guest@example.org' };
  for (let count = 0; count < CODE_REQUESTS_PER_ADDRESS.points; count += 1) {
    await postForm('/web/erasure', fields);
  }

  const { text, headers } = await postForm('/web/erasure', fields).expect(429);

  expect(headers['retry-after']).toMatch(/^\d+$/);
  expect(text).toContain('Too many codes were requested');
  expect(text).toContain('name="code"');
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
