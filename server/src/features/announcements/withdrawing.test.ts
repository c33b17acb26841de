import { addManager } from '@tikir/dev/testing/accounts';
import { openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

async function cafeWithNews() {
  const cafe = await openCafe();
  const { id } = await cafe.owner.post('/announcements', { body: 'We are closed on Sunday' });
  return { ...cafe, path: `/announcements/${id}` };
}

test('a withdrawn announcement leaves the list, Home and the inbox, and the others stay', async () => {
  const { owner, deniz, path } = await cafeWithNews();
  const correction = { body: 'We are open on Sunday' };
  await owner.post('/announcements', correction);

  await owner.delete(path);

  expect(await deniz.list('/announcements')).toMatchObject([correction]);
  expect(await deniz.get('/announcements/unread')).toMatchObject({
    count: 1,
    newest: [correction],
  });
  expect(await deniz.inbox()).toMatchObject([correction]);
});

test('it can no longer be opened or marked as read', async () => {
  const { owner, deniz, path } = await cafeWithNews();

  await owner.delete(path);

  await expect(deniz.get(path)).rejects.toMatchObject({ status: 404 });
  await expect(deniz.post(`${path}/read`)).rejects.toMatchObject({ status: 404 });
});

test('two managers who withdraw it at once both succeed', async () => {
  const { owner, path } = await cafeWithNews();
  const mert = await addManager(owner);

  const replies = await Promise.all([owner.delete(path), mert.delete(path)]);

  expect(replies).toMatchObject(Array(2).fill({ body: 'We are closed on Sunday' }));
});

test('someone who joins afterwards does not get it', async () => {
  const { owner, path } = await cafeWithNews();
  await owner.delete(path);

  const mert = await addManager(owner);

  expect(await mert.inbox()).toEqual([]);
});

test('an employee can’t withdraw one', async () => {
  const { deniz, path } = await cafeWithNews();

  await expect(deniz.delete(path)).rejects.toMatchObject({ status: 403 });
});
