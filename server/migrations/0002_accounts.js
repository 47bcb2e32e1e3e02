export const up = knex =>
  knex.raw(`
    -- unaccent is only STABLE, and has no rule for the open o and the eng.
    CREATE FUNCTION fold_member_text(value text) RETURNS text
      LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN translate(lower(unaccent('unaccent', value)), 'ɔƆŋŊ', 'oonn');

    -- A member whom staff added has no password_hash until the account is
    -- claimed, and may have no email.
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text UNIQUE CHECK (email = lower(email)),
      password_hash text,
      full_name text NOT NULL,
      phone text,
      country text,
      city text,
      photo_id uuid,
      language text NOT NULL DEFAULT 'fr' CHECK (language IN ('en', 'fr')),
      member_number text UNIQUE,
      legacy_member_number text UNIQUE,
      membership_start_date date,
      membership_end_date date,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      -- Stored, because a search for a rare pair of frequent names reads every row.
      sort_name text GENERATED ALWAYS AS (fold_member_text(full_name)) STORED,
      client_request_id text UNIQUE
    );
    CREATE INDEX users_membership_end_date_index ON users (membership_end_date);
    CREATE INDEX users_sort_name_index ON users (sort_name, id);
    CREATE INDEX users_phone_index ON users (phone);
    CREATE INDEX users_search_index ON users USING gin (
      sort_name gin_trgm_ops,
      email gin_trgm_ops,
      phone gin_trgm_ops,
      member_number gin_trgm_ops,
      legacy_member_number gin_trgm_ops
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      last_used_at timestamptz(3) NOT NULL
    );
    CREATE INDEX sessions_user_id_index ON sessions (user_id);

    -- Keyed by address, since a guest has no users row. code_hash is NULL until
    -- the job that mails the code has generated it.
    CREATE TABLE mailed_codes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL,
      purpose text NOT NULL,
      language text NOT NULL,
      code_hash text,
      attempt_count integer NOT NULL DEFAULT 0,
      expires_at timestamptz(3) NOT NULL,
      UNIQUE (email, purpose)
    );
  `);

export const down = knex =>
  knex.raw(`
    DROP TABLE mailed_codes, sessions, users;
    DROP FUNCTION fold_member_text;
  `);
