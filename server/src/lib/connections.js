import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5000;
const RESPONSE_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An idle LISTEN connection has no other way to detect a dead peer.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases the row locks of an instance whose host lost power or network.
    idle_in_transaction_session_timeout: 2 * RESPONSE_TIMEOUT_MS,
  };
}

/**
 * Destroys `client` when a query gets no response in time. pg's `query_timeout`
 * would reject the query but return the unusable connection to the pool.
 */
export function enforceResponseTimeout(client) {
  const socket = client.connection.stream;
  socket.setTimeout(RESPONSE_TIMEOUT_MS).on('timeout', () => {
    if (!client.readyForQuery) {
      socket.destroy(
        new Error(
          `Connection terminated after ${RESPONSE_TIMEOUT_MS} ms without a response`,
        ),
      );
    }
  });
}

/** Creates the plain pg pool that the job queue and the Socket.IO adapter each require. */
export function createListenerPool(databaseUrl, { logger, maxSize }) {
  const pool = new pg.Pool({
    ...getConnectionOptions(databaseUrl),
    max: maxSize,
  });
  const logError = error =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => {
    client.on('error', logError);
    enforceResponseTimeout(client);
  });
  return pool;
}
