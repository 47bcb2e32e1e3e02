import { z } from 'zod';
import { createFieldError } from './errors.js';

const emailSchema = z
  .email({ pattern: z.regexes.html5Email })
  .max(254)
  .regex(/@.+\..+/);

const uuidSchema = z.guid();

const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  return emailSchema.safeParse(email).success;
}

/** Returns the normalized address, or throws a field error for `field`. */
export function parseEmail(email, field = 'email') {
  const normalizedEmail = normalizeEmail(email);
  if (!isValidEmail(normalizedEmail)) {
    throw createFieldError(
      field,
      'invalid_email',
      `${field} must be an e-mail address`,
    );
  }
  return normalizedEmail;
}

/** Returns the text trimmed and in NFC, or null when nothing is left. */
export function normalizeText(text) {
  return text?.normalize('NFC').trim() || null;
}

/** Returns the normalized text, or throws a field error when it has no visible character. */
export function parseRequiredText(text, field) {
  const normalizedText = normalizeText(text);
  if (!VISIBLE_CHARACTER_PATTERN.test(normalizedText ?? '')) {
    throw createFieldError(field, 'required', `${field} must not be blank`);
  }
  return normalizedText;
}

/** Builds a LIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

export const isUuid = value => uuidSchema.safeParse(value).success;
