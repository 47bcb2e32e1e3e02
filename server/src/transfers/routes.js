import { getRequestLanguage } from '../lib/i18n.js';
import { requireOwnPayment } from '../payments/access.js';
import { findPaymentDetails } from '../payments/repository.js';
import { serializePayment } from '../payments/serialization.js';
import { listTransferAccounts } from './accounts.js';
import {
  cancelOwnTransfer,
  requireTransfer,
  updateSenderDetails,
} from './service.js';

export function registerTransferRoutes(router, context) {
  const { database } = context;

  async function sendTransfer(request, response) {
    const payment = requireTransfer(
      await findPaymentDetails(database, request.params.id),
    );
    response.json({
      ...serializePayment(payment, getRequestLanguage(request)),
      senderPhone: payment.senderPhone,
      transactionId: payment.transactionId,
      accounts: await listTransferAccounts(database, payment.currency),
    });
  }

  router.get('/payments/:id/transfer', async (request, response) => {
    await requireOwnPayment(context, request);
    await sendTransfer(request, response);
  });

  router.put('/payments/:id/transfer/sender', async (request, response) => {
    const { id } = await requireOwnPayment(context, request);
    await updateSenderDetails(context, id, {
      body: request.body,
      country: request.user?.country,
    });
    await sendTransfer(request, response);
  });

  router.post('/payments/:id/transfer/cancel', async (request, response) => {
    const { id } = await requireOwnPayment(context, request);
    await cancelOwnTransfer(context, id);
    await sendTransfer(request, response);
  });
}
