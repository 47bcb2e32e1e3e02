import { isDeepStrictEqual } from 'node:util';
import { fetchPage } from '../lib/pagination.js';

/**
 * Records a staff write or export, in the transaction that performs it.
 * `changedFields` holds field names and never their values.
 */
export async function recordAuditEvent(
  transaction,
  staffUser,
  { action, resourceType, resourceId, changedFields = [] },
) {
  await transaction('audit_events').insert({
    staffUserId: staffUser.id,
    action,
    resourceType,
    resourceId,
    changedFields,
  });
}

/** Returns the names in `fields` whose value is present and differs from `row`'s. */
export function listChangedFields(row, fields) {
  return Object.keys(fields).filter(
    name =>
      fields[name] !== undefined && !isDeepStrictEqual(fields[name], row[name]),
  );
}

// Titles are read at display time, and only from tables without users' data.
const RESOURCE_TITLE_SQL = `CASE resource_type
  WHEN 'project' THEN (SELECT title FROM projects WHERE id = resource_id::uuid)
  WHEN 'projectUpdate' THEN (SELECT title FROM project_updates WHERE id = resource_id::uuid)
  WHEN 'newsItem' THEN (SELECT title FROM news_items WHERE id = resource_id::uuid)
  WHEN 'report' THEN (SELECT title FROM reports WHERE id = resource_id::uuid)
  WHEN 'page' THEN (SELECT title FROM pages WHERE id = resource_id::uuid)
  WHEN 'staffUser' THEN (SELECT email FROM staff_users WHERE id = resource_id::uuid)
END AS resource_title`;

export function listAuditEvents(database, { staffUserId, cursor, limit }) {
  const query = database('audit_events')
    .join('staff_users', 'staff_users.id', 'audit_events.staff_user_id')
    .where(staffUserId ? { staffUserId } : {})
    .select(
      'audit_events.*',
      database.raw(RESOURCE_TITLE_SQL),
      database.raw('coalesce(full_name, email) AS staff_user_name'),
    );
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { createdAt: 'audit_events.created_at', id: 'audit_events.id' },
  });
}
