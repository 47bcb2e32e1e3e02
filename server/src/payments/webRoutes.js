import { z } from 'zod';
import { requireRecord } from '../lib/errors.js';
import { getRequestLanguage, getTranslator, LANGUAGES } from '../lib/i18n.js';
import { sendNoticePage } from '../lib/webPages.js';

export function registerPaymentWebRoutes(router) {
  // The provider knows this URL, so the page tells nothing about the payment.
  router.get('/payments/:id/return', (request, response) => {
    const paymentId = requireRecord(
      z.guid().safeParse(request.params.id).data,
      'Payment',
    );
    const language = LANGUAGES.includes(request.query.language)
      ? request.query.language
      : getRequestLanguage(request);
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
