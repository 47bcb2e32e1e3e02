export const up = knex =>
  knex.raw(`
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
  knex.raw('DROP TABLE member_invitations, member_import_keys');
