import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

// A calendar date keeps its own fields; a timestamp is read in the phone's time zone.
const getDateParts = value => {
  if (typeof value === 'string' && CALENDAR_DATE_PATTERN.test(value)) {
    const [year, month, day] = value.split('-').map(Number);
    return { year, monthIndex: month - 1, day };
  }
  const date = new Date(value);
  return {
    year: date.getFullYear(),
    monthIndex: date.getMonth(),
    day: date.getDate(),
  };
};

const getDayNumber = value => {
  const { year, monthIndex, day } = getDateParts(value);
  return Date.UTC(year, monthIndex, day) / DAY_MS;
};

const padTwoDigits = number => String(number).padStart(2, '0');

/**
 * Date formatters over t, the translator of the common namespace. Each takes a
 * YYYY-MM-DD calendar date, an ISO timestamp, epoch milliseconds or a Date.
 */
export const createDateFormatters = ({ t }) => {
  const monthNames = t('time.months', { returnObjects: true });
  const shortMonthNames = t('time.shortMonths', { returnObjects: true });

  const formatDayAndMonth = (value, names) => {
    const { monthIndex, day } = getDateParts(value);
    return `${day === 1 ? t('time.firstDayOfMonth') : day} ${names[monthIndex]}`;
  };

  /** "10 Jan" */
  const formatShortDate = value => formatDayAndMonth(value, shortMonthNames);

  /** "10 Jan 2027" */
  const formatDate = value =>
    `${formatShortDate(value)} ${getDateParts(value).year}`;

  /** "10 January 2027" */
  const formatLongDate = value =>
    `${formatDayAndMonth(value, monthNames)} ${getDateParts(value).year}`;

  /** "January 2027". capitalize suits a heading, since French month names are lower case. */
  const formatMonth = (value, { capitalize = false } = {}) => {
    const { year, monthIndex } = getDateParts(value);
    const name = monthNames[monthIndex];
    return `${capitalize ? name[0].toUpperCase() + name.slice(1) : name} ${year}`;
  };

  /** "14:32" */
  const formatTime = value => {
    const date = new Date(value);
    return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
  };

  /** "10 Jan 2027, 14:32" */
  const formatDateTime = value => `${formatDate(value)}, ${formatTime(value)}`;

  /** "Today", "Yesterday", "7 Jan" within the current year, else "7 Jan 2026". */
  const formatRelativeDay = (value, now = Date.now()) => {
    const dayCount = getDayNumber(now) - getDayNumber(value);
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'time.today' : 'time.yesterday');
    }
    return getDateParts(value).year === getDateParts(now).year
      ? formatShortDate(value)
      : formatDate(value);
  };

  /** "Just now", "2 min ago", "3 h ago", then formatRelativeDay. */
  const formatRelativeTime = (value, now = Date.now()) => {
    const elapsedMs = new Date(now) - new Date(value);
    // A negative interval means that the phone's clock is behind the server's.
    if (elapsedMs < MINUTE_MS) {
      return elapsedMs > -HOUR_MS
        ? t('time.now')
        : formatRelativeDay(value, now);
    }
    if (elapsedMs < HOUR_MS) {
      return t('time.minutesAgo', {
        minutes: Math.floor(elapsedMs / MINUTE_MS),
      });
    }
    if (elapsedMs < DAY_MS) {
      return t('time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
    }
    return formatRelativeDay(value, now);
  };

  return {
    formatShortDate,
    formatDate,
    formatLongDate,
    formatMonth,
    formatTime,
    formatDateTime,
    formatRelativeDay,
    formatRelativeTime,
  };
};
