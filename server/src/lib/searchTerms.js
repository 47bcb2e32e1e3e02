export const MAX_TERM_COUNT = 6;

/** A trigram index finds a shorter term only at the start of a word. */
export const TRIGRAM_LENGTH = 3;

/** Returns a phone number as one term, without the separators and leading zeros that E.164 omits. */
export function buildPhoneTerm(text) {
  return text.replace(/\D/g, '').replace(/^0+(?=\d{6})/, '');
}
