import { sendCsvExport } from '../lib/csvExport.js';
import { formatDecimal } from '../lib/money.js';
import { getPlanName } from '../payments/serialization.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { filterByRange, parseDateRange } from './dates.js';

const DECIMAL_SEPARATOR_BY_LANGUAGE = { en: '.', fr: ',' };

function selectEntries({ database, config }, range) {
  return database('ledger_entries as entries')
    .join('payments', 'payments.id', 'entries.paymentId')
    .leftJoin('projects', 'projects.id', 'entries.projectId')
    .leftJoin('membership_plans as plans', 'plans.id', 'payments.planId')
    .modify(filterByRange, 'occurredAt', range)
    .select(
      'entries.*',
      database.raw('CAST(occurred_at AT TIME ZONE ? AS date) AS date', [
        config.timeZone,
      ]),
      'receiptNumber',
      'payerName',
      'payerEmail',
      'transferReference',
      'providerRef',
      'transactionId',
      'projects.title as projectTitle',
      'plans.nameEn as planNameEn',
      'plans.nameFr as planNameFr',
    );
}

// Refunds have their own column: a minus sign would be escaped as a formula.
function buildColumns(language) {
  const formatAmount = (amountMinor, currency) =>
    amountMinor > 0
      ? formatDecimal(amountMinor, currency).replace(
          '.',
          DECIMAL_SEPARATOR_BY_LANGUAGE[language],
        )
      : null;
  return {
    date: entry => entry.date,
    type: entry => (entry.refundedMinor > 0 ? 'refund' : 'payment'),
    receipt_number: entry => entry.receiptNumber,
    kind: entry => entry.kind,
    project: entry => entry.projectTitle,
    plan: entry => getPlanName(entry, language),
    method: entry => entry.method,
    currency: entry => entry.currency,
    received: entry => formatAmount(entry.receivedMinor, entry.currency),
    refunded: entry => formatAmount(entry.refundedMinor, entry.currency),
    payer_name: entry => entry.payerName,
    payer_email: entry => entry.payerEmail,
    reference: entry => entry.transferReference ?? entry.providerRef,
    transaction_id: entry => entry.transactionId,
    payment_id: entry => entry.paymentId,
  };
}

/** Streams one row for each payment received and each refund, oldest first. */
export async function exportLedger(
  context,
  response,
  { staffUser, from, to, language },
) {
  const query = selectEntries(context, parseDateRange(context, { from, to }));
  await recordAuditEvent(context.database, staffUser, {
    action: 'export',
    resourceType: 'payment',
  });
  await sendCsvExport(response, {
    fileName: from && to ? `payments-${from}-${to}.csv` : 'payments.csv',
    language,
    query,
    orderBy: { occurredAt: 'entries.occurred_at', id: 'entries.id' },
    columns: buildColumns(language),
  });
}
