export const CURRENCIES = ['EUR', 'XOF'];
export const XOF_PER_EUR = 655.957;

// The fixed parity as integers: 100,000 euro cents equal 655,957 francs.
const PARITY_MINOR = { EUR: 100_000n, XOF: 655_957n };
const FRACTION_DIGITS = { EUR: 2, XOF: 0 };

/** Converts an amount at the fixed parity, rounding half away from zero. */
export function convertAmount(amountMinor, sourceCurrency, targetCurrency) {
  if (amountMinor < 0) {
    return -convertAmount(-amountMinor, sourceCurrency, targetCurrency);
  }
  const numerator = BigInt(amountMinor) * PARITY_MINOR[targetCurrency];
  const denominator = PARITY_MINOR[sourceCurrency];
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** Adds per-currency sums in `currency`, so that rounding happens once. */
export function combineTotals({ eurMinor, xofMinor }, currency) {
  return (
    convertAmount(eurMinor, 'EUR', currency) +
    convertAmount(xofMinor, 'XOF', currency)
  );
}

export function calculatePercentRaised(raisedMinor, goalMinor) {
  return Math.min(
    100,
    Number((BigInt(raisedMinor) * 100n) / BigInt(goalMinor)),
  );
}

/** Formats an amount as a plain decimal string, such as "12.50" or "25000". */
export function formatDecimal(amountMinor, currency) {
  const fractionDigits = FRACTION_DIGITS[currency];
  if (fractionDigits === 0) {
    return String(amountMinor);
  }
  const digits = String(Math.abs(amountMinor)).padStart(
    fractionDigits + 1,
    '0',
  );
  const sign = amountMinor < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -fractionDigits)}.${digits.slice(-fractionDigits)}`;
}

/** Formats an amount for a reader, such as "€12.50" or "25,000 F CFA". */
export function formatMoney(amountMinor, currency, language) {
  const decimal = formatDecimal(amountMinor, currency);
  if (currency === 'XOF') {
    return `${new Intl.NumberFormat(language).format(decimal)}\u00a0F\u00a0CFA`;
  }
  return new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
  }).format(decimal);
}
