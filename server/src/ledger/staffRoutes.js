import { getRequestLanguage } from '../lib/i18n.js';
import { parseDateRange } from './dates.js';
import { exportLedger } from './exportLedger.js';
import { sumLedger } from './totals.js';

export function registerStaffLedgerRoutes(router, context) {
  router.get('/staff/payments/totals', async ({ query }, response) => {
    response.json(
      await sumLedger(context.database, parseDateRange(context, query)),
    );
  });

  router.get('/staff/payments/export', async (request, response) => {
    const { from, to, language = getRequestLanguage(request) } = request.query;
    await exportLedger(context, response, {
      staffUser: request.staffUser,
      from,
      to,
      language,
    });
  });
}
