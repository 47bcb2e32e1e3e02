import { expect, it } from 'vitest';
import { parseAmount } from './parseAmount.js';

it.each([
  ['40,00', 'EUR', 4000],
  [' 40 € ', 'EUR', 4000],
  ['12,5', 'EUR', 1250],
  ['19.99', 'EUR', 1999],
  ['1 250,50', 'EUR', 125050],
  ['1,250.50', 'EUR', 125050],
  ['1.250.000', 'EUR', 125000000],
  ['25.000', 'XOF', 25000],
  ['25,000', 'XOF', 25000],
  ['25\u202f000 F CFA', 'XOF', 25000],
])('reads %j in %s as %i', (text, currency, amountMinor) => {
  expect(parseAmount(text, currency)).toEqual({ amountMinor });
});

it.each([
  ['1.500', 'EUR', 'ambiguous_amount'],
  ['1,500', 'EUR', 'ambiguous_amount'],
  ['750,5', 'XOF', 'fractional_francs'],
  ['1,250,50', 'EUR', 'invalid_amount'],
  ['-5', 'EUR', 'invalid_amount'],
  ['0', 'EUR', 'too_small'],
  ['9999999999999', 'XOF', 'too_large'],
])('refuses %j in %s as %s', (text, currency, errorCode) => {
  expect(parseAmount(text, currency)).toEqual({ errorCode });
});
