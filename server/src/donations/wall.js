import { fetchPage } from '../lib/pagination.js';
import { prepareStatement } from '../lib/preparedStatements.js';

const WALL_ORDER = { paidAt: 'donations.wall_listed_at', id: 'donations.id' };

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

function selectVisibleEntries(database, projectId) {
  return selectWallEntries(database)
    .whereRaw('NOT hidden_from_wall')
    .where(projectId ? { 'donations.projectId': projectId } : {});
}

export function listWallEntries(database, { projectId, cursor, limit }) {
  return fetchPage(selectVisibleEntries(database, projectId), {
    cursor,
    limit,
    orderBy: WALL_ORDER,
  });
}

/** `count` is written into the SQL, since PostgreSQL plans a bound LIMIT again on every run. */
export function listRecentWallEntries(database, { projectId, count }) {
  return selectVisibleEntries(database, projectId)
    .orderBy(
      Object.values(WALL_ORDER).map(column => ({ column, order: 'desc' })),
    )
    .limit(count, { skipBinding: true })
    .modify(
      prepareStatement,
      `listRecentWallEntries:${count}:${projectId ? 'project' : 'all'}`,
    );
}
