import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { toInstant } from '@tikir/core/calendar/instants';
import { migrate } from '@tikir/server/db/migrate';
import { runUntilSignalled } from '@tikir/server/jobs/runUntilSignalled';
import { DATABASE_URL } from '../databases';
import { createFakePush, type FakePush } from '../fakePush';
import { startDevServer } from '../startDevServer';
import type { Report, Timeouts } from './serverProcess';
import { createSteppedClock } from './steppedClock';

// The entry of a server whose parent sets its clock, and keeps what it sends after it has died.

// Leaves time to be killed between sending a push and recording it.
const PUSH_LATENCY_MS = 30;

function tellParent(report: Report): Promise<unknown> {
  return new Promise((resolve) => process.send?.(report, resolve));
}

const push: FakePush = {
  ...createFakePush(),
  send: async (memberId, title, body, data) => {
    await tellParent({ msg: 'pushed', push: { memberId, title, body, data } });
    await sleep(PUSH_LATENCY_MS);
  },
};

const timeouts: Timeouts = JSON.parse(process.argv[2] ?? '{}');
const clock = createSteppedClock();
process.on('message', (offsetMs: number) => {
  clock.set(toInstant(Date.now() + offsetMs));
  void tellParent({ msg: 'clock set' });
});
process.on('disconnect', () => process.exit(1));
await once(process, 'message');

await runUntilSignalled(async () => {
  await migrate(DATABASE_URL);
  const { url, stop } = await startDevServer({
    ...timeouts,
    databaseUrl: DATABASE_URL,
    connections: 5,
    logLevel: 'debug',
    clock,
    push,
    withPush: true,
    telegramApiRoot: process.env.TELEGRAM_API_ROOT,
  });
  await tellParent({ msg: 'listening', url });
  return stop;
});
process.channel?.unref();
