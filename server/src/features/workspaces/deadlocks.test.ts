import { randomUUID } from 'node:crypto';
import { addManager } from '@tikir/dev/testing/accounts';
import { at, openCafe } from '@tikir/dev/testing/cafe';
import { holdLock } from '@tikir/dev/testing/holdLock';
import { databaseUrl, testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';
import { ringDueReminders } from '../reminders/ringDueReminders';

/** Stops the first call once it has the workspace to itself, starts the second, and lets both go on. */
async function interleave(workspace, first, second) {
  const lock = await holdLock(
    databaseUrl,
    'select from workspaces where id = $1 for no key update',
    [workspace.id],
  );
  const outcomeOf = (call) =>
    call().then(
      () => 'saved',
      ({ code }) => code,
    );
  const outcomes = [outcomeOf(first)];
  await lock.untilWaiting(1);
  outcomes.push(outcomeOf(second));
  await lock.untilWaiting(2);
  await lock.release();
  return Promise.all(outcomes);
}

const clockIn = (person) => person.post('/shifts/clock-in', {}, { 'idempotency-key': 'tap' });

test('a workspace can be deleted during a clock tap', async () => {
  const { workspace, owner, deniz } = await openCafe();
  const remove = () => owner.delete(`/workspaces/${workspace.id}`, { name: workspace.name });

  const outcomes = await interleave(workspace, remove, () => clockIn(deniz));

  expect(outcomes).toEqual(['saved', 'not_found']);
});

test('a username can be changed during its person’s clock tap', async () => {
  const { workspace, owner, deniz } = await openCafe();
  const rename = () => owner.patch(`/members/${deniz.id}`, { username: 'deniz.y' });

  const outcomes = await interleave(workspace, rename, () => clockIn(deniz));

  expect(outcomes).toEqual(['saved', 'saved']);
});

test('an owner can delete their account while the settings are being saved', async () => {
  const { workspace, owner } = await openCafe();
  const mert = await addManager(owner);
  const save = () => mert.patch(`/workspaces/${workspace.id}`, { lateGraceMin: 20 });

  const outcomes = await interleave(workspace, save, () => owner.delete('/me'));

  expect(outcomes).toEqual(['saved', 'saved']);
});

test('ticks, taps, snoozes, edits and reminders at once never fail each other', async () => {
  const { owner, deniz, ece, workspace } = await openCafe();
  const onShift = { audience: 'onShift', reminderTime: '09:00', followUpMin: 15 };
  const titles = ['Open the till', 'Check the fridge', 'Sweep'];
  const tasks = [];
  for (const title of titles) tasks.push(await owner.addTask([deniz], { ...onShift, title }));
  const act = (person, path, body) => person.post(path, body, { 'idempotency-key': randomUUID() });
  const workOf = async (person) => {
    const instanceIds = (await person.today()).map(({ id }) => id);
    return () => [
      ...['clock-in', 'clock-out'].map((tap) => act(person, `/shifts/${tap}`)),
      ...instanceIds.flatMap((id) =>
        ['complete', 'undo', 'reply'].map((kind) =>
          act(person, `/instances/${id}/${kind}`, { note: 'Ok' }),
        ),
      ),
      act(person, '/reminders/snooze', { instanceIds }),
      act(person, '/reminders/snooze', { instanceIds: instanceIds.toReversed() }),
      owner.post('/reminders/now', { memberId: person.id }),
    ];
  };
  const people = await Promise.all([deniz, ece].map(workOf));

  const results = [];
  for (const time of ['08:45', '09:00', '09:15', '09:45']) {
    const now = at(`2027-03-08 ${time}`);
    testServer.clock.set(now);
    const ringing = ringDueReminders(testServer.services, workspace.id, now);
    const edit = owner.patch('/tasks', { taskIds: tasks.map(({ id }) => id), list: time });
    results.push(
      ...(await Promise.allSettled([ringing, edit, ...people.flatMap((work) => work())])),
    );
  }

  expect(results.filter(({ reason }) => reason?.status >= 500)).toEqual([]);
});
