import { requireRecord } from '../lib/errors.js';
import { fetchPage } from '../lib/pagination.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';
import { selectWallEntries } from './wall.js';

const CONDITION_BY_VIEW = {
  all: 'true',
  flagged: 'flag_count > 0',
  hidden: 'hidden_from_wall',
};

const selectEntriesForReview = database =>
  selectWallEntries(database).select('hiddenFromWall', 'flagCount');

function getReviewAction(entry, hiddenFromWall) {
  if (hiddenFromWall === entry.hiddenFromWall) {
    return 'dismissFlags';
  }
  return hiddenFromWall ? 'hide' : 'restore';
}

/** An absent `hiddenFromWall` only dismisses the flags, so it cannot undo a colleague's decision. */
async function reviewWallEntry(transaction, staffUser, review) {
  const { id } = review;
  const entry = requireRecord(
    await selectEntriesForReview(transaction)
      .where('donations.id', id)
      .forNoKeyUpdate('donations')
      .first(),
    'Wall entry',
  );
  const hiddenFromWall = review.hiddenFromWall ?? entry.hiddenFromWall;
  const changes = { hiddenFromWall, flagCount: 0 };
  if (listChangedFields(entry, changes).length > 0) {
    await transaction('donations').where({ id }).update(changes);
    await recordAuditEvent(transaction, staffUser, {
      action: getReviewAction(entry, hiddenFromWall),
      resourceType: 'wallEntry',
      resourceId: id,
    });
  }
  return { ...entry, ...changes };
}

export function registerStaffDonationRoutes(router, { database }) {
  router.get('/staff/donations', async (request, response) => {
    const { view = 'all', cursor, limit } = request.query;
    const query = selectEntriesForReview(database).whereRaw(
      CONDITION_BY_VIEW[view],
    );
    const orderBy = {
      flagCount: 'donations.flag_count',
      paidAt: 'donations.wall_listed_at',
      id: 'donations.id',
    };
    response.json(await fetchPage(query, { cursor, limit, orderBy }));
  });

  router.patch(
    '/staff/donations/:id',
    async ({ staffUser, params, body }, response) => {
      const review = { id: params.id, hiddenFromWall: body.hiddenFromWall };
      response.json(
        await database.transaction(transaction =>
          reviewWallEntry(transaction, staffUser, review),
        ),
      );
    },
  );
}
