import { getTranslator } from '../lib/i18n.js';
import { sendMail } from '../lib/mail.js';
import { buildReceiptContent } from './receiptContent.js';
import { createReceiptFile } from './receiptPdf.js';
import { findPaymentDetails } from './repository.js';

export async function sendReceiptMail(context, { paymentId }) {
  const payment = await findPaymentDetails(context.database, paymentId);
  // The payer may have been erased since the job was enqueued.
  if (!payment?.payerEmail) {
    return;
  }
  const { language } = payment;
  const t = getTranslator(language, 'payments');
  const { amount, rows } = buildReceiptContent(context, payment, language);
  await sendMail(context, {
    to: payment.payerEmail,
    language,
    subject: t('mail.subject', { receiptNumber: payment.receiptNumber }),
    paragraphs: [
      t(
        payment.reviewReason === 'underpaid'
          ? 'mail.underpaid'
          : `receipt.thanks.${payment.kind}`,
      ),
      t('mail.attachment'),
    ],
    highlight: amount,
    rows,
    attachments: [await createReceiptFile(context, payment, language)],
  });
}
