import type { Instant } from '../calendar/instants';
import { ascending } from '../collections';
import { Refusal } from '../contract/refusal';
import type { ShiftTimes } from '../contract/shifts';
import { minuteOf, withBreaksEnded } from './times';

const LONGEST_SHIFT_MIN = 48 * 60;

function checkEnds({ clockIn, clockOut }: ShiftTimes, now: Instant): void {
  if (clockIn > now) throw new Refusal('shift_in_future', { field: 'clockIn' });
  if (!clockOut) return;
  const length = minuteOf(clockOut) - minuteOf(clockIn);
  if (clockOut > now) throw new Refusal('shift_in_future', { field: 'clockOut' });
  if (length < 0) throw new Refusal('shift_ends_before_start', { field: 'clockOut' });
  if (length > LONGEST_SHIFT_MIN) throw new Refusal('shift_too_long', { field: 'clockOut' });
}

function checkBreaks({ clockIn, clockOut, breaks }: ShiftTimes, now: Instant): void {
  const field = 'breaks';
  let previousEnd = -Infinity;
  for (const { start, end } of breaks) {
    const from = minuteOf(start);
    const to = minuteOf(end ?? start);
    if (from < minuteOf(clockIn) || Math.max(from, to) > minuteOf(clockOut ?? now))
      throw new Refusal('break_outside_shift', { field });
    if (to < from) throw new Refusal('break_ends_before_start', { field });
    if (from < previousEnd) throw new Refusal('breaks_overlap', { field });
    previousEnd = end ? to : Infinity;
  }
}

/** The times that a manager entered, in order. Throws a refusal that names what is wrong. */
export function checkedTimes(entered: ShiftTimes, now: Instant): ShiftTimes {
  const { clockIn, clockOut } = entered;
  const breaks = withBreaksEnded(entered.breaks, clockOut).sort((a, b) =>
    ascending(a.start, b.start),
  );
  checkEnds(entered, now);
  checkBreaks({ ...entered, breaks }, now);
  // An end entered as the start's own minute lacks the start's seconds.
  return { clockIn, clockOut: clockOut && clockOut < clockIn ? clockIn : clockOut, breaks };
}
