import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import concurrently from 'concurrently';

const POLL_INTERVAL_MS = 300;
const KILL_TIMEOUT_MS = 10000;
const {
  PORT = '4000',
  PREVIEW_PORT = '5173',
  RCT_METRO_PORT = '8081',
} = process.env;
const serverUrl = `http://localhost:${PORT}`;
const serverArguments = process.argv.slice(2);

const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

const isServerReady = () =>
  fetch(`${serverUrl}/health/ready`).then(
    response => response.ok,
    () => false,
  );

const printAddressesWhenReady = async () => {
  do {
    await delay(POLL_INTERVAL_MS);
  } while (!(await isServerReady()));
  console.log(`
App preview: http://localhost:${PREVIEW_PORT}
Metro:       http://localhost:${RCT_METRO_PORT}

Press Ctrl-C to stop.`);
};

if (serverArguments.some(argument => argument !== '--empty')) {
  exitWithMessage('Usage: npm run dev [-- --empty]');
}
if (!existsSync('server/node_modules')) {
  exitWithMessage(
    "The server's packages are missing: run `npm ci --prefix server`, then `npm run dev` again.",
  );
}

const { result } = concurrently(
  [
    ['node server/dev/index.js', ...serverArguments].join(' '),
    'node dev/startMetro.mjs',
    {
      command: `vite --config dev/preview/vite.config.mjs --port ${PREVIEW_PORT} --strictPort --logLevel warn --clearScreen false`,
      env: { VITE_SERVER_URL: serverUrl },
    },
  ],
  // Raw output adds no lines of its own, so a failure's message stays last.
  {
    raw: true,
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
  },
);

printAddressesWhenReady();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
