export const up = knex =>
  knex.raw(`
    CREATE EXTENSION IF NOT EXISTS unaccent;
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    -- rate-limiter-flexible depends on these columns and their order.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );

    -- @socket.io/postgres-adapter stores payloads too large for NOTIFY here.
    CREATE TABLE socket_io_attachments (
      id bigserial UNIQUE,
      created_at timestamptz DEFAULT now(),
      payload bytea
    );

    CREATE TABLE worker_heartbeats (
      pool_id text PRIMARY KEY,
      seen_at timestamptz NOT NULL
    );

    CREATE TABLE yearly_counters (
      name text NOT NULL,
      year integer NOT NULL,
      last_value bigint NOT NULL,
      PRIMARY KEY (name, year)
    );

    CREATE TABLE foundation_settings (
      id boolean PRIMARY KEY DEFAULT true CHECK (id),
      legal_name text,
      address text,
      registration_number text,
      contact_email text,
      contact_phone text,
      app_store_url text,
      play_store_url text,
      version integer NOT NULL DEFAULT 1
    );
    INSERT INTO foundation_settings DEFAULT VALUES;
  `);

export const down = knex =>
  knex.raw(
    'DROP TABLE foundation_settings, yearly_counters, worker_heartbeats, socket_io_attachments, rate_limits',
  );
