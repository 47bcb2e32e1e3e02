import { countDaysBetween, getToday } from '../lib/dates.js';
import { fetchPage } from '../lib/pagination.js';
import { calculatePaidPeriod, getMembershipStatus } from './dates.js';
import { findLatestPeriod } from './periods.js';
import { getPlanPriceMinor } from './plans.js';

export async function getMembership(context, user) {
  const today = getToday(context);
  const endDate = user.membershipEndDate;
  const latestPeriod = await findLatestPeriod(context.database, user.id);
  return {
    status: getMembershipStatus(endDate, today),
    startDate: user.membershipStartDate,
    endDate,
    daysRemaining: endDate && countDaysBetween(today, endDate),
    memberNumber: user.memberNumber,
    planId: latestPeriod?.planId ?? null,
  };
}

/** `user` is undefined for a visitor, whose membership would start today. */
export function listPlans(
  context,
  { user, currency, language, cursor, limit },
) {
  const isFrench = language === 'fr';
  const serializePlan = plan => ({
    id: plan.id,
    name: isFrench ? plan.nameFr : plan.nameEn,
    description: isFrench ? plan.descriptionFr : plan.descriptionEn,
    priceMinor: getPlanPriceMinor(plan, currency),
    currency,
    durationMonths: plan.durationMonths,
    endDateIfPaidToday: calculatePaidPeriod(user?.membershipEndDate, {
      paidDate: getToday(context),
      durationMonths: plan.durationMonths,
    }).endDate,
  });
  return fetchPage(context.database('membership_plans'), {
    cursor,
    limit,
    orderBy: { sortOrder: 'sort_order', id: 'id' },
    direction: 'asc',
    mapRow: serializePlan,
  });
}
