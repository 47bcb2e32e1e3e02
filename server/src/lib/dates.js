import { DateTime } from 'luxon';

const LOCALE_BY_LANGUAGE = { en: 'en-GB', fr: 'fr' };

export const systemClock = { now: () => new Date() };

const parseDate = date => DateTime.fromISO(date, { zone: 'utc' });

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
}

/** Returns today's date in the foundation's time zone. */
export function getToday({ clock, config }) {
  return getCalendarDate(clock.now(), config.timeZone);
}

export const getYear = date => Number(date.slice(0, 4));

export function getStartOfDay(date, timeZone) {
  return DateTime.fromISO(date, { zone: timeZone }).toJSDate();
}

/** Adds a duration such as `{ months: 12 }`, clamping to the month's last day. */
export function addToDate(date, duration) {
  return parseDate(date).plus(duration).toISODate();
}

/** Adds a duration such as `{ minutes: 10 }` or `{ days: -90 }`. */
export function addToInstant(instant, duration) {
  return DateTime.fromJSDate(instant, { zone: 'utc' })
    .plus(duration)
    .toJSDate();
}

export function countDaysBetween(startDate, endDate) {
  return parseDate(endDate).diff(parseDate(startDate), 'days').days;
}

/** Formats a calendar date for a reader, such as "3 April 2027". */
export function formatDate(date, language) {
  return parseDate(date)
    .setLocale(LOCALE_BY_LANGUAGE[language])
    .toLocaleString(DateTime.DATE_FULL);
}
