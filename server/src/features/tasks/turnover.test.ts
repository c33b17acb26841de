import { openCafe, Person, serverUrl, STAFF_PASSWORD } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const MERT = { displayName: 'Mert', username: 'mert' };
const titlesOf = async (person) => (await person.today()).map(({ title }) => title);

async function cafeWithTaskOfDeniz(details = {}) {
  const cafe = await openCafe();
  return { ...cafe, task: await cafe.owner.addTask([cafe.deniz], details) };
}

test('a task for everyone is a later employee’s too', async () => {
  const { owner } = await openCafe();
  await owner.addTask([], { audience: 'team' });

  expect(await titlesOf(await owner.addStaff(MERT))).toEqual(['Close the till']);
});

test('a task for everyone is no longer the task of someone who is made a manager', async () => {
  const { owner, deniz, ece } = await openCafe();
  await owner.addTask([], { audience: 'team' });

  await owner.patch(`/members/${deniz.id}`, { role: 'manager' });

  expect(await owner.list('/tasks')).toMatchObject([{ assigneeIds: [ece.id] }]);
});

test('a new hire can be given the same tasks as a colleague', async () => {
  const { owner, deniz } = await cafeWithTaskOfDeniz();
  const mert = await owner.addStaff(MERT);

  await owner.post(`/members/${mert.id}/tasks`, { fromMemberId: deniz.id });

  expect(await owner.list('/tasks')).toMatchObject([{ assigneeIds: [deniz.id, mert.id] }]);
});

test('a leaver’s overdue task is handed over, and is no longer their miss', async () => {
  const { owner, deniz, ece, clock } = await cafeWithTaskOfDeniz({
    frequency: 'weekly',
    weekday: 1,
    completion: 'everyone',
  });
  await clock.moveTo('2027-03-10 09:00');
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await owner.post(`/members/${ece.id}/tasks`, { fromMemberId: deniz.id, handOver: true });

  expect(await owner.list('/instances?from=2027-03-08&to=2027-03-14')).toMatchObject([
    { memberId: ece.id, state: 'open' },
  ]);
});

test.each([
  ['has their tasks again', false, ['Close the till']],
  ['does not get back what was handed over', true, []],
])('someone who is reactivated %s', async (_name, handOver, titles) => {
  const { owner, deniz, ece } = await cafeWithTaskOfDeniz();
  await owner.patch(`/members/${deniz.id}`, { active: false });
  await owner.post(`/members/${ece.id}/tasks`, { fromMemberId: deniz.id, handOver });

  await owner.patch(`/members/${deniz.id}`, { active: true });

  expect(await titlesOf(deniz)).toEqual(titles);
});

test.each([{}, { frequency: 'once', dueDate: '2027-03-08' }])(
  'a task %o that is left with nobody is on Home',
  async (details) => {
    const { owner, deniz, clock } = await cafeWithTaskOfDeniz(details);
    await clock.moveTo('2027-03-09 09:00');

    await owner.patch(`/members/${deniz.id}`, { active: false });

    expect(await owner.get('/overview')).toMatchObject({
      unowned: [{ title: 'Close the till', why: 'needsPeople' }],
    });
  },
);

test('a task that is left with nobody is in the next day’s summary', async () => {
  const { owner, deniz, clock } = await cafeWithTaskOfDeniz();
  await owner.patch(`/members/${deniz.id}`, { active: false });

  await clock.moveTo('2027-03-09 18:00');

  expect(await owner.inbox('summary')).toMatchObject([
    { body: expect.stringContaining('• Close the till (Needs people)') },
  ]);
});

test('one step renames a list and moves its one-offs’ date', async () => {
  const { owner, deniz, task } = await cafeWithTaskOfDeniz({ list: 'Year end' });
  const count = await owner.addTask([deniz], {
    list: 'Year end',
    frequency: 'once',
    dueDate: '2027-12-30',
  });

  await owner.patch('/tasks', {
    taskIds: [task.id, count.id],
    list: 'YEAR END',
    dueDate: '2027-12-31',
  });

  expect(await owner.list('/tasks')).toMatchObject([
    { list: 'YEAR END', dueDate: null },
    { list: 'YEAR END', dueDate: '2027-12-31' },
  ]);
});

test('a list that is copied to another branch twice is there once, for that branch’s shift', async () => {
  const { owner } = await openCafe();
  const details = { list: 'Closing', audience: 'onShift', reminderTime: '22:00', followUpMin: 30 };
  const { id } = await owner.addTask([], details);
  const moda = await Person.newOwner(serverUrl(), { name: 'Moda' });

  await moda.post('/tasks/copy', { taskIds: [id] });
  await moda.post('/tasks/copy', { taskIds: [id] });

  expect(await moda.list('/tasks')).toMatchObject([{ ...details, assigneeIds: [moda.id] }]);
});

test('a batch with one bad task saves none', async () => {
  const { owner } = await openCafe();
  const good = { title: 'Mop', frequency: 'daily', audience: 'team' };

  await expect(
    owner.post('/tasks/batch', {
      tasks: [good, { ...good, frequency: 'once', dueDate: '2027-01-01' }],
    }),
  ).rejects.toMatchObject({ code: 'date_in_past' });

  expect(await owner.list('/tasks')).toEqual([]);
});

test('past 100,000 pairs of task and person, the limit is named', async () => {
  const { owner } = await openCafe();
  for (let person = 3; person < 51; person += 1)
    await owner.post('/members', {
      displayName: 'Mert',
      username: `mert${person}`,
      password: STAFF_PASSWORD,
    });
  const task = { title: 'Mop', frequency: 'daily', audience: 'onShift', reminderTime: '22:00' };

  await expect(owner.post('/tasks/batch', { tasks: Array(2000).fill(task) })).rejects.toThrow(
    'at most 100,000 pairs',
  );
});
