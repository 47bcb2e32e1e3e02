import { requireRecord } from '../lib/errors.js';
import { getImageUrl } from '../lib/images.js';
import { resolveImageUrls } from '../lib/richText.js';
import { getShareUrl } from '../sharing/urls.js';
import { findPublishedNewsItem, listNews } from './repository.js';

export function registerNewsRoutes(router, context) {
  const { config, database } = context;

  router.get('/news', async (request, response) => {
    response.json(await listNews(context, request.query));
  });

  router.get('/news/:id', async (request, response) => {
    const { id, title, body, imageId, publishedAt } = requireRecord(
      await findPublishedNewsItem(database, request.params.id),
      'News item',
    );
    response.json({
      id,
      title,
      body: resolveImageUrls(config, body),
      imageUrl: getImageUrl(config, 'images', imageId),
      publishedAt,
      shareUrl: getShareUrl(config, 'news', id),
    });
  });
}
