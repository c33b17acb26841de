import { readFileSync } from 'node:fs';
import { migrate } from '@tikir/server/db/migrate';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '../databases';
import { startDevServer } from '../startDevServer';
import { at, Client, Person, trueTime } from './cafe';
import { createTestDevice } from './device';
import { run } from './headlessApp';

// A dump is `pg_dump --rows-per-insert=100`, without the job queue, which migrating makes again.
const readFixture = (folder: string, name: string) =>
  readFileSync(new URL(`../fixtures/${folder}/${name}`, import.meta.url), 'utf8');

/** Today's server on a released database from `dev/fixtures`. Returns the owner, in their first workspace. */
export async function upgradeServer(folder: string, now = '2027-03-09 09:30') {
  const databaseUrl = scratchDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query(readFixture(folder, 'database.sql'));
  await pool.end();

  await migrate(databaseUrl);
  const { url, clock, stop } = await startDevServer({ databaseUrl, withJobs: false });
  onTestFinished(stop);
  for (const one of [clock, trueTime]) one.set(at(now));
  vi.stubEnv('TEST_SERVER_URL', url);

  const { token } = await new Client(url).post('/auth/google', { identityToken: 'dev-owner-1' });
  const [workspace] = await new Client(url, { authorization: `Bearer ${token}` }).list(
    '/workspaces',
  );
  return Person.in(url, token, workspace);
}

/** Today's app on a released phone's storage from `dev/fixtures`. */
export async function upgradePhone(folder: string) {
  const phone = await createTestDevice();
  const stored = JSON.parse(readFixture(folder, 'phone.json'));
  for (const place of ['storage', 'secrets'] as const) {
    for (const [key, value] of Object.entries(stored[place]))
      phone[place].items.set(key, JSON.stringify(value));
  }
  return run(phone);
}
