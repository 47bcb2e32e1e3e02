import { compactVerify, createLocalJWKSet } from 'jose';
import supertest from 'supertest';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createMember } from '../fixtures/memberships.js';
import { createTestServer } from '../support/createTestServer.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

let member;
let card;

const getCard = async api =>
  (await api.get('/membership/card').set(member.headers).expect(200)).body;

const getKeySet = async api =>
  (await api.get('/.well-known/jwks.json').expect(200)).body;

async function verifyCard(qrPayload, keySet) {
  const { payload, protectedHeader } = await compactVerify(
    qrPayload,
    createLocalJWKSet(keySet),
  );
  return { claims: JSON.parse(Buffer.from(payload)), protectedHeader };
}

/** Starts an instance with another signing key on the same database. */
async function startRotatedServer(instant) {
  const rotatedServer = await createTestServer({
    settings: { DATABASE_URL: server.config.databaseUrl },
  });
  onTestFinished(rotatedServer.stop);
  rotatedServer.clock.set(instant);
  return supertest(rotatedServer.url);
}

beforeEach(async () => {
  server.clock.set('2027-03-01T10:00:00Z');
  member = await createMember(server, { endDate: '2027-07-10' });
  card = await getCard(server.api);
});

test('the card holds the member’s name, number, dates and status', () => {
  expect(card).toMatchObject({
    userId: member.id,
    fullName: member.fullName,
    memberNumber: 'M-2026-00001',
    validFrom: '2026-07-10',
    validUntil: '2027-07-10',
    status: 'active',
  });
});

test('the public key alone verifies a payload of only the number and date', async () => {
  const keySet = await getKeySet(server.api);

  expect(await verifyCard(card.qrPayload, keySet)).toEqual({
    claims: { memberNumber: 'M-2026-00001', validUntil: '2027-07-10' },
    protectedHeader: { alg: 'ES256', kid: keySet.keys[0].kid },
  });
  expect(keySet.keys[0]).not.toHaveProperty('d');
});

test('a card with an altered date fails verification', async () => {
  const [header, , signature] = card.qrPayload.split('.');
  const claims = { memberNumber: card.memberNumber, validUntil: '2099-01-01' };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');

  await expect(
    verifyCard(
      `${header}.${payload}.${signature}`,
      await getKeySet(server.api),
    ),
  ).rejects.toThrow('signature verification failed');
});

test('after a rotation, cards of both keys verify until their last day', async () => {
  const rotatedApi = await startRotatedServer('2027-07-10T23:59:00Z');

  const keySet = await getKeySet(rotatedApi);
  const oldCard = await verifyCard(card.qrPayload, keySet);
  const newCard = await verifyCard(
    (await getCard(rotatedApi)).qrPayload,
    keySet,
  );

  expect(newCard.claims).toEqual(oldCard.claims);
  expect(newCard.protectedHeader.kid).not.toBe(oldCard.protectedHeader.kid);
});

test('a shorter card does not shorten the publication of its key', async () => {
  member = await createMember(server, { endDate: '2027-04-01' });
  await getCard(server.api);

  const rotatedApi = await startRotatedServer('2027-07-10T10:00:00Z');

  expect((await getKeySet(rotatedApi)).keys).toHaveLength(2);
});

test('a retired key is withdrawn once its cards have expired', async () => {
  const rotatedApi = await startRotatedServer('2027-07-11T00:00:00Z');

  await expect(
    verifyCard(card.qrPayload, await getKeySet(rotatedApi)),
  ).rejects.toThrow('no applicable key');
});
