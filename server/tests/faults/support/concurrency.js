import { vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 120_000, interval: 100 };

/** Repeats `callback` until it stops throwing, and returns its result. */
export const retryUntilPassing = callback => vi.waitFor(callback, WAIT_OPTIONS);

/** Repeats `predicate` until it returns a truthy value, and returns that value. */
export const waitUntil = predicate => vi.waitUntil(predicate, WAIT_OPTIONS);

export async function mapConcurrently(items, concurrency, mapItem) {
  const results = [];
  const entries = items.entries();
  async function mapRemainingItems() {
    for (const [index, item] of entries) {
      results[index] = await mapItem(item, index);
    }
  }
  await Promise.all(Array.from({ length: concurrency }, mapRemainingItems));
  return results;
}
