import { userInfo } from 'node:os';
import pg from 'pg';
import { CommandError } from '../src/lib/command.js';
import { CONNECTION_TIMEOUT_MS } from '../src/lib/connections.js';

const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
// The password of the role that the README creates. Trust authentication ignores it.
const DEFAULT_PASSWORD = 'yiriwa';

/** Returns the URL of a database on localhost. pg reads PGPORT itself. */
export function getLocalDatabaseUrl(databaseName) {
  const userName = encodeURIComponent(
    process.env.PGUSER ?? userInfo().username,
  );
  const password = encodeURIComponent(
    process.env.PGPASSWORD ?? DEFAULT_PASSWORD,
  );
  return `postgres://${userName}:${password}@localhost/${databaseName}`;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Converts a connection failure to one sentence that says what to do. */
export function describeConnectionError(error, databaseUrl, settingName) {
  const { host, username } = new URL(databaseUrl);
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return new CommandError(
      `The PostgreSQL role "${username}" may not create databases: run sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'.`,
    );
  }
  if (error.code?.startsWith('28') || /password/i.test(error.message)) {
    return new CommandError(
      `PostgreSQL refused the login "${username}": create the role as the README's prerequisites show, or set ${settingName} to a login that works.`,
    );
  }
  return new CommandError(
    `PostgreSQL is not reachable at ${host}: start it, or set ${settingName} to its address.`,
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) {
      throw error;
    }
    const databaseName = getDatabaseName(databaseUrl);
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`,
    );
  }
}
