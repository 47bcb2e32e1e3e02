import { addToInstant } from '../lib/dates.js';
import { fetchPage } from '../lib/pagination.js';
import { reconcilePayment } from './reconciliation.js';

const BATCH_SIZE = 200;
const CONCURRENCY = 4;
const RECENT_CHECKOUT_DAYS = 2;
const SETTLED_WINDOW_DAYS = 30;

/** A payment that fails is logged and left for the next run. */
async function reconcileBatch(context, payments) {
  const paymentIterator = payments.values();
  async function reconcileRemainingPayments() {
    for (const payment of paymentIterator) {
      await reconcilePayment(context, payment, 'reconciliation').catch(error =>
        context.logger.warn(
          { err: error, paymentId: payment.id },
          'Payment reconciliation failed',
        ),
      );
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENCY }, reconcileRemainingPayments),
  );
}

async function reconcileCheckouts(context, query, timeColumn) {
  if (!context.paymentProvider) {
    return;
  }
  let cursor;
  do {
    const page = await fetchPage(query.clone().whereNotNull('providerRef'), {
      cursor,
      limit: BATCH_SIZE,
      orderBy: { [timeColumn]: timeColumn, id: 'id' },
    });
    await reconcileBatch(context, page.items);
    cursor = page.nextCursor;
  } while (cursor);
}

const subtractDays = ({ clock }, days) =>
  addToInstant(clock.now(), { days: -days });

const selectPendingPayments = ({ database }) =>
  database('payments').where({ status: 'pending' });

export async function reconcileRecentPayments(context) {
  const createdAfter = subtractDays(context, RECENT_CHECKOUT_DAYS);
  await reconcileCheckouts(
    context,
    selectPendingPayments(context).where('createdAt', '>', createdAfter),
    'createdAt',
  );
}

/** Covers every pending payment, and those that failed or succeeded in the last 30 days. */
export async function reconcileAllOpenPayments(context) {
  const changedAfter = subtractDays(context, SETTLED_WINDOW_DAYS);
  await reconcileCheckouts(
    context,
    context
      .database('payments')
      .whereIn('status', ['failed', 'succeeded'])
      .where('statusChangedAt', '>', changedAfter),
    'statusChangedAt',
  );
  await reconcileCheckouts(
    context,
    selectPendingPayments(context),
    'createdAt',
  );
}
