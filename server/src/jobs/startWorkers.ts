import { Logger, runTaskList } from 'graphile-worker';
import type { Services } from '../context/services';
import { isConnectionError } from '../db/errors';
import type { JobName } from '../db/jobQueue';
import { openPool, type DatabaseTimeouts } from '../db/pool';
import { runJob } from './runJob';
import type { Stop } from './runUntilSignalled';

// Each lane has its own workers, so a slow gateway delays neither the other one nor the checklists.
const LANES: { jobs: JobName[]; concurrency: number }[] = [
  { jobs: ['workspace', 'eraseHistory', 'cleanUp'], concurrency: 4 },
  { jobs: ['push', 'revokeApple'], concurrency: 6 },
  { jobs: ['telegram'], concurrency: 10 },
];

// One listens for new jobs, and one fetches and finishes them.
const CONNECTIONS_PER_LANE = 2;

/**
 * graphile-worker doesn't await the query that deletes a finished job, so an outage at that moment
 * would end the process. The row that stays behind holds nothing up, and is cleaned up later.
 */
function outliveOutage(error: unknown): void {
  if (!isConnectionError(error)) throw error;
}

/** Starts taking jobs from the queue. Stopping lets those that have begun finish. */
export function startWorkers(
  services: Services,
  databaseUrl: string,
  timeouts?: Partial<DatabaseTimeouts>,
): Stop {
  const { log } = services;
  const pool = openPool(databaseUrl, log, { max: LANES.length * CONNECTIONS_PER_LANE, timeouts });
  const logger = new Logger(() => (level, message) => {
    log[level === 'error' ? 'error' : 'debug'](message);
  });
  process.on('unhandledRejection', outliveOutage);

  const lanes = LANES.map(({ jobs, concurrency }) => {
    const tasks = jobs.map((name) => [
      name,
      (payload: { workspaceId: string }) => runJob(services, { name, ...payload }),
    ]);
    const options = { concurrency, pollInterval: 1000, noHandleSignals: true, logger };
    return runTaskList(options, Object.fromEntries(tasks), pool);
  });
  // The queue's `locked_by` column holds these ids.
  log.info({ laneIds: lanes.map((lane) => lane.id) }, 'workers started');

  return async () => {
    await Promise.all(lanes.map((lane) => lane.gracefulShutdown()));
    await pool.end();
  };
}
