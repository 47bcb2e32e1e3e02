import { combineTotals } from '../lib/money.js';
import { sumExpensesByCategory } from './repository.js';

const EMPTY_TOTALS = { eurMinor: 0, xofMinor: 0 };

/** Converts the running sum, so that the categories add up to a total that was rounded once. */
function convertCategories(rows, currency) {
  const runningTotals = { ...EMPTY_TOTALS };
  const categories = rows.map(({ category, eurMinor, xofMinor }) => {
    const previousMinor = combineTotals(runningTotals, currency);
    runningTotals.eurMinor += eurMinor;
    runningTotals.xofMinor += xofMinor;
    return {
      category,
      amountMinor: combineTotals(runningTotals, currency) - previousMinor,
    };
  });
  return { categories, spentMinor: combineTotals(runningTotals, currency) };
}

/** Returns what a project, or the general fund for a null `projectId`, raised and spent. */
export async function getSpending(database, { projectId, currency }) {
  const donationTotals = await database('donation_totals')
    .where({ projectId })
    .first();
  const raisedMinor = combineTotals(donationTotals ?? EMPTY_TOTALS, currency);
  const { categories, spentMinor } = convertCategories(
    await sumExpensesByCategory(database, projectId),
    currency,
  );
  return {
    currency,
    raisedMinor,
    spentMinor,
    remainingMinor: raisedMinor - spentMinor,
    categories: categories.sort(
      (first, second) => second.amountMinor - first.amountMinor,
    ),
  };
}
