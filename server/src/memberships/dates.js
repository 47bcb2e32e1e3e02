import { addToDate, countDaysBetween } from '../lib/dates.js';

export const EXPIRING_DAY_COUNT = 30;

export function getMembershipStatus(endDate, today) {
  if (!endDate) {
    return 'none';
  }
  const daysRemaining = countDaysBetween(today, endDate);
  if (daysRemaining < 0) {
    return 'expired';
  }
  return daysRemaining <= EXPIRING_DAY_COUNT ? 'expiring' : 'active';
}

/** A payment extends a running membership from its end, and restarts any other on `paidDate`. */
export function calculatePaidPeriod(
  currentEndDate,
  { paidDate, durationMonths },
) {
  const startDate =
    currentEndDate && currentEndDate >= paidDate ? currentEndDate : paidDate;
  return {
    startDate,
    endDate: addToDate(startDate, { months: durationMonths }),
  };
}

const getEffectiveDate = period => period.paidDate ?? period.startDate;

/**
 * Recalculates a user's `periods` in date order, so that the result depends
 * neither on the order of settlement nor on payments that were refunded.
 * `startDate` and `endDate` span the latest uninterrupted run of periods.
 */
export function schedulePeriods(periods) {
  const schedule = { periods: [], startDate: null, endDate: null };
  const sortedPeriods = periods.toSorted((first, second) =>
    getEffectiveDate(first).localeCompare(getEffectiveDate(second)),
  );
  for (const period of sortedPeriods) {
    const { startDate, endDate } = period.paidDate
      ? calculatePaidPeriod(schedule.endDate, period)
      : period;
    schedule.periods.push({ ...period, startDate, endDate });
    if (!schedule.endDate || startDate > schedule.endDate) {
      schedule.startDate = startDate;
    }
    if (!schedule.endDate || endDate > schedule.endDate) {
      schedule.endDate = endDate;
    }
  }
  return schedule;
}
