import { at, cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { query } from '@tikir/dev/testing/rows';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';

/** Which of the people's phones would read something again after the change. */
async function whoHasNews(people, change) {
  const read = () =>
    Promise.all(people.map(async (person) => JSON.stringify(await person.get('/news'))));
  const before = await read();
  await change();
  return (await read()).map((news, place) => news !== before[place]);
}

test('with no news, the answer is under 200 bytes', async () => {
  const { owner } = await cafeWithTask();

  expect(JSON.stringify(await owner.get('/news')).length).toBeLessThan(200);
});

const LEAVE = { type: 'sick', from: '2027-03-09', to: '2027-03-09' };

test.each([
  ['a tick on a shared task', ({ deniz }) => deniz.tick(), [true, true, true]],
  ['a tick on one’s own task', ({ deniz }) => deniz.tick('Mop'), [true, true, false]],
  [
    'an edit of one person’s task',
    ({ owner, mop }) => owner.patch(`/tasks/${mop.id}`, { title: 'Sweep' }),
    [true, true, false],
  ],
  [
    'an edit that changes nothing',
    ({ owner, task }) => owner.patch(`/tasks/${task.id}`, task),
    [false, false, false],
  ],
  [
    'settings that change nothing',
    ({ owner, workspace }) => owner.patch(`/workspaces/${workspace.id}`, workspace),
    [false, false, false],
  ],
  [
    'new settings',
    ({ owner, workspace }) => owner.patch(`/workspaces/${workspace.id}`, { name: 'Moda' }),
    [true, true, true],
  ],
  [
    'a new name',
    ({ owner, deniz }) => owner.patch(`/members/${deniz.id}`, { displayName: 'D' }),
    [true, true, false],
  ],
  ['a clock tap', ({ deniz }) => deniz.post('/shifts/clock-in'), [true, true, false]],
  [
    'new hours',
    ({ owner, deniz }) =>
      owner.put(`/schedule/${deniz.id}/2027-03-09`, { start: '09:00', end: '17:00' }),
    [true, true, false],
  ],
  ['a leave request', ({ deniz }) => deniz.post('/leave', LEAVE), [true, false, false]],
  [
    'a cancelled request',
    ({ ece, leave }) => ece.post(`/leave/${leave.id}/cancel`),
    [true, false, false],
  ],
  [
    'an announcement',
    ({ owner }) => owner.post('/announcements', { body: 'Hello' }),
    [true, true, true],
  ],
  [
    'a withdrawn announcement',
    ({ owner, announcement }) => owner.delete(`/announcements/${announcement.id}`),
    [true, true, true],
  ],
])('of the manager, Deniz and Ece, who hears of %s', async (_name, change, expected) => {
  const cafe = await cafeWithTask();
  const { owner, deniz, ece } = cafe;
  const mop = await owner.addTask([deniz], { title: 'Mop' });
  const leave = await ece.post('/leave', LEAVE);
  const announcement = await owner.post('/announcements', { body: 'We open at ten' });

  expect(
    await whoHasNews([owner, deniz, ece], () => change({ ...cafe, mop, leave, announcement })),
  ).toEqual(expected);
});

test('a check that comes before the sweep opens the new day', async () => {
  const { deniz } = await openCafe();
  testServer.clock.set(at('2027-03-09 00:00'));

  expect(await deniz.get('/news')).toMatchObject({ day: '2027-03-09' });
});

test('a sign-in that has expired gets no news', async () => {
  const { deniz } = await openCafe();
  await query("update sessions set last_used_at = '2026-01-01'");

  await expect(deniz.get('/news')).rejects.toMatchObject({ code: 'not_signed_in' });
});
