import { expect, test } from 'vitest';
import { holdLock } from '../testing/holdLock';
import { liveCafe, ONE_ON_EACH_CHANNEL } from '../testing/liveCafe';

const WAITS_FOR_LOCKS = { timeouts: { lockMs: 60_000 } };

const isListening = (server) => fetch(`${server.url}/health`).then(Boolean, () => false);

test('a server that is told to stop answers the call in flight, then ends', async () => {
  const { cluster, first, deniz } = await liveCafe(WAITS_FOR_LOCKS);
  const lock = await holdLock(cluster.databaseUrl, 'select from instances for update');
  const tick = deniz.person.tick();
  await lock.untilSomeoneWaits();

  const exitCode = first.end('SIGTERM');
  await expect.poll(() => isListening(first)).toBe(false);
  await lock.release();

  expect(await tick).toMatchObject({ state: 'done' });
  expect(await exitCode).toBe(0);
});

test('a server that is told to stop records what it has sent, so nothing repeats', async () => {
  const { cluster, first, deniz, remindersTo } = await liveCafe(WAITS_FOR_LOCKS);
  await cluster.workAt('2027-03-08 16:59');
  const lock = await holdLock(cluster.databaseUrl, 'lock table telegram_threads in share mode');
  await cluster.sweepAt('2027-03-08 17:00');
  await expect.poll(() => remindersTo(deniz)).toMatchObject({ telegram: 1 });

  const stopped = first.end('SIGTERM');
  await expect.poll(() => isListening(first)).toBe(false);
  await lock.release();
  await stopped;
  await cluster.start();
  await cluster.workAt('2027-03-08 17:02');

  expect(await remindersTo(deniz)).toEqual(ONE_ON_EACH_CHANNEL);
});
