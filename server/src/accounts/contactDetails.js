import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import { createFieldError } from '../lib/errors.js';
import { normalizeText } from '../lib/text.js';

// Phones wrap a copied number in invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

/** Returns the ISO 3166-1 alpha-2 code, null for blank text, or throws a field error. */
export function parseCountry(text) {
  const country = normalizeText(text)?.toUpperCase() ?? null;
  if (country && !isSupportedCountry(country)) {
    throw createFieldError(
      'country',
      'invalid',
      'country must be an ISO 3166-1 alpha-2 code',
    );
  }
  return country;
}

/**
 * Returns the number in E.164, null for blank text, or throws a field error.
 * A local number is read as one of `country`. Only the length is checked, since
 * operators open new ranges faster than the library learns them.
 */
export function parsePhone(text, country) {
  const normalizedText = normalizeText(
    text?.replace(FORMAT_CHARACTER_PATTERN, ''),
  );
  if (!normalizedText) {
    return null;
  }
  const phoneNumber = parsePhoneNumberFromString(
    normalizedText.replace(/\s/g, ' ').replace(/^00/, '+'),
    { defaultCountry: country ?? undefined },
  );
  if (!phoneNumber?.isPossible()) {
    throw createFieldError(
      'phone',
      'invalid_phone',
      'phone must be an international number, or a local number of country',
    );
  }
  return phoneNumber.number;
}
