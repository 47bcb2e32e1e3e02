import { beforeEach, expect, test } from 'vitest';
import { readMailedCode } from '../fixtures/mail.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { expectFieldErrors } from './support.js';

const server = useTestServer();

const EMAIL = 'fatou.ba@example.org';

beforeEach(() => createUser(server, { email: EMAIL }));

const postReset = (email = EMAIL) =>
  server.api.post('/auth/reset').send({ email });

const postCode = (code, email = EMAIL) =>
  server.api
    .post('/auth/reset/confirm')
    .send({ email, code, password: 'another long password' });

async function requestCode() {
  await postReset().expect(204);
  return readMailedCode(server, EMAIL);
}

const postWrongCodes = attemptCount =>
  Promise.all(Array.from({ length: attemptCount }, () => postCode('wrong')));

test('a code has 8 digits, and may be typed with spaces', async () => {
  const code = await requestCode();

  expect(code).toMatch(/^\d{8}$/);
  await postCode(` ${code.slice(0, 4)} ${code.slice(4)}`).expect(200);
});

test('a code works once, even when sent in parallel', async () => {
  const code = await requestCode();

  const responses = await Promise.all([postCode(code), postCode(code)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a code serves one purpose', async () => {
  const code = await requestCode();

  const response = await server.api
    .post('/erasure-requests/confirm')
    .send({ email: EMAIL, code });

  expectFieldErrors(response, { code: 'invalid_code' });
});

test('a code serves one address', async () => {
  const otherUser = await createUser(server);

  await postCode(await requestCode(), otherUser.email).expect(422);
});

test.each([
  [599, 200],
  [600, 422],
])('a code used after %i s gets %i', async (seconds, status) => {
  server.clock.set('2027-03-01T10:00:00Z');
  const code = await requestCode();

  server.clock.advance({ seconds });

  await postCode(code).expect(status);
});

test.each([
  [4, 200],
  [5, 422],
])('the right code after %i wrong ones gets %i', async (wrongCount, status) => {
  const code = await requestCode();

  await postWrongCodes(wrongCount);

  await postCode(code).expect(status);
});

test('a new request replaces the code and its attempts', async () => {
  const firstCode = await requestCode();
  await postWrongCodes(5);

  const secondCode = await requestCode();

  await postCode(firstCode).expect(422);
  await postCode(secondCode).expect(200);
});

test('a refused password does not use up the code', async () => {
  const code = await requestCode();

  await server.api
    .post('/auth/reset/confirm')
    .send({ email: EMAIL, code, password: 'short' })
    .expect(422);

  await postCode(code).expect(200);
});

test.each([EMAIL, 'unknown@example.org'])(
  'requests for %s are accepted 5 times, then capped',
  async email => {
    for (let index = 0; index < 5; index += 1) {
      await postReset(email).expect(204);
    }

    await postReset(email).expect(429);
  },
);

test('an unknown address gets no reset mail', async () => {
  await postReset('unknown@example.org');

  await server.runJobs();

  expect(server.sentMail).toEqual([]);
});

test('the mail is in the language of the request', async () => {
  await postReset().set('Accept-Language', 'fr');

  await server.runJobs();

  expect(server.sentMail[0].subject).toContain('mot de passe');
});

test('the job payload holds only an id, and the table only a hash', async () => {
  await postReset();
  const jobs = await server.database('graphile_worker._private_jobs');

  const code = await readMailedCode(server, EMAIL);

  const [row] = await server.database('mailed_codes');
  expect(jobs.map(job => job.payload)).toEqual([{ mailedCodeId: row.id }]);
  expect(JSON.stringify(row)).not.toContain(code);
});

test('the scheduled purge deletes expired codes only', async () => {
  await postReset('unknown@example.org');
  server.clock.advance({ minutes: 10 });
  await postReset();

  await server.runScheduledJob('purgeExpiredCodes');

  expect(await server.database('mailed_codes').pluck('email')).toEqual([EMAIL]);
});
