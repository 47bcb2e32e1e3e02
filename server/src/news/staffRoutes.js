import { registerContentRoutes } from '../content/routes.js';
import { parseRichText } from '../content/sanitizeRichText.js';
import { parseOptionalImageUrl } from '../content/uploadedFiles.js';
import { getImageUrl } from '../lib/images.js';
import { parseFields } from '../lib/parseFields.js';
import { resolveImageUrls } from '../lib/richText.js';
import { enqueueNewsNotifications } from '../notifications/broadcasts.js';

const NEWS_ITEM = {
  path: '/staff/news',
  tableName: 'news_items',
  resourceType: 'newsItem',
  enqueueNotifications: enqueueNewsNotifications,
  parseColumns: async ({ config }, body) => ({
    ...parseFields(body, { body: parseRichText }),
    imageId: await parseOptionalImageUrl(config, body.imageUrl, 'imageUrl'),
  }),
  serializeFields: (config, row) => ({
    body: resolveImageUrls(config, row.body),
    imageUrl: getImageUrl(config, 'images', row.imageId),
  }),
};

export function registerStaffNewsRoutes(router, context) {
  registerContentRoutes(router, context, NEWS_ITEM);
}
