import { getTranslator } from '../lib/i18n.js';
import { sendMail } from '../lib/mail.js';
import { formatMoney } from '../lib/money.js';
import { describePayment } from '../payments/receiptContent.js';
import { findPaymentDetails } from '../payments/repository.js';
import { listTransferAccounts } from './accounts.js';

function listAccountRows(account, t) {
  return [
    { label: t(`institution.${account.kind}`), value: account.institutionName },
    { label: t('holder'), value: account.holderName },
    { label: t(`number.${account.kind}`), value: account.accountNumber },
    { label: t('bic'), value: account.bic },
  ].filter(row => row.value);
}

/** The mail holds nothing that the payer typed, since a guest's address is unverified. */
export async function sendTransferInstructions(context, { paymentId }) {
  const payment = await findPaymentDetails(context.database, paymentId);
  if (!payment?.payerEmail || payment.status !== 'pending') {
    return;
  }
  const { language, currency, transferReference: reference } = payment;
  const t = getTranslator(language, 'transfers');
  const amount = formatMoney(payment.amountMinor, currency, language);
  const accounts = await listTransferAccounts(context.database, currency);
  await sendMail(context, {
    to: payment.payerEmail,
    language,
    subject: t('subject', { reference }),
    paragraphs: [t('receiptNotice'), t('instruction', { amount })],
    highlight: reference,
    rows: [
      { label: t('purpose'), value: describePayment(payment, language) },
      { label: t('amount'), value: amount },
      ...accounts.flatMap(account => listAccountRows(account, t)),
    ],
  });
}
