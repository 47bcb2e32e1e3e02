import { getRequestLanguage } from '../lib/i18n.js';
import { cancelTransfer, receiveTransfer } from '../transfers/service.js';
import { recordCashPayment } from './cash.js';
import { createReceiptFile } from './receiptPdf.js';
import { refundPayment } from './refunds.js';
import { requirePaymentDetails } from './repository.js';
import { resolveReview } from './reviews.js';
import { eraseGuestPayer } from './staffActions.js';
import {
  countPaymentTasks,
  getStaffPayment,
  listStaffPayments,
} from './staffQueries.js';

const ACTION_BY_PATH_SEGMENT = {
  receive: receiveTransfer,
  cancel: cancelTransfer,
  refund: refundPayment,
  review: resolveReview,
  'erase-payer': eraseGuestPayer,
};

export function registerStaffPaymentRoutes(router, context) {
  const { database } = context;
  const readPayment = (request, paymentId = request.params.id) =>
    getStaffPayment(database, paymentId, getRequestLanguage(request));

  router.get('/staff/payments', async (request, response) => {
    response.json(
      await listStaffPayments(
        context,
        request.query,
        getRequestLanguage(request),
      ),
    );
  });

  router.post('/staff/payments', async (request, response) => {
    const { id } = await recordCashPayment(
      context,
      request.staffUser,
      request.body,
    );
    response.status(201).json(await readPayment(request, id));
  });

  router.get('/staff/payments/tasks', async (request, response) => {
    response.json(await countPaymentTasks(context));
  });

  router.get('/staff/payments/:id', async (request, response) => {
    response.json(await readPayment(request));
  });

  router.get('/staff/payments/:id/receipt', async ({ params }, response) => {
    const payment = await requirePaymentDetails(database, params.id);
    const { filename, content } = await createReceiptFile(
      context,
      payment,
      payment.language,
    );
    response.attachment(filename).send(content);
  });

  for (const [segment, applyAction] of Object.entries(ACTION_BY_PATH_SEGMENT)) {
    router.post(`/staff/payments/:id/${segment}`, async (request, response) => {
      const { staffUser, params, body = {} } = request;
      await applyAction(context, { staffUser, paymentId: params.id, body });
      response.json(await readPayment(request));
    });
  }
}
