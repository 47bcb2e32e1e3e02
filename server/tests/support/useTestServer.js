import supertest from 'supertest';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { createTestServer } from './createTestServer.js';

/**
 * Starts one test server for the enclosing file or `describe`, and resets it
 * after each test. `server.api` is a supertest client for it.
 */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await createTestServer(options));
    server.api = supertest(server.url);
  });
  afterEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
