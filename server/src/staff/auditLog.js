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

export function listAuditEvents(database, { staffUserId, cursor, limit }) {
  const query = database('audit_events')
    .join('staff_users', 'staff_users.id', 'audit_events.staff_user_id')
    .where(staffUserId ? { staffUserId } : {})
    .select(
      'audit_events.*',
      database.raw('coalesce(full_name, email) AS staff_user_name'),
    );
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { createdAt: 'audit_events.created_at', id: 'audit_events.id' },
  });
}
