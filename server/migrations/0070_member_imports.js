export const up = knex =>
  knex.raw(`
    -- unaccent is only STABLE, and has no rule for the open o and the eng.
    CREATE FUNCTION fold_member_text(value text) RETURNS text
      LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN translate(lower(unaccent('unaccent', value)), 'ɔƆŋŊ', 'oonn');

    -- Stored, because a search for a rare pair of frequent names reads every row.
    ALTER TABLE users ADD sort_name text GENERATED ALWAYS AS (fold_member_text(full_name)) STORED;
    CREATE INDEX users_sort_name_index ON users (sort_name, id);
    CREATE INDEX users_phone_index ON users (phone);
    CREATE INDEX users_search_index ON users USING gin (
      sort_name gin_trgm_ops,
      email gin_trgm_ops,
      phone gin_trgm_ops,
      member_number gin_trgm_ops,
      legacy_member_number gin_trgm_ops
    );

    -- One digest for each imported row that member_numbers cannot recognise. It
    -- outlives the user, so that an old list does not restore an erased person.
    CREATE TABLE member_import_keys (
      key_hash text PRIMARY KEY,
      user_id uuid REFERENCES users ON DELETE SET NULL
    );
    CREATE INDEX member_import_keys_user_index ON member_import_keys (user_id);

    CREATE TABLE member_invitations (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      invited_at timestamptz(3) NOT NULL
    );
  `);

export const down = knex =>
  knex.raw(`
    DROP TABLE member_invitations, member_import_keys;
    DROP INDEX users_search_index, users_phone_index, users_sort_name_index;
    ALTER TABLE users DROP sort_name;
    DROP FUNCTION fold_member_text;
  `);
