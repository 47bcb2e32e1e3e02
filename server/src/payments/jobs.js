import { purgeUnpaidPayerDetails } from './anonymization.js';
import { sendReceiptMail } from './receiptMail.js';
import {
  reconcileAllOpenPayments,
  reconcileRecentPayments,
} from './scheduledReconciliation.js';

export const paymentJobs = {
  sendReceiptMail: { run: sendReceiptMail },
  reconcileRecentPayments: {
    schedule: '*/5 * * * *',
    run: reconcileRecentPayments,
  },
  reconcileAllOpenPayments: {
    schedule: '10 3 * * *',
    run: reconcileAllOpenPayments,
  },
  purgeUnpaidPayerDetails: {
    schedule: '40 4 * * *',
    run: purgeUnpaidPayerDetails,
  },
};
