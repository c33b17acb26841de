import { afterAll, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '../databases';
import { startDevServer } from '../startDevServer';

export const databaseUrl = scratchDatabaseUrl();
await createDatabaseIfMissing(databaseUrl, inject('templateUrl'));

/** Each Vitest file's own server. Import it to reach its database or to upset a stand-in. */
export const testServer = await startDevServer({
  databaseUrl,
  withJobs: false,
  connections: 10,
  // It shares its thread with the test, whose long computing must not pass for a cut connection.
  timeouts: { connectMs: 30_000, pingMs: 30_000 },
});
process.env.TEST_SERVER_URL = testServer.url;

afterAll(async () => {
  await testServer.stop();
  await dropDatabase(databaseUrl);
});
