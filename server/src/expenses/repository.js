import { fetchPage } from '../lib/pagination.js';

export const selectExpenses = database =>
  database('expenses').select(
    [
      'id',
      'projectId',
      'date',
      'category',
      'label',
      'amountMinor',
      'currency',
    ].map(column => `expenses.${column}`),
  );

export const fetchExpensePage = (query, { cursor, limit }) =>
  fetchPage(query, {
    cursor,
    limit,
    orderBy: { date: 'expenses.date', id: 'expenses.id' },
  });

/** Returns `{ category, eurMinor, xofMinor }` rows. A null `projectId` is the general fund. */
export function sumExpensesByCategory(database, projectId) {
  const sumCurrency = currency =>
    database.raw(
      'coalesce(sum(amount_minor) FILTER (WHERE currency = ?), 0)::bigint',
      [currency],
    );
  return database('expenses')
    .where({ projectId })
    .select('category', {
      eurMinor: sumCurrency('EUR'),
      xofMinor: sumCurrency('XOF'),
    })
    .groupBy('category')
    .orderBy('category');
}
