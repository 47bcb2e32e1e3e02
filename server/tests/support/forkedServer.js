// The child process of forkTestServer.cjs.
import { readdir } from 'node:fs/promises';
import { run } from 'graphile-worker';
import { createWorkerOptions } from '../../src/jobs.js';
import { createTestServer } from './createTestServer.js';

const FIXTURES_DIRECTORY = new URL('../fixtures/', import.meta.url);

async function loadFixtures() {
  const fileNames = await readdir(FIXTURES_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, FIXTURES_DIRECTORY))),
  );
  return Object.assign({}, ...modules);
}

const fixtures = await loadFixtures();
const server = await createTestServer(JSON.parse(process.argv[2]));
const worker = await run({
  ...createWorkerOptions(server.context, server.listenerPool),
  parsedCronItems: [],
});

process.on('message', async ({ callId, fixtureName, fixtureArguments }) => {
  try {
    const result = await fixtures[fixtureName](server, ...fixtureArguments);
    process.send({ callId, result });
  } catch (error) {
    process.send({
      callId,
      errorText: `Fixture ${fixtureName}: ${error.stack}`,
    });
  }
});

process.on('disconnect', async () => {
  await worker.stop();
  await server.stop();
  process.exit(0);
});

process.send({ url: server.url });
