import { sumLedger } from '../ledger/totals.js';
import { addToDate, getStartOfDay, getToday } from '../lib/dates.js';

const MONTH_COUNT = 12;

async function sumMonth({ database, config }, startDate) {
  const { byKind } = await sumLedger(database, {
    start: getStartOfDay(startDate, config.timeZone),
    end: getStartOfDay(addToDate(startDate, { months: 1 }), config.timeZone),
  });
  const totals = byKind.filter(({ kind }) => kind === 'donation');
  const getNetMinor = currency =>
    totals.find(total => total.currency === currency)?.netMinor ?? 0;
  return {
    startDate,
    eurMinor: getNetMinor('EUR'),
    xofMinor: getNetMinor('XOF'),
    donationCount: totals.reduce((sum, total) => sum + total.paymentCount, 0),
  };
}

/** Returns the ledger's donation totals per month of the foundation's time zone, oldest first. */
export async function sumDonationsByMonth(context) {
  const currentMonth = `${getToday(context).slice(0, 7)}-01`;
  const months = [];
  for (let offset = 1 - MONTH_COUNT; offset <= 0; offset++) {
    months.push(
      await sumMonth(context, addToDate(currentMonth, { months: offset })),
    );
  }
  return months;
}
