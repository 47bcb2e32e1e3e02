import { createFieldError } from '../lib/errors.js';

/** Returns the membership_plans row, or throws a field error for `planId`. */
export async function requirePlan(database, planId) {
  const plan = await database('membership_plans').where({ id: planId }).first();
  if (!plan) {
    throw createFieldError(
      'planId',
      'invalid',
      `planId ${planId} is not a plan`,
    );
  }
  return plan;
}

export const getPlanPriceMinor = (plan, currency) =>
  currency === 'XOF' ? plan.priceXofMinor : plan.priceEurMinor;
