import { Server as SocketServer } from 'socket.io';
import { createApp } from './app.js';
import { createListenerPool } from './lib/connections.js';
import { createDatabase } from './lib/database.js';
import { createSocketAdapter } from './lib/socketAdapter.js';
import { publishSigningKey } from './memberships/signingKeys.js';
import { registerSocketHandlers } from './messages/sockets.js';

const MAX_SOCKET_PAYLOAD_BYTES = 100_000;
const WORKER_POOL_SIZE = 6;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Clients reconnect by themselves, and then fetch what they missed. */
function closeSocketTransports(io) {
  for (const connection of Object.values(io.engine.clients)) {
    connection.close();
  }
}

/** Stops accepting connections, and closes each open one once its response is sent. */
async function drainConnections(httpServer, io) {
  httpServer.prependListener('request', (request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await io.close();
  clearInterval(idleTimer);
}

/**
 * Connects to the database and serves the API and Socket.IO on `httpServer`.
 * The caller listens, and starts the job worker on `listenerPool`.
 */
export async function attachServer(
  httpServer,
  { config, adapters, appOptions },
) {
  const { createPushSender, ...otherAdapters } = adapters;
  const { logger } = adapters;
  const database = createDatabase(config.databaseUrl, logger);
  const listenerPool = createListenerPool(config.databaseUrl, {
    logger,
    maxSize: WORKER_POOL_SIZE,
  });
  const socketAdapter = createSocketAdapter(config.databaseUrl, {
    logger,
    onResubscribe: () => closeSocketTransports(io),
  });
  const io = new SocketServer({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: socketAdapter.adapter,
  });
  const context = {
    ...otherAdapters,
    config,
    database,
    io,
    pushSender: createPushSender(io),
  };

  await publishSigningKey(context);
  httpServer.serveApp(createApp(context, appOptions));
  registerSocketHandlers(context);
  io.attach(httpServer);

  /** Disconnects from the database after the requests in flight and `pendingWork` finish. */
  async function close(pendingWork) {
    await Promise.all([drainConnections(httpServer, io), pendingWork]);
    await Promise.all([
      database.destroy(),
      listenerPool.end(),
      socketAdapter.close(),
    ]);
  }

  return { context, listenerPool, close };
}
