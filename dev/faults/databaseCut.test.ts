import { describe, expect, test } from 'vitest';
import { holdLock } from '../testing/holdLock';
import { liveCafe, ONE_ON_EACH_CHANNEL } from '../testing/liveCafe';

const UNAVAILABLE = { status: 503, code: 'unavailable' };
const IMPATIENT = {
  timeouts: { betweenPingsMs: 100, pingMs: 2000, connectMs: 2000, lockMs: 60_000 },
};

describe.each(['refuse', 'hang'])('when database connections %s', (cut) => {
  test('a tick in flight gets a 503, and counts once when it is sent again later', async () => {
    const { cluster, proxy, deniz } = await liveCafe(IMPATIENT);
    const { id } = await deniz.person.instance();
    const tick = () =>
      deniz.person.post(`/instances/${id}/complete`, {}, { 'idempotency-key': '1' });
    const lock = await holdLock(cluster.databaseUrl, 'lock table sessions');
    const inFlight = tick();
    await lock.untilSomeoneWaits();

    proxy[cut]();

    await expect(inFlight).rejects.toMatchObject(UNAVAILABLE);
    await expect(deniz.person.get('/health')).rejects.toMatchObject(UNAVAILABLE);
    await lock.release();
    proxy.mend();
    await expect.poll(tick).toMatchObject({ state: 'done' });
    expect((await deniz.person.get(`/instances/${id}`)).history).toHaveLength(1);
  });

  test('a job in flight fails, the server lives, and the next sweep does the work', async () => {
    const { cluster, proxy, first, deniz, remindersTo } = await liveCafe(IMPATIENT);
    const lock = await holdLock(cluster.databaseUrl, 'select from workspaces for update');
    await cluster.sweepAt('2027-03-08 17:00');
    await lock.untilSomeoneWaits();

    proxy[cut]();
    await first.reported('job failed', 'workspace');
    // The network comes back with the news that the old connections are gone.
    proxy.refuse();
    await Promise.all([first.reported('timed work failed'), cluster.setClocks('2027-03-08 17:01')]);
    await lock.release();
    proxy.mend();
    await expect.poll(() => deniz.person.get('/health')).toEqual({ status: 'ok' });
    await cluster.sweepAt('2027-03-08 17:02');

    await expect.poll(() => remindersTo(deniz)).toEqual(ONE_ON_EACH_CHANNEL);
  });

  test('the server still stops cleanly', async () => {
    const { proxy, first } = await liveCafe(IMPATIENT);

    proxy[cut]();

    expect(await first.end('SIGTERM')).toBe(0);
  });
});
