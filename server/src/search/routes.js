import { getRequestLanguage } from '../lib/i18n.js';
import { getImageUrl } from '../lib/images.js';
import { serializeReport } from '../reports/serialization.js';
import { parseExcerpt, parseSegments } from './highlights.js';
import { findSearchMatches } from './repository.js';

const SERIALIZERS_BY_KIND = {
  projects: (config, { summary, domain, coverId }) => ({
    summary,
    domain,
    coverUrl: getImageUrl(config, 'images', coverId),
  }),
  news: (config, { imageId, publishedAt }) => ({
    imageUrl: getImageUrl(config, 'images', imageId),
    publishedAt,
  }),
  reports: serializeReport,
  pages: (config, { slug, language }) => ({ slug, language }),
};

function serializeMatch(config, match) {
  const { id, kind, title, publishedAt, details } = match;
  return {
    id,
    title,
    ...SERIALIZERS_BY_KIND[kind](config, {
      id,
      title,
      publishedAt,
      ...details,
    }),
    titleSegments: parseSegments(match.titleHeadline),
    excerptSegments: match.excerpt ? parseExcerpt(match) : [],
  };
}

export function registerSearchRoutes(router, { config, database }) {
  router.get('/search', async (request, response) => {
    const matches = await findSearchMatches(database, {
      searchText: request.query.q.normalize('NFC'),
      language: getRequestLanguage(request),
    });
    const results = { projects: [], news: [], reports: [], pages: [] };
    for (const match of matches) {
      results[match.kind].push(serializeMatch(config, match));
    }
    response.json(results);
  });
}
