import { addToDate } from '../lib/dates.js';
import { buildContainsPattern } from '../lib/text.js';
import { EXPIRING_DAY_COUNT } from '../memberships/dates.js';

const MAX_TERM_COUNT = 6;
const TRIGRAM_LENGTH = 3;
const PHONE_PATTERN = /^\+?[\d\s().]{6,}$/;

export const MEMBER_ORDER = { sortName: 'sort_name', id: 'id' };

/** The SQL counterpart of `getMembershipStatus`. */
function filterByStatus(query, status, today) {
  const lastExpiringDate = addToDate(today, { days: EXPIRING_DAY_COUNT });
  const conditionByStatus = {
    none: ['membership_end_date IS NULL'],
    expired: ['membership_end_date < ?', [today]],
    expiring: [
      'membership_end_date BETWEEN ? AND ?',
      [today, lastExpiringDate],
    ],
    active: ['membership_end_date > ?', [lastExpiringDate]],
  };
  query.whereRaw(...conditionByStatus[status]);
}

/** A phone number is one term, without the spaces and leading zeros that E.164 omits. */
function splitSearchTerms(searchText) {
  const text = searchText.normalize('NFC').trim();
  if (PHONE_PATTERN.test(text)) {
    return [text.replace(/\D/g, '').replace(/^0+(?=\d{6})/, '')];
  }
  return text
    .split(/\s+/)
    .filter(term => /[\p{L}\p{N}]/u.test(term))
    .slice(0, MAX_TERM_COUNT);
}

/** The trigram index finds a shorter term only at the start of a word. */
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
    filterByStatus(query, status, today);
  }
  splitSearchTerms(q).forEach(term => filterByTerm(query, term));
  return query;
}
