import { DateTime } from 'luxon';
import { addToDate, getStartOfDay, getToday } from '../lib/dates.js';
import { createFieldError } from '../lib/errors.js';

// Catches a mistyped year, which would enter a receipt number for good.
const MAX_AGE_YEARS = 10;

/** Returns the date that staff entered for a movement of money, or throws a field error. */
export function parseLedgerDate(context, date, field) {
  const today = getToday(context);
  const earliestDate = addToDate(today, { years: -MAX_AGE_YEARS });
  if (date > today || date < earliestDate) {
    throw createFieldError(
      field,
      date > today ? 'date_in_future' : 'date_too_early',
      `${field} must be from ${earliestDate} to ${today}, received ${date}`,
    );
  }
  return date;
}

/** Returns now for today, and noon for an earlier date, which is the same date in nearby zones. */
export function parseLedgerInstant(context, date, field) {
  const { clock, config } = context;
  return parseLedgerDate(context, date, field) === getToday(context)
    ? clock.now()
    : DateTime.fromISO(`${date}T12:00`, { zone: config.timeZone }).toJSDate();
}

/** Converts inclusive dates to a half-open range of instants. A missing date gives no bound. */
export function parseDateRange({ config }, { from, to }) {
  if (from && to && to < from) {
    throw createFieldError(
      'to',
      'end_before_start',
      `to ${to} is before from ${from}`,
    );
  }
  return {
    start: from && getStartOfDay(from, config.timeZone),
    end:
      to &&
      DateTime.fromISO(to, { zone: config.timeZone })
        .plus({ days: 1 })
        .startOf('day')
        .toJSDate(),
  };
}

export function filterByRange(query, column, { start, end }) {
  if (start) {
    query.where(column, '>=', start);
  }
  if (end) {
    query.where(column, '<', end);
  }
}

/** Returns the whole UTC days or months within a range, or an empty range at its end. */
export function shrinkRange({ start, end }, unit) {
  const parseInstant = instant => DateTime.fromJSDate(instant, { zone: 'utc' });
  const innerStart = parseInstant(start)
    .minus(1)
    .endOf(unit)
    .plus(1)
    .toJSDate();
  const innerEnd = parseInstant(end).startOf(unit).toJSDate();
  return innerStart < innerEnd
    ? { start: innerStart, end: innerEnd }
    : { start: end, end };
}
