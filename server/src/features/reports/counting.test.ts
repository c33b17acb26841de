import { countStates } from '@tikir/core/reports/taskOverview';
import { cafeWithTask, tickOffline } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const MONDAY = 'from=2027-03-08&to=2027-03-08';
const TUESDAY = '2027-03-09 08:00';

const aboveZero = (counts) =>
  Object.fromEntries(
    Object.entries(counts).filter(([, value]) => typeof value === 'number' && value > 0),
  );

/** Monday's figures that are not zero, in total and by name. Checks that the log adds up to each. */
async function mondayOf(owner, person?) {
  const only = person ? `&memberId=${person.id}` : '';
  const { totals, people } = await owner.get(`/reports/tasks?${MONDAY}${only}`);
  const countLog = async (filter) =>
    countStates(await owner.list(`/reports/tasks/log?${MONDAY}${filter}`));
  expect(totals).toEqual(await countLog(only));
  for (const one of people) expect(one).toMatchObject(await countLog(`&memberId=${one.memberId}`));
  const byName = people.map((one) => [one.displayName, aboveZero(one)]);
  return { totals: aboveZero(totals), ...Object.fromEntries(byName) };
}

const giveUp = async (person) =>
  person.post(`/instances/${(await person.instance()).id}/unable`, { note: 'No key' });
const giveMondayOff = (owner, person) =>
  owner.put(`/schedule/${person.id}/2027-03-08`, { dayOff: true });

test('a shared task counts as done for who did it, and as nothing for the others', async () => {
  const { owner, deniz } = await cafeWithTask();

  await deniz.tick();

  expect(await mondayOf(owner)).toEqual({ totals: { done: 1 }, Deniz: { done: 1 }, Ece: {} });
});

test('a shared task is open for each person, and once in the totals', async () => {
  const { owner } = await cafeWithTask();

  expect(await mondayOf(owner)).toEqual({
    totals: { open: 1 },
    Deniz: { open: 1 },
    Ece: { open: 1 },
  });
});

test('a shared task that nobody did is missed for each person, and once in the totals', async () => {
  const { owner, clock } = await cafeWithTask();

  await clock.moveTo(TUESDAY);

  expect(await mondayOf(owner)).toEqual({
    totals: { missed: 1 },
    Deniz: { missed: 1 },
    Ece: { missed: 1 },
  });
});

test('a task that each person does counts for each in the totals', async () => {
  const { owner, deniz, clock } = await cafeWithTask({ completion: 'everyone' });
  await deniz.tick();

  await clock.moveTo(TUESDAY);

  expect(await mondayOf(owner)).toEqual({
    totals: { done: 1, missed: 1 },
    Deniz: { done: 1 },
    Ece: { missed: 1 },
  });
});

test('someone who could not do a shared task has not missed it', async () => {
  const { owner, deniz, clock } = await cafeWithTask();
  await giveUp(deniz);

  await clock.moveTo(TUESDAY);

  expect(await mondayOf(owner)).toEqual({
    totals: { unable: 1 },
    Deniz: { unable: 1 },
    Ece: { missed: 1 },
  });
});

test('a shared task that one could not do and another did is only done in the totals', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await giveUp(deniz);

  await ece.tick();

  expect(await mondayOf(owner)).toEqual({
    totals: { done: 1 },
    Deniz: { unable: 1 },
    Ece: { done: 1 },
  });
});

test('the totals of one person’s report are that person’s own figures', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await giveUp(deniz);

  await ece.tick();

  expect(await mondayOf(owner, deniz)).toEqual({ totals: { unable: 1 }, Deniz: { unable: 1 } });
});

test('a shared task that nobody present could do is not missed', async () => {
  const { owner, deniz, ece, clock } = await cafeWithTask();
  await giveUp(deniz);
  await giveMondayOff(owner, ece);

  await clock.moveTo(TUESDAY);

  expect(await mondayOf(owner)).toEqual({
    totals: { unable: 1 },
    Deniz: { unable: 1 },
    Ece: { excused: 1 },
  });
});

test('a tick that arrives the next day gives the same figures as one on time', async () => {
  const { owner, deniz, ece, clock } = await cafeWithTask();
  await giveMondayOff(owner, ece);
  const tick = await tickOffline(deniz);
  await clock.moveTo(TUESDAY);

  await tick.send();

  expect(await mondayOf(owner)).toEqual({ totals: { done: 1 }, Deniz: { done: 1 }, Ece: {} });
});

test('a manager’s tick counts for the person it was made for', async () => {
  const { owner, ece } = await cafeWithTask();

  await owner.post(`/instances/${(await ece.instance()).id}/complete`);

  expect(await mondayOf(owner)).toEqual({ totals: { done: 1 }, Deniz: {}, Ece: { done: 1 } });
});

test('a deleted task keeps its ticks, and is missed by nobody', async () => {
  const { owner, deniz, task, clock } = await cafeWithTask({ completion: 'everyone' });
  await deniz.tick();

  await owner.delete(`/tasks/${task.id}`);
  await clock.moveTo(TUESDAY);

  expect(await mondayOf(owner)).toEqual({ totals: { done: 1 }, Deniz: { done: 1 }, Ece: {} });
});

test('a deactivated person is listed only where something counts for them', async () => {
  const { owner, deniz, ece } = await cafeWithTask();
  await deniz.tick();

  await owner.patch(`/members/${deniz.id}`, { active: false });
  await owner.patch(`/members/${ece.id}`, { active: false });

  expect(await mondayOf(owner)).toEqual({ totals: { done: 1 }, Deniz: { done: 1 } });
});
