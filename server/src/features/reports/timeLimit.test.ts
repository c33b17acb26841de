import { openCafe } from '@tikir/dev/testing/cafe';
import { copyRow, query } from '@tikir/dev/testing/rows';
import { expect, test } from 'vitest';

test('a time report of over 100,000 shifts is refused by name', async () => {
  const { owner, deniz } = await openCafe();
  await deniz.post('/shifts/clock-in');
  const { id } = await deniz.post('/shifts/clock-out');
  await query('alter table shifts drop constraint no_overlapping_shifts');
  await copyRow('shifts', id, 100_000, "'version', n");

  const report = owner.get('/reports/time?from=2027-01-01&to=2027-12-31');

  await expect(report).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('100,000 shifts'),
  });
});
