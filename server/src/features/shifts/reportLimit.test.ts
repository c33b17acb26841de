import { openCafe } from '@tikir/dev/testing/cafe';
import { testServer } from '@tikir/dev/testing/testServer';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

test('a time report of over 100,000 shifts is refused by name', async () => {
  const { owner, deniz } = await openCafe();
  await deniz.post('/shifts/clock-in');
  await deniz.post('/shifts/clock-out');
  await sql`
    alter table shifts drop constraint no_overlapping_shifts;
    insert into shifts
    select copy.* from shifts, generate_series(1, 100000) as number,
      json_populate_record(shifts, json_build_object('id', md5(number::text))) as copy
  `.execute(testServer.services.db);

  const report = owner.get('/reports/time?from=2027-01-01&to=2027-12-31');

  await expect(report).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('100,000 shifts'),
  });
});
