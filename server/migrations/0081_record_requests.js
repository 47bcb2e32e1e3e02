const TABLE_NAMES = [
  'expenses',
  'transfer_accounts',
  'membership_plans',
  'users',
];

const alterTables = (knex, change) =>
  knex.raw(TABLE_NAMES.map(name => `ALTER TABLE ${name} ${change};`).join(''));

// Identifies the form that created the row, so that its retry adds no second row.
export const up = knex =>
  alterTables(knex, 'ADD client_request_id text UNIQUE');

export const down = knex => alterTables(knex, 'DROP client_request_id');
