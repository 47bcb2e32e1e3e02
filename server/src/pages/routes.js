import { requireRecord } from '../lib/errors.js';
import { getRequestLanguage } from '../lib/i18n.js';
import { resolveImageUrls } from '../lib/richText.js';
import { findPublishedPage, listPages } from './repository.js';

export function registerPageRoutes(router, { config, database }) {
  router.get('/pages', async (request, response) => {
    const { cursor, limit } = request.query;
    const language = getRequestLanguage(request);
    response.json(await listPages(database, { language, cursor, limit }));
  });

  router.get('/pages/:slug', async (request, response) => {
    const language = getRequestLanguage(request);
    const page = requireRecord(
      await findPublishedPage(database, {
        slug: request.params.slug,
        language,
      }),
      'Page',
    );
    response.json({ ...page, body: resolveImageUrls(config, page.body) });
  });
}
