import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createTestDatabase } from '../../support/testDatabase.js';

export const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../..', import.meta.url),
);

/** Resolves to `{ stdout, stderr }`, or rejects with those and the exit `code`. */
export function runProgram(
  [file, ...programArguments],
  { settings, cwd = SERVER_DIRECTORY, input } = {},
) {
  const result = promisify(execFile)(file, programArguments, {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', ...settings },
  });
  result.child.stdin.end(input);
  onTestFinished(() => result.child.kill('SIGKILL'));
  return result;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'yiriwa-faults-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the URL of a database that is dropped when the test ends. */
export async function createTemporaryDatabase(options) {
  const { url, drop } = await createTestDatabase(options);
  onTestFinished(drop);
  return url;
}
