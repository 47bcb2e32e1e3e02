import { requireRecord } from '../lib/errors.js';
import { consumeRateLimit } from '../lib/rateLimits.js';

const FLAG_LIMIT = { name: 'wall_flag', points: 30, durationSeconds: 3600 };

export function registerFlagRoutes(router, { database }) {
  router.post('/donations/:id/flags', async (request, response) => {
    const { id } = request.params;
    await consumeRateLimit(database, FLAG_LIMIT, request.ip);
    // A cached wall can still show a hidden entry, which needs no further review.
    const rowCount = await database('donations')
      .where({ id })
      .whereNotNull('wallListedAt')
      .update({
        flagCount: database.raw(
          'CASE WHEN hidden_from_wall THEN 0 ELSE flag_count + 1 END',
        ),
      });
    requireRecord(rowCount, 'Wall entry');
    response.status(204).end();
  });
}
