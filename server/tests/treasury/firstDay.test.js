import { createLocalJWKSet, compactVerify } from 'jose';
import supertest from 'supertest';
import { beforeAll, expect, it, vi } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher/index.js';
import { createDatabase } from '../../src/lib/database.js';
import { createStaffUser } from '../../src/staff/staffUsers.js';
import { BANK_ACCOUNT } from '../fixtures/treasury.js';
import {
  buildDonationRequest,
  fetchWallEntries,
  postPayment,
} from '../payments/paymentClient.js';
import { startProductionServer } from '../support/startProductionServer.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { buildCashRequest } from './useTreasury.js';

const MAIL_TIMEOUT_MS = 20_000;
const ADMIN = {
  email: 'treasurer@example.org',
  password: 'correct horse battery',
};
const today = new Date().toISOString().slice(0, 10);

let server, staffApi, mailCatcher;

beforeAll(async () => {
  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url);
  await createStaffUser(database, { ...ADMIN, role: 'admin' });
  await database.destroy();
  mailCatcher = await startMailCatcher();
  const { url, stop } = await startProductionServer({
    DATABASE_URL: testDatabase.url,
    SMTP_URL: mailCatcher.smtpUrl,
    STAFF_TOTP_REQUIRED: 'false',
  });
  server = { api: supertest(url) };
  staffApi = supertest.agent(url);
  await staffApi.post('/staff/auth/login').send(ADMIN).expect(200);
  return async () => {
    await stop();
    await mailCatcher.stop();
    await testDatabase.drop();
  };
});

const waitForMail = subjectText =>
  vi.waitUntil(
    () =>
      mailCatcher.messages.find(({ subject }) => subject.includes(subjectText)),
    MAIL_TIMEOUT_MS,
  );

const fetchEurMethods = async () =>
  (await server.api.get('/config')).body.currencies.EUR.methods;

it('takes a transfer donation to its receipt and the wall, with no provider', async () => {
  expect(await fetchEurMethods()).toEqual([]);
  await staffApi
    .post('/staff/transfer-accounts')
    .send(BANK_ACCOUNT)
    .expect(201);
  expect(await fetchEurMethods()).toEqual(['transfer']);

  const { body: intent } = await postPayment(
    server,
    buildDonationRequest({ method: 'transfer' }),
  ).expect(201);
  const instructions = await waitForMail('YW-');
  expect(await fetchWallEntries(server)).toEqual([]);

  const { body: list } = await staffApi
    .get('/staff/payments')
    .query({ q: instructions.subject });
  const { body: payment } = await staffApi
    .post(`/staff/payments/${list.items[0].id}/receive`)
    .send({ date: today, amountMinor: 10_000 })
    .expect(200);

  expect((await waitForMail(payment.receiptNumber)).attachments).toHaveLength(
    1,
  );
  expect(await fetchWallEntries(server)).toMatchObject([
    { displayName: 'Fatou Ba', amountMinor: 10_000 },
  ]);
  await server.api
    .get(`/payments/${intent.paymentId}/receipt`)
    .set('X-Client-Secret', intent.clientSecret)
    .expect(200);
});

it('takes a cash membership to its receipt and a genuine card, with no provider', async () => {
  const { body: session } = await server.api.post('/auth/register').send({
    email: 'awa@example.org',
    password: ADMIN.password,
    fullName: 'Awa Ndiaye',
  });
  const { body: plans } = await staffApi.get('/staff/plans');

  const { body: payment } = await staffApi
    .post('/staff/payments')
    .send(
      buildCashRequest({
        kind: 'membership',
        planId: plans.items[0].id,
        userId: session.user.id,
        date: today,
        amountMinor: undefined,
      }),
    )
    .expect(201);

  expect((await waitForMail(payment.receiptNumber)).to.text).toBe(
    'awa@example.org',
  );
  const { body: card } = await server.api
    .get('/membership/card')
    .auth(session.token, { type: 'bearer' })
    .expect(200);
  const { body: keys } = await server.api.get('/.well-known/jwks.json');
  const { payload } = await compactVerify(
    card.qrPayload,
    createLocalJWKSet(keys),
  );
  expect(JSON.parse(Buffer.from(payload)).memberNumber).toBe(
    `M-${today.slice(0, 4)}-00001`,
  );
});
