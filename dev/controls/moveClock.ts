import { setTimeout as sleep } from 'node:timers/promises';
import { addSeconds, type Instant } from '@tikir/core/calendar/instants';
import type { Services } from '@tikir/server/context/services';
import { runJob } from '@tikir/server/jobs/runJob';
import { dueWork, type DueWork } from '@tikir/server/jobs/sweep';
import pMap from 'p-map';
import type { FakeClock } from '../fakeClock';

const LONGEST_WAIT_MS = 20_000;

async function runDue(services: Services, wanted: (work: DueWork) => boolean): Promise<number> {
  const { rows } = await dueWork(services.clock.now()).execute(services.db);
  const done = await pMap(rows.filter(wanted), (work) => runJob(services, work), {
    concurrency: 4,
  });
  return done.length;
}

/** Sends what is due, and waits for what the background workers are sending. */
async function finishSending(services: Services): Promise<void> {
  const { db, clock } = services;
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while (Date.now() < deadline) {
    const { nextRoundAt } = await db
      .selectFrom('telegramPace')
      .selectAll()
      .executeTakeFirstOrThrow();
    const telegramSaidToWait = nextRoundAt > addSeconds(clock.now(), 1);
    const channels = telegramSaidToWait ? (['push'] as const) : (['push', 'telegram'] as const);
    await runDue(services, ({ name }) => channels.some((channel) => channel === name));
    const unfinished = await db
      .selectFrom('deliveries')
      .select('messageId')
      .where('channel', 'in', channels)
      .where('dueAt', 'is not', null)
      .where((eb) => eb.or([eb('state', '=', 'sending'), eb('dueAt', '<=', clock.now())]))
      .limit(1)
      .executeTakeFirst();
    if (!unfinished) return;
    await sleep(20);
  }
}

/** Sets the clock, then runs the work that is due and the first attempts to send. */
export async function moveClock(
  services: Services,
  clock: FakeClock,
  now?: Instant,
): Promise<void> {
  if (now) {
    await finishSending(services);
    if (now < clock.now())
      await services.db.updateTable('telegramPace').set({ nextRoundAt: now }).execute();
    clock.set(now);
  }
  await runDue(services, ({ name }) => name === 'workspace');
  await finishSending(services);
}
