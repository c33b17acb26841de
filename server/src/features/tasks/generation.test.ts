import { cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const states = (instances) => instances.map(({ dueDate, state }) => `${dueDate} ${state}`);

test('a daily task reopens after midnight, and yesterday stays done', async () => {
  const { deniz, clock } = await cafeWithTask();
  await deniz.tick();

  await clock.moveTo('2027-03-09 00:01');

  expect(states(await deniz.dueBetween('2027-03-08', '2027-03-09'))).toEqual([
    '2027-03-08 done',
    '2027-03-09 open',
  ]);
});

test('a task left open is missed when its period ends', async () => {
  const { deniz, clock } = await cafeWithTask();

  await clock.moveTo('2027-03-09 00:00');

  expect(states(await deniz.dueBetween('2027-03-08', '2027-03-08'))).toEqual(['2027-03-08 missed']);
});

test.each([
  ['2027-01-15', '2027-01-31'],
  ['2027-02-01', '2027-02-28'],
  ['2027-03-01', '2027-03-31'],
  ['2027-04-01', '2027-04-30'],
])('on %s a monthly task for day 31 is due on %s', async (day, dueDate) => {
  const { deniz, clock } = await cafeWithTask(
    { frequency: 'monthly', monthDay: 31 },
    { now: '2027-01-10 09:00' },
  );

  await clock.moveTo(`${day} 09:00`);

  expect(await deniz.today()).toMatchObject([{ dueDate, periodKey: dueDate.slice(0, 7) }]);
});

test('a weekly task does not reopen on New Year’s Day', async () => {
  const { deniz, clock } = await cafeWithTask(
    { frequency: 'weekly', weekday: 1 },
    { now: '2026-12-28 09:00' },
  );
  await deniz.tick();

  await clock.moveTo('2027-01-01 09:00');

  expect(await deniz.today()).toMatchObject([{ periodKey: '2026-W53', state: 'done' }]);
});

test('a task whose due day has passed this week starts next week', async () => {
  const { deniz, clock } = await cafeWithTask(
    { frequency: 'weekly', weekday: 1 },
    { now: '2027-03-10 09:00' },
  );

  await clock.moveTo('2027-03-15 09:00');

  expect(states(await deniz.dueBetween('2027-03-01', '2027-03-31'))).toEqual(['2027-03-15 open']);
});

test('a daily task runs only on its weekdays', async () => {
  const { deniz, clock } = await cafeWithTask({ weekdays: [1, 3] });

  await clock.moveTo('2027-03-11 09:00');

  expect(states(await deniz.dueBetween('2027-03-08', '2027-03-14'))).toEqual([
    '2027-03-08 missed',
    '2027-03-10 missed',
  ]);
});

test('a one-off task shows from when it is saved', async () => {
  const { deniz } = await cafeWithTask({ frequency: 'once', dueDate: '2027-06-20' });

  expect(await deniz.today()).toMatchObject([{ periodKey: '2027-06-20', state: 'open' }]);
});

test('a one-off task never repeats', async () => {
  const { deniz, clock } = await cafeWithTask({ frequency: 'once', dueDate: '2027-03-09' });

  await clock.moveTo('2027-03-12 09:00');

  expect(states(await deniz.dueBetween('2027-03-01', '2027-03-31'))).toEqual(['2027-03-09 missed']);
});

test('after a long outage, generation makes up for the last 7 days', async () => {
  const { deniz, clock } = await cafeWithTask();

  await clock.moveTo('2027-03-28 09:00');

  const caughtUp = await deniz.dueBetween('2027-03-09', '2027-03-27');
  expect(caughtUp.map(({ dueDate }) => dueDate.slice(8))).toEqual([
    '21',
    '22',
    '23',
    '24',
    '25',
    '26',
    '27',
  ]);
});

test('with a 04:00 day start, a tick at 01:30 on Saturday finishes Friday’s task', async () => {
  const { deniz, clock } = await cafeWithTask(
    {},
    { now: '2027-03-05 18:00', dayStartsAt: '04:00' },
  );
  await clock.moveTo('2027-03-06 01:30');

  expect(await deniz.tick()).toMatchObject({ periodKey: '2027-03-05', state: 'done' });
});

test('with a 04:00 day start, Saturday’s task opens at 04:00', async () => {
  const { deniz, clock } = await cafeWithTask(
    {},
    { now: '2027-03-05 18:00', dayStartsAt: '04:00' },
  );

  await clock.moveTo('2027-03-06 04:00');

  expect(states(await deniz.today())).toEqual(['2027-03-06 open']);
});

test.each([{ dayStartsAt: '04:00' }, { timeZone: 'America/New_York' }])(
  'changing to %o at 01:00 makes it yesterday again',
  async (change) => {
    const { owner, deniz, workspace, clock } = await cafeWithTask();
    await clock.moveTo('2027-03-09 01:00');

    await owner.patch(`/workspaces/${workspace.id}`, change);

    expect(states(await deniz.today())).toEqual(['2027-03-08 open']);
  },
);

test('a later day start gives today’s tasks the extra hours', async () => {
  const { owner, deniz, workspace, clock } = await cafeWithTask();
  await owner.patch(`/workspaces/${workspace.id}`, { dayStartsAt: '04:00' });
  await clock.moveTo('2027-03-09 02:00');

  expect(await deniz.tick()).toMatchObject({ periodKey: '2027-03-08', state: 'done' });
});

test.each([
  ['a blank title', { title: '   ' }, 'title'],
  ['a title of 121 characters', { title: 'x'.repeat(121) }, 'title'],
  ['a title with NUL', { title: 'a\0b' }, 'title'],
  ['no people', { assigneeIds: [] }, 'assigneeIds'],
  ['a weekly task with no weekday', { frequency: 'weekly' }, 'weekday'],
  ['a monthly task with no day', { frequency: 'monthly' }, 'monthDay'],
  ['a one-off date in the past', { frequency: 'once', dueDate: '2027-03-07' }, 'dueDate'],
  ['30 February', { frequency: 'once', dueDate: '2028-02-30' }, 'dueDate'],
  ['a reminder at 25:00', { reminderTime: '25:00' }, 'reminderTime'],
])('%s is refused by its field', async (_name, details, field) => {
  const { owner, deniz } = await openCafe();

  const saving = owner.addTask([deniz], details);

  await expect(saving).rejects.toMatchObject({
    status: 400,
    fields: { [field]: expect.any(String) },
  });
});

test('a refusal is in the caller’s language', async () => {
  const { owner } = await openCafe();

  const saving = owner.post(
    '/tasks',
    { title: '' },
    { 'accept-language': 'tr-TR,tr;q=0.9,en;q=0.8' },
  );

  await expect(saving).rejects.toMatchObject({ fields: { title: 'Bu alanı doldurun.' } });
});
