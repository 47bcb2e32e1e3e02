const CURRENCY_AND_SPACE_PATTERN = /\s|€|eur(os?)?|f?\s*cfa|xof|f$/gi;
const AMOUNT_PATTERN =
  /^(?<whole>\d+|[1-9]\d{0,2}(?<grouping>[.,])\d{3}(\k<grouping>\d{3})*)((?<point>[.,])(?<fraction>\d{1,2}))?$/;
const MAX_WHOLE_DIGITS = 12;

/** Parses a typed amount to `{ amountMinor }`, or `{ errorCode }`. */
export function parseAmount(text, currency) {
  const compactText = text.replace(CURRENCY_AND_SPACE_PATTERN, '');
  if (currency === 'EUR' && /^\d+[.,]\d{3}$/.test(compactText)) {
    return { errorCode: 'ambiguous_amount' };
  }
  const parts = AMOUNT_PATTERN.exec(compactText)?.groups;
  if (!parts || (parts.point && parts.point === parts.grouping)) {
    return { errorCode: 'invalid_amount' };
  }
  if (currency === 'XOF' && parts.fraction) {
    return { errorCode: 'fractional_francs' };
  }
  const wholeDigits = parts.whole.replace(/\D/g, '');
  if (wholeDigits.length > MAX_WHOLE_DIGITS) {
    return { errorCode: 'too_large' };
  }
  const fractionDigits =
    currency === 'EUR' ? (parts.fraction ?? '').padEnd(2, '0') : '';
  const amountMinor = Number(wholeDigits + fractionDigits);
  return amountMinor > 0 ? { amountMinor } : { errorCode: 'too_small' };
}
