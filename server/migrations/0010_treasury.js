const TRANSFER_ACCOUNTS = `
  CREATE TABLE transfer_accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    currency text NOT NULL CHECK (currency IN ('EUR', 'XOF')),
    kind text NOT NULL CHECK (kind IN ('bank', 'mobileMoney')),
    institution_name text NOT NULL,
    holder_name text NOT NULL,
    account_number text NOT NULL,
    bic text,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
    client_request_id text UNIQUE
  );`;

const LEDGER = `
  -- Every movement of money, on its own date.
  CREATE VIEW ledger_entries AS
    SELECT events.id, events.payment_id, occurred_at, project_id, kind, method, currency,
      CASE type WHEN 'paid' THEN events.amount_minor ELSE 0 END AS received_minor,
      CASE type WHEN 'refunded' THEN events.amount_minor ELSE 0 END AS refunded_minor,
      CASE type WHEN 'paid' THEN 1 ELSE 0 END AS payment_count
    FROM payment_events events
    JOIN payments ON payments.id = events.payment_id
    LEFT JOIN donations ON donations.payment_id = events.payment_id
    WHERE type IN ('paid', 'refunded');

  -- The sums of ledger_entries for each UTC month and day.
  CREATE TABLE ledger_totals (
    unit text NOT NULL CHECK (unit IN ('month', 'day')),
    started_at timestamptz NOT NULL,
    project_id uuid,
    kind text NOT NULL,
    method text NOT NULL,
    currency text NOT NULL,
    received_minor bigint NOT NULL,
    refunded_minor bigint NOT NULL,
    payment_count bigint NOT NULL,
    CONSTRAINT ledger_totals_key
      UNIQUE NULLS NOT DISTINCT (unit, started_at, project_id, kind, method, currency)
  );

  -- A month's row is locked before its days, so settlements cannot deadlock here.
  CREATE FUNCTION add_to_ledger_totals() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO ledger_totals AS totals
    SELECT unit, date_trunc(unit, occurred_at, 'UTC'), project_id, kind, method, currency,
      sum(received_minor), sum(refunded_minor), sum(payment_count)
    FROM ledger_entries, unnest(ARRAY['month', 'day']) AS unit
    WHERE id = ANY (ARRAY(SELECT id FROM new_events))
    GROUP BY 1, 2, 3, 4, 5, 6
    ORDER BY unit DESC, 2
    ON CONFLICT ON CONSTRAINT ledger_totals_key DO UPDATE SET
      received_minor = totals.received_minor + excluded.received_minor,
      refunded_minor = totals.refunded_minor + excluded.refunded_minor,
      payment_count = totals.payment_count + excluded.payment_count;
    RETURN NULL;
  END $$;
  CREATE TRIGGER add_to_ledger_totals AFTER INSERT ON payment_events
    REFERENCING NEW TABLE AS new_events
    FOR EACH STATEMENT EXECUTE FUNCTION add_to_ledger_totals();`;

const EXPENSES = `
  -- A NULL project_id is the general fund.
  CREATE TABLE expenses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    project_id uuid REFERENCES projects,
    date date NOT NULL,
    category text NOT NULL,
    label text NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    currency text NOT NULL CHECK (currency IN ('EUR', 'XOF')),
    version integer NOT NULL DEFAULT 1,
    client_request_id text UNIQUE
  );
  CREATE INDEX expenses_project_index ON expenses (project_id, date, id);
  CREATE INDEX expenses_date_index ON expenses (date, id);`;

export const up = knex => knex.raw(TRANSFER_ACCOUNTS + LEDGER + EXPENSES);

export const down = knex =>
  knex.raw(`
    DROP FUNCTION add_to_ledger_totals CASCADE;
    DROP VIEW ledger_entries;
    DROP TABLE expenses, ledger_totals, transfer_accounts;
  `);
