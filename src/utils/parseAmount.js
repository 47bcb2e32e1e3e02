const CURRENCY_MARKS = {
  EUR: /^(€|eur)|(€|eur|euros?)$/gi,
  XOF: /^xof|(f? ?cfa|xof|f)$/gi,
};

// Groups: the integer part, its thousands separator, the decimal separator, the fraction.
const NUMBER_PATTERN =
  /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*|\d*)(?:([.,])(\d*))?$/;

// In euros, "1.500" is 1500 to some readers and 1.50 to others.
const AMBIGUOUS_EURO_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const FRACTION_DIGIT_COUNTS = { EUR: 2, XOF: 0 };
const EXCESS_FRACTION_CODES = {
  EUR: 'amount_too_precise',
  XOF: 'amount_no_decimals',
};

/**
 * Parses an amount written in English or French notation, without floating point.
 *
 * @param {string} text
 * @param {'EUR' | 'XOF'} currency
 * @returns {{ amountMinor: number } | { errorCode: string }}
 */
export const parseAmount = (text, currency) => {
  const numberText = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_MARKS[currency], '')
    .trim();
  if (!numberText) {
    return { errorCode: 'amount_required' };
  }
  if (currency === 'EUR' && AMBIGUOUS_EURO_PATTERN.test(numberText)) {
    return { errorCode: 'amount_ambiguous' };
  }

  const [, integerPart, groupSeparator, decimalSeparator, fraction = ''] =
    NUMBER_PATTERN.exec(numberText) ?? [];
  const isSeparatorReused =
    groupSeparator && groupSeparator === decimalSeparator;
  if (!(integerPart || fraction) || isSeparatorReused) {
    return { errorCode: 'amount_invalid' };
  }

  const fractionDigitCount = FRACTION_DIGIT_COUNTS[currency];
  if (fraction.length > fractionDigitCount) {
    return { errorCode: EXCESS_FRACTION_CODES[currency] };
  }
  const amountMinor = Number(
    integerPart.replace(/\D/g, '') + fraction.padEnd(fractionDigitCount, '0'),
  );
  return Number.isSafeInteger(amountMinor)
    ? { amountMinor }
    : { errorCode: 'amount_too_large' };
};
