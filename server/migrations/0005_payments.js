export const up = knex =>
  knex.raw(`
    CREATE TABLE membership_plans (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name_en text NOT NULL,
      name_fr text NOT NULL,
      description_en text,
      description_fr text,
      price_eur_minor bigint NOT NULL CHECK (price_eur_minor > 0),
      price_xof_minor bigint NOT NULL CHECK (price_xof_minor > 0),
      duration_months integer NOT NULL DEFAULT 12,
      sort_order integer NOT NULL DEFAULT 0,
      version integer NOT NULL DEFAULT 1,
      client_request_id text UNIQUE
    );
    INSERT INTO membership_plans
      (name_en, name_fr, description_en, description_fr, price_eur_minor, price_xof_minor, sort_order)
    VALUES
      ('Standard annual', 'Annuelle standard', NULL, NULL, 3000, 20000, 1),
      ('Reduced annual', 'Annuelle à tarif réduit', 'Students and low incomes',
        'Étudiants et revenus modestes', 1000, 6500, 2);

    -- Statements drop the punctuation of a reference, so the search ignores it.
    CREATE FUNCTION fold_payment_text(value text) RETURNS text
      LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN regexp_replace(fold_member_text(value), '[[:punct:]]', '', 'g');

    CREATE TABLE payments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid REFERENCES users ON DELETE SET NULL,
      kind text NOT NULL CHECK (kind IN ('donation', 'membership')),
      method text NOT NULL CHECK (method IN ('card', 'wallet', 'transfer', 'cash')),
      status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'failed', 'succeeded', 'refunded')),
      amount_minor bigint NOT NULL CHECK (amount_minor > 0),
      refunded_minor bigint NOT NULL DEFAULT 0 CHECK (refunded_minor BETWEEN 0 AND amount_minor),
      currency text NOT NULL CHECK (currency IN ('EUR', 'XOF')),
      plan_id uuid REFERENCES membership_plans CHECK ((plan_id IS NOT NULL) = (kind = 'membership')),
      payer_name text,
      payer_email text,
      language text NOT NULL CHECK (language IN ('en', 'fr')),
      -- True once the payer's details were erased or purged.
      anonymized boolean NOT NULL DEFAULT false,
      client_secret text,
      idempotency_key_hash text UNIQUE,
      request_hash text,
      provider_ref text UNIQUE,
      checkout_url text,
      receipt_number text UNIQUE,
      review_reason text,
      paid_at timestamptz(3),
      status_changed_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      transfer_reference text,
      sender_phone text,
      transaction_id text,
      -- The amount that was asked for, when another amount arrived.
      requested_minor bigint,
      effective_at timestamptz(3) GENERATED ALWAYS AS (coalesce(paid_at, created_at)) STORED,
      search_text text GENERATED ALWAYS AS (fold_payment_text(
        coalesce(' ' || payer_name, '') || coalesce(' ' || payer_email, '')
        || coalesce(' ' || receipt_number, '') || coalesce(' ' || transfer_reference, '')
        || coalesce(' ' || sender_phone, '') || coalesce(' ' || replace(transaction_id, ' ', ''), '')
      )) STORED
    );
    CREATE INDEX payments_user_history_index ON payments (user_id, created_at, id)
      WHERE user_id IS NOT NULL;
    CREATE INDEX payments_payer_email_index ON payments (payer_email);
    CREATE INDEX payments_user_paid_index ON payments (user_id, paid_at)
      WHERE user_id IS NOT NULL;
    CREATE INDEX payments_pending_checkout_index ON payments (created_at, id)
      WHERE status = 'pending' AND provider_ref IS NOT NULL;
    CREATE INDEX payments_settled_checkout_index ON payments (status_changed_at, id)
      WHERE status IN ('failed', 'succeeded') AND provider_ref IS NOT NULL;
    CREATE INDEX payments_unpaid_index ON payments (created_at)
      WHERE status IN ('pending', 'failed') AND NOT anonymized;
    CREATE UNIQUE INDEX payments_transfer_reference_index ON payments (transfer_reference)
      WHERE transfer_reference IS NOT NULL;
    CREATE INDEX payments_effective_at_index ON payments (effective_at, id);
    CREATE INDEX payments_user_effective_at_index ON payments (user_id, effective_at, id)
      WHERE user_id IS NOT NULL;
    CREATE INDEX payments_search_index ON payments USING gin (search_text gin_trgm_ops);
    CREATE INDEX payments_filter_index ON payments (method, status, kind, currency);
    CREATE INDEX payments_review_index ON payments (effective_at, id) WHERE review_reason IS NOT NULL;

    -- With these the planner reads the newest rows for a frequent filter, and an
    -- index for a rare one.
    ALTER TABLE payments ALTER search_text SET STATISTICS 1000;
    CREATE STATISTICS payments_filter_statistics (mcv) ON method, status, kind, currency FROM payments;

    -- A payment's history, with no personal data. The 'paid' events minus the
    -- 'refunded' events of a period are the money received in that period.
    CREATE TABLE payment_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      payment_id uuid NOT NULL REFERENCES payments,
      type text NOT NULL,
      source text NOT NULL,
      amount_minor bigint CHECK (amount_minor > 0),
      review_reason text,
      occurred_at timestamptz(3) NOT NULL,
      recorded_at timestamptz(3) NOT NULL,
      staff_user_id uuid REFERENCES staff_users
    );
    CREATE INDEX payment_events_payment_index ON payment_events (payment_id, id);
    CREATE INDEX payment_events_ledger_index ON payment_events (occurred_at, id)
      WHERE type IN ('paid', 'refunded');

    CREATE FUNCTION refuse_payment_event_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN RAISE EXCEPTION 'payment_events is append-only'; END
    $$;
    CREATE TRIGGER payment_events_append_only BEFORE UPDATE OR DELETE ON payment_events
      FOR EACH ROW EXECUTE FUNCTION refuse_payment_event_change();

    CREATE TABLE donations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      payment_id uuid NOT NULL UNIQUE REFERENCES payments,
      project_id uuid REFERENCES projects,
      anonymous boolean NOT NULL,
      display_name text CHECK (display_name IS NULL OR NOT anonymous),
      public_message text,
      hidden_from_wall boolean NOT NULL DEFAULT false,
      -- The payment's paid_at while it is succeeded with no refund, else NULL.
      wall_listed_at timestamptz(3),
      flag_count integer NOT NULL DEFAULT 0
    );
    CREATE INDEX donations_wall_index ON donations (wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL AND NOT hidden_from_wall;
    CREATE INDEX donations_project_index ON donations (project_id, wall_listed_at, id);
    CREATE INDEX donations_review_index ON donations (flag_count, wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL;
    CREATE INDEX donations_hidden_index ON donations (flag_count, wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL AND hidden_from_wall;

    -- Running totals, net of refunds, that settlePayment maintains. A NULL
    -- project_id is the general fund.
    CREATE TABLE donation_totals (
      project_id uuid REFERENCES projects,
      eur_minor bigint NOT NULL DEFAULT 0,
      xof_minor bigint NOT NULL DEFAULT 0,
      donation_count bigint NOT NULL DEFAULT 0,
      UNIQUE NULLS NOT DISTINCT (project_id)
    );
  `);

export const down = knex =>
  knex.raw(`
    DROP TABLE donation_totals, donations, payment_events, payments, membership_plans;
    DROP FUNCTION refuse_payment_event_change, fold_payment_text;
  `);
