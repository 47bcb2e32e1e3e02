const CONTENT_TABLE_NAMES = [
  'projects',
  'project_updates',
  'news_items',
  'reports',
  'pages',
];

const selectCountedDonations = (tableName, sign) => `
  SELECT paid_at, currency, ${sign} * (amount_minor - refunded_minor) AS amount_minor,
    ${sign} AS donation_count
  FROM ${tableName} WHERE kind = 'donation' AND status = 'succeeded'`;

const createTotalsTrigger = ({ name, event, transitionTables, changes }) => `
  CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO donation_interval_totals AS totals
    SELECT date_bin('15 minutes', paid_at, '2000-01-01 00:00Z'), currency,
      sum(amount_minor), sum(donation_count)
    FROM (${changes.join(' UNION ALL ')}) changes
    GROUP BY 1, 2 HAVING sum(amount_minor) <> 0 OR sum(donation_count) <> 0
    ON CONFLICT (started_at, currency) DO UPDATE SET
      amount_minor = totals.amount_minor + excluded.amount_minor,
      donation_count = totals.donation_count + excluded.donation_count;
    RETURN NULL;
  END $$;
  CREATE TRIGGER ${name} AFTER ${event} ON payments REFERENCING ${transitionTables}
    FOR EACH STATEMENT EXECUTE FUNCTION ${name}();`;

export async function up(knex) {
  await knex.raw(`
    ALTER TABLE donations ADD flag_count integer NOT NULL DEFAULT 0;
    CREATE INDEX donations_review_index ON donations (flag_count, wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL;
    CREATE INDEX donations_hidden_index ON donations (flag_count, wall_listed_at, id)
      WHERE wall_listed_at IS NOT NULL AND hidden_from_wall;

    -- Donations net of refunds, by quarter of an hour: every time zone's months
    -- start on such a boundary, and a year has a bounded number of rows.
    CREATE TABLE donation_interval_totals (
      started_at timestamptz NOT NULL,
      currency text NOT NULL,
      amount_minor bigint NOT NULL,
      donation_count bigint NOT NULL,
      PRIMARY KEY (started_at, currency)
    );
  `);
  await knex.raw(
    createTotalsTrigger({
      name: 'count_inserted_donations',
      event: 'INSERT',
      transitionTables: 'NEW TABLE AS new_payments',
      changes: [selectCountedDonations('new_payments', 1)],
    }),
  );
  await knex.raw(
    createTotalsTrigger({
      name: 'count_updated_donations',
      event: 'UPDATE',
      transitionTables: 'OLD TABLE AS old_payments NEW TABLE AS new_payments',
      changes: [
        selectCountedDonations('new_payments', 1),
        selectCountedDonations('old_payments', -1),
      ],
    }),
  );
  for (const tableName of CONTENT_TABLE_NAMES) {
    await knex.raw(
      `CREATE INDEX ${tableName}_created_at_index ON ${tableName} (created_at, id)`,
    );
  }
}

export const down = knex =>
  knex.raw(`
    DROP INDEX ${CONTENT_TABLE_NAMES.map(tableName => `${tableName}_created_at_index`)};
    DROP FUNCTION count_inserted_donations, count_updated_donations CASCADE;
    DROP TABLE donation_interval_totals;
    ALTER TABLE donations DROP flag_count;
  `);
