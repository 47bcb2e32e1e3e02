import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// The NewPassword schema of openapi.yaml has the same minLength.
export const MIN_PASSWORD_LENGTH = 10;

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/**
 * Hashes with Argon2id, the library's default algorithm. The password is in NFC,
 * since keyboards encode the same accented letter in different ways.
 */
export function hashPassword(password) {
  return hash(password.normalize('NFC'));
}

/**
 * A missing `passwordHash` costs one hash too, so that the response time does
 * not reveal whether the account exists.
 */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hash(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFC'));
}
