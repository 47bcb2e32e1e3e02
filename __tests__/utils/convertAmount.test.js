import { convertAmount } from '../../src/utils/convertAmount';

test.each([
  [2500, 'EUR', 16_399, 'XOF'],
  [50_000, 'EUR', 327_979, 'XOF'],
  [100_000, 'XOF', 15_245, 'EUR'],
])(
  '%i %s converts to %i %s',
  (sourceMinor, sourceCurrency, amountMinor, currency) => {
    expect(convertAmount(sourceMinor, sourceCurrency, 655.957)).toEqual({
      amountMinor,
      currency,
    });
  },
);
