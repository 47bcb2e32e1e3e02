import { enqueueJob } from '../lib/jobQueue.js';
import { insertPayment } from '../payments/repository.js';
import { generateTransferReference } from './references.js';

async function generateUnusedReference(transaction) {
  const transferReference = generateTransferReference();
  const isUsed = await transaction('payments')
    .where({ transferReference })
    .first('id');
  return isUsed ? generateUnusedReference(transaction) : transferReference;
}

/** Inserts a pending transfer with its reference, and enqueues its instructions. */
export async function insertTransfer(transaction, fields) {
  const payment = await insertPayment(transaction, {
    ...fields,
    transferReference: await generateUnusedReference(transaction),
  });
  await enqueueJob(transaction, 'sendTransferInstructions', {
    paymentId: payment.id,
  });
  return payment;
}
