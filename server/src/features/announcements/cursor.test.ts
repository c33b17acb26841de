import { openCafe, openRival } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

test('another workspace’s announcement means nothing as a cursor', async () => {
  const { owner } = await openCafe();
  await owner.post('/announcements', { body: 'Ours' });
  const theirs = await (await openRival()).post('/announcements', { body: 'Theirs' });

  const page = await owner.get(`/announcements?cursor=${theirs.id}`);

  expect(page.items).toEqual([]);
});
