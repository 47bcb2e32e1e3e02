import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { buildSettings } from './createTestServer.js';

const ENTRY_POINT_PATH = fileURLToPath(
  new URL('../../src/index.js', import.meta.url),
);
const MAX_LOG_LINE_COUNT = 200;

// Below the ephemeral range, so that no outgoing connection takes the port
// while the server starts or restarts.
const PORT_RANGE = { min: 20_000, max: 32_000 };

async function findFreePort() {
  const port = randomInt(PORT_RANGE.min, PORT_RANGE.max);
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return findFreePort();
  }
  await once(listener.close(), 'close');
  return port;
}

/** Collects the latest lines of both streams, and resolves once the server listens. */
function waitUntilListening(child, { logLines, errorLines, plainTextLines }) {
  return new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        if (logLines.push(line) > MAX_LOG_LINE_COUNT) {
          logLines.shift();
        }
        if (!line.startsWith('{"')) {
          plainTextLines.push(line);
        } else if (/^{"level":[56]0/.test(line)) {
          errorLines.push(line);
        }
        if (line.includes('Server listening')) {
          resolve();
        }
      });
    }
    child.once('close', exitCode =>
      reject(
        new Error(
          `The server exited with code ${exitCode}:\n${logLines.join('\n')}`,
        ),
      ),
    );
  });
}

/**
 * Runs src/index.js as a child process on loopback. `settings` needs the
 * DATABASE_URL of a migrated database, and overrides `buildSettings`. Passing
 * the returned `settings` again restarts the server on the same port.
 *
 * `stop(signal)` resolves to the exit code, which is null after SIGKILL.
 */
export async function startProductionServer(
  overrides,
  { nodeArguments = [], entryPointPath = ENTRY_POINT_PATH } = {},
) {
  const port = overrides.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const settings = buildSettings({
    PORT: String(port),
    PUBLIC_URL: url,
    ...overrides,
    LOG_LEVEL: 'info',
  });
  const postgresEntries = Object.entries(process.env).filter(([name]) =>
    name.startsWith('PG'),
  );
  const child = spawn(process.execPath, [...nodeArguments, entryPointPath], {
    env: {
      ...Object.fromEntries(postgresEntries),
      NODE_ENV: 'production',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close');
  const output = { logLines: [], errorLines: [], plainTextLines: [] };
  await waitUntilListening(child, output);

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  return { url, settings, pid: child.pid, ...output, stop };
}
