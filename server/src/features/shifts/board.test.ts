import { at, cafeWithTask, openCafe, openRival, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { forgetToEnd, schedule, tapAt, work } from '@tikir/dev/testing/shifts';
import { expect, test } from 'vitest';

const onBoard = async ({ owner, deniz }, person = deniz) =>
  (await owner.list('/board')).find((entry) => entry.memberId === person.id);
const askForLeave = (person) =>
  person.post('/leave', { type: 'annual', from: '2027-03-08', to: '2027-03-08' });
const goOnLeave = async ({ owner, deniz }) =>
  owner.post(`/leave/${(await askForLeave(deniz)).id}/approve`);

test('a new owner’s board is empty, whoever else uses the server', async () => {
  const { deniz } = await openCafe();
  await deniz.post('/shifts/clock-in');

  expect(await (await openRival()).list('/board')).toEqual([]);
});

test('the board lists active employees, in Turkish order', async () => {
  const { owner, ece } = await openCafe();
  await owner.addStaff({ displayName: 'Çağla', username: 'cagla' });
  await owner.patch(`/members/${ece.id}`, { active: false });

  expect(await owner.list('/board')).toMatchObject([
    { displayName: 'Çağla', status: 'notStarted', workedMin: 0 },
    { displayName: 'Deniz', status: 'notStarted', workedMin: 0 },
  ]);
});

test.each([
  ['clocked in', (owner) => owner.post('/shifts/clock-in'), 'working'],
  [
    'scheduled',
    (owner) => owner.put(`/schedule/${owner.id}/2027-03-08`, { start: '09:00', end: '17:00' }),
    'notStarted',
  ],
])('a manager is listed when %s', async (_when, act, status) => {
  const cafe = await openCafe();

  await act(cafe.owner);

  expect(await onBoard(cafe, cafe.owner)).toMatchObject({ status });
});

test('someone on a break shows with its start and the time worked so far', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '09:00', 'clock-in');
  const { breaks } = await tapAt(cafe, '12:00', 'break/start');

  await cafe.clock.moveTo('2027-03-08 12:20');

  expect(await onBoard(cafe)).toMatchObject({
    status: 'onBreak',
    since: breaks[0].start,
    workedMin: 180,
  });
});

test('someone who has ended shows as finished, with hours and flags', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '09:00', '17:00');

  await work(cafe, '09:12', '16:00');

  expect(await onBoard(cafe)).toMatchObject({
    status: 'finished',
    workedMin: 408,
    lateMin: 12,
    earlyMin: 60,
  });
});

test('on a new day they are not started again', async () => {
  const cafe = await openCafe();
  await work(cafe, '09:00', '17:00');

  await cafe.clock.moveTo('2027-03-09 00:00');

  expect(await onBoard(cafe)).toMatchObject({ status: 'notStarted', workedMin: 0 });
});

test('a night shift still shows as working after midnight', async () => {
  const cafe = await openCafe();
  await tapAt(cafe, '22:00', 'clock-in');

  await cafe.clock.moveTo('2027-03-09 02:00');

  expect(await onBoard(cafe)).toMatchObject({ status: 'working', workedMin: 240 });
});

test.each([
  ['20:59', { status: 'finished', workedMin: 480 }],
  ['21:00', { status: 'notStarted', workedMin: 0, slotStart: '23:00' }],
])('after a night shift, and with another at 23:00, at %s they are %j', async (time, entry) => {
  const cafe = await openCafe();
  for (const day of ['08', '09']) await schedule(cafe, '23:00', '07:00', `2027-03-${day}`);
  await work(cafe, '23:00', '2027-03-09 07:00');

  await cafe.clock.moveTo(`2027-03-09 ${time}`);

  expect(await onBoard(cafe)).toMatchObject(entry);
});

test('last evening’s shift is named as not ended before it has run for 16 hours', async () => {
  const cafe = await openCafe();
  await schedule(cafe, '17:00', '23:00');
  const { id } = await tapAt(cafe, '17:00', 'clock-in');

  await cafe.clock.moveTo('2027-03-09 08:00');

  expect(await onBoard(cafe)).toMatchObject({ unendedShift: { id } });
});

test('a forgotten shift is flagged and adds no hours', async () => {
  const cafe = await openCafe();

  const { id } = await forgetToEnd(cafe);

  expect(await onBoard(cafe)).toMatchObject({
    status: 'notStarted',
    unendedShift: { id, date: '2027-03-08' },
    needsReview: true,
    workedMin: 0,
  });
});

test('the flag stays after its person gives a finish time', async () => {
  const cafe = await openCafe();
  await forgetToEnd(cafe);

  await cafe.deniz.post('/shifts/clock-out', { finishedAt: at('2027-03-08 17:00') });

  expect(await onBoard(cafe)).toMatchObject({ status: 'notStarted', needsReview: true });
});

test('approved leave comes before an open shift', async () => {
  const cafe = await openCafe();
  await cafe.deniz.post('/shifts/clock-in');

  await goOnLeave(cafe);

  expect(await onBoard(cafe)).toMatchObject({ status: 'onLeave' });
});

test('leave that is only asked for changes nothing', async () => {
  const cafe = await openCafe();

  await askForLeave(cafe.deniz);

  expect(await onBoard(cafe)).toMatchObject({ status: 'notStarted' });
});

test('a day off is not leave, and no task is counted against it', async () => {
  const cafe = await cafeWithTask();

  await cafe.owner.put(`/schedule/${cafe.deniz.id}/2027-03-08`, { dayOff: true });

  expect(await onBoard(cafe)).toMatchObject({ status: 'notStarted', dayOff: true, openTasks: 0 });
});

test('open tasks are those due or overdue, and not those done or due later', async () => {
  const cafe = await cafeWithTask();
  for (const weekday of [1, 2, 3])
    await cafe.owner.addTask([cafe.deniz], {
      title: `Day ${weekday}`,
      frequency: 'weekly',
      weekday,
    });
  await cafe.clock.moveTo('2027-03-09 08:00');

  await cafe.deniz.tick('Close the till');

  expect(await onBoard(cafe)).toMatchObject({ openTasks: 2 });
});

test.each(['/board', '/shifts/to-review'])('%s is for managers only', async (path) => {
  const { deniz } = await openCafe();

  await expect(deniz.get(path)).rejects.toMatchObject({ status: 403 });
});

test('Home’s groups count everyone, and name only the first five', async () => {
  const { owner, deniz, ece } = await openCafe();
  for (const name of ['Ali', 'Banu', 'Can', 'Fatma', 'Gül'])
    await owner.post('/members', {
      displayName: name,
      username: `${name}.x`,
      password: STAFF_PASSWORD,
    });
  await deniz.post('/shifts/clock-in');

  const groups = await owner.list('/board/groups');

  expect(groups).toMatchObject([
    { status: 'working', count: 1, first: [{ memberId: deniz.id }] },
    {
      status: 'notStarted',
      count: 6,
      first: [{ displayName: 'Ali' }, {}, {}, { memberId: ece.id }, {}],
    },
  ]);
});

test.each([
  ['09:05', false],
  ['09:06', true],
])('whether someone due at 09:00 is marked as not in yet at %s: %s', async (time, notInYet) => {
  const cafe = await openCafe();
  await cafe.owner.put(`/schedule/${cafe.deniz.id}/2027-03-08`, { start: '09:00', end: '17:00' });

  await cafe.clock.moveTo(`2027-03-08 ${time}`);

  expect(await onBoard(cafe)).toMatchObject({ notInYet });
});
