import { createDatabaseIfMissing, dropDatabase, scratchDatabaseUrl } from '@tikir/dev/databases';
import { openCafe, Person } from '@tikir/dev/testing/cafe';
import { allRows } from '@tikir/dev/testing/rows';
import { startDevServer } from '@tikir/dev/startDevServer';
import { databaseUrl } from '@tikir/dev/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from './migrate';

test('servers that migrate an empty database at the same moment all succeed', async () => {
  const emptyUrl = scratchDatabaseUrl();
  await createDatabaseIfMissing(emptyUrl);
  onTestFinished(() => dropDatabase(emptyUrl));

  await Promise.all([migrate(emptyUrl), migrate(emptyUrl), migrate(emptyUrl)]);

  const server = await startDevServer({ databaseUrl: emptyUrl, withJobs: false });
  onTestFinished(server.stop);
  expect((await Person.newOwner(server.url)).workspace.name).toBe('Kadıköy Branch');
});

test('migrating again changes nothing', async () => {
  await openCafe();
  const before = await allRows();

  await migrate(databaseUrl);

  expect(await allRows()).toEqual(before);
});
