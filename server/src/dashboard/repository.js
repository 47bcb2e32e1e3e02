import { getToday } from '../lib/dates.js';
import { buildStatusConditions } from '../memberships/statusConditions.js';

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

export function countUsersByMembershipStatus(context) {
  const { database } = context;
  const conditionByStatus = buildStatusConditions(database, getToday(context));
  return database('users').first(
    Object.entries(conditionByStatus).map(([status, condition]) =>
      database.raw('count(*) FILTER (WHERE ?) AS ??', [condition, status]),
    ),
  );
}
