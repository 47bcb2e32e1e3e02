import fc from 'fast-check';

import { formatAmountInput } from '../../src/screens/donate/donationValues';
import { createNumberFormatters } from '../../src/utils/numberFormatters';
import { parseAmount } from '../../src/utils/parseAmount';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };

const currencies = fc.constantFrom('EUR', 'XOF');
const amounts = fc.integer({ min: 0, max: 10_000_000 });
const formatterSets = fc
  .constantFrom('en', 'fr')
  .map(language => createNumberFormatters({ language }));

test.each([
  ['EUR', '40,00', 4000],
  ['EUR', '40.00', 4000],
  ['EUR', ' 40 € ', 4000],
  ['EUR', '€40', 4000],
  ['EUR', '40 euros', 4000],
  ['EUR', '40,', 4000],
  ['EUR', ',5', 50],
  ['EUR', '12,5', 1250],
  ['EUR', '19,99', 1999],
  ['EUR', '1 500', 150_000],
  ['EUR', '1 250,50', 125_050],
  ['EUR', '1,250.50', 125_050],
  ['EUR', '1.250,50', 125_050],
  ['XOF', '25000', 25_000],
  ['XOF', '25.000', 25_000],
  ['XOF', '25,000', 25_000],
  ['XOF', '25 000', 25_000],
  ['XOF', '25\u00A0000', 25_000],
  ['XOF', '25\u202F000', 25_000],
  ['XOF', '1.000.000 FCFA', 1_000_000],
])('%s "%s" is %i', (currency, text, amountMinor) => {
  expect(parseAmount(text, currency)).toEqual({ amountMinor });
});

test.each([
  ['EUR', '1.500', 'amount_ambiguous'],
  ['EUR', '1,500', 'amount_ambiguous'],
  ['EUR', '0,125', 'amount_too_precise'],
  ['XOF', '750,5', 'amount_no_decimals'],
  ['XOF', '500.00', 'amount_no_decimals'],
  ['EUR', ' ', 'amount_required'],
  ['EUR', ',', 'amount_invalid'],
  ['EUR', '-5', 'amount_invalid'],
  ['EUR', '1e3', 'amount_invalid'],
  ['EUR', '12 5', 'amount_invalid'],
  ['EUR', '1,250,50', 'amount_invalid'],
  ['EUR', '5000 F CFA', 'amount_invalid'],
  ['XOF', '500 €', 'amount_invalid'],
  ['XOF', '9'.repeat(400), 'amount_too_large'],
])('%s "%s" is refused with %s', (currency, text, errorCode) => {
  expect(parseAmount(text, currency)).toEqual({ errorCode });
});

test('an amount that the form writes parses to itself', () => {
  fc.assert(
    fc.property(
      amounts,
      currencies,
      formatterSets,
      (amountMinor, currency, formatters) => {
        const text = formatAmountInput(amountMinor, currency, formatters);
        expect(parseAmount(text, currency)).toEqual({ amountMinor });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an amount pasted from a receipt parses to itself', () => {
  fc.assert(
    fc.property(
      amounts,
      currencies,
      formatterSets,
      (amountMinor, currency, { formatMoney }) => {
        const text = formatMoney(amountMinor, currency, { exact: true });
        expect(parseAmount(text, currency)).toEqual({ amountMinor });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('any text gives an error code, or an integer that keeps every typed digit', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,  €F-') });
  fc.assert(
    fc.property(texts, currencies, (text, currency) => {
      const { amountMinor, errorCode } = parseAmount(text, currency);
      const typedNumber = Number(text.replace(/\D/g, ''));
      const scales = currency === 'EUR' ? [1, 10, 100] : [1];
      return errorCode
        ? amountMinor === undefined
        : scales.some(scale => amountMinor === typedNumber * scale);
    }),
    PROPERTY_OPTIONS,
  );
});
