import { selectPagesForLanguage } from '../pages/repository.js';
import { HEADLINE_OPTIONS } from './highlights.js';

const GROUP_LIMIT = 10;
const EXCERPT_LENGTH = 76;
const EXCERPT_LEAD_LENGTH = 26;

function buildCandidateSql(matchCondition, isTitleMatch) {
  return `(
    SELECT id, title, details, published_at, content, folded_content, ${isTitleMatch} AS is_title_match
    FROM search_documents
    WHERE kind = kinds.kind AND ${matchCondition} AND (kind <> 'pages' OR id IN :pageIds)
    ORDER BY published_at DESC, id DESC
    LIMIT ${GROUP_LIMIT}
  )`;
}

const TITLE_MATCH = 'title_vector @@ build_search_query(:searchText)';
const FULL_MATCH = 'full_vector @@ build_search_query(:searchText)';
const HIGHLIGHT_QUERY =
  'join_search_forms(:searchText, :prefixSuffix)::tsquery';

// Ranking by title, then date, lets each branch stop at its limit; a relevance
// score would have to read every match. UNION ALL runs its branches in order.
const SEARCH_SQL = `
  SELECT kind, id, title, details, published_at,
    ts_headline('unaccented', title, ${HIGHLIGHT_QUERY}, :options) AS title_headline,
    ts_headline('unaccented', substr(content, excerpt_start, ${EXCERPT_LENGTH}), ${HIGHLIGHT_QUERY}, :options) AS excerpt,
    excerpt_start > 1 AS is_start_cut,
    substr(content, excerpt_start + ${EXCERPT_LENGTH}, 1) <> '' AS is_end_cut
  FROM unnest(ARRAY['projects', 'news', 'reports', 'pages']) AS kinds (kind),
  LATERAL (
    SELECT *, CASE WHEN NOT is_title_match THEN greatest(
      1, regexp_instr(folded_content, '\\m(' || join_search_forms(:searchText, '') || ')') - ${EXCERPT_LEAD_LENGTH}
    ) END AS excerpt_start
    FROM (
      ${buildCandidateSql(TITLE_MATCH, true)}
      UNION ALL
      ${buildCandidateSql(`${FULL_MATCH} AND NOT ${TITLE_MATCH}`, false)}
    ) AS candidates
    LIMIT ${GROUP_LIMIT}
  ) AS matches`;

/** Reads the best matches of each kind. `excerpt` is null when the title alone matches. */
export async function findSearchMatches(database, { searchText, language }) {
  const { rows } = await database.raw(SEARCH_SQL, {
    searchText,
    pageIds: selectPagesForLanguage(database, language).select('id'),
    prefixSuffix: ':*',
    options: HEADLINE_OPTIONS,
  });
  return rows;
}
