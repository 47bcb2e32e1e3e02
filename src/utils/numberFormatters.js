const NBSP = '\u00A0';
const NARROW_NBSP = '\u202F';

const MINOR_UNITS_PER_MAJOR = { EUR: 100, XOF: 1 };
export const CURRENCY_SYMBOLS = { EUR: '€', XOF: `F${NBSP}CFA` };

// Written out because Intl output differs between Android versions, iOS and Node.
const CONVENTIONS = {
  en: {
    group: ',',
    decimal: '.',
    percent: '%',
    compactSuffixes: ['K', 'M', 'B'],
    isEuroLeading: true,
  },
  fr: {
    group: NARROW_NBSP,
    decimal: ',',
    percent: `${NARROW_NBSP}%`,
    compactSuffixes: [`${NBSP}k`, `${NBSP}M`, `${NBSP}Md`],
    isEuroLeading: false,
  },
};

const MIN_COMPACT_VALUE = 10_000;

const getMinorUnitsPerMajor = (amountMinor, currency) => {
  if (
    !Number.isSafeInteger(amountMinor) ||
    !(currency in MINOR_UNITS_PER_MAJOR)
  ) {
    throw new RangeError(
      `amountMinor must be an integer and currency EUR or XOF, received ${amountMinor} ${currency}`,
    );
  }
  return MINOR_UNITS_PER_MAJOR[currency];
};

const divideInteger = (dividend, divisor) =>
  (dividend - (dividend % divisor)) / divisor;

/** Number and money formatters for language, 'en' or 'fr'. Money stays an integer throughout. */
export const createNumberFormatters = ({ language, t }) => {
  const conventions = CONVENTIONS[language];

  const formatNumber = integer =>
    String(integer).replace(/\B(?=(\d{3})+$)/g, conventions.group);

  const formatTenths = tenths => {
    const whole = formatNumber(divideInteger(tenths, 10));
    return tenths % 10 ? `${whole}${conventions.decimal}${tenths % 10}` : whole;
  };

  // The space before "F CFA" may break, so that a large amount wraps there and not inside a number.
  const attachSymbol = (text, currency, euroSeparator = NBSP) => {
    const symbol = CURRENCY_SYMBOLS[currency];
    if (currency === 'XOF') {
      return `${text} ${symbol}`;
    }
    return conventions.isEuroLeading
      ? `${symbol}${text}`
      : `${text}${euroSeparator}${symbol}`;
  };

  /** "25", "12.50", "25,000": no symbol. exact keeps the cents of a whole euro amount. */
  const formatAmount = (amountMinor, currency, { exact = false } = {}) => {
    const divisor = getMinorUnitsPerMajor(amountMinor, currency);
    const whole = formatNumber(divideInteger(Math.abs(amountMinor), divisor));
    const cents = Math.abs(amountMinor) % divisor;
    const hasCents = divisor > 1 && (exact || cents > 0);
    const fraction = hasCents
      ? `${conventions.decimal}${String(cents).padStart(2, '0')}`
      : '';
    return `${amountMinor < 0 ? '-' : ''}${whole}${fraction}`;
  };

  /** "€25", "€25.00" with exact, "25,000 F CFA". */
  const formatMoney = (amountMinor, currency, options) =>
    amountMinor < 0
      ? `-${formatMoney(-amountMinor, currency, options)}`
      : attachSymbol(formatAmount(amountMinor, currency, options), currency);

  /** "€184K", "4.1M F CFA". Rounds down, so that a total is never overstated. */
  const formatCompactMoney = (amountMinor, currency) => {
    const major = divideInteger(
      amountMinor,
      getMinorUnitsPerMajor(amountMinor, currency),
    );
    if (major < MIN_COMPACT_VALUE) {
      return attachSymbol(formatNumber(major), currency);
    }
    const exponent = Math.min(
      divideInteger(String(major).length - 1, 3),
      conventions.compactSuffixes.length,
    );
    const tenths = divideInteger(major, 1000 ** exponent / 10);
    const digits =
      tenths < 1000
        ? formatTenths(tenths)
        : formatNumber(divideInteger(tenths, 10));
    return attachSymbol(
      `${digits}${conventions.compactSuffixes[exponent - 1]}`,
      currency,
      '',
    );
  };

  const formatPercent = percent => `${percent}${conventions.percent}`;

  /** "960 kB", "2.4 MB", in decimal units. */
  const formatFileSize = sizeBytes => {
    const kilobytes = Math.round(sizeBytes / 1000);
    if (sizeBytes < 1000) {
      return `${sizeBytes}${NBSP}${t('fileSizeUnits.byte')}`;
    }
    if (kilobytes < 1000) {
      return `${kilobytes}${NBSP}${t('fileSizeUnits.kilobyte')}`;
    }
    return `${formatTenths(Math.round(sizeBytes / 100_000))}${NBSP}${t('fileSizeUnits.megabyte')}`;
  };

  return {
    formatNumber,
    formatAmount,
    formatMoney,
    formatCompactMoney,
    formatPercent,
    formatFileSize,
  };
};
