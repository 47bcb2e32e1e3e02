import { getImageUrl } from '../lib/images.js';
import { fetchPage } from '../lib/pagination.js';

/** Reads one page of published news, newest first, as NewsSummary items. */
export function listNews({ database, config }, { cursor, limit }) {
  const query = database('news_items')
    .select('id', 'title', 'imageId', 'publishedAt')
    .where({ published: true });
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { publishedAt: 'published_at', id: 'id' },
    mapRow: ({ imageId, ...newsItem }) => ({
      ...newsItem,
      imageUrl: getImageUrl(config, 'images', imageId),
    }),
  });
}

export function findPublishedNewsItem(database, id) {
  return database('news_items')
    .first('id', 'title', 'body', 'imageId', 'publishedAt')
    .where({ id, published: true });
}
