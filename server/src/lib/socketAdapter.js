import { createAdapter } from '@socket.io/postgres-adapter';
import { createListenerPool } from './connections.js';

const POOL_SIZE = 5;

/** The adapter replaces a lost LISTEN connection without releasing it, which would exhaust `pool`. */
function releaseEndedClients(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
      }
    }),
  );
}

/** The adapter's own heartbeat gives each LISTEN connection a notification within seconds. */
function watchResubscriptions(pool, onResubscribe) {
  let hasSubscribed = false;
  pool.on('connect', client =>
    client.once('notification', () => {
      if (hasSubscribed) {
        onResubscribe();
      }
      hasSubscribed = true;
    }),
  );
}

/**
 * Creates the Socket.IO adapter that relays events between instances.
 * `onResubscribe` runs after an outage, in which relayed events were lost.
 */
export function createSocketAdapter(databaseUrl, { logger, onResubscribe }) {
  const pool = createListenerPool(databaseUrl, { logger, maxSize: POOL_SIZE });
  releaseEndedClients(pool);
  watchResubscriptions(pool, onResubscribe);
  return {
    adapter: createAdapter(pool, {
      errorHandler: error =>
        logger.warn({ err: error }, 'Socket.IO adapter failed'),
    }),
    close: () => pool.end(),
  };
}
