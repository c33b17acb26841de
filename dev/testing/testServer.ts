import pg from 'pg';
import { inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '../databases';
import { startDevServer } from '../startDevServer';

// A worker loads each module once for all its files, so these are set anew before each file.
export let databaseUrl: string;
export let connection: pg.Client;
/** Each Vitest file's own server. Import it to reach its database or to upset a stand-in. */
export let testServer: Awaited<ReturnType<typeof startDevServer>>;

export async function startTestServer() {
  databaseUrl = scratchDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl, inject('templateUrl'));
  connection = new pg.Client(databaseUrl);
  await connection.connect();
  testServer = await startDevServer({
    databaseUrl,
    withJobs: false,
    connections: 10,
    // It shares its thread with the test, whose long computing must not pass for a cut connection.
    timeouts: { connectMs: 30_000, pingMs: 30_000 },
  });
  process.env.TEST_SERVER_URL = testServer.url;
}

export async function stopTestServer() {
  await testServer.stop();
  await connection.end();
  await dropDatabase(databaseUrl);
}
