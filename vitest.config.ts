import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker's server holds up to 11 of the 100 connections that all stages share.
    maxWorkers: 3,
    reporters: 'minimal',
    projects: [
      {
        test: {
          name: 'rules',
          isolate: false,
          include: ['core/src/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{server,app}/src/**/*.test.ts', 'dev/fixtures/*.test.ts'],
          globalSetup: 'dev/testing/templateDatabase.ts',
          setupFiles: 'dev/testing/setUp.ts',
          // Loading the server takes longer than most files' tests. Each file still has its own.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
      {
        test: {
          name: 'faults',
          include: ['dev/faults/*.test.ts'],
          // Each test starts server processes with their jobs, so these run one at a time.
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 300_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 45_000, interval: 100 } },
        },
      },
    ],
  },
});
