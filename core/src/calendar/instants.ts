/** A moment in time as `Date.toISOString` writes it, so instants compare correctly as strings. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const MINUTES_IN_DAY = 24 * 60;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addSeconds(instant: Instant, seconds: number): Instant {
  return toInstant(Date.parse(instant) + seconds * 1000);
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return addSeconds(instant, minutes * 60);
}

export function startOfMinute(instant: Instant): Instant {
  return `${instant.slice(0, 16)}:00.000Z`;
}

/** The exact distance, with its fraction. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (Date.parse(to) - Date.parse(from)) / MINUTE_MS;
}
