import { once } from 'node:events';
import { createServer } from 'node:http';
import { startWorker } from './jobs.js';
import { attachServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Serves requests and runs jobs until the returned `stop` is called. */
export async function startServer({ config, adapters, appOptions }) {
  const httpServer = createServer();
  const { context, listenerPool, close } = await attachServer(httpServer, {
    config,
    adapters,
    appOptions,
  });
  const worker = await startWorker(context, listenerPool);
  await once(httpServer.listen(config.port, config.host), 'listening');
  context.logger.info({ port: httpServer.address().port }, 'Server listening');

  async function stop() {
    await worker.stop();
    await close();
  }

  return { context, stop };
}

/** Calls `stop` on the first SIGTERM or SIGINT, then exits. */
export async function stopOnSignal(stop, logger) {
  await new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  setTimeout(() => {
    logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await stop();
  process.exit(0);
}
