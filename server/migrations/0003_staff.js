export const up = knex =>
  knex.raw(`
    CREATE TABLE staff_users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE CHECK (email = lower(email)),
      full_name text,
      password_hash text NOT NULL,
      role text NOT NULL CHECK (role IN ('editor', 'admin')),
      disabled boolean NOT NULL DEFAULT false,
      totp_secret text,
      -- The time step of the last accepted code. NULL until a code confirms
      -- the enrolment.
      totp_last_counter bigint,
      created_at timestamptz(3) NOT NULL DEFAULT now()
    );

    CREATE TABLE staff_sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      staff_user_id uuid NOT NULL REFERENCES staff_users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      expires_at timestamptz(3) NOT NULL
    );

    -- Holds ids and field names, never values, so that erasure has nothing
    -- to remove from it.
    CREATE TABLE audit_events (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      staff_user_id uuid NOT NULL REFERENCES staff_users,
      action text NOT NULL,
      resource_type text NOT NULL,
      resource_id text,
      changed_fields text[] NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
    );
    CREATE INDEX audit_events_created_at_index ON audit_events (created_at, id);
    CREATE INDEX audit_events_staff_user_index ON audit_events (staff_user_id, created_at, id);
  `);

export const down = knex =>
  knex.raw('DROP TABLE audit_events, staff_sessions, staff_users');
