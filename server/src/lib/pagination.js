import { createFieldError } from './errors.js';

export function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

function decodeCursor(cursor, valueCount) {
  const values = parseCursor(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === valueCount &&
    values.every(value => typeof value !== 'object');
  if (!isValid) {
    throw createFieldError(
      'cursor',
      'invalid',
      'cursor must be a nextCursor of this list',
    );
  }
  return values;
}

/**
 * Reads one keyset page of `query` as `{ items, nextCursor }`.
 *
 * `orderBy` maps each selected row field to its non-null column, most
 * significant first, and must end in a unique column:
 * `{ publishedAt: 'news_items.published_at', id: 'news_items.id' }`.
 */
export async function fetchPage(
  query,
  { cursor, limit, orderBy, direction = 'desc', mapRow = row => row },
) {
  const columns = Object.values(orderBy);
  if (cursor) {
    const identifiers = columns.map(() => '??').join(', ');
    const placeholders = columns.map(() => '?').join(', ');
    const operator = direction === 'desc' ? '<' : '>';
    query.whereRaw(`(${identifiers}) ${operator} (${placeholders})`, [
      ...columns,
      ...decodeCursor(cursor, columns.length),
    ]);
  }
  const rows = await query
    .orderBy(columns.map(column => ({ column, order: direction })))
    .limit(limit + 1);
  const nextCursor =
    rows.length > limit
      ? encodeCursor(Object.keys(orderBy).map(field => rows[limit - 1][field]))
      : null;
  return { items: rows.slice(0, limit).map(row => mapRow(row)), nextCursor };
}
