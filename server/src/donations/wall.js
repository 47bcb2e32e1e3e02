import { fetchPage } from '../lib/pagination.js';

/** Selects wall entries, hidden ones included. Every selected column is public. */
export function selectWallEntries(database) {
  return database('donations')
    .join('payments', 'payments.id', 'donations.paymentId')
    .joinRaw(
      'LEFT JOIN projects ON projects.id = donations.project_id AND projects.published',
    )
    .select(
      'donations.id',
      'donations.displayName',
      'payments.amountMinor',
      'payments.currency',
      'donations.projectId',
      'projects.title as projectTitle',
      'donations.publicMessage',
      'donations.wallListedAt as paidAt',
    )
    .whereRaw('wall_listed_at IS NOT NULL');
}

export function listWallEntries(database, { projectId, cursor, limit }) {
  const query = selectWallEntries(database).whereRaw('NOT hidden_from_wall');
  if (projectId) {
    query.where('donations.projectId', projectId);
  }
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { paidAt: 'donations.wall_listed_at', id: 'donations.id' },
  });
}
