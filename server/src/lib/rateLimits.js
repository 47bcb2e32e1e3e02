import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createError } from './errors.js';
import { hashToken } from './secrets.js';

function createLimiter(database, { name, points, durationSeconds }) {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
}

/**
 * Counts one use of `limit` (`{ name, points, durationSeconds }`) by `key`, and
 * throws a 429 past it. Keys are hashed, since many are e-mail or IP addresses.
 * Call it outside a transaction: it takes its own connection.
 */
export async function consumeRateLimit(database, limit, key) {
  try {
    await createLimiter(database, limit).consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.max(
      1,
      Math.ceil(rejection.msBeforeNext / 1000),
    );
    throw createError(
      'rate_limited',
      `${limit.name} allows ${limit.points} requests per ${limit.durationSeconds} s`,
      {
        headers: { 'Retry-After': String(retryAfterSeconds) },
      },
    );
  }
}

export async function resetRateLimit(database, limit, key) {
  await createLimiter(database, limit).delete(hashToken(key));
}

export async function purgeExpiredRateLimits(database) {
  await database('rate_limits').where('expire', '<', Date.now()).delete();
}
