import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import knex from 'knex';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 5000;

// Amounts and counts stay far below 2^53. Calendar dates stay YYYY-MM-DD
// strings, since a Date would shift with the process's time zone.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, value => value);

const camelCaseByColumn = new Map();

function convertToCamelCase(column) {
  if (!camelCaseByColumn.has(column)) {
    camelCaseByColumn.set(
      column,
      column.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
    );
  }
  return camelCaseByColumn.get(column);
}

function convertToSnakeCase(identifier) {
  return identifier.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function convertRow(row) {
  if (row?.constructor !== Object) {
    return row;
  }
  const convertedRow = {};
  for (const column in row) {
    convertedRow[convertToCamelCase(column)] = row[column];
  }
  return convertedRow;
}

function convertResult(result) {
  if (result instanceof pg.Result) {
    return { rows: result.rows.map(convertRow), rowCount: result.rowCount };
  }
  return Array.isArray(result) ? result.map(convertRow) : convertRow(result);
}

/** Creates a knex instance whose rows and identifiers are camelCase in JavaScript. */
export function createDatabase(databaseUrl) {
  return knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Bound values are personal data and must stay out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quote) =>
      quote(convertToSnakeCase(identifier)),
    postProcessResponse: convertResult,
  });
}

/** Creates the plain pg pool that the job queue and the Socket.IO adapter require. */
export function createListenerPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = error =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** Applies pending migrations and returns their file names. */
export async function migrateDatabase(databaseUrl) {
  await migrateJobQueue({ connectionString: databaseUrl });
  const migrator = knex({ client: 'pg', connection: databaseUrl });
  try {
    const [, fileNames] = await migrator.migrate.latest({
      directory: MIGRATIONS_DIRECTORY,
    });
    return fileNames;
  } finally {
    await migrator.destroy();
  }
}
