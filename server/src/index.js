import { createAdapters } from './adapters.js';
import { loadConfig } from './config.js';
import { runCommand } from './lib/command.js';
import { logUncaughtErrors, startServer, stopOnSignal } from './lifecycle.js';

await runCommand(async () => {
  const config = loadConfig(process.env);
  const adapters = createAdapters(config);
  logUncaughtErrors(adapters.logger);
  const { stop } = await startServer({ config, adapters });
  await stopOnSignal(stop, adapters.logger);
});
