import { fetchPage } from '../lib/pagination.js';
import { parseFields } from '../lib/parseFields.js';
import { createRecordHandlers } from '../staff/recordHandlers.js';
import { TRANSFER_ACCOUNT_PARSERS } from './accounts.js';

export function registerStaffTransferRoutes(router, context) {
  router.get('/staff/transfer-accounts', async ({ query }, response) => {
    response.json(
      await fetchPage(context.database('transfer_accounts'), {
        cursor: query.cursor,
        limit: query.limit,
        orderBy: { currency: 'currency', createdAt: 'created_at', id: 'id' },
        direction: 'asc',
      }),
    );
  });

  const handlers = createRecordHandlers(context, {
    tableName: 'transfer_accounts',
    resourceType: 'transferAccount',
    parseBody: (transaction, body) =>
      parseFields(body, TRANSFER_ACCOUNT_PARSERS),
  });
  router.post('/staff/transfer-accounts', handlers.handleCreate);
  router.get('/staff/transfer-accounts/:id', handlers.handleRead);
  router.patch('/staff/transfer-accounts/:id', handlers.handleUpdate);
  router.delete('/staff/transfer-accounts/:id', handlers.handleDelete);
}
