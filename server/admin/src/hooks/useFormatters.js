import { useMemo } from 'react';
import { useLocaleState } from 'react-admin';
import { formatMoney } from '../../../src/lib/money.js';

const LOCALE_BY_LANGUAGE = { en: 'en-GB', fr: 'fr' };
const BYTES_PER_MEGABYTE = 1024 * 1024;

// A bare YYYY-MM-DD parses as UTC, and would show the previous day west of Greenwich.
const parseDate = value =>
  new Date(/^\d{4}-\d\d-\d\d$/.test(value) ? `${value}T00:00` : value);

function createFormatters(language) {
  const locale = LOCALE_BY_LANGUAGE[language];
  const createDateFormatter = options => value =>
    parseDate(value).toLocaleString(locale, options);
  return {
    formatMoney: (amountMinor, currency) =>
      formatMoney(amountMinor, currency, language),
    formatNumber: (value, options) => value.toLocaleString(language, options),
    formatFileSize: sizeBytes =>
      Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE).toLocaleString(language, {
        style: 'unit',
        unit: 'megabyte',
        maximumFractionDigits: 1,
      }),
    formatDate: createDateFormatter({ dateStyle: 'medium' }),
    formatLongDate: createDateFormatter({ dateStyle: 'long' }),
    formatDateTime: createDateFormatter({
      dateStyle: 'medium',
      timeStyle: 'short',
    }),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatShortMonth: createDateFormatter({ month: 'short' }),
  };
}

export function useFormatters() {
  const [language] = useLocaleState();
  return useMemo(() => createFormatters(language), [language]);
}
