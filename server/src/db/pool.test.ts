import { cafeWithTask } from '@tikir/dev/testing/cafe';
import { holdLock } from '@tikir/dev/testing/holdLock';
import { databaseUrl, testServer } from '@tikir/dev/testing/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

test('a slow query is not mistaken for a cut connection', async () => {
  const { rows } = await sql`select 'done' as work from pg_sleep(5)`.execute(
    testServer.services.db,
  );

  expect(rows).toEqual([{ work: 'done' }]);
});

test('a call that cannot get its lock answers 503 instead of keeping a connection', async () => {
  const { deniz } = await cafeWithTask();
  testServer.api.log.level = 'silent';
  await holdLock(databaseUrl, 'select from instances for update');

  await expect(deniz.tick()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
});
