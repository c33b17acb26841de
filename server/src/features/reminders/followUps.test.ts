import { cafeWithTask, openCafe, Person, serverUrl, tickOffline } from '@tikir/dev/testing/cafe';
import { expect, test } from 'vitest';

const AT_FIVE = { reminderTime: '17:00', followUpMin: 30 };

async function remindedCafe(details = AT_FIVE) {
  const cafe = await cafeWithTask(details);
  await cafe.clock.moveTo('2027-03-08 17:00');
  return cafe;
}

test('a follow-up rings its people once more', async () => {
  const { deniz, clock } = await remindedCafe();

  await clock.moveTo('2027-03-08 17:30');
  await clock.moveTo('2027-03-08 17:59');

  expect(await deniz.inbox('reminder')).toHaveLength(2);
});

test('a follow-up gives the manager one message that names the tasks and who has them', async () => {
  const { owner, deniz, clock } = await cafeWithTask(AT_FIVE);
  await owner.addTask([deniz], { ...AT_FIVE, title: 'Mop' });

  await clock.moveTo('2027-03-08 17:30');

  expect(await owner.inbox('followUp')).toMatchObject([
    { body: '• Close the till: Deniz and Ece\n• Mop: Deniz' },
  ]);
});

test.each([
  ['done', ({ deniz }) => deniz.tick()],
  [
    'the manager is away',
    ({ owner }) => owner.put(`/schedule/${owner.id}/2027-03-08`, { dayOff: true }),
  ],
])('no follow-up goes to the manager when %s', async (_name, happen) => {
  const cafe = await remindedCafe();
  await happen(cafe);

  await cafe.clock.moveTo('2027-03-08 17:30');

  expect(await cafe.owner.inbox('followUp')).toEqual([]);
});

test('a follow-up that is turned on after its time first comes the next day', async () => {
  const { owner, task, clock } = await remindedCafe({ reminderTime: '17:00' });
  await clock.moveTo('2027-03-08 17:45');

  await owner.patch(`/tasks/${task.id}`, { followUpMin: 30 });
  await clock.runDueWork();

  expect(await owner.inbox('followUp')).toEqual([]);
});

test('when a tick then arrives from offline, the manager’s message shows it done', async () => {
  const { owner, deniz, clock } = await remindedCafe();
  const tick = await tickOffline(deniz);
  await clock.moveTo('2027-03-08 17:30');

  await tick.send();

  expect(await owner.inbox('followUp')).toMatchObject([
    { instances: [{ state: 'done' }, { state: 'done' }] },
  ]);
});

test('after an outage, a reminder and its follow-up are one message', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);

  await clock.moveTo('2027-03-08 17:45');

  expect(await deniz.inbox('reminder')).toMatchObject([{ body: 'Close the till' }]);
});

test('a follow-up says so when nobody was on shift', async () => {
  const { owner, clock } = await remindedCafe({ ...AT_FIVE, audience: 'onShift' });

  await clock.moveTo('2027-03-08 17:30');

  expect(await owner.inbox('followUp')).toMatchObject([
    { body: 'Close the till: nobody is there to do it' },
  ]);
});

test('“Remind now” names the manager', async () => {
  const { owner, deniz } = await cafeWithTask();

  await owner.post('/reminders/now', { memberId: deniz.id });

  expect(await deniz.inbox()).toMatchObject([
    { title: 'Kadıköy Branch: Ayşe Yılmaz reminds you of 1 task' },
  ]);
});

test('a snooze at 23:45 is told that the day ends first', async () => {
  const { deniz } = await cafeWithTask({}, { now: '2027-03-08 23:45' });

  await expect(
    deniz.post('/reminders/snooze', { instanceIds: [(await deniz.instance()).id] }),
  ).rejects.toMatchObject({ code: 'day_ends_first' });
});

test('of 21 test reminders in a day, one is refused', async () => {
  const { deniz } = await openCafe();

  const tries = await Promise.allSettled(
    Array.from({ length: 21 }, () => deniz.post('/reminders/test')),
  );

  expect(tries.filter(({ reason }) => reason)).toMatchObject([
    { reason: { code: 'too_many_test_reminders' } },
  ]);
});

test('one call gives each branch’s late tasks and yesterday’s misses', async () => {
  const { owner, workspace, clock } = await cafeWithTask(AT_FIVE);
  const moda = await Person.newOwner(serverUrl(), { name: 'Moda' });

  await clock.moveTo('2027-03-09 17:05');

  expect(await owner.list('/overview/branches')).toEqual(
    expect.arrayContaining([
      { workspaceId: workspace.id, late: 1, missedYesterday: 1 },
      { workspaceId: moda.workspace.id, late: 0, missedYesterday: 0 },
    ]),
  );
});
