import { openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const CASH_UP = 'Cash up and note the total';

const add = async (person, id, body?) => (await person.post(`/templates/${id}/add`, body)).items;
const titlesOf = (tasks) => tasks.map(({ title }) => title);
const idsOf = (tasks) => tasks.map(({ id }) => id);

async function cafeWithYearEndList() {
  const cafe = await openCafe({ now: '2027-12-31 08:00' });
  return { ...cafe, tasks: await add(cafe.owner, 'year-end-closing', { dueDate: '2027-12-31' }) };
}

test.each(['en', 'tr'])(
  'a bakery’s Closing in %s joins a café’s without its second cashing up',
  async (locale) => {
    const { owner } = await openCafe();
    await add(owner, 'cafe-closing', { locale: 'en' });

    const added = await add(owner, 'bakery-closing', { locale });

    expect(added.map(({ list }) => list)).toEqual(Array(5).fill('Closing'));
  },
);

test('the preview marks a task that came with another list, even after it was renamed', async () => {
  const { owner } = await openCafe();
  const cashUp = (await add(owner, 'cafe-closing')).find(({ title }) => title === CASH_UP);
  await owner.patch(`/tasks/${cashUp.id}`, { title: 'Count the drawer' });

  const { items } = (await owner.list('/templates')).find(({ id }) => id === 'bakery-closing');

  expect(titlesOf(items.filter(({ added }) => added))).toEqual([CASH_UP]);
});

test('a task that was typed into the list by hand is not doubled', async () => {
  const { owner, deniz } = await openCafe();
  await owner.addTask([deniz], { title: CASH_UP.toUpperCase(), list: 'closing' });

  expect(titlesOf(await add(owner, 'cafe-closing'))).not.toContain(CASH_UP);
});

test('the same task under another heading is added', async () => {
  const { owner } = await openCafe();
  await add(owner, 'cafe-closing');

  expect(titlesOf(await add(owner, 'clinic-front-desk'))).toContain(CASH_UP);
});

test('a one-off list left with nobody past its day gets the new date, and no doubles', async () => {
  const { owner, clock, tasks } = await cafeWithYearEndList();
  await clock.moveTo('2028-01-03 08:00');

  await add(owner, 'year-end-closing', { dueDate: '2028-01-05' });

  expect(await owner.list('/tasks')).toMatchObject(
    tasks.map(({ id }) => ({ id, dueDate: '2028-01-05' })),
  );
});

test.each([
  ['2028-01-30', 0],
  ['2028-01-31', 9],
])(
  'a one-off list that its people left undone, added again on %s, makes %i tasks',
  async (day, count) => {
    const { owner, deniz, clock, tasks } = await cafeWithYearEndList();
    await owner.patch('/tasks', { taskIds: idsOf(tasks), assigneeIds: [deniz.id] });
    await clock.moveTo(`${day} 08:00`);

    expect(await add(owner, 'year-end-closing', { dueDate: '2028-12-31' })).toHaveLength(count);
  },
);
