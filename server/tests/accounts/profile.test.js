import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { expectFieldErrors, getProfile } from './support.js';

const server = useTestServer();

let user;

beforeEach(async () => {
  user = await createUser(server, {
    phone: '+221770000002',
    country: 'SN',
    city: 'Thiès',
  });
});

const patchProfile = fields =>
  server.api.patch('/me').set(user.headers).send(fields);

test('an update changes the given fields only', async () => {
  await patchProfile({ fullName: ' Ɗemba Kɔnɛ ', language: 'fr' }).expect(200);

  expect((await getProfile(server, user)).body).toMatchObject({
    fullName: 'Ɗemba Kɔnɛ',
    language: 'fr',
    phone: '+221770000002',
    city: 'Thiès',
  });
});

test('null or blank text clears an optional field', async () => {
  const { body } = await patchProfile({ phone: '', country: null, city: ' ' });

  expect(body).toMatchObject({ phone: null, country: null, city: null });
});

test('fields outside the profile cannot be changed', async () => {
  const { body } = await patchProfile({
    email: 'other@example.org',
    memberNumber: 'M-2027-00001',
  }).expect(200);

  expect(body).toMatchObject({ email: user.email, memberNumber: null });
});

test.each([
  [{ phone: '+223 70 00 00 01' }, '+22370000001'],
  [{ phone: '0033 6 12 34 56 78' }, '+33612345678'],
  [{ phone: '77\u202f123\u00a045 67' }, '+221771234567'],
  [{ phone: '\u202a+221 77 123 45 67\u202c' }, '+221771234567'],
  [{ phone: '06.12.34.56.78', country: 'fr' }, '+33612345678'],
])('%j is stored as %s', async (fields, expectedPhone) => {
  expect((await patchProfile(fields)).body.phone).toBe(expectedPhone);
});

test.each([
  [{ phone: '12' }, { phone: 'invalid_phone' }],
  [{ phone: '77 123 45 67', country: null }, { phone: 'invalid_phone' }],
  [{ country: 'ZZ' }, { country: 'invalid' }],
  [{ fullName: '' }, { fullName: 'required' }],
])('%j is refused and changes nothing', async (fields, fieldErrors) => {
  const response = await patchProfile({ ...fields, city: 'Dakar' });

  expectFieldErrors(response, fieldErrors);
  expect((await getProfile(server, user)).body.city).toBe('Thiès');
});
