import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { CommandError } from './lib/command.js';
import { HttpServer } from './lib/httpServer.js';
import { requireMigratedDatabase } from './lib/migrations.js';
import { attachServer } from './server.js';
import { startWorker } from './worker.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;
// Longer than a proxy's idle timeout, so that the proxy never sends a request
// on a connection that this server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

async function requireWritableMediaDirectory({ mediaDirectory }) {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new CommandError(
      `Cannot write to MEDIA_DIRECTORY ${mediaDirectory}: ${error.code}`,
    );
  }
}

async function startListening(httpServer, { host, port }) {
  await once(httpServer.listen(port, host), 'listening').catch(error => {
    throw new CommandError(
      `Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`,
    );
  });
}

/** Serves requests and runs jobs until the returned `stop` is called. */
export async function startServer({ config, adapters, appOptions }) {
  await requireMigratedDatabase(config.databaseUrl);
  await requireWritableMediaDirectory(config);
  const httpServer = new HttpServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  const { context, listenerPool, close } = await attachServer(httpServer, {
    config,
    adapters,
    appOptions,
  });
  await startListening(httpServer, config);
  const worker = startWorker(context, listenerPool);
  context.logger.info({ port: httpServer.address().port }, 'Server listening');

  return { context, stop: () => close(worker.stop()) };
}

/** Node would print the error's properties, which can hold personal data. */
export function logUncaughtErrors(logger) {
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'Uncaught error');
    process.exit(1);
  });
}

/** Calls `stop` on the first SIGTERM or SIGINT, then exits. */
export async function stopOnSignal(stop, logger) {
  await new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  logger.info('Server stopping');
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await stop();
  process.exit(0);
}
