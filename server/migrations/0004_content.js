// published_at is the first publication: it survives unpublishing, orders the
// lists, and marks that notifications were sent. version detects concurrent edits.
// client_request_id identifies the creating form, so that its retry adds no second row.
const PUBLICATION_COLUMNS = `
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  published boolean NOT NULL DEFAULT false,
  published_at timestamptz(3) CHECK (published_at IS NOT NULL OR NOT published),
  version integer NOT NULL DEFAULT 1,
  client_request_id text UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()`;

export const up = knex =>
  knex.raw(`
    CREATE TABLE projects (
      ${PUBLICATION_COLUMNS},
      summary text NOT NULL,
      body text NOT NULL,
      domain text NOT NULL CHECK (domain IN (
        'humanitarian', 'water', 'food', 'education', 'health', 'sport', 'culture'
      )),
      status text NOT NULL CHECK (status IN ('planned', 'ongoing', 'completed')),
      goal_minor bigint NOT NULL CHECK (goal_minor > 0),
      currency text NOT NULL CHECK (currency IN ('EUR', 'XOF')),
      location_text text NOT NULL,
      cover_id uuid,
      start_date date NOT NULL,
      featured boolean NOT NULL DEFAULT false
    );
    CREATE INDEX projects_created_at_index ON projects (created_at, id);
    CREATE INDEX projects_published_index ON projects (published_at, id) WHERE published;

    CREATE TABLE project_updates (
      ${PUBLICATION_COLUMNS},
      project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
      date date NOT NULL,
      body text NOT NULL,
      image_ids uuid[] NOT NULL DEFAULT '{}'
    );
    CREATE INDEX project_updates_created_at_index ON project_updates (created_at, id);
    CREATE INDEX project_updates_timeline_index ON project_updates (project_id, date, id);

    CREATE TABLE news_items (
      ${PUBLICATION_COLUMNS},
      body text NOT NULL,
      image_id uuid
    );
    CREATE INDEX news_items_created_at_index ON news_items (created_at, id);
    CREATE INDEX news_items_published_index ON news_items (published_at, id) WHERE published;

    -- A replaced PDF gets a new file_id.
    CREATE TABLE reports (
      ${PUBLICATION_COLUMNS},
      period_label text NOT NULL,
      file_id uuid NOT NULL,
      size_bytes integer NOT NULL
    );
    CREATE INDEX reports_created_at_index ON reports (created_at, id);
    CREATE INDEX reports_published_index ON reports (published_at, id) WHERE published;

    -- A slug has at most one page per language.
    CREATE TABLE pages (
      ${PUBLICATION_COLUMNS},
      slug text NOT NULL,
      language text NOT NULL CHECK (language IN ('en', 'fr')),
      body text NOT NULL,
      sort_order integer NOT NULL DEFAULT 0,
      UNIQUE (slug, language)
    );
    CREATE INDEX pages_created_at_index ON pages (created_at, id);
  `);

export const down = knex =>
  knex.raw('DROP TABLE pages, reports, news_items, project_updates, projects');
