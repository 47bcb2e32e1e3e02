import { sumNetDonations } from '../ledger/totals.js';
import { addToDate, getStartOfDay, getToday } from '../lib/dates.js';

const MONTH_COUNT = 12;

async function sumMonth({ database, config }, startDate) {
  const totals = await sumNetDonations(database, {
    start: getStartOfDay(startDate, config.timeZone),
    end: getStartOfDay(addToDate(startDate, { months: 1 }), config.timeZone),
  });
  return { startDate, ...totals };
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
