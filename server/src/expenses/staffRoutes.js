import { parseLedgerDate } from '../ledger/dates.js';
import { keepValue, parseFields } from '../lib/parseFields.js';
import { buildContainsPattern, parseRequiredText } from '../lib/text.js';
import { requireProjectId } from '../projects/requireProjectId.js';
import { createRecordHandlers } from '../staff/recordHandlers.js';
import { fetchExpensePage, selectExpenses } from './repository.js';

async function parseExpense(transaction, context, body) {
  await requireProjectId(transaction, body.projectId);
  return parseFields(body, {
    projectId: keepValue,
    date: (date, field) => parseLedgerDate(context, date, field),
    category: keepValue,
    label: parseRequiredText,
    amountMinor: keepValue,
    currency: keepValue,
  });
}

function listExpenses(database, { q, projectId, ...pageOptions }) {
  const query = selectExpenses(database)
    .leftJoin('projects', 'projects.id', 'expenses.projectId')
    .select('expenses.version', 'projects.title as projectTitle')
    .where(projectId ? { projectId } : {});
  if (q) {
    query.whereRaw("unaccent(concat_ws(' ', label, title)) ILIKE unaccent(?)", [
      buildContainsPattern(q.trim()),
    ]);
  }
  return fetchExpensePage(query, pageOptions);
}

export function registerStaffExpenseRoutes(router, context) {
  router.get('/staff/expenses', async ({ query }, response) => {
    response.json(await listExpenses(context.database, query));
  });

  const handlers = createRecordHandlers(context, {
    tableName: 'expenses',
    resourceType: 'expense',
    parseBody: (transaction, body) => parseExpense(transaction, context, body),
  });
  router.post('/staff/expenses', handlers.handleCreate);
  router.get('/staff/expenses/:id', handlers.handleRead);
  router.patch('/staff/expenses/:id', handlers.handleUpdate);
  router.delete('/staff/expenses/:id', handlers.handleDelete);
}
