import { addDays } from '@tikir/core/calendar/days';
import { startBackgroundJobs } from '@tikir/dev/testing/backgroundJobs';
import { at, cafeWithTask, TelegramChat, tickOffline } from '@tikir/dev/testing/cafe';
import { query } from '@tikir/dev/testing/rows';
import { testServer } from '@tikir/dev/testing/testServer';
import { expect, test } from 'vitest';
import { cleanUp } from './cleanUp';

/** Leaves rows of each kind that expires, on 8 March. */
async function liveOneDay() {
  const { anyone, deniz, ece, clock } = await cafeWithTask({ reminderTime: '17:00' });
  await TelegramChat.linkedTo(deniz);
  await clock.moveTo('2027-03-08 17:00');
  await (await tickOffline(deniz)).send();
  await ece.post('/telegram/link');
  const guess = anyone.post('/auth/staff', { username: 'ece.s', password: 'wrong' });
  await expect(guess).rejects.toMatchObject({ status: 401 });
}

function cleanUpAfter(days) {
  testServer.clock.set(at(`${addDays('2027-03-08', days)} 17:01`));
  return cleanUp(testServer.services);
}

const countOf = async (table) => (await query(`select from ${table}`)).length;

test.each([
  ['telegram_link_tokens', 1],
  ['sign_in_attempts', 1],
  ['actions', 30],
  ['messages', 60],
  ['deliveries', 60],
  ['reminder_log', 60],
  ['telegram_threads', 60],
  ['sessions', 180],
])('the rows of %s are cleared on day %i, and no sooner', async (table, days) => {
  await liveOneDay();
  await cleanUpAfter(days - 1);
  expect(await countOf(table)).toBeGreaterThan(0);

  await cleanUpAfter(days);

  expect(await countOf(table)).toBe(0);
});

test('ticks and their history are never cleared', async () => {
  await liveOneDay();

  await cleanUpAfter(1000);

  expect([await countOf('instances'), await countOf('instance_steps')]).toEqual([2, 1]);
});

test('a tick that is repeated after 8 days and a clean-up gets its first answer', async () => {
  const { deniz } = await cafeWithTask();
  const tick = await tickOffline(deniz);
  const firstAnswer = await tick.send();

  await cleanUpAfter(8);

  expect(await tick.send()).toEqual(firstAnswer);
});

test('a job that will never run again is cleared, and a waiting one is kept', async () => {
  const [spent] = await query("select id from graphile_worker.add_job('push')");
  const [waiting] = await query("select id from graphile_worker.add_job('push')");
  await query('select graphile_worker.permanently_fail_jobs($1)', [[spent.id]]);

  await cleanUpAfter(0);

  const left = await query('select id from graphile_worker.jobs where id >= $1', [spent.id]);
  expect(left).toEqual([waiting]);
});

test('a running server cleans up by itself', async () => {
  await liveOneDay();

  startBackgroundJobs('2027-06-01 08:00');

  await expect.poll(() => countOf('actions')).toBe(0);
});
