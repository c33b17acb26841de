import { openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const MERT = { displayName: 'Mert', username: 'mert.a' };

async function cafeWithAnnouncement() {
  const cafe = await openCafe();
  const { id } = await cafe.owner.post('/announcements', { body: 'We open at 10:00 on Sunday.' });
  return { ...cafe, path: `/announcements/${id}` };
}

test('when one of two employees opens it, the manager sees read 1/2 and that name', async () => {
  const { owner, deniz, ece, path } = await cafeWithAnnouncement();

  const { readAt } = await deniz.post(`${path}/read`);

  expect(await owner.list('/announcements')).toMatchObject([{ readCount: 1, audienceCount: 2 }]);
  expect(await owner.get(path)).toMatchObject({
    readCount: 1,
    audienceCount: 2,
    readers: [{ memberId: deniz.id, displayName: 'Deniz', readAt }],
    nonReaders: [{ memberId: ece.id, displayName: 'Ece', readAt: null }],
  });
});

test('opening it again keeps the first time', async () => {
  const { owner, deniz, clock, path } = await cafeWithAnnouncement();
  const { readAt } = await deniz.post(`${path}/read`);
  await clock.moveTo('2027-03-08 12:00');

  await deniz.post(`${path}/read`);

  expect((await owner.get(path)).readers).toMatchObject([{ readAt }]);
});

test('opening it on two devices at once counts once', async () => {
  const { owner, deniz, path } = await cafeWithAnnouncement();

  await Promise.all([deniz.post(`${path}/read`), deniz.post(`${path}/read`)]);

  expect(await owner.get(path)).toMatchObject({ readCount: 1, audienceCount: 2 });
});

test('the author is not counted', async () => {
  const { owner, path } = await cafeWithAnnouncement();

  expect(await owner.post(`${path}/read`)).toMatchObject({
    unread: false,
    readCount: 0,
    audienceCount: 2,
  });
});

test('another manager is counted like anyone else', async () => {
  const { owner } = await openCafe();
  const mert = await owner.addStaff({ ...MERT, role: 'manager' });
  const { id } = await mert.post('/announcements', { body: 'New aprons are in.' });

  expect(await owner.post(`/announcements/${id}/read`)).toMatchObject({
    readCount: 1,
    audienceCount: 3,
  });
});

test('it stays unread for each person until they open it themselves', async () => {
  const { deniz, ece, path } = await cafeWithAnnouncement();

  await deniz.post(`${path}/read`);

  expect(await deniz.get('/announcements/unread')).toEqual({ count: 0, newest: [] });
  expect(await ece.get('/announcements/unread')).toMatchObject({
    count: 1,
    newest: [{ unread: true }],
  });
});

test('of many unread ones, the newest two come with the count of all', async () => {
  const { owner, deniz } = await cafeWithAnnouncement();
  for (const body of ['Second', 'Third']) await owner.post('/announcements', { body });

  expect(await deniz.get('/announcements/unread')).toMatchObject({
    count: 3,
    newest: [{ body: 'Third' }, { body: 'Second' }],
  });
});

test('opening it clears its own inbox message and no other', async () => {
  const { owner, deniz, ece, path } = await cafeWithAnnouncement();
  await owner.post('/announcements', { body: 'Second' });

  await deniz.post(`${path}/read`);

  expect((await deniz.inbox()).filter(({ readAt }) => !readAt)).toMatchObject([{ body: 'Second' }]);
  expect(await ece.get('/inbox/unread')).toEqual({ count: 2 });
});

test('someone who joins over a week later can look it up, but is not expected to', async () => {
  const { owner, clock, path } = await cafeWithAnnouncement();
  await clock.moveTo('2027-03-16 08:00');

  const mert = await owner.addStaff(MERT);

  expect(await mert.list('/announcements')).toMatchObject([{ unread: false }]);
  expect(await owner.get(path)).toMatchObject({ audienceCount: 2 });
});

test('someone who joins over a week later and opens it is counted', async () => {
  const { owner, clock, path } = await cafeWithAnnouncement();
  await clock.moveTo('2027-03-16 08:00');
  const mert = await owner.addStaff(MERT);

  await mert.post(`${path}/read`);

  expect(await owner.get(path)).toMatchObject({ readCount: 1, audienceCount: 3 });
});

test('a deactivated person counts only if they had read it', async () => {
  const { owner, deniz, ece, path } = await cafeWithAnnouncement();
  await deniz.post(`${path}/read`);

  for (const { id } of [deniz, ece]) await owner.patch(`/members/${id}`, { active: false });

  expect(await owner.get(path)).toMatchObject({
    readCount: 1,
    audienceCount: 1,
    readers: [{ displayName: 'Deniz' }],
    nonReaders: [],
  });
});

test('no reply tells an employee who else is there, or how many', async () => {
  const { deniz, ece, path } = await cafeWithAnnouncement();
  await ece.post(`${path}/read`);

  const seen = JSON.stringify([
    await deniz.get('/announcements'),
    await deniz.get('/announcements/unread'),
    await deniz.get(path),
    await deniz.post(`${path}/read`),
  ]);

  expect(seen).not.toMatch(new RegExp(`${ece.id}|Ece|readCount|audienceCount|[rR]eaders`));
});
