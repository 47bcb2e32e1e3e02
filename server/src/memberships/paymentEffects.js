import { lockUser, updateUser } from '../accounts/repository.js';
import { getCalendarDate, getYear } from '../lib/dates.js';
import { calculatePaidPeriod } from './dates.js';
import { issueMemberNumbers } from './memberNumbers.js';
import { rescheduleMembership } from './periods.js';

/**
 * Adds the period that a succeeded `payment` bought, and the member number on
 * the first one. `payment` is the payments row, with its `userId` and `paidAt`.
 */
export async function grantMembership(transaction, { config }, payment) {
  const user = await lockUser(transaction, payment.userId);
  const { durationMonths } = await transaction('membership_plans')
    .where({ id: payment.planId })
    .first();
  const paidDate = getCalendarDate(payment.paidAt, config.timeZone);
  const purchase = { paidDate, durationMonths };
  await transaction('membership_periods')
    .insert({
      userId: user.id,
      planId: payment.planId,
      paymentId: payment.id,
      ...purchase,
      ...calculatePaidPeriod(user.membershipEndDate, purchase),
    })
    .onConflict('payment_id')
    .ignore();
  await rescheduleMembership(transaction, user.id);

  if (!user.memberNumber) {
    const year = getYear(paidDate);
    const [memberNumber] = await issueMemberNumbers(transaction, year, 1);
    await updateUser(transaction, user.id, { memberNumber });
  }
}

/** Removes the period that a refunded `payment` bought, if any. The member number stays. */
export async function revokeMembership(transaction, context, payment) {
  if (!payment.userId) {
    return;
  }
  await lockUser(transaction, payment.userId);
  await transaction('membership_periods')
    .where({ paymentId: payment.id })
    .delete();
  await rescheduleMembership(transaction, payment.userId);
}
