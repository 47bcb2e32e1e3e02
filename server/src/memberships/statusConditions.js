import { addToDate } from '../lib/dates.js';
import { EXPIRING_DAY_COUNT } from './dates.js';

/** The SQL counterpart of `getMembershipStatus`: maps each status to a condition on users. */
export function buildStatusConditions(database, today) {
  const lastExpiringDate = addToDate(today, { days: EXPIRING_DAY_COUNT });
  const buildCondition = sql => database.raw(sql, { today, lastExpiringDate });
  return {
    active: buildCondition('membership_end_date > :lastExpiringDate'),
    expiring: buildCondition(
      'membership_end_date BETWEEN :today AND :lastExpiringDate',
    ),
    expired: buildCondition('membership_end_date < :today'),
    none: buildCondition('membership_end_date IS NULL'),
  };
}
