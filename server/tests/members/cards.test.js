import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { rescheduleMembership } from '../../src/memberships/periods.js';
import { alterCard, createMemberWithCard } from '../fixtures/members.js';
import { createStaffUser } from '../fixtures/users.js';
import { useMemberApi } from './useMemberApi.js';

const { server, request } = useMemberApi();

async function checkCard(qrPayload) {
  const editor = await createStaffUser(server, { role: 'editor' });
  const response = await server.api
    .post('/staff/card-checks')
    .set(editor.headers)
    .send({ qrPayload })
    .expect(200);
  return response.body;
}

async function setEndDate(userId, endDate) {
  const periods = server.database('membership_periods').where({ userId });
  await (endDate ? periods.update({ endDate }) : periods.delete());
  await rescheduleMembership(server.database, userId);
}

test('an editor sees the name on a card valid until today', async () => {
  const { qrPayload, memberNumber } = await createMemberWithCard(server, {
    daysRemaining: 0,
  });
  expect(await checkCard(qrPayload)).toMatchObject({
    status: 'valid',
    memberNumber,
    validUntil: '2027-01-10',
    fullName: 'Awa Ndoye',
  });
});

test('an altered card is not genuine and names nobody', async () => {
  const { qrPayload } = await createMemberWithCard(server);
  expect(await checkCard(alterCard(server, qrPayload, '2099-01-01'))).toEqual({
    status: 'not_genuine',
  });
});

test('a member number alone is not genuine', async () => {
  const { memberNumber } = await createMemberWithCard(server);
  expect(await checkCard(memberNumber)).toEqual({ status: 'not_genuine' });
});

test.each([
  ['ended yesterday', '2027-01-09', '2027-01-09', 'expired'],
  ['was renewed since', '2027-01-09', '2028-01-09', 'valid'],
  ['was refunded', '2027-06-01', null, 'refunded'],
  [
    'had its renewal refunded and has ended',
    '2027-12-01',
    '2026-12-01',
    'refunded',
  ],
  [
    'had its renewal refunded and still runs',
    '2028-01-20',
    '2027-01-20',
    'valid',
  ],
])(
  'the card of a membership that %s',
  async (_, printedValidUntil, validUntil, status) => {
    const { id, qrPayload } = await createMemberWithCard(server, {
      endDate: printedValidUntil,
    });
    await server
      .database('membership_periods')
      .update({ startDate: '2025-12-01' });
    await setEndDate(id, validUntil);
    expect(await checkCard(qrPayload)).toMatchObject({
      status,
      validUntil,
      printedValidUntil,
    });
  },
);

test('the card of an erased member is caught', async () => {
  const { id, qrPayload, memberNumber } = await createMemberWithCard(server);
  await request('delete', `members/${id}`);
  expect(await checkCard(qrPayload)).toEqual({
    status: 'deleted',
    memberNumber,
  });
});

test('a visitor cannot check a card online', async () => {
  const { qrPayload } = await createMemberWithCard(server);
  await server.api.post('/staff/card-checks').send({ qrPayload }).expect(401);
});

test("a printable card's code scans as valid", async () => {
  const { id } = await createMemberWithCard(server);
  const { body } = await request('get', `members/${id}/card`).expect(200);
  const svg = await (await fetch(body.qrCodeUrl)).arrayBuffer();
  const pixels = await sharp(svg).resize(400).ensureAlpha().raw().toBuffer();
  const qrPayload = jsQR(new Uint8ClampedArray(pixels), 400, 400).data;
  expect((await checkCard(qrPayload)).status).toBe('valid');
});
