import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addToDate,
  countDaysBetween,
  formatDate,
  getCalendarDate,
  getStartOfDay,
} from '../../src/lib/dates.js';

const SEED = 20270110;
const calendarDates = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString().slice(0, 10));

it('counts the days that were added', () => {
  fc.assert(
    fc.property(
      calendarDates,
      fc.integer({ min: -5000, max: 5000 }),
      (date, days) => {
        expect(countDaysBetween(date, addToDate(date, { days }))).toBe(days);
      },
    ),
    { seed: SEED },
  );
});

it('keeps the start of a day on that day in any time zone', () => {
  const timeZones = fc.constantFrom(
    'Africa/Dakar',
    'Europe/Paris',
    'America/Montreal',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(calendarDates, timeZones, (date, timeZone) => {
      expect(getCalendarDate(getStartOfDay(date, timeZone), timeZone)).toBe(
        date,
      );
    }),
    { seed: SEED },
  );
});

it.each([
  ['en', '3 April 2027'],
  ['fr', '3 avril 2027'],
])('formats a date in %s', (language, expectedText) => {
  expect(formatDate('2027-04-03', language)).toBe(expectedText);
});
