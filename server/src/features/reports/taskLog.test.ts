import { cafeWithTask, openCafe, openRival, tickOffline } from '@tikir/dev/testing/cafe';
import { describe, expect, test } from 'vitest';

const MONDAY = 'from=2027-03-08&to=2027-03-08';
const TUESDAY = '2027-03-09 08:00';

const mondaysLog = (owner, filter = '') => owner.list(`/reports/tasks/log?${MONDAY}&${filter}`);
const titlesOf = (lines) => lines.map(({ title }) => title);

describe('the order', () => {
  test('is the working day’s, with 00:30 after 22:00 and tasks without a time last', async () => {
    const { owner, deniz } = await openCafe({ dayStartsAt: '04:00' });
    const times = { Weeds: null, Alarm: '00:30', Till: '22:00', Bins: null, Urn: '09:00' };
    for (const [title, reminderTime] of Object.entries(times))
      await owner.addTask([deniz], { title, reminderTime });

    expect(titlesOf(await mondaysLog(owner))).toEqual(['Urn', 'Till', 'Alarm', 'Weeds', 'Bins']);
  });

  test('of one task’s people is the Turkish one', async () => {
    const { owner, deniz } = await openCafe();
    const cagla = await owner.addStaff({ displayName: 'Çağla', username: 'cagla' });
    await owner.addTask([deniz, cagla], { completion: 'everyone' });

    expect(await mondaysLog(owner)).toMatchObject([{ names: ['Çağla'] }, { names: ['Deniz'] }]);
  });

  test('places an answer at the time when it was given', async () => {
    const { owner, deniz, clock } = await openCafe();
    await owner.addTask([deniz], { title: 'Urn', reminderTime: '09:00' });
    await owner.addTask([deniz], { title: 'Till', reminderTime: '10:00' });
    await owner.addTask([deniz], { title: 'Bins' });
    await clock.moveTo('2027-03-08 09:30');

    await deniz.tick('Bins');

    expect(titlesOf(await mondaysLog(owner))).toEqual(['Urn', 'Bins', 'Till']);
  });

  test.each([1, 5])('is the same in pages of %i as in one, over months', async (limit) => {
    const { owner, deniz, ece, clock } = await openCafe();
    const weekly = { frequency: 'weekly', weekday: 1, completion: 'everyone' };
    await owner.addTask([owner, deniz, ece], weekly);
    for (const day of ['03-15', '03-22', '05-10']) await clock.moveTo(`2027-${day} 08:00`);
    const path = '/reports/tasks/log?from=2027-02-10&to=2027-05-31';

    const pages = [await owner.get(`${path}&limit=${limit}`)];
    while (pages.at(-1).next)
      pages.push(await owner.get(`${path}&limit=${limit}&cursor=${pages.at(-1).next}`));

    const { items } = await owner.get(path);
    expect(pages.flatMap((page) => page.items)).toEqual(items);
    expect(items.at(-1).dueDate).toBe('2027-05-10');
  });
});

