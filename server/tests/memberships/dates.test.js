import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addToDate, countDaysBetween } from '../../src/lib/dates.js';
import {
  calculatePaidPeriod,
  getMembershipStatus,
  schedulePeriods,
} from '../../src/memberships/dates.js';
import { assertProperty } from '../support/properties.js';

const dateArbitrary = fc
  .integer({ min: 0, max: 3000 })
  .map(days => addToDate('2024-01-01', { days }));
const purchaseArbitrary = dateArbitrary.map(paidDate => ({
  paidDate,
  durationMonths: 12,
}));
const purchasesArbitrary = fc.array(purchaseArbitrary, { minLength: 1 });

test('a payment buys a full year from the later of its date and the current end', () => {
  assertProperty(dateArbitrary, purchaseArbitrary, (endDate, purchase) => {
    const period = calculatePaidPeriod(endDate, purchase);

    expect(period.startDate).toBe([endDate, purchase.paidDate].sort()[1]);
    expect([365, 366]).toContain(
      countDaysBetween(period.startDate, period.endDate),
    );
    expect(getMembershipStatus(period.endDate, purchase.paidDate)).toBe(
      'active',
    );
  });
});

test('the dates do not depend on the order of settlement', () => {
  assertProperty(purchasesArbitrary, purchases => {
    expect(schedulePeriods(purchases.toReversed())).toEqual(
      schedulePeriods(purchases),
    );
  });
});

test('paid periods never overlap or start before their payment', () => {
  assertProperty(purchasesArbitrary, purchases => {
    const { periods } = schedulePeriods(purchases);

    periods.forEach(({ startDate, paidDate }, index) => {
      expect(startDate >= paidDate).toBe(true);
      expect(index === 0 || startDate >= periods[index - 1].endDate).toBe(true);
    });
  });
});

test('a refund never extends a membership', () => {
  assertProperty(purchasesArbitrary, purchaseArbitrary, (kept, refunded) => {
    const before = schedulePeriods([...kept, refunded]);

    const after = schedulePeriods(
      before.periods.toSpliced(
        before.periods.findIndex(
          ({ paidDate }) => paidDate === refunded.paidDate,
        ),
        1,
      ),
    );

    expect(after).toEqual(schedulePeriods(kept));
    expect(after.endDate <= before.endDate).toBe(true);
  });
});

test('an imported period keeps its dates', () => {
  assertProperty(dateArbitrary, purchasesArbitrary, (startDate, purchases) => {
    const imported = { startDate, endDate: addToDate(startDate, { days: 90 }) };

    const schedule = schedulePeriods([...purchases, imported]);

    expect(schedule.periods).toContainEqual(imported);
    expect(schedule.endDate >= imported.endDate).toBe(true);
  });
});
