import { requireRecord } from '../lib/errors.js';
import { fetchExpensePage, selectExpenses } from './repository.js';
import { getSpending } from './spending.js';

/** Returns a published project's id and currency, or the general fund's. */
async function requirePublicFund(database, { projectId, currency }) {
  if (!projectId) {
    return { projectId: null, currency };
  }
  return requireRecord(
    await database('projects')
      .where({ id: projectId, published: true })
      .first('id as projectId', 'currency'),
    'Project',
  );
}

export function registerExpenseRoutes(router, { database }) {
  router.get('/expenses', async ({ query }, response) => {
    const { projectId } = await requirePublicFund(database, query);
    response.json(
      await fetchExpensePage(
        selectExpenses(database).where({ projectId }),
        query,
      ),
    );
  });

  router.get('/expenses/summary', async ({ query }, response) => {
    response.json(
      await getSpending(database, await requirePublicFund(database, query)),
    );
  });
}
