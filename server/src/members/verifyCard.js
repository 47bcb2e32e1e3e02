import { compactVerify, decodeProtectedHeader, importJWK } from 'jose';

export const CARD_ALGORITHM = 'ES256';

/**
 * Returns the `{ memberNumber, validUntil }` that one of the public JWKs in
 * `keys` signed, or null for any other text. The card check page imports this
 * module too, so it uses no Node API.
 */
export async function verifyCard(qrPayload, keys) {
  const importKey = ({ kid }) =>
    importJWK(
      keys.find(key => key.kid === kid),
      CARD_ALGORITHM,
    );
  try {
    const { payload } = await compactVerify(qrPayload, importKey, {
      algorithms: [CARD_ALGORITHM],
    });
    return JSON.parse(new TextDecoder().decode(payload));
  } catch {
    return null;
  }
}

/** Says whether `qrPayload` has a card's header, with the id of a key that `keys` lacks. */
export function isSignedByUnknownKey(qrPayload, keys) {
  try {
    const { alg, kid } = decodeProtectedHeader(qrPayload);
    return (
      alg === CARD_ALGORITHM &&
      Boolean(kid) &&
      !keys.some(key => key.kid === kid)
    );
  } catch {
    return false;
  }
}

export const getCardStatus = (validUntil, today) =>
  validUntil >= today ? 'valid' : 'expired';
