import { at, cafeWithTask, pushesTo } from '@tikir/dev/testing/cafe';
import { setClock } from '@tikir/dev/client/controls';
import { startDevServer } from '@tikir/dev/startDevServer';
import { databaseUrl } from '@tikir/dev/testing/testServer';
import { expect, onTestFinished, test } from 'vitest';

const AT_FIVE = { reminderTime: '17:00' };
const reminders = (person) => person.inbox('reminder');

test('at the reminder time only the person who has not ticked gets a push', async () => {
  const { deniz, ece, clock } = await cafeWithTask(
    { ...AT_FIVE, completion: 'everyone' },
    { withPush: true },
  );
  await deniz.tick('Close the till', 'All correct');

  await clock.moveTo('2027-03-08 17:00');

  expect(await pushesTo(deniz)).toEqual([]);
  expect(await pushesTo(ece)).toMatchObject([
    { title: 'Kadıköy Branch: 1 task is still open', body: 'Close the till' },
  ]);
});

test('a person’s tasks with the same time share one message', async () => {
  const { owner, deniz, clock } = await cafeWithTask(AT_FIVE);
  await owner.addTask([deniz], { ...AT_FIVE, title: 'Mop the floor' });

  await clock.moveTo('2027-03-08 17:00');

  expect(await reminders(deniz)).toMatchObject([{ body: '• Close the till\n• Mop the floor' }]);
});

test.each([
  [
    'New York',
    'America/New_York',
    { frequency: 'weekly', weekday: 1, reminderTime: '20:30' },
    '2027-03-01 08:00',
    '2027-03-02T01:30:00Z',
  ],
  [
    'Berlin before the clocks change',
    'Europe/Berlin',
    { reminderTime: '09:00' },
    '2027-03-27 01:00',
    '2027-03-27T08:00:00Z',
  ],
  [
    'Berlin after the clocks change',
    'Europe/Berlin',
    { reminderTime: '09:00' },
    '2027-03-28 01:00',
    '2027-03-28T07:00:00Z',
  ],
  [
    'Berlin at a skipped time',
    'Europe/Berlin',
    { reminderTime: '02:30' },
    '2027-03-28 01:00',
    '2027-03-28T01:30:00Z',
  ],
])('in %s a reminder rings on its minute', async (_name, timeZone, task, now, ringsAt) => {
  const { deniz, clock } = await cafeWithTask(task, { timeZone, now });
  await clock.moveTo(new Date(Date.parse(ringsAt) - 60_000).toISOString());

  await clock.moveTo(ringsAt);

  expect(await reminders(deniz)).toMatchObject([
    { createdAt: expect.stringContaining(ringsAt.slice(0, 16)) },
  ]);
});

test('a time that a clock change repeats rings once', async () => {
  const { deniz, clock } = await cafeWithTask(
    { reminderTime: '02:30' },
    { timeZone: 'Europe/Berlin', now: '2027-10-31 01:00' },
  );

  await clock.moveTo('2027-10-31T00:30:00Z');
  await clock.moveTo('2027-10-31T01:30:00Z');

  expect(await reminders(deniz)).toMatchObject([{ createdAt: expect.stringContaining('T00:30') }]);
});

test('a change of zone does not ring the same reminder twice in a day', async () => {
  const { owner, deniz, workspace, clock } = await cafeWithTask(AT_FIVE);
  await clock.moveTo('2027-03-08 17:00');

  await owner.patch(`/workspaces/${workspace.id}`, { timeZone: 'Europe/Berlin' });
  await clock.moveTo(at('2027-03-08 17:00', 'Europe/Berlin'));

  expect(await reminders(deniz)).toHaveLength(1);
});

test('with a 04:00 day start, Friday’s 01:00 reminder rings early on Saturday', async () => {
  const { deniz, clock } = await cafeWithTask(
    { reminderTime: '01:00' },
    { now: '2027-03-05 18:00', dayStartsAt: '04:00' },
  );

  await clock.moveTo('2027-03-06 01:00');

  expect(await reminders(deniz)).toMatchObject([{ instances: [{ periodKey: '2027-03-05' }] }]);
});

