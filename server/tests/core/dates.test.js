import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addToDate,
  countDaysBetween,
  formatDate,
  getCalendarDate,
  getStartOfDay,
} from '../../src/lib/dates.js';
import { assertProperty } from '../support/properties.js';

const calendarDates = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(instant => instant.toISOString().slice(0, 10));

it('counts the days that were added', () => {
  assertProperty(
    calendarDates,
    fc.integer({ min: -5000, max: 5000 }),
    (date, days) => {
      expect(countDaysBetween(date, addToDate(date, { days }))).toBe(days);
    },
  );
});

it('keeps the start of a day on that day in any time zone', () => {
  const timeZones = fc.constantFrom(
    'Africa/Dakar',
    'Europe/Paris',
    'America/Montreal',
    'Pacific/Auckland',
  );
  assertProperty(calendarDates, timeZones, (date, timeZone) => {
    expect(getCalendarDate(getStartOfDay(date, timeZone), timeZone)).toBe(date);
  });
});

it.each([
  ['en', '3 April 2027'],
  ['fr', '3 avril 2027'],
])('formats a date in %s', (language, expectedText) => {
  expect(formatDate('2027-04-03', language)).toBe(expectedText);
});
