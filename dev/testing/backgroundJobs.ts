import type { Services } from '@tikir/server/context/services';
import { startJobs } from '@tikir/server/jobs/startJobs';
import { createLog } from '@tikir/server/log';
import { onTestFinished } from 'vitest';
import { at } from '../client/controls';
import { createSteppedClock } from '../faults/steppedClock';
import { databaseUrl, testServer } from './testServer';

/** Runs the real sweep and workers beside the test file's server, until the test ends. */
export function startBackgroundJobs(time: string, replaced: Partial<Services> = {}) {
  const clock = createSteppedClock();
  const logged: { msg: string; workspaceId?: string }[] = [];
  const log = createLog('debug', { write: (line) => logged.push(JSON.parse(line)) });
  const moveTo = (later: string) => {
    testServer.clock.set(at(later));
    clock.set(at(later));
  };
  moveTo(time);
  onTestFinished(startJobs({ ...testServer.services, clock, log, ...replaced }, databaseUrl));
  return { moveTo, logged: (message: string) => logged.filter(({ msg }) => msg === message) };
}
