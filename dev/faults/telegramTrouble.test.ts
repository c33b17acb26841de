import { expect, test } from 'vitest';
import { STAFF_PASSWORD } from '../logins';
import { liveCafe, ONE_ON_EACH_CHANNEL } from '../testing/liveCafe';
import { countSent } from './branch';

/** The café at 17:00, once Telegram has met Deniz's reminder with the trouble. */
async function troubleAtFive(trouble, options = {}) {
  const cafe = await liveCafe(options);
  cafe.first.telegram.troubles.set(cafe.deniz.chatId, trouble);
  await cafe.cluster.sweepAt('2027-03-08 17:00');
  await expect.poll(() => cafe.first.telegram.failedCalls).toHaveLength(1);
  cafe.first.telegram.troubles.clear();
  return cafe;
}

const failures = (server) =>
  server.reports.filter(({ msg }) => msg === 'Telegram did not take a message');

test.each(['hang', 429, 500])(
  'after a %s for one chat, every other message has gone and that one goes later',
  async (trouble) => {
    const { cluster, deniz, ece, remindersTo } = await troubleAtFive(trouble, {
      telegramTimeoutSeconds: 3,
    });
    await expect.poll(() => remindersTo(ece)).toEqual(ONE_ON_EACH_CHANNEL);
    await expect.poll(() => remindersTo(deniz)).toEqual({ inbox: 1, push: 1, telegram: 0 });
    const retries = "select from deliveries where state = 'waiting'";
    await expect.poll(async () => (await cluster.db.query(retries)).rowCount).toBe(1);

    await cluster.workAt('2027-03-08 17:01');

    expect(await remindersTo(deniz)).toEqual(ONE_ON_EACH_CHANNEL);
    expect(await remindersTo(ece)).toEqual(ONE_ON_EACH_CHANNEL);
  },
);

test('a later message does not wait for one that hangs', async () => {
  const { first, owner, ece } = await troubleAtFive('hang');

  await owner.post('/reminders/now', { memberId: ece.person.id });

  await expect.poll(() => countSent([first], ece, 'Close the till').telegram).toBe(2);
  expect(failures(first)).toEqual([]);
});

test('the log holds no password, token or secret, even of calls that failed', async () => {
  const { cluster, proxy, first, owner, deniz } = await troubleAtFive('hang');
  const { url: link } = await owner.post('/telegram/link');
  await first.telegram.close();
  await expect.poll(() => failures(first)).not.toEqual([]);
  proxy.refuse();

  await expect(deniz.person.tick()).rejects.toMatchObject({ status: 503 });
  await first.end('SIGTERM');

  const log = JSON.stringify(first.reports);
  const secrets = [
    ...[STAFF_PASSWORD, '$argon2', 'dev-owner-1', owner.token, deniz.person.token],
    ...['dev-bot-token', 'dev-webhook-secret', link.split('start=')[1]],
    `:${new URL(cluster.databaseUrl).password}@`,
  ];
  expect(log).toContain('request failed');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
