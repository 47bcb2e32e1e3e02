export const up = knex =>
  knex.raw(`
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
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX users_membership_end_date_index ON users (membership_end_date);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      last_used_at timestamptz(3) NOT NULL
    );
    CREATE INDEX sessions_user_id_index ON sessions (user_id);
  `);

export const down = knex => knex.raw('DROP TABLE sessions, users');
