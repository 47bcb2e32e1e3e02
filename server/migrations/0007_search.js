const KIND_BY_TABLE = {
  projects: 'projects',
  news_items: 'news',
  reports: 'reports',
  pages: 'pages',
};

const TEXT_FUNCTIONS = String.raw`
  -- Used for highlighting, which reads the original text.
  CREATE TEXT SEARCH CONFIGURATION unaccented (COPY = simple);
  ALTER TEXT SEARCH CONFIGURATION unaccented
    ALTER MAPPING FOR word, hword, hword_part, numword WITH unaccent, simple;

  -- Ends each block with a full stop, so that excerpts do not run together.
  -- Sanitised HTML escapes no other entity than these.
  CREATE FUNCTION convert_html_to_text(html text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
  BEGIN
    html := regexp_replace(html, '</{0,1}(a|b|em|i|s|span|strong|u)\M[^>]*>', '', 'g');
    html := regexp_replace(html, '([[:alnum:]])</(h[1-6]|li|p)>', '\1. ', 'g');
    html := btrim(regexp_replace(html, '(<[^>]*>|&nbsp;|\s)+', ' ', 'g'));
    html := replace(replace(replace(html, '&lt;', '<'), '&gt;', '>'), '&quot;', '"');
    RETURN replace(html, '&amp;', '&');
  END $$;

  -- Leaves lower-case, unaccented words and spaces. Character offsets barely
  -- move, so an offset in the result locates an excerpt in the source.
  CREATE FUNCTION fold_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT regexp_replace(
      lower(unaccent(translate(source, 'ɔƆ«»…', 'oo   '))), '[^[:alnum:]]', ' ', 'g'
    )
  $$;

  -- Staff write in either language, so every text is stemmed in both.
  CREATE FUNCTION build_search_vector(folded text) RETURNS tsvector LANGUAGE sql IMMUTABLE AS $$
    SELECT strip(to_tsvector('simple', folded))
      || strip(to_tsvector('french', folded))
      || strip(to_tsvector('english', folded))
  $$;

  -- The first 10 words of at least 2 characters, each with itself and its
  -- stems. They are alphanumeric, so they are safe in a tsquery or a pattern.
  CREATE FUNCTION list_search_terms(search_text text) RETURNS TABLE (term text, forms text[])
  LANGUAGE sql IMMUTABLE AS $$
    SELECT word, word || (ts_lexize('french_stem', word) || ts_lexize('english_stem', word))
    FROM string_to_table(fold_search_text(search_text), ' ') AS word
    WHERE length(word) >= 2
    LIMIT 10
  $$;

  -- Every term must match, as a prefix or by a stem. IMMUTABLE lets the planner
  -- evaluate it once and estimate the selectivity of the result.
  CREATE FUNCTION build_search_query(search_text text) RETURNS tsquery LANGUAGE plpgsql IMMUTABLE AS $$
  BEGIN
    RETURN (
      SELECT string_agg(format('(%s:* | %s)', term, array_to_string(forms, ' | ')), ' & ')::tsquery
      FROM list_search_terms(search_text)
    );
  END $$;

  -- Joins every form of every term, each followed by suffix, with "|".
  CREATE FUNCTION join_search_forms(search_text text, suffix text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
  BEGIN
    RETURN (
      SELECT string_agg(DISTINCT form || suffix, '|')
      FROM list_search_terms(search_text), unnest(forms) AS form
    );
  END $$;`;

const DOCUMENTS = `
  -- One row per published record. details holds the other fields of its result.
  CREATE TABLE search_documents (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    published_at timestamptz(3) NOT NULL,
    title text NOT NULL,
    details jsonb NOT NULL,
    title_vector tsvector NOT NULL,
    full_vector tsvector NOT NULL,
    content text NOT NULL,
    folded_content text NOT NULL
  );
  ALTER TABLE search_documents ALTER title_vector SET STORAGE MAIN, ALTER full_vector SET STORAGE MAIN;
  -- A frequent word is found by reading the newest rows, and a rare one through GIN.
  CREATE INDEX search_documents_recency_index ON search_documents (kind, published_at, id);
  CREATE INDEX search_documents_title_index ON search_documents USING gin (title_vector) WITH (fastupdate = off);
  CREATE INDEX search_documents_full_index ON search_documents USING gin (full_vector) WITH (fastupdate = off);

  CREATE FUNCTION refresh_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    kind text := TG_ARGV[0];
    content text;
    details jsonb;
  BEGIN
    DELETE FROM search_documents WHERE id = OLD.id;
    IF TG_OP = 'DELETE' OR NOT NEW.published THEN
      RETURN NULL;
    END IF;

    CASE kind
      WHEN 'projects' THEN
        content := concat_ws('. ', rtrim(NEW.summary, '.'), NEW.location_text, convert_html_to_text(NEW.body));
        details := jsonb_build_object('summary', NEW.summary, 'domain', NEW.domain, 'coverId', NEW.cover_id);
      WHEN 'news' THEN
        content := convert_html_to_text(NEW.body);
        details := jsonb_build_object('imageId', NEW.image_id);
      WHEN 'reports' THEN
        content := NEW.period_label;
        details := jsonb_build_object('periodLabel', NEW.period_label, 'fileId', NEW.file_id, 'sizeBytes', NEW.size_bytes);
      WHEN 'pages' THEN
        content := convert_html_to_text(NEW.body);
        details := jsonb_build_object('slug', NEW.slug, 'language', NEW.language);
    END CASE;
    -- A tsvector holds at most 1 MB.
    content := left(content, 100000);

    INSERT INTO search_documents VALUES (
      NEW.id, kind, NEW.published_at, NEW.title, details,
      build_search_vector(fold_search_text(NEW.title)),
      build_search_vector(fold_search_text(NEW.title || ' ' || content)),
      content, fold_search_text(content)
    );
    RETURN NULL;
  END $$;`;

const TRIGGERS = Object.entries(KIND_BY_TABLE)
  .map(
    ([tableName, kind]) => `
      CREATE TRIGGER refresh_search_document AFTER INSERT OR UPDATE OR DELETE ON ${tableName}
      FOR EACH ROW EXECUTE FUNCTION refresh_search_document('${kind}');`,
  )
  .join('');

export const up = knex => knex.raw(TEXT_FUNCTIONS + DOCUMENTS + TRIGGERS);

export const down = knex =>
  knex.raw(`
    DROP FUNCTION refresh_search_document CASCADE;
    DROP TABLE search_documents;
    DROP FUNCTION join_search_forms, build_search_query, list_search_terms,
      build_search_vector, fold_search_text, convert_html_to_text;
    DROP TEXT SEARCH CONFIGURATION unaccented;
  `);
