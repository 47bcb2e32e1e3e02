import knex from 'knex';
import pg from 'pg';
import {
  CONNECTION_TIMEOUT_MS,
  enforceResponseTimeout,
  getConnectionOptions,
} from './connections.js';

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
  // knex plucks before this conversion, so a camelCase column yields undefined.
  if (Array.isArray(result) && result.includes(undefined)) {
    throw new Error('pluck(column) requires column in snake_case');
  }
  return Array.isArray(result) ? result.map(convertRow) : convertRow(result);
}

function prepareConnection(client, done) {
  enforceResponseTimeout(client);
  done();
}

/**
 * Creates a knex instance whose rows and identifiers are camelCase in
 * JavaScript. Without a `logger`, knex writes its warnings to the console.
 */
export function createDatabase(databaseUrl, logger) {
  const logWarning = logger && (message => logger.warn(String(message)));
  return knex({
    client: 'pg',
    connection: getConnectionOptions(databaseUrl),
    pool: { min: 0, max: 10, afterCreate: prepareConnection },
    log: { warn: logWarning, error: logWarning, deprecate: logWarning },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Bound values are personal data and must stay out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quote) =>
      quote(convertToSnakeCase(identifier)),
    postProcessResponse: convertResult,
  });
}
