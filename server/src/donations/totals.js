import { addToDate, getStartOfDay, getToday } from '../lib/dates.js';
import { combineTotals, CURRENCIES } from '../lib/money.js';
import { prepareStatement } from '../lib/preparedStatements.js';

/** Adds signed changes to the running totals of a project, or of the general fund. */
export async function addToDonationTotals(
  transaction,
  { projectId, currency, amountMinor, donationCount },
) {
  await transaction('donation_totals')
    .insert({
      projectId,
      eurMinor: currency === 'EUR' ? amountMinor : 0,
      xofMinor: currency === 'XOF' ? amountMinor : 0,
      donationCount,
    })
    .onConflict('projectId')
    .merge({
      eurMinor: transaction.raw(
        'donation_totals.eur_minor + excluded.eur_minor',
      ),
      xofMinor: transaction.raw(
        'donation_totals.xof_minor + excluded.xof_minor',
      ),
      donationCount: transaction.raw(
        'donation_totals.donation_count + excluded.donation_count',
      ),
    });
}

export async function getFoundationTotals(database) {
  const { rows } = await database.raw(`
    SELECT coalesce(sum(eur_minor), 0)::bigint AS eur_minor,
      coalesce(sum(xof_minor), 0)::bigint AS xof_minor,
      coalesce(sum(donation_count), 0)::bigint AS donation_count,
      (SELECT count(*) FROM projects WHERE published) AS project_count
    FROM donation_totals`);
  const [totals] = rows;
  return {
    raisedMinor: Object.fromEntries(
      CURRENCIES.map(currency => [currency, combineTotals(totals, currency)]),
    ),
    donationCount: totals.donationCount,
    projectCount: totals.projectCount,
  };
}

/**
 * Returns what a user donated in the current calendar year, net of refunds, as
 * `[{ currency, amountMinor }]`. A currency with no donation is left out.
 */
export function sumUserDonationsThisYear(context, userId) {
  const { database, config } = context;
  const firstDate = `${getToday(context).slice(0, 4)}-01-01`;
  const nextFirstDate = addToDate(firstDate, { years: 1 });
  return database('payments')
    .select(
      'currency',
      database.raw(
        'sum(amount_minor - refunded_minor)::bigint AS amount_minor',
      ),
    )
    .where({ userId, kind: 'donation', status: 'succeeded' })
    .where('paidAt', '>=', getStartOfDay(firstDate, config.timeZone))
    .where('paidAt', '<', getStartOfDay(nextFirstDate, config.timeZone))
    .groupBy('currency')
    .orderBy('currency')
    .modify(prepareStatement, 'sumUserDonationsThisYear');
}
