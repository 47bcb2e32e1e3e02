import { updateUser } from '../accounts/repository.js';
import { schedulePeriods } from './dates.js';

/**
 * Recalculates a user's periods, and the current dates on the users row, after
 * a period was added or removed. The caller holds `lockUser`.
 */
export async function rescheduleMembership(transaction, userId) {
  const storedPeriods = await transaction('membership_periods')
    .where({ userId })
    .orderBy(['created_at', 'id']);
  const schedule = schedulePeriods(storedPeriods);
  for (const { id, startDate, endDate } of schedule.periods) {
    await transaction('membership_periods')
      .where({ id })
      .update({ startDate, endDate });
  }
  await updateUser(transaction, userId, {
    membershipStartDate: schedule.startDate,
    membershipEndDate: schedule.endDate,
  });
}

export function findLatestPeriod(database, userId) {
  return database('membership_periods')
    .where({ userId })
    .orderBy('end_date', 'desc')
    .first();
}
