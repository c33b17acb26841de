import { cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const notesOf = async (person, query = '') =>
  (await person.list(`/notes${query}`)).map(({ note }) => note);

test('notes on tasks that are ticked early are all listed, dated when they were written', async () => {
  const { owner, deniz } = await cafeWithTask({ frequency: 'monthly', monthDay: 31 });
  await owner.addTask([deniz], { title: 'Walk', frequency: 'weekly', weekday: 7 });
  await deniz.tick('Close the till', 'Monthly');
  await deniz.tick('Walk', 'Weekly');

  const today = expect.stringContaining('2027-03-08');
  expect(await owner.list(`/notes?memberId=${deniz.id}`)).toMatchObject([
    { note: 'Weekly', at: today },
    { note: 'Monthly', at: today },
  ]);
});

test('a note that lost to a colleague’s tick is listed, and shows on the row', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await ece.tick();

  await expect(deniz.tick('Close the till', 'Fridge broken')).rejects.toThrow();

  expect([await notesOf(owner), await ece.instance()]).toMatchObject([
    ['Fridge broken'],
    { asides: [{ note: 'Fridge broken' }] },
  ]);
});

test('an edited note is listed once, as it now reads', async () => {
  const { owner, deniz } = await cafeWithTask();
  await deniz.tick('Close the till', '20 short');

  await deniz.act('note', { note: '25 short' });

  expect(await notesOf(owner)).toEqual(['25 short']);
});

test('an employee’s list has colleagues’ notes on shared tasks alone', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await owner.addTask([deniz, ece], { title: 'Own', completion: 'everyone' });
  await owner.addTask([ece], { title: 'Not theirs' });
  for (const title of ['Close the till', 'Own', 'Not theirs']) await ece.tick(title, `On ${title}`);

  expect(await deniz.list('/notes')).toMatchObject([
    { note: 'On Close the till', id: (await deniz.instance()).id },
  ]);
});

test('a long list comes in pages, with no note twice', async () => {
  const { owner, deniz } = await openCafe();
  const tasks = Array.from({ length: 60 }, (_, place) => ({
    title: `Task ${place}`,
    frequency: 'daily',
    assigneeIds: [deniz.id],
  }));
  await owner.post('/tasks/batch', { tasks });
  for (const { id, title } of await deniz.today())
    await deniz.post(`/instances/${id}/complete`, { note: title });

  expect((await notesOf(owner)).sort()).toEqual(tasks.map(({ title }) => title).sort());
});

test.each([
  ['a colleague’s note from last night', () => {}, 1],
  [
    'none once it has been seen',
    async ({ deniz }) =>
      deniz.post('/notes/seen', { upToSequence: (await deniz.list('/notes'))[0].sequence }),
    0,
  ],
  ['none after 24 hours', ({ clock }) => clock.moveTo('2027-03-09 22:01'), 0],
])('from the last shift there is %s', async (_name, happen, count) => {
  const cafe = await cafeWithTask({}, { now: '2027-03-08 22:00' });
  await cafe.ece.tick('Close the till', 'Oat milk is finished');
  await cafe.clock.moveTo('2027-03-09 07:00');

  await happen(cafe);

  expect(await cafe.deniz.get('/notes/unseen')).toMatchObject({ count });
});

test('a phone keeps the last note that was left on a shared task', async () => {
  const { deniz, ece, clock } = await cafeWithTask();
  await ece.tick('Close the till', 'The drawer sticks');

  await clock.moveTo('2027-03-10 07:00');

  expect(await deniz.get('/agenda')).toMatchObject({
    tasks: [{ lastNote: { memberName: 'Ece', note: 'The drawer sticks' } }],
  });
});
