import { addMinutes, MINUTE_MS, startOfMinute, type Instant } from '../calendar/instants';
import { sumOf } from '../collections';
import type { Break, Shift, ShiftTimes } from '../contract/shifts';

export const REVIEW_AFTER_MIN = 16 * 60;

export interface Minutes {
  workedMin: number;
  breakMin: number;
}

/** Whole minutes since 1970. Times count as they are shown, without their seconds. */
export function minuteOf(instant: Instant): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function openBreakOf({ breaks }: ShiftTimes): Break | undefined {
  return breaks.find(({ end }) => end === null);
}

export function statusOf(shift: ShiftTimes): Shift['status'] {
  if (shift.clockOut) return 'closed';
  return openBreakOf(shift) ? 'onBreak' : 'working';
}

export function withBreaksEnded(breaks: Break[], at: Instant | null): Break[] {
  return breaks.map(({ start, end }) => ({ start, end: end ?? at }));
}

function measure(
  { clockIn, clockOut, breaks }: ShiftTimes,
  now: Instant,
  read: (instant: Instant) => number,
): { worked: number; rested: number } {
  const length = (start: Instant, end: Instant | null): number =>
    Math.max(0, read(end ?? clockOut ?? now) - read(start));
  const rested = breaks.reduce((sum, { start, end }) => sum + length(start, end), 0);
  return { worked: Math.max(0, length(clockIn, clockOut) - rested), rested };
}

/** An open shift is counted up to `now`. */
export function minutesOf(shift: ShiftTimes, now: Instant): Minutes {
  const { worked, rested } = measure(shift, now, minuteOf);
  return { workedMin: worked, breakMin: rested };
}

/** The time worked in those of the shifts that need no review. */
export function countedMinutes(
  shifts: (ShiftTimes & Pick<Shift, 'needsReview'>)[],
  now: Instant,
): number {
  return sumOf(shifts, (shift) => (shift.needsReview ? 0 : minutesOf(shift, now).workedMin));
}

/** What the live timer shows: the running break's length, or else the day's time worked. */
export function timerSeconds(shift: ShiftTimes, now: Instant, earlierMin = 0): number {
  const running = openBreakOf(shift);
  const elapsedMs = running
    ? Math.max(0, Date.parse(now) - Date.parse(running.start))
    : measure(shift, now, Date.parse).worked + earlierMin * MINUTE_MS;
  return Math.floor(elapsedMs / 1000);
}

/** An open shift that began before this has run for 16 hours. */
export function forgottenBefore(now: Instant): Instant {
  return addMinutes(startOfMinute(now), 1 - REVIEW_AFTER_MIN);
}

export function isForgotten({ clockIn, clockOut }: ShiftTimes, now: Instant): boolean {
  return clockOut === null && clockIn < forgottenBefore(now);
}
