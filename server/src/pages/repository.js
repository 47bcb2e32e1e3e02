import { fetchPage } from '../lib/pagination.js';

/** Selects one published page per slug: that of `language`, or else the other. */
export function selectPagesForLanguage(database, language) {
  return database('pages')
    .where({ published: true })
    .whereRaw(
      `(language = :language OR NOT EXISTS (
        SELECT FROM pages AS translations
        WHERE translations.slug = pages.slug AND translations.language = :language AND translations.published
      ))`,
      { language },
    );
}

export function listPages(database, { language, cursor, limit }) {
  const query = selectPagesForLanguage(database, language).select(
    'id',
    'slug',
    'language',
    'title',
    'sortOrder',
  );
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { sortOrder: 'sort_order', slug: 'slug' },
    direction: 'asc',
    mapRow: ({ sortOrder, ...page }) => page,
  });
}

export function findPublishedPage(database, { slug, language }) {
  return selectPagesForLanguage(database, language)
    .first('id', 'slug', 'language', 'title', 'body', 'updatedAt')
    .where({ slug });
}
