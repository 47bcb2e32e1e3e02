import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A test server opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: 'api',
          include: ['tests/**/*.test.js', 'admin/**/*.test.js'],
          exclude: ['tests/faults/**'],
          // Each file starts its own server and database, so files can share loaded modules.
          isolate: false,
          testTimeout: 30_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['tests/faults/**/*.test.js'],
          testTimeout: 900_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
