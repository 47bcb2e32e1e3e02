import { readdir } from 'node:fs/promises';

const PERSONAL_COLUMN_PATTERN =
  'email|phone|photo|user_id|(full|display|guest)_name|payer|sender|message';

// These describe the foundation and its staff, not the people it serves.
const STAFF_TABLE_NAMES = [
  'audit_events',
  'foundation_settings',
  'staff_sessions',
  'staff_users',
];

/** Lists `users` and the tables that reach it through foreign keys of the given ON DELETE actions. */
async function listDependentTables(database, deleteActionPattern) {
  const { rows } = await database.raw(
    `WITH RECURSIVE dependents (table_id) AS (
       SELECT 'users'::regclass::oid
       UNION
       SELECT conrelid FROM pg_constraint JOIN dependents ON confrelid = table_id
       WHERE confdeltype::text ~ ?
     )
     SELECT table_id::regclass::text AS name FROM dependents`,
    [deleteActionPattern],
  );
  return rows.map(row => row.name);
}

export const listCascadingTables = database =>
  listDependentTables(database, 'c');

/** Lists the tables that depend on `users` or have a column named like personal data. */
export async function listPersonalTables(database) {
  const matchingTableNames = await database('information_schema.columns')
    .where({ tableSchema: 'public' })
    .where('column_name', '~', PERSONAL_COLUMN_PATTERN)
    .whereNotIn('table_name', STAFF_TABLE_NAMES)
    .pluck('table_name');
  const dependentTableNames = await listDependentTables(database, '.');
  return [...new Set([...dependentTableNames, ...matchingTableNames])];
}

/** Maps every table of every schema, the job queue's included, to its rows as JSON text. */
export async function dumpDatabase(database) {
  const { rows: tables } = await database.raw(
    `SELECT relid::regclass::text AS name FROM pg_stat_user_tables`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await database.raw(
      'SELECT to_jsonb(source)::text AS json FROM ?? AS source',
      [name],
    );
    rowsByTable[name] = rows.map(row => row.json);
  }
  return rowsByTable;
}

/** Lists each `{ tableName, value }` where a row holds one of `values`, in any case. */
export async function findTraces(database, values) {
  const tables = Object.entries(await dumpDatabase(database));
  return tables.flatMap(([tableName, rows]) => {
    const text = rows.join().toLowerCase();
    return values
      .filter(value => text.includes(value.toLowerCase()))
      .map(value => ({ tableName, value }));
  });
}

export async function listMediaFiles({ mediaDirectory }) {
  const entries = await readdir(mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile());
}
