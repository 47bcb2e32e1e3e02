import { formatDate, getCalendarDate } from '../lib/dates.js';
import { getTranslator } from '../lib/i18n.js';
import { formatMoney } from '../lib/money.js';
import { getPlanName } from './serialization.js';

function getPurpose(payment, language) {
  if (payment.kind === 'membership') {
    return getPlanName(payment, language);
  }
  const t = getTranslator(language, 'payments');
  return payment.projectTitle ?? t('generalFund');
}

/** Describes a row of selectPaymentDetails in one line, without personal data. */
export function describePayment(payment, language) {
  const t = getTranslator(language, 'payments');
  return `${t(`kind.${payment.kind}`)} · ${getPurpose(payment, language)}`;
}

/** Returns the `amount` and the `{ label, value }` rows that the PDF and the mail share. */
export function buildReceiptContent({ config }, payment, language) {
  const t = getTranslator(language, 'payments');
  const formatAmount = amountMinor =>
    formatMoney(amountMinor, payment.currency, language);
  const valueByRow = {
    number: payment.receiptNumber,
    date: formatDate(
      getCalendarDate(payment.paidAt, config.timeZone),
      language,
    ),
    payer: payment.payerName ?? t('anonymous'),
    kind: t(`kind.${payment.kind}`),
    [payment.kind === 'donation' ? 'project' : 'plan']: getPurpose(
      payment,
      language,
    ),
    method: t(`method.${payment.method}`),
    refunded: payment.refundedMinor > 0 && formatAmount(payment.refundedMinor),
  };
  return {
    amount: formatAmount(payment.amountMinor),
    rows: Object.entries(valueByRow)
      .filter(([, value]) => value)
      .map(([row, value]) => ({ label: t(`receipt.row.${row}`), value })),
  };
}
