import { z } from 'zod';
import { findTransferReference } from '../transfers/references.js';

const MAX_TERM_COUNT = 6;
const TRIGRAM_LENGTH = 3;
const NUMBER_PATTERN = /^\+?[\d\s().-]{6,}$/;

const countLettersAndDigits = term => term.match(/[\p{L}\p{N}]/gu)?.length ?? 0;

/** A phone number is one term, without the spaces and leading zeros that E.164 omits. */
function splitTerms(text) {
  return NUMBER_PATTERN.test(text)
    ? [text.replace(/\D/g, '').replace(/^0+(?=\d{6})/, '')]
    : text.split(/\s+/).slice(0, MAX_TERM_COUNT);
}

/** A term too short for the trigram index matches only the start of a word. */
function filterByTerm(query, term) {
  const prefix = countLettersAndDigits(term) < TRIGRAM_LENGTH ? '% ' : '%';
  query.whereRaw("search_text LIKE ? || fold_payment_text(?) || '%'", [
    prefix,
    term,
  ]);
}

/**
 * Keeps the payments that match every word of `searchText`. A payment id, or a
 * transfer reference anywhere in a pasted statement line, matches exactly.
 */
export function filterBySearchText(query, searchText = '') {
  const text = searchText
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const transferReference = findTransferReference(text);
  if (transferReference) {
    query.where({ transferReference });
  } else if (z.guid().safeParse(text).success) {
    query.where('payments.id', text);
  } else {
    splitTerms(text)
      .filter(countLettersAndDigits)
      .forEach(term => filterByTerm(query, term));
  }
}
