import { laterDay, type Day, type DayRange } from '../calendar/days';
import { startOfMinute, type Instant } from '../calendar/instants';
import { ringsAt } from '../calendar/ringsAt';
import type { Calendar, Moment } from '../calendar/workingDay';
import type { Attendance } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import { isNear, slotSpan } from '../shifts/slots';
import { forgottenBefore } from '../shifts/times';

interface Span {
  start: Instant;
  end: Instant;
}

/** Both ends are included, in whole minutes. */
function holds({ start, end }: Span, at: Instant): boolean {
  return startOfMinute(start) <= at && startOfMinute(at) <= end;
}

export function isAwayOn(away: DayRange[], day: Day): boolean {
  return away.some(({ from, to }) => from <= day && day <= to);
}

function scheduledSpans(calendar: Calendar, { slots, away }: Attendance): Span[] {
  return slots.filter(({ date }) => !isAwayOn(away, date)).map((slot) => slotSpan(calendar, slot));
}

/** A shift counts until it has run for so long that its End was probably forgotten. */
function isClockedInAt({ shifts }: Pick<Attendance, 'shifts'>, at: Instant): boolean {
  return shifts.some(
    ({ clockIn, clockOut }) =>
      holds({ start: clockIn, end: clockOut ?? at }, at) && clockIn >= forgottenBefore(at),
  );
}

/**
 * Whether a person is on shift at an instant: clocked in, or within their scheduled hours. Looking
 * ahead from `now`, a running shift is expected to end with the hours that it began for.
 */
export function isOnShiftAt(
  calendar: Calendar,
  attendance: Attendance,
  at: Instant,
  now: Instant,
): boolean {
  const scheduled = scheduledSpans(calendar, attendance);
  if (scheduled.some((span) => holds(span, at))) return true;
  const willHaveEnded = ({ clockIn, clockOut }: Attendance['shifts'][number]): boolean =>
    !clockOut &&
    at > now &&
    scheduled.some(({ start, end }) => end < at && isNear(start, clockIn) && clockIn < end);
  return isClockedInAt({ shifts: attendance.shifts.filter((shift) => !willHaveEnded(shift)) }, at);
}

/** Whether someone who is on shift at `dutyAt` has, by `at`, clocked out of those hours. */
export function hasClockedOut(
  calendar: Calendar,
  attendance: Attendance,
  dutyAt: Instant,
  at: Instant,
): boolean {
  const from =
    scheduledSpans(calendar, attendance).find((span) => holds(span, dutyAt))?.start ?? dutyAt;
  const hasLeft = attendance.shifts.some(
    ({ clockOut }) => clockOut && clockOut >= from && clockOut <= at,
  );
  return hasLeft && !isClockedInAt(attendance, at);
}

export function isAtWork(calendar: Calendar, attendance: Attendance, now: Instant): boolean {
  return (
    isOnShiftAt(calendar, attendance, now, now) && !hasClockedOut(calendar, attendance, now, now)
  );
}

export type DutyFacts = Pick<Instance, 'followsShift' | 'reminderTime' | 'dueDate'>;

/** Whether an instance is its person's own: on its due day, or once that has passed, on `today`. */
export function isOnDuty(
  { followsShift, reminderTime, dueDate }: DutyFacts,
  attendance: Attendance,
  { workspace, now, today }: Moment,
): boolean {
  if (!followsShift || !reminderTime) return true;
  const at = ringsAt(workspace, laterDay(dueDate, today), reminderTime);
  return isOnShiftAt(workspace, attendance, at, now);
}
