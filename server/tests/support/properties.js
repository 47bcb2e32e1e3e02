import fc from 'fast-check';

export const SEED = 20270110;

/** Checks `fc.property(...propertyArguments)` on the same inputs in every run. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns: 500 });