describe('a shared task is one line', () => {
  test('of whoever did it, with its reading', async () => {
    const { owner, ece } = await cafeWithTask({ reading: { unit: '°C', min: 0, max: 5 } });

    await ece.act('complete', { value: 14, note: 'Door was open' });

    expect(await mondaysLog(owner)).toMatchObject([
      { memberId: ece.id, names: ['Ece'], value: 14, outOfRange: true, note: 'Door was open' },
    ]);
  });

  test('that names those who missed it, and not someone who was away', async () => {
    const { owner, deniz, ece, clock } = await openCafe();
    await owner.addTask([owner, deniz, ece]);
    await owner.put(`/schedule/${owner.id}/2027-03-08`, { dayOff: true });

    await clock.moveTo(TUESDAY);

    expect(await mondaysLog(owner)).toMatchObject([{ state: 'missed', names: ['Deniz', 'Ece'] }]);
  });

  test('with the reason of each of a dozen who could not do it', async () => {
    const { owner } = await openCafe();
    for (let n = 0; n < 10; n++)
      await owner.post('/members', {
        displayName: `Barista ${n}`,
        username: `barista${n}`,
        password: 'kahve-2027',
      });
    await owner.addTask([], { audience: 'team' });
    const copies = await owner.list('/tasks/today');

    for (const { id, memberId } of copies)
      await owner.post(`/instances/${id}/unable`, { note: `Reason of ${memberId}` });

    const [line] = await mondaysLog(owner);
    expect([line, ...line.asides].map(({ note }) => note).sort()).toEqual(
      copies.map(({ memberId }) => `Reason of ${memberId}`).sort(),
    );
  });

  test('that keeps a “Couldn’t do it” after a colleague has done it', async () => {
    const { owner, deniz, ece } = await cafeWithTask();
    await deniz.act('unable', { note: 'No key' });

    await ece.tick();

    expect(await mondaysLog(owner)).toMatchObject([
      { state: 'done', asides: [{ kind: 'unable', memberName: 'Deniz', note: 'No key' }] },
    ]);
  });

  test('with a note that lost to a colleague’s tick', async () => {
    const { owner, deniz, ece } = await cafeWithTask();
    const tick = await tickOffline(deniz, 'Close the till', 'Drawer broken');
    await ece.tick();

    await expect(tick.send()).rejects.toMatchObject({ status: 409 });

    expect(await mondaysLog(owner)).toMatchObject([
      { names: ['Ece'], asides: [{ kind: 'beaten', memberName: 'Deniz', note: 'Drawer broken' }] },
    ]);
  });
});

test.each(['anyone', 'everyone'])(
  'with %s to do it and nobody on shift, a miss is one line with no name, and on nobody’s own log',
  async (completion) => {
    const { owner, deniz, clock } = await openCafe();
    await owner.addTask([], { audience: 'onShift', reminderTime: '22:00', completion });

    await clock.moveTo(TUESDAY);

    expect(await mondaysLog(owner)).toMatchObject([{ state: 'missed', names: [], peopleCount: 0 }]);
    expect(await mondaysLog(owner, `memberId=${deniz.id}`)).toEqual([]);
  },
);

describe('narrowing', () => {
  async function cafeWithTwoLists() {
    const cafe = await cafeWithTask({ list: 'Kapanış' });
    await cafe.owner.addTask([cafe.deniz], { title: 'Fill the urn', list: 'Açılış' });
    return cafe;
  }

  test.each(['Kapanış', 'KAPANIŞ', ' kapanis '])('to the list %j keeps its tasks', async (list) => {
    const { owner } = await cafeWithTwoLists();
    const filter = `list=${encodeURIComponent(list)}`;

    const { totals } = await owner.get(`/reports/tasks?${MONDAY}&${filter}`);

    expect(totals.open).toBe(1);
    expect(titlesOf(await mondaysLog(owner, filter))).toEqual(['Close the till']);
  });

  test('to a list that no task has gives no lines', async () => {
    const { owner } = await cafeWithTwoLists();

    expect(await mondaysLog(owner, 'list=Terrace')).toEqual([]);
  });

  test('to a task works after it is deleted', async () => {
    const { owner, deniz, task } = await cafeWithTwoLists();
    await deniz.tick();

    await owner.delete(`/tasks/${task.id}`);

    expect(titlesOf(await mondaysLog(owner, `taskDefId=${task.id}`))).toEqual(['Close the till']);
  });

  test('to another business’s task is refused', async () => {
    const { task } = await cafeWithTask();

    const log = mondaysLog(await openRival(), `taskDefId=${task.id}`);

    await expect(log).rejects.toMatchObject({ status: 404 });
  });
});

test.each(['cursor=2027-02-30_1', 'cursor=next', 'limit=10001'])('%s is refused', async (bad) => {
  const { owner } = await openCafe();

  await expect(mondaysLog(owner, bad)).rejects.toMatchObject({ status: 400 });
});
