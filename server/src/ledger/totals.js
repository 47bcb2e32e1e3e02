import { shrinkRange } from './dates.js';

const selectSums = (tableName, condition) => `
  SELECT project_id, kind, method, currency,
    CAST(sum(received_minor) AS bigint) AS received_minor,
    CAST(sum(refunded_minor) AS bigint) AS refunded_minor,
    CAST(sum(payment_count) AS bigint) AS payment_count
  FROM ${tableName} WHERE ${condition} GROUP BY 1, 2, 3, 4`;

const isWithin = (column, start, end) =>
  `(${column} >= :${start} AND ${column} < :${end})`;

// Whole months and days come from ledger_totals, so that only the hours at each
// end of the range are read entry by entry.
const PARTIAL_SUMS = [
  selectSums(
    'ledger_totals',
    `unit = 'month' AND ${isWithin('started_at', 'monthsStart', 'monthsEnd')}`,
  ),
  selectSums(
    'ledger_totals',
    `unit = 'day' AND ${isWithin('started_at', 'daysStart', 'monthsStart')}`,
  ),
  selectSums(
    'ledger_totals',
    `unit = 'day' AND ${isWithin('started_at', 'monthsEnd', 'daysEnd')}`,
  ),
  selectSums('ledger_entries', isWithin('occurred_at', 'start', 'daysStart')),
  selectSums('ledger_entries', isWithin('occurred_at', 'daysEnd', 'end')),
];

const TOTALS_QUERY = `
  SELECT sums.*, projects.title AS project_title
  FROM (${PARTIAL_SUMS.join(' UNION ALL ')}) sums
  LEFT JOIN projects ON projects.id = project_id`;

const NET_DONATIONS_QUERY = `
  SELECT
    CAST(coalesce(sum(received_minor - refunded_minor) FILTER (WHERE currency = 'EUR'), 0) AS bigint) AS eur_minor,
    CAST(coalesce(sum(received_minor - refunded_minor) FILTER (WHERE currency = 'XOF'), 0) AS bigint) AS xof_minor,
    CAST(coalesce(sum(payment_count), 0) AS bigint) AS donation_count
  FROM (${PARTIAL_SUMS.join(' UNION ALL ')}) sums
  WHERE kind = 'donation'`;

function buildRangeBindings(range) {
  const days = shrinkRange(range, 'day');
  const months = shrinkRange(days, 'month');
  return {
    ...range,
    daysStart: days.start,
    daysEnd: days.end,
    monthsStart: months.start,
    monthsEnd: months.end,
  };
}

function groupTotals(rows, fields) {
  const totalByKey = new Map();
  for (const row of rows) {
    const group = Object.fromEntries(
      [...fields, 'currency'].map(field => [field, row[field]]),
    );
    const key = JSON.stringify(group);
    const total = totalByKey.get(key) ?? {
      ...group,
      receivedMinor: 0,
      refundedMinor: 0,
      netMinor: 0,
      paymentCount: 0,
    };
    total.receivedMinor += row.receivedMinor;
    total.refundedMinor += row.refundedMinor;
    total.netMinor += row.receivedMinor - row.refundedMinor;
    total.paymentCount += row.paymentCount;
    totalByKey.set(key, total);
  }
  return [...totalByKey.values()].sort(
    (first, second) =>
      first.currency.localeCompare(second.currency) ||
      second.netMinor - first.netMinor,
  );
}

/** Sums the money that moved in `range`. Currencies are never mixed, and a refund counts on its own date. */
export async function sumLedger(database, range) {
  const { rows } = await database.raw(TOTALS_QUERY, buildRangeBindings(range));
  const donationRows = rows.filter(row => row.kind === 'donation');
  return {
    byCurrency: groupTotals(rows, []),
    byKind: groupTotals(rows, ['kind']),
    byMethod: groupTotals(rows, ['method']),
    byProject: groupTotals(donationRows, ['projectId', 'projectTitle']),
  };
}

/** Returns `{ eurMinor, xofMinor, donationCount }` for the donations in `range`, net of its refunds. */
export async function sumNetDonations(database, range) {
  const { rows } = await database.raw(
    NET_DONATIONS_QUERY,
    buildRangeBindings(range),
  );
  return rows[0];
}
