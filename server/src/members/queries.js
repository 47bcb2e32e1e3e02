import {
  buildPhoneTerm,
  MAX_TERM_COUNT,
  TRIGRAM_LENGTH,
} from '../lib/searchTerms.js';
import { buildContainsPattern } from '../lib/text.js';
import { buildStatusConditions } from '../memberships/statusConditions.js';

const PHONE_PATTERN = /^\+?[\d\s().]{6,}$/;

export const MEMBER_ORDER = { sortName: 'sort_name', id: 'id' };

function splitSearchTerms(searchText) {
  const text = searchText.normalize('NFC').trim();
  if (PHONE_PATTERN.test(text)) {
    return [buildPhoneTerm(text)];
  }
  return text
    .split(/\s+/)
    .filter(term => /[\p{L}\p{N}]/u.test(term))
    .slice(0, MAX_TERM_COUNT);
}

function filterByShortTerm(query, term) {
  query.whereRaw(
    `(sort_name LIKE fold_member_text(:prefix) OR sort_name LIKE '% ' || fold_member_text(:prefix)
      OR legacy_member_number = upper(:term))`,
    { prefix: buildContainsPattern(term).slice(1), term },
  );
}

function filterByTerm(query, term) {
  if (term.length < TRIGRAM_LENGTH) {
    return filterByShortTerm(query, term);
  }
  query.whereRaw(
    `(sort_name LIKE fold_member_text(:pattern) OR email LIKE lower(:pattern) OR phone LIKE :pattern
      OR member_number LIKE upper(:pattern) OR legacy_member_number ILIKE :pattern)`,
    { pattern: buildContainsPattern(term) },
  );
}

/** Selects users rows that have `status` and every word of `q`. */
export function selectMembers(database, { q = '', status, today }) {
  const query = database('users').select('users.*');
  if (status) {
    query.where(buildStatusConditions(database, today)[status]);
  }
  splitSearchTerms(q).forEach(term => filterByTerm(query, term));
  return query;
}
