import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@tikir/core/calendar/instants';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Stop } from '../runUntilSignalled';
import type { Services } from '../services';
import { queueJob, type JobName } from './queue';
import { runJob } from './runJob';
import { sweep } from './sweep';

// Each lane has its own workers, so a slow gateway delays neither the other one nor the checklists.
const LANES: { jobs: JobName[]; concurrency: number }[] = [
  { jobs: ['workspace', 'cleanUp'], concurrency: 4 },
  { jobs: ['push'], concurrency: 6 },
  { jobs: ['telegram'], concurrency: 10 },
];

// Timers may fire a moment early, which would be the minute before.
const INTO_THE_MINUTE_MS = 50;

function startLane(
  services: Services,
  databaseUrl: string,
  { jobs, concurrency }: (typeof LANES)[number],
): Promise<Runner> {
  const tasks = jobs.map((name) => [
    name,
    (payload: { workspaceId: string }) => runJob(services, { name, ...payload }),
  ]);
  return run({
    connectionString: databaseUrl,
    maxPoolSize: 3,
    concurrency,
    pollInterval: 1000,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => {
      services.log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}

async function everyMinute(
  { clock, log }: Services,
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    await work().catch((error: unknown) => log.error({ err: error }, 'timed work failed'));
    const untilNextMinute = MINUTE_MS - (Date.parse(clock.now()) % MINUTE_MS);
    // It rejects only when aborted, which ends the loop.
    await sleep(untilNextMinute + INTO_THE_MINUTE_MS, undefined, { signal }).catch(() => {});
  }
}

/** Starts this process's share of the background work. Any number of processes may. */
export async function startJobs(services: Services, databaseUrl: string): Promise<Stop> {
  const runners = await Promise.all(LANES.map((lane) => startLane(services, databaseUrl, lane)));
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
    await Promise.all([...timers, ...runners.map((runner) => runner.stop())]);
  };
}
