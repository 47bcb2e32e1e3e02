import { createPrivateKey, createPublicKey } from 'node:crypto';
import { calculateJwkThumbprint, CompactSign } from 'jose';
import { getToday } from '../lib/dates.js';
import { CARD_ALGORITHM } from '../members/verifyCard.js';

// A truncated thumbprint keeps the QR code coarse enough for cheap cameras.
const KEY_ID_LENGTH = 12;

async function loadSigningKey({ cardSigningKey }) {
  const privateKey = createPrivateKey(cardSigningKey);
  const publicJwk = createPublicKey(privateKey).export({ format: 'jwk' });
  const thumbprint = await calculateJwkThumbprint(publicJwk);
  return { keyId: thumbprint.slice(0, KEY_ID_LENGTH), privateKey, publicJwk };
}

/** Stores the public half of the configured key, so that it outlives a rotation. */
export async function publishSigningKey({ config, database }) {
  const { keyId, publicJwk } = await loadSigningKey(config);
  await database('card_signing_keys')
    .insert({ keyId, publicJwk })
    .onConflict('key_id')
    .ignore();
}

/** Returns the compact JWS, and keeps its key published until `validUntil`. */
export async function signCard(
  { config, database },
  { memberNumber, validUntil },
) {
  const { keyId, privateKey } = await loadSigningKey(config);
  await database('card_signing_keys')
    .where({ keyId })
    .whereRaw('(last_valid_until >= ?) IS NOT TRUE', [validUntil])
    .update({ lastValidUntil: validUntil });
  const payload = JSON.stringify({ memberNumber, validUntil });
  return new CompactSign(new TextEncoder().encode(payload))
    .setProtectedHeader({ alg: CARD_ALGORITHM, kid: keyId })
    .sign(privateKey);
}

/** Lists, as JWKs, the current key and each retired key that signed a card still valid. */
export async function listPublicKeys(context) {
  const currentKey = await loadSigningKey(context.config);
  const keys = await context
    .database('card_signing_keys')
    .where({ keyId: currentKey.keyId })
    .orWhere('last_valid_until', '>=', getToday(context))
    .orderBy('key_id');
  return keys.map(({ keyId, publicJwk }) => ({
    ...publicJwk,
    kid: keyId,
    alg: CARD_ALGORITHM,
    use: 'sig',
  }));
}
