import { expect, test } from 'vitest';
import { holdLock } from '../testing/holdLock';
import { liveCafe, ONE_ON_EACH_CHANNEL } from '../testing/liveCafe';

test('two servers run at 17:00 and one restarts at 17:01: one message on each channel', async () => {
  const { cluster, first, deniz, ece, remindersTo } = await liveCafe({ servers: 2 });
  await cluster.workAt('2027-03-08 17:00');

  await cluster.sweepAt('2027-03-08 17:01');
  await first.end('SIGKILL');
  await cluster.start();
  await cluster.workAt('2027-03-08 17:02');

  expect(await remindersTo(deniz)).toEqual(ONE_ON_EACH_CHANNEL);
  expect(await remindersTo(ece)).toEqual(ONE_ON_EACH_CHANNEL);
});

test('a message that a killed server was sending goes from another within two minutes', async () => {
  const { cluster, first, deniz, remindersTo } = await liveCafe();
  first.telegram.troubles.set(deniz.chatId, 'hang');
  await cluster.sweepAt('2027-03-08 17:00');
  await expect.poll(() => first.telegram.failedCalls).toHaveLength(1);

  await first.end('SIGKILL');
  await cluster.start();
  await cluster.workAt('2027-03-08 17:01');
  await cluster.workAt('2027-03-08 17:02');

  expect(await remindersTo(deniz)).toMatchObject({ inbox: 1, telegram: 1 });
});

test('a server that is cut off while it makes reminders loses its locks to another', async () => {
  const { cluster, proxy, first, deniz, remindersTo } = await liveCafe({
    timeouts: { abandonedTransactionMs: 3000 },
  });
  const lock = await holdLock(cluster.databaseUrl, 'lock table reminder_log in share mode');
  await cluster.sweepAt('2027-03-08 17:00');
  await lock.untilSomeoneWaits();

  proxy.hang();
  await lock.release();
  await first.end('SIGKILL');
  const abandoned = `select from pg_stat_activity
    where datname = current_database() and backend_xid is not null`;
  await expect.poll(async () => (await cluster.db.query(abandoned)).rowCount).toBe(0);
  await cluster.start();

  await expect.poll(() => remindersTo(deniz)).toEqual(ONE_ON_EACH_CHANNEL);
});

test('failed sign-ins on two servers count towards one limit', async () => {
  const { first, second } = await liveCafe({ servers: 2 });
  const guess = async (server) => {
    const reply = await fetch(`${server.url}/auth/staff`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ username: 'deniz', password: 'not her password' }),
    });
    return reply.status;
  };

  const statuses = await Promise.all(Array(6).fill([first, second]).flat().map(guess));

  expect(statuses.toSorted()).toEqual([...Array(10).fill(401), 429, 429]);
});
