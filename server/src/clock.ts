import type { Instant } from '@tikir/core/calendar/instants';

/** The only thing on the server that reads the time. */
export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
