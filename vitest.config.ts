import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker's server holds up to 16 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'rules', include: ['core/src/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          name: 'server',
          include: ['{server,app}/src/**/*.test.ts', 'dev/demo/*.test.ts'],
          globalSetup: 'dev/testing/templateDatabase.ts',
          setupFiles: 'dev/testing/testServer.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
