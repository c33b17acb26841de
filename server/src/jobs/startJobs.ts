import { MINUTE_MS } from '@tikir/core/calendar/instants';
import type { Services } from '../context/services';
import { queueJob } from '../db/jobQueue';
import type { DatabaseTimeouts } from '../db/pool';
import type { Stop } from './runUntilSignalled';
import { startWorkers } from './startWorkers';
import { sweep } from './sweep';

// Timers may fire a moment early, which would be the minute before.
const INTO_THE_MINUTE_MS = 50;

async function everyMinute(
  { clock, log }: Services,
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    const startedMs = Date.parse(clock.now());
    const nextMinuteMs = startedMs - (startedMs % MINUTE_MS) + MINUTE_MS;
    await work().catch((error: unknown) => log.error({ err: error }, 'timed work failed'));
    // Work that ran into the next minute doesn't skip it, and a clock set back stalls nothing.
    const leftMs = Math.min(nextMinuteMs - Date.parse(clock.now()), MINUTE_MS);
    if (leftMs > 0) await clock.sleep(leftMs + INTO_THE_MINUTE_MS, signal);
  }
}

/** Starts this process's share of the background work. Any number of processes may. */
export function startJobs(
  services: Services,
  databaseUrl: string,
  timeouts?: Partial<DatabaseTimeouts>,
): Stop {
  const stopWorkers = startWorkers(services, databaseUrl, timeouts);
  const stopping = new AbortController();
  let webhookIsRegistered = false;
  let cleanedInHour = '';

  const timers = [
    everyMinute(services, stopping.signal, () => sweep(services)),
    everyMinute(services, stopping.signal, async () => {
      const hour = services.clock.now().slice(0, 13);
      if (hour !== cleanedInHour) await queueJob(services.db, 'cleanUp');
      cleanedInHour = hour;
    }),
    everyMinute(services, stopping.signal, async () => {
      if (!webhookIsRegistered) await services.telegram?.registerWebhook();
      webhookIsRegistered = true;
    }),
  ];

  return async () => {
    stopping.abort();
    await Promise.all([...timers, stopWorkers()]);
  };
}
