export const up = knex =>
  knex.raw(`
    -- A paid period's dates follow from paid_date, duration_months and the
    -- periods before it. An imported period has no payment and fixed dates.
    CREATE TABLE membership_periods (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      plan_id uuid REFERENCES membership_plans,
      payment_id uuid UNIQUE REFERENCES payments,
      paid_date date,
      duration_months integer,
      start_date date NOT NULL,
      end_date date NOT NULL CHECK (end_date >= start_date),
      created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
      CHECK (num_nulls(payment_id, paid_date, duration_months) IN (0, 3))
    );
    CREATE INDEX membership_periods_user_index ON membership_periods (user_id, end_date);

    -- Every number ever issued or imported. It has no link to users, so that
    -- it outlives an account and identifies nobody.
    CREATE TABLE member_numbers (member_number text PRIMARY KEY);

    -- last_valid_until is the latest validUntil that the key has signed.
    CREATE TABLE card_signing_keys (
      key_id text PRIMARY KEY,
      public_jwk jsonb NOT NULL,
      last_valid_until date
    );
  `);

export const down = knex =>
  knex.raw('DROP TABLE card_signing_keys, member_numbers, membership_periods');
