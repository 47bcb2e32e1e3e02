import { registerContentRoutes } from '../content/routes.js';
import { parseRichText } from '../content/sanitizeRichText.js';
import { getRequestLanguage } from '../lib/i18n.js';
import { keepValue, parseFields } from '../lib/parseFields.js';
import { resolveImageUrls } from '../lib/richText.js';
import { parseRequiredText } from '../lib/text.js';

const MAX_SLUG_LENGTH = 100;

function parseSlug(text, field) {
  const words = (text ?? '')
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return parseRequiredText(words?.join('-'), field);
}

const PAGE = {
  path: '/staff/pages',
  tableName: 'pages',
  resourceType: 'page',
  getDefaults: (context, request) => ({
    slug: null,
    language: getRequestLanguage(request),
  }),
  parseColumns: (context, body) =>
    parseFields(body, {
      slug: (slug, field) => parseSlug(slug || body.title, field),
      language: keepValue,
      sortOrder: keepValue,
      body: parseRichText,
    }),
  serializeFields: (config, { slug, language, sortOrder, body }) => ({
    slug,
    language,
    sortOrder,
    body: resolveImageUrls(config, body),
  }),
};

export function registerStaffPageRoutes(router, context) {
  registerContentRoutes(router, context, PAGE);
}
