import { unique } from '@tikir/core/collections';
import { instanceId } from '@tikir/core/instances/instanceId';
import { at, cafeWithTask, openRival, TelegramChat } from '@tikir/dev/testing/cafe';
import { holdLock } from '@tikir/dev/testing/holdLock';
import { databaseUrl, testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';
import { ringDueReminders } from '../reminders/ringDueReminders';

// Several times the test server's connections.
const CROWD = 40;
const crowd = (call) => Promise.allSettled(Array.from({ length: CROWD }, call));

async function cafeBeingEdited() {
  const cafe = await cafeWithTask();
  const rival = await openRival();
  await rival.addTask([rival]);
  const { id } = await cafe.deniz.instance();
  const lock = await holdLock(
    databaseUrl,
    'select pg_advisory_xact_lock(hashtextextended($1, 0))',
    [cafe.workspace.id],
  );
  return { ...cafe, rival, lock, tick: () => cafe.deniz.post(`/instances/${id}/complete`) };
}

test('ticks that wait for one workspace leave connections to another', async () => {
  const { rival, lock, tick } = await cafeBeingEdited();
  const waiting = crowd(tick);
  await lock.untilWaiting(4);

  const first = await Promise.race([rival.tick(), waiting]);

  expect(first).toMatchObject({ state: 'done' });
  await lock.release();
  await waiting;
});

test('calls that waited their turn are all answered once the workspace is free', async () => {
  const { lock, tick } = await cafeBeingEdited();
  const waiting = crowd(tick);
  await lock.untilWaiting(4);

  await lock.release();

  const outcomes = (await waiting).map(({ value, reason }) => value?.state ?? reason.code);
  expect(outcomes.sort()).toEqual([...Array(CROWD - 1).fill('already_done'), 'done']);
});

test('a read does not wait for an edit', async () => {
  const { deniz } = await cafeBeingEdited();

  expect(await deniz.today()).toHaveLength(1);
});

test('reads at a slow midnight are answered from the day that is still open', async () => {
  const { deniz, lock, clock } = await cafeBeingEdited();
  testServer.clock.set(at('2027-03-09 00:00'));

  const replies = await crowd(() => deniz.get('/news'));

  expect(unique(replies.map(({ value }) => value?.day))).toEqual(['2027-03-08']);
  await lock.release();
  await clock.runDueWork();
});

test('a tick at a slow midnight waits for the new day', async () => {
  const { deniz, task, lock } = await cafeBeingEdited();
  testServer.clock.set(at('2027-03-09 00:00'));
  const ticking = deniz.post(`/instances/${instanceId(task.id, deniz.id, '2027-03-09')}/complete`);
  await lock.untilSomeoneWaits();

  await lock.release();

  expect(await ticking).toMatchObject({ state: 'done', periodKey: '2027-03-09' });
});

test('a message that is not yet committed holds up no other workspace’s Telegram', async () => {
  const { deniz, workspace } = await cafeWithTask({ reminderTime: '17:00' });
  const rival = await openRival();
  await TelegramChat.linkedTo(deniz, 1);
  await TelegramChat.linkedTo(rival, 2);
  await deniz.post('/reminders/test');
  const lock = await holdLock(databaseUrl, 'lock table reminder_log in share mode');
  const ringing = ringDueReminders(testServer.services, workspace.id, at('2027-03-08 17:00'));
  await lock.untilSomeoneWaits();

  await rival.post('/reminders/test');

  await lock.untilSomeoneWaits();
  expect(await rival.inbox('test')).toHaveLength(1);
  await lock.release();
  await ringing;
});
