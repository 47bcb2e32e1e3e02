import { addToInstant } from '../../src/lib/dates.js';

/** Returns the columns of content that was published `ageDays` ago. */
export function buildPublication(clock, ageDays) {
  const publishedAt = addToInstant(clock.now(), { days: -ageDays });
  return {
    published: true,
    publishedAt,
    createdAt: publishedAt,
    updatedAt: publishedAt,
  };
}
