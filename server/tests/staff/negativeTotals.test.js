import { expect, it } from 'vitest';
import { combineTotals } from '../../src/lib/money.js';

it('combines the totals of a month with more refunds than donations', () => {
  expect(combineTotals({ eurMinor: -25_000, xofMinor: -100_000 }, 'EUR')).toBe(
    -40_245,
  );
});
