import { compactVerify, importJWK } from 'jose';

const ALGORITHM = 'ES256';

/**
 * Returns the `{ memberNumber, validUntil }` that one of the public JWKs in
 * `keys` signed, or null for any other text. The card check page imports this
 * module too, so it uses no Node API.
 */
export async function verifyCard(qrPayload, keys) {
  const importKey = ({ kid }) =>
    importJWK(
      keys.find(key => key.kid === kid),
      ALGORITHM,
    );
  try {
    const { payload } = await compactVerify(qrPayload, importKey, {
      algorithms: [ALGORITHM],
    });
    return JSON.parse(new TextDecoder().decode(payload));
  } catch {
    return null;
  }
}

export const getCardStatus = (validUntil, today) =>
  validUntil >= today ? 'valid' : 'expired';
