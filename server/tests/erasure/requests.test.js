import { expect, test } from 'vitest';
import {
  enqueueImageDeletion,
  listPhotoImages,
} from '../../src/erasure/images.js';
import { eraseUser } from '../../src/erasure/service.js';
import {
  deleteAccount,
  eraseByMailedCode,
  expectFieldErrors,
  getProfile,
  postLogin,
} from '../accounts/support.js';
import {
  applySettlement,
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createUserWithPhoto } from '../fixtures/personalData.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { listMediaFiles } from './inspection.js';

const server = useTestServer();

const listWallNames = async () =>
  (await server.api.get('/donations/wall')).body.items.map(
    item => item.displayName,
  );

test('deleting the account ends its session and credentials, and anonymizes the wall', async () => {
  const user = await createUser(server);
  await createDonation(server, { userId: user.id });

  await deleteAccount(server, user).expect(204);

  await getProfile(server, user).expect(401);
  await postLogin(server, user).expect(422);
  expect(await listWallNames()).toEqual([null]);
});

test('a wrong password deletes nothing and keeps the session', async () => {
  const user = await createUser(server);

  const response = await deleteAccount(server, { ...user, password: 'wrong' });

  expectFieldErrors(response, { password: 'wrong_password' });
  await getProfile(server, user).expect(200);
});

test('the address of a deleted account can register again', async () => {
  const { email, password, fullName, headers } = await createUser(server);
  await deleteAccount(server, { headers, password });

  await server.api
    .post('/auth/register')
    .send({ email, password, fullName })
    .expect(201);
});

test('deleting an account leaves the guest donations of its unverified address', async () => {
  const payerEmail = 'guest@example.org';
  await createDonation(server, { payerEmail, payerName: 'Moussa Sow' });
  const user = await createUser(server, { email: payerEmail });

  await deleteAccount(server, user).expect(204);

  expect(await listWallNames()).toEqual(['Moussa Sow']);
});

test('a guest donor erases their donations and nobody else’s', async () => {
  const payerEmail = 'guest@example.org';
  await createDonation(server, { payerEmail, paidAt: '2027-01-02T10:00:00Z' });
  await createDonation(server, {
    payerName: 'Moussa Sow',
    paidAt: '2027-01-01T10:00:00Z',
  });

  await eraseByMailedCode(server, payerEmail);

  expect(await listWallNames()).toEqual([null, 'Moussa Sow']);
});

test('an unknown address gets the same answers as a known one', async () => {
  const response = await eraseByMailedCode(server, 'unknown@example.org');

  expect(response.status).toBe(204);
});

test('erasing a member with no address leaves the others', async () => {
  const member = await createUser(server, { email: null });
  const otherMember = await createUser(server, { email: null });
  await createDonation(server, { payerName: 'Moussa Sow', payerEmail: null });

  await eraseUser(server.context, member.id);

  expect(await server.database('users').pluck('id')).toEqual([otherMember.id]);
  expect(await listWallNames()).toEqual(['Moussa Sow']);
});

test('a failing onErase rolls the erasure back and keeps the photo', async () => {
  const user = await createUserWithPhoto(server);
  const onErase = () => Promise.reject(new Error('onErase failed'));

  await expect(eraseUser(server.context, user.id, { onErase })).rejects.toThrow(
    'onErase failed',
  );

  await getProfile(server, user).expect(200);
  expect(await listMediaFiles(server.config)).not.toEqual([]);
});

test('the queued job deletes the files that a stopped process left', async () => {
  const user = await createUserWithPhoto(server);
  await enqueueImageDeletion(server.database, listPhotoImages(user));

  await server.runJobs();

  expect(await listMediaFiles(server.config)).toEqual([]);
});

test('erasure and settlement in parallel both complete', async () => {
  for (let index = 0; index < 10; index += 1) {
    const { id: userId } = await createUser(server);
    const payment = await createMembershipPayment(server, {
      userId,
      status: 'pending',
    });

    await Promise.all([
      applySettlement(server, { paymentId: payment.id, status: 'succeeded' }),
      eraseUser(server.context, userId),
    ]);
  }

  const payments = await server
    .database('payments')
    .distinct('status', 'user_id', 'payer_name');
  expect(payments).toEqual([
    { status: 'succeeded', userId: null, payerName: null },
  ]);
});
