const PARITY_SCALE = 1000;
const CENTS_PER_EURO = 100;

const divideRoundingHalfUp = (dividend, divisor) => {
  const shiftedDividend = 2 * dividend + divisor;
  return (shiftedDividend - (shiftedDividend % (2 * divisor))) / (2 * divisor);
};

/** Expresses an amount in the other currency at the fixed parity, in integer arithmetic. */
export const convertAmount = (amountMinor, currency, xofPerEur) => {
  const francs = Math.round(xofPerEur * PARITY_SCALE);
  const cents = CENTS_PER_EURO * PARITY_SCALE;
  return currency === 'EUR'
    ? {
        amountMinor: divideRoundingHalfUp(amountMinor * francs, cents),
        currency: 'XOF',
      }
    : {
        amountMinor: divideRoundingHalfUp(amountMinor * cents, francs),
        currency: 'EUR',
      };
};
