import { addToDate, getToday } from '../lib/dates.js';
import { EXPIRING_DAY_COUNT } from '../memberships/dates.js';

const MONTH_COUNT = 12;

export async function countOpenTasks(database) {
  const { rows } = await database.raw(`
    SELECT (SELECT count(*) FROM conversations WHERE unanswered) AS unanswered_count,
      (SELECT count(*) FROM donations
        WHERE flag_count > 0 AND wall_listed_at IS NOT NULL) AS flagged_count`);
  return rows[0];
}

export async function listMissingSetupSteps(database) {
  const { rows } = await database.raw(`
    SELECT num_nulls(legal_name, address, contact_email) = 0 AS foundation_details,
      EXISTS (SELECT FROM pages WHERE published AND slug = 'privacy') AS privacy_page,
      EXISTS (SELECT FROM projects WHERE published) AS first_project
    FROM foundation_settings`);
  return Object.keys(rows[0]).filter(step => !rows[0][step]);
}

export async function countUsersByMembershipStatus(context) {
  const today = getToday(context);
  const { rows } = await context.database.raw(
    `SELECT count(*) FILTER (WHERE membership_end_date > :lastExpiringDate) AS active,
      count(*) FILTER (WHERE membership_end_date BETWEEN :today AND :lastExpiringDate) AS expiring,
      count(*) FILTER (WHERE membership_end_date < :today) AS expired,
      count(*) FILTER (WHERE membership_end_date IS NULL) AS none
    FROM users`,
    { today, lastExpiringDate: addToDate(today, { days: EXPIRING_DAY_COUNT }) },
  );
  return rows[0];
}

/** Sums donations per month of the foundation's time zone, oldest first, net of refunds. */
export async function sumDonationsByMonth(context) {
  const lastMonth = `${getToday(context).slice(0, 7)}-01`;
  const { rows } = await context.database.raw(
    `SELECT CAST(month_start AS date) AS start_date, sums.*
    FROM generate_series(CAST(:firstMonth AS timestamp), :lastMonth, '1 month') AS month_start,
    LATERAL (
      SELECT CAST(coalesce(sum(amount_minor) FILTER (WHERE currency = 'EUR'), 0) AS bigint) AS eur_minor,
        CAST(coalesce(sum(amount_minor) FILTER (WHERE currency = 'XOF'), 0) AS bigint) AS xof_minor,
        CAST(coalesce(sum(donation_count), 0) AS bigint) AS donation_count
      FROM donation_interval_totals
      WHERE started_at >= month_start AT TIME ZONE :timeZone
        AND started_at < (month_start + interval '1 month') AT TIME ZONE :timeZone
    ) sums
    ORDER BY month_start`,
    {
      firstMonth: addToDate(lastMonth, { months: 1 - MONTH_COUNT }),
      lastMonth,
      timeZone: context.config.timeZone,
    },
  );
  return rows;
}
