import { setTimeout as sleep } from 'node:timers/promises';
import type { Instant } from '@tikir/core/calendar/instants';

/** The only thing on the server that reads the time. */
export interface Clock {
  now(): Instant;
  /** Ends early when the signal is aborted. */
  sleep(ms: number, signal: AbortSignal): Promise<void>;
}

export const systemClock: Clock = {
  now: () => new Date().toISOString(),
  // It rejects only when aborted.
  sleep: (ms, signal) => sleep(ms, undefined, { signal }).catch(() => {}),
};
