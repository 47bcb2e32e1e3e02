import { addToInstant } from '../../src/lib/dates.js';

/** Creates a clock that follows the system's until a test sets or advances it. */
export function createTestClock() {
  let fixedInstant = null;
  const now = () => new Date(fixedInstant ?? Date.now());
  return {
    now,
    set(instant) {
      fixedInstant = new Date(instant);
    },
    advance(duration) {
      fixedInstant = addToInstant(now(), duration);
    },
    reset() {
      fixedInstant = null;
    },
  };
}