test('a weekly task rings on its due day and on each later day while it is open', async () => {
  const { deniz, clock } = await cafeWithTask({ ...AT_FIVE, frequency: 'weekly', weekday: 2 });

  for (const day of ['08', '09', '10']) await clock.moveTo(`2027-03-${day} 17:00`);

  expect((await reminders(deniz)).map(({ createdAt }) => createdAt.slice(0, 10))).toEqual([
    '2027-03-10',
    '2027-03-09',
  ]);
});

test.each([
  [
    'saved',
    ({ owner, ece }) => owner.addTask([owner, ece], { title: 'Mop', reminderTime: '09:00' }),
  ],
  ['retimed', ({ owner, task }) => owner.patch(`/tasks/${task.id}`, { reminderTime: '09:00' })],
])('a task %s after its reminder time first rings the next day', async (_name, change) => {
  const cafe = await cafeWithTask();
  await cafe.clock.moveTo('2027-03-08 14:00');

  await change(cafe);
  await cafe.clock.moveTo('2027-03-08 14:01');
  await cafe.clock.moveTo('2027-03-09 09:00');

  expect(await reminders(cafe.ece)).toMatchObject([
    { createdAt: expect.stringContaining('2027-03-09') },
  ]);
});

test('a colleague’s tick a minute before silences a shared task for everyone', async () => {
  const { deniz, ece, clock } = await cafeWithTask(AT_FIVE, { now: '2027-03-08 16:59' });
  await ece.tick();

  await clock.moveTo('2027-03-08 17:00');

  expect([...(await reminders(deniz)), ...(await reminders(ece))]).toEqual([]);
});

test('an undone tick rings', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE, { now: '2027-03-08 16:00' });
  await deniz.post(`/instances/${(await deniz.tick()).id}/undo`);

  await clock.moveTo('2027-03-08 17:00');

  expect(await reminders(deniz)).toHaveLength(1);
});

test('after an outage, the day’s reminders are merged into one message', async () => {
  const { owner, deniz, clock } = await cafeWithTask(AT_FIVE);
  await owner.addTask([deniz], { title: 'Order milk', reminderTime: '11:00' });

  await clock.moveTo('2027-03-08 17:10');

  expect(await reminders(deniz)).toMatchObject([{ body: '• Order milk\n• Close the till' }]);
});

test('after an outage, earlier days’ reminders are dropped', async () => {
  const { deniz, clock } = await cafeWithTask({ ...AT_FIVE, frequency: 'weekly', weekday: 1 });

  await clock.moveTo('2027-03-10 08:00');

  expect(await reminders(deniz)).toEqual([]);
});

test('two servers, one of which restarts, send one message', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE, { withPush: true });
  const second = await startDevServer({ databaseUrl, withJobs: false, withPush: true });
  await Promise.all([
    clock.moveTo('2027-03-08 17:00'),
    setClock(second.url, at('2027-03-08 17:00')),
  ]);
  await second.stop();

  const restarted = await startDevServer({ databaseUrl, withJobs: false, withPush: true });
  onTestFinished(restarted.stop);
  await setClock(restarted.url, at('2027-03-08 17:01'));

  const elsewhere = [...second.push.sent, ...restarted.push.sent].filter(
    (push) => push.memberId === deniz.id,
  );
  expect(await reminders(deniz)).toHaveLength(1);
  expect([...(await pushesTo(deniz)), ...elsewhere]).toHaveLength(1);
});

test('a message is in the reader’s language', async () => {
  const { deniz, clock } = await cafeWithTask(AT_FIVE);
  await deniz.patch('/me', { language: 'tr' });

  await clock.moveTo('2027-03-08 17:00');

  expect(await reminders(deniz)).toMatchObject([
    { title: 'Kadıköy Branch: 1 görev sizi bekliyor' },
  ]);
});
