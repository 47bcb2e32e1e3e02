import fc from 'fast-check';
import { createI18n } from '../../src/i18n/createI18n';
import { createNumberFormatters } from '../../src/utils/numberFormatters';

const PROPERTY_OPTIONS = { seed: 20270110 };

const createFormatters = language =>
  createNumberFormatters({
    language,
    t: createI18n(language).getFixedT(language, 'common'),
  });

const formatters = { en: createFormatters('en'), fr: createFormatters('fr') };
const normalizeSpaces = text => text.replace(/\s/g, ' ');
const languageArbitrary = fc.constantFrom('en', 'fr');

describe('formatMoney', () => {
  test.each([
    [2500, 'EUR', '€25', '25 €'],
    [5, 'EUR', '€0.05', '0,05 €'],
    [0, 'EUR', '€0', '0 €'],
    [125050, 'EUR', '€1,250.50', '1 250,50 €'],
    [-1999, 'EUR', '-€19.99', '-19,99 €'],
    [500, 'XOF', '500 F CFA', '500 F CFA'],
    [25000, 'XOF', '25,000 F CFA', '25 000 F CFA'],
    [5000000, 'XOF', '5,000,000 F CFA', '5 000 000 F CFA'],
  ])('formats %i %s as %s and %s', (amountMinor, currency, english, french) => {
    expect(
      normalizeSpaces(formatters.en.formatMoney(amountMinor, currency)),
    ).toBe(english);
    expect(
      normalizeSpaces(formatters.fr.formatMoney(amountMinor, currency)),
    ).toBe(french);
  });

  test('exact adds cents to euros but not to francs', () => {
    expect(formatters.en.formatMoney(2500, 'EUR', { exact: true })).toBe(
      '€25.00',
    );
    expect(formatters.en.formatMoney(500, 'XOF', { exact: true })).toBe(
      '500 F\u00A0CFA',
    );
  });

  test('a French number holds no space that can break a line', () => {
    expect(formatters.fr.formatMoney(123456789, 'EUR')).not.toContain(' ');
  });

  test.each([
    [12.5, 'EUR'],
    [undefined, 'EUR'],
    [100, 'USD'],
  ])('rejects %p %s', (amountMinor, currency) => {
    expect(() => formatters.en.formatMoney(amountMinor, currency)).toThrow(
      `received ${amountMinor} ${currency}`,
    );
  });

  test('the digits of an exact amount are its minor units', () => {
    fc.assert(
      fc.property(
        fc.maxSafeNat(),
        fc.constantFrom('EUR', 'XOF'),
        languageArbitrary,
        (amountMinor, currency, language) => {
          const text = formatters[language].formatMoney(amountMinor, currency, {
            exact: true,
          });
          expect(Number(text.replace(/\D/g, ''))).toBe(amountMinor);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatCompactMoney', () => {
  test.each([
    [999999, 'EUR', '€9,999', '9 999 €'],
    [1840000, 'EUR', '€18.4K', '18,4 k€'],
    [18499900, 'EUR', '€184K', '184 k€'],
    [999999, 'XOF', '999K F CFA', '999 k F CFA'],
    [4120000, 'XOF', '4.1M F CFA', '4,1 M F CFA'],
    [2000000000, 'XOF', '2B F CFA', '2 Md F CFA'],
  ])('formats %i %s as %s and %s', (amountMinor, currency, english, french) => {
    expect(
      normalizeSpaces(formatters.en.formatCompactMoney(amountMinor, currency)),
    ).toBe(english);
    expect(
      normalizeSpaces(formatters.fr.formatCompactMoney(amountMinor, currency)),
    ).toBe(french);
  });

  test('rounds down, by less than 10%', () => {
    const multipliersPerTenth = { K: 1e2, M: 1e5, B: 1e8 };
    fc.assert(
      fc.property(fc.integer({ min: 10_000 }), amountMinor => {
        const [, digits, suffix] = formatters.en
          .formatCompactMoney(amountMinor, 'XOF')
          .match(/^([\d.]+)([KMB])/);
        const displayedAmount =
          Math.round(digits * 10) * multipliersPerTenth[suffix];
        expect(displayedAmount).toBeLessThanOrEqual(amountMinor);
        expect(displayedAmount).toBeGreaterThan(amountMinor * 0.9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('formatNumber groups digits as Intl does', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), languageArbitrary, (integer, language) => {
      expect(formatters[language].formatNumber(integer)).toBe(
        new Intl.NumberFormat(language).format(integer),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('formatPercent separates the sign in French only', () => {
  expect(formatters.en.formatPercent(25)).toBe('25%');
  expect(formatters.fr.formatPercent(25)).toBe('25\u202F%');
});

test.each([
  [999, '999 B', '999 o'],
  [960_000, '960 kB', '960 ko'],
  [999_600, '1 MB', '1 Mo'],
  [2_400_000, '2.4 MB', '2,4 Mo'],
])('formatFileSize formats %i as %s and %s', (sizeBytes, english, french) => {
  expect(normalizeSpaces(formatters.en.formatFileSize(sizeBytes))).toBe(
    english,
  );
  expect(normalizeSpaces(formatters.fr.formatFileSize(sizeBytes))).toBe(french);
});
