import { cafeWithTask, openCafe } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const summaries = async (person) => (await person.inbox('summary')).map(({ body }) => body);

test('at the summary time the manager gets each person’s open count, most first', async () => {
  const { owner, ece, clock } = await cafeWithTask({ completion: 'everyone' });
  await owner.addTask([ece], { title: 'Mop the floor' });

  await clock.moveTo('2027-03-08 18:00');

  expect(await owner.inbox('summary')).toMatchObject([
    {
      title: "Kadıköy Branch: today's summary",
      body: '3 tasks are open for 2 people.\n• Ece: 2\n• Deniz: 1',
    },
  ]);
});

test('a task that one person is enough for counts once in the total', async () => {
  const { owner, clock } = await cafeWithTask({ completion: 'anyone' });

  await clock.moveTo('2027-03-08 18:00');

  expect(await summaries(owner)).toEqual(['1 task is open for 2 people.\n• Deniz: 1\n• Ece: 1']);
});

test('every manager gets the summary, and no employee does', async () => {
  const { owner, deniz, clock } = await cafeWithTask();
  const deputy = await owner.addStaff({ displayName: 'Mert', username: 'mert.i', role: 'manager' });

  await clock.moveTo('2027-03-08 18:00');

  expect(await summaries(deputy)).toHaveLength(1);
  expect(await summaries(deniz)).toEqual([]);
});

test('moving the summary time later does not send a second one that day', async () => {
  const { owner, workspace, clock } = await cafeWithTask();
  await clock.moveTo('2027-03-08 18:00');
  await owner.patch(`/workspaces/${workspace.id}`, { summaryTime: '20:00' });

  await clock.moveTo('2027-03-08 20:00');

  expect(await summaries(owner)).toHaveLength(1);
});

test('a summary time that was mistyped into the past and then mended still sends today’s', async () => {
  const { owner, workspace, clock } = await cafeWithTask({}, { now: '2027-03-08 12:00' });
  await owner.patch(`/workspaces/${workspace.id}`, { summaryTime: '08:00' });
  await owner.patch(`/workspaces/${workspace.id}`, { summaryTime: '20:00' });

  await clock.moveTo('2027-03-08 20:00');

  expect(await summaries(owner)).toHaveLength(1);
});

test('when all is done the summary says so', async () => {
  const { owner, deniz, clock } = await cafeWithTask();
  await deniz.tick();

  await clock.moveTo('2027-03-08 18:00');

  expect(await summaries(owner)).toEqual(['All tasks are done.']);
});

test('when nothing was due there is no summary', async () => {
  const { owner, clock } = await cafeWithTask({ frequency: 'weekly', weekday: 5 });

  await clock.moveTo('2027-03-08 18:00');

  expect(await summaries(owner)).toEqual([]);
});

test('the summary names what could not be done', async () => {
  const { owner, deniz, clock } = await openCafe();
  await owner.addTask([deniz]);
  await deniz.post(`/instances/${(await deniz.instance()).id}/unable`, { note: 'No key' });

  await clock.moveTo('2027-03-08 18:00');

  expect(await summaries(owner)).toEqual([
    expect.stringContaining('Problems:\n• Close the till (Deniz): “No key”'),
  ]);
});

test('the summary names problems, tasks with nobody and late tasks by list, and then counts', async () => {
  const { owner, deniz, ece, clock } = await cafeWithTask({
    list: 'Closing',
    reminderTime: '17:00',
  });
  await owner.addTask([deniz], { title: 'Grinder' });
  await owner.addTask([], { title: 'Toilets', audience: 'onShift', reminderTime: '12:00' });
  await owner.addTask([ece], { title: 'Mop', list: 'Closing', reminderTime: '22:00' });
  await deniz.act('unable', { note: 'Burning smell' }, 'Grinder');

  await clock.moveTo('2027-03-08 18:00');

  expect((await owner.inbox('summary'))[0].body.split('\n\n')).toEqual([
    'Problems:\n• Grinder (Deniz): “Burning smell”',
    'Nobody has these:\n• Toilets (Nobody is on shift at 12:00)',
    'Late:\nClosing\n• Close the till (since 17:00 · Deniz and Ece)',
    '2 tasks are open for 2 people.\n• Ece: 2\n• Deniz: 1',
  ]);
});
