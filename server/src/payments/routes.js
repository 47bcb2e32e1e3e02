import { requireRecord } from '../lib/errors.js';
import { getRequestLanguage } from '../lib/i18n.js';
import { requireOwnPayment } from './access.js';
import { confirmPayment } from './confirmPayment.js';
import { createPayment } from './createPayment.js';
import { createReceiptFile } from './receiptPdf.js';
import { reconcileNotifiedPayment } from './reconciliation.js';
import { listUserPayments } from './repository.js';
import { serializePayment } from './serialization.js';

export function registerPaymentRoutes(router, context) {
  const { database, paymentProvider } = context;

  router.post('/payments', async (request, response) => {
    const payment = await createPayment(context, {
      user: request.user,
      ipAddress: request.ip,
      idempotencyKey: request.get('Idempotency-Key'),
      language: getRequestLanguage(request),
      body: request.body,
    });
    response
      .status(201)
      .json({ paymentId: payment.id, clientSecret: payment.clientSecret });
  });

  router.get('/payments/:id', async (request, response) => {
    const payment = await requireOwnPayment(context, request);
    response.json(serializePayment(payment, getRequestLanguage(request)));
  });

  router.post('/payments/:id/confirm', async (request, response) => {
    const payment = await requireOwnPayment(context, request);
    response.json(await confirmPayment(context, payment));
  });

  router.get('/payments/:id/receipt', async (request, response) => {
    const payment = await requireOwnPayment(context, request);
    const { filename, content } = await createReceiptFile(
      context,
      payment,
      getRequestLanguage(request),
    );
    response.attachment(filename).send(content);
  });

  router.post('/webhooks/payments', async (request, response) => {
    requireRecord(paymentProvider, 'Payment provider');
    const notice = paymentProvider.verifyWebhook(
      request.rawBody,
      request.headers,
    );
    if (notice) {
      await reconcileNotifiedPayment(context, notice);
    }
    response.sendStatus(204);
  });

  router.get('/me/payments', async (request, response) => {
    const language = getRequestLanguage(request);
    response.json(
      await listUserPayments(database, request.user.id, {
        ...request.query,
        mapRow: payment => serializePayment(payment, language),
      }),
    );
  });
}
