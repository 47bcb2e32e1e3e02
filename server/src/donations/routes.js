import { getRequestLanguage } from '../lib/i18n.js';
import { listUserPayments } from '../payments/repository.js';
import { serializePayment } from '../payments/serialization.js';
import { listWallEntries } from './wall.js';

export function registerDonationRoutes(router, { database }) {
  router.get('/donations/wall', async (request, response) => {
    response.json(await listWallEntries(database, request.query));
  });

  router.get('/me/donations', async (request, response) => {
    const language = getRequestLanguage(request);
    response.json(
      await listUserPayments(database, request.user.id, {
        ...request.query,
        kind: 'donation',
        mapRow: payment => ({
          ...serializePayment(payment, language),
          id: payment.donationId,
          paymentId: payment.id,
        }),
      }),
    );
  });
}
