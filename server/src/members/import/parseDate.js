import { DateTime, Info } from 'luxon';
import { LANGUAGES } from '../../lib/i18n.js';
import { foldText } from './foldText.js';

const TIME_PATTERN =
  /[T ]+\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?(Z|[AP]M|[+-]\d\d:?\d\d)?$/i;
// These match folded text, where every separator is one space.
const DATE_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d\d?) (?<day>\d\d?)$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)(er|st|nd|rd|th)? (?<month>\d\d?|[a-z]{3,}) (?<year>\d{4}|\d\d)$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?)(st|nd|rd|th)? (?<year>\d{4})$/,
];
const MONTH_NAMES = LANGUAGES.flatMap(locale =>
  Info.months('long', { locale }).map(foldText),
);
const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const TWO_DIGIT_YEAR_PIVOT = 70;

/** Returns 1 to 12 for a name or an abbreviation of exactly one month, else 0. */
function parseMonthName(text) {
  const months = new Set(
    MONTH_NAMES.flatMap((name, index) =>
      name.startsWith(text) ? [(index % 12) + 1] : [],
    ),
  );
  return months.size === 1 ? [...months][0] : 0;
}

function parseYear(text) {
  const year = Number(text);
  if (text.length === 4) {
    return year;
  }
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/**
 * Reads a cell as `{ date }` in YYYY-MM-DD. Numeric dates are day first, unless
 * they start with a four-digit year. Unusable text gives `{ isMonthFirst }`.
 */
export function parseDate(text) {
  const foldedText = foldText(text.replace(TIME_PATTERN, ''));
  const parts = DATE_PATTERNS.find(pattern => pattern.test(foldedText))?.exec(
    foldedText,
  ).groups;
  if (!parts) {
    return { isMonthFirst: false };
  }
  const year = parseYear(parts.year);
  const month = Number(parts.month) || parseMonthName(parts.month);
  const day = Number(parts.day);
  const date = DateTime.utc(year, month, day).toISODate();
  if (date && year >= MIN_YEAR && year <= MAX_YEAR) {
    return { date };
  }
  const startsWithYear = /^\d{4}/.test(foldedText);
  return {
    isMonthFirst:
      month > 12 && !startsWithYear && DateTime.utc(year, day, month).isValid,
  };
}
