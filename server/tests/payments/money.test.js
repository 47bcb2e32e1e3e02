import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculatePercentRaised,
  combineTotals,
  convertAmount,
  formatDecimal,
  formatMoney,
} from '../../src/lib/money.js';
import { assertProperty } from '../support/properties.js';

const amountArbitrary = fc.bigInt({ min: 0n, max: 10n ** 13n }).map(Number);
const currencyArbitrary = fc.constantFrom('EUR', 'XOF');

describe('convertAmount', () => {
  it('is within half a franc of the exact parity', () => {
    assertProperty(amountArbitrary, eurMinor => {
      const scaledError =
        BigInt(convertAmount(eurMinor, 'EUR', 'XOF')) * 100_000n -
        BigInt(eurMinor) * 655_957n;
      expect(scaledError > -50_000n && scaledError <= 50_000n).toBe(true);
    });
  });

  it('rounds an exact half up', () => {
    expect(convertAmount(50_000, 'EUR', 'XOF')).toBe(327_979);
  });

  it('returns euros unchanged through francs', () => {
    assertProperty(amountArbitrary, eurMinor => {
      expect(
        convertAmount(convertAmount(eurMinor, 'EUR', 'XOF'), 'XOF', 'EUR'),
      ).toBe(eurMinor);
    });
  });
});

describe('combineTotals', () => {
  it('adds the amount in the target currency without rounding it', () => {
    assertProperty(amountArbitrary, amountArbitrary, (eurMinor, xofMinor) => {
      expect(combineTotals({ eurMinor, xofMinor }, 'EUR') - eurMinor).toBe(
        convertAmount(xofMinor, 'XOF', 'EUR'),
      );
    });
  });
});

describe('calculatePercentRaised', () => {
  it('reaches 100 exactly when the goal is met', () => {
    assertProperty(
      amountArbitrary,
      amountArbitrary,
      (amountMinor, surplusMinor) => {
        const goalMinor = amountMinor + 1;
        expect(calculatePercentRaised(goalMinor - 1, goalMinor)).toBeLessThan(
          100,
        );
        expect(
          calculatePercentRaised(goalMinor + surplusMinor, goalMinor),
        ).toBe(100);
      },
    );
  });

  it('is exact at every whole percentage', () => {
    assertProperty(
      fc.integer({ min: 0, max: 100 }),
      fc.integer({ min: 1 }),
      (percent, unitMinor) => {
        expect(
          calculatePercentRaised(percent * unitMinor, 100 * unitMinor),
        ).toBe(percent);
      },
    );
  });
});

describe('formatting', () => {
  it('keeps the sign and every digit in a decimal', () => {
    assertProperty(
      fc.maxSafeInteger(),
      currencyArbitrary,
      (amountMinor, currency) => {
        const decimal = formatDecimal(amountMinor, currency);
        expect(decimal).toMatch(
          currency === 'EUR' ? /^-?\d+\.\d\d$/ : /^-?\d+$/,
        );
        expect(Number(decimal.replace('.', ''))).toBe(amountMinor);
      },
    );
  });

  it('keeps every digit for a reader', () => {
    assertProperty(
      amountArbitrary,
      currencyArbitrary,
      fc.constantFrom('en', 'fr'),
      (amountMinor, currency, language) => {
        expect(
          Number(
            formatMoney(amountMinor, currency, language).replace(/\D/g, ''),
          ),
        ).toBe(amountMinor);
      },
    );
  });
});

it('combines the totals of a month with more refunds than donations', () => {
  expect(combineTotals({ eurMinor: -25_000, xofMinor: -100_000 }, 'EUR')).toBe(
    -40_245,
  );
});
