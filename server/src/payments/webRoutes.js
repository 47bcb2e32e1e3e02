import { requireRecord } from '../lib/errors.js';
import { getTranslator } from '../lib/i18n.js';
import { isUuid } from '../lib/text.js';
import { getPageLanguage, sendNoticePage } from '../lib/webPages.js';

export function registerPaymentWebRoutes(router) {
  // The provider knows this URL, so the page tells nothing about the payment.
  router.get('/payments/:id/return', (request, response) => {
    const paymentId = request.params.id;
    requireRecord(isUuid(paymentId), 'Payment');
    const language = getPageLanguage(request);
    const t = getTranslator(language, 'payments');
    sendNoticePage(response, {
      language,
      title: t('returnPage.title'),
      text: t('returnPage.text'),
      action: {
        label: t('returnPage.action'),
        url: `yiriwa://payments/${paymentId}`,
      },
    });
  });
}
