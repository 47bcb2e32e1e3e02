import { incrementYearlyCounter } from '../lib/counters.js';

const COUNTER_NAME = 'member_number';
const SEQUENCE_DIGIT_COUNT = 5;

export const MEMBER_NUMBER_PATTERN = /^M-(\d{4})-(\d{5}|[1-9]\d{5,8})$/;

function formatMemberNumber(year, sequence) {
  return `M-${year}-${String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0')}`;
}

/** Moves each year's counter past `memberNumbers`, which match MEMBER_NUMBER_PATTERN. */
export async function advanceMemberNumberCounters(transaction, memberNumbers) {
  await transaction.raw(
    `INSERT INTO yearly_counters (name, year, last_value)
     SELECT ?, split_part(number, '-', 2)::integer, max(split_part(number, '-', 3)::bigint)
     FROM unnest(?::text[]) AS number GROUP BY 2 ORDER BY 2
     ON CONFLICT (name, year) DO UPDATE
       SET last_value = greatest(yearly_counters.last_value, excluded.last_value)`,
    [COUNTER_NAME, memberNumbers],
  );
}

/** Records `memberNumbers` as issued, and returns those that were still free. */
export async function reserveMemberNumbers(transaction, memberNumbers) {
  await advanceMemberNumberCounters(transaction, memberNumbers);
  const { rows } = await transaction.raw(
    `INSERT INTO member_numbers SELECT unnest(?::text[])
     ON CONFLICT DO NOTHING RETURNING member_number`,
    [memberNumbers],
  );
  return rows.map(row => row.memberNumber);
}

/** Issues the next `count` numbers of `year`. `count` is at least 1. */
export async function issueMemberNumbers(transaction, year, count) {
  const firstSequence = await incrementYearlyCounter(
    transaction,
    COUNTER_NAME,
    year,
  );
  const memberNumbers = Array.from({ length: count }, (_, index) =>
    formatMemberNumber(year, firstSequence + index),
  );
  await reserveMemberNumbers(transaction, memberNumbers);
  return memberNumbers;
}
