import { createAdapter } from '@socket.io/postgres-adapter';
import { Server as SocketServer } from 'socket.io';
import { createApp } from './app.js';
import { createDatabase, createListenerPool } from './lib/database.js';
import { publishSigningKey } from './memberships/signingKeys.js';
import { registerSocketHandlers } from './messages/sockets.js';

const MAX_SOCKET_PAYLOAD_BYTES = 100_000;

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
  const database = createDatabase(config.databaseUrl);
  const listenerPool = createListenerPool(config.databaseUrl, logger);
  const io = new SocketServer({
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES,
    adapter: createAdapter(listenerPool, {
      errorHandler: error =>
        logger.warn({ err: error }, 'Socket.IO adapter failed'),
    }),
  });
  const context = {
    ...otherAdapters,
    config,
    database,
    io,
    pushSender: createPushSender(io),
  };

  await publishSigningKey(context);
  httpServer.on('request', createApp(context, appOptions));
  registerSocketHandlers(context);
  io.attach(httpServer);

  /** Stops accepting connections, finishes the requests in flight, then disconnects. */
  async function close() {
    await io.close();
    await Promise.all([database.destroy(), listenerPool.end()]);
  }

  return { context, listenerPool, close };
}
