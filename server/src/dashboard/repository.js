import { addToDate, getToday } from '../lib/dates.js';
import { EXPIRING_DAY_COUNT } from '../memberships/dates.js';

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
