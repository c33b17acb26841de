import { CLOCK_TOLERANCE_MIN } from '../calendar/actionTime';
import { addMinutes, addSeconds, type Instant } from '../calendar/instants';
import type { RefusalCode } from '../contract/refusal';
import { MOST_BREAKS, type ClockTapKind, type Shift, type ShiftTimes } from '../contract/shifts';
import { hasOverrun } from './slots';
import { isForgotten, minuteOf, statusOf, withBreaksEnded } from './times';

// Correcting a wrong phone clock adds the time that the call took, which can swap two quick taps.
export const LONGEST_CALL_SEC = 15;

export interface ClockTap {
  kind: ClockTapKind;
  at: Instant;
  /** With `clock-out`: when a forgotten shift really ended. */
  finishedAt?: Instant;
}

export function lastTapAt({ clockIn, clockOut, breaks }: ShiftTimes): Instant {
  const last = breaks.at(-1);
  return clockOut ?? last?.end ?? last?.start ?? clockIn;
}

function wrongState(latest: ShiftTimes, kind: ClockTapKind): RefusalCode | null {
  const status = statusOf(latest);
  if (kind === 'clock-in') return status === 'closed' ? null : 'already_clocked_in';
  if (status === 'closed') return 'not_clocked_in';
  if (kind === 'break/end' && status !== 'onBreak') return 'not_on_break';
  if (kind === 'break/start' && status === 'onBreak') return 'already_on_break';
  if (kind === 'break/start' && latest.breaks.length >= MOST_BREAKS) return 'too_many_breaks';
  return null;
}

function isOutOfOrder(latest: ShiftTimes, at: Instant): boolean {
  return addSeconds(at, LONGEST_CALL_SEC) < lastTapAt(latest);
}

/** The time that a tap puts on record. */
export function claimedAt({ at, finishedAt }: ClockTap): Instant {
  return finishedAt && finishedAt < at ? finishedAt : at;
}

function wrongFinish(latest: ShiftTimes, { at, finishedAt }: ClockTap): RefusalCode | null {
  if (!finishedAt) return null;
  if (finishedAt > addMinutes(at, CLOCK_TOLERANCE_MIN)) return 'shift_in_future';
  return minuteOf(finishedAt) < minuteOf(lastTapAt(latest)) ? 'finish_too_early' : null;
}

/** Why the tap can't follow its person's latest shift, or null if it can. */
export function tapConflict(latest: ShiftTimes | null, tap: ClockTap): RefusalCode | null {
  if (!latest) return tap.kind === 'clock-in' ? null : 'not_clocked_in';
  if (isOutOfOrder(latest, tap.at)) return 'tap_out_of_order';
  return wrongState(latest, tap.kind) ?? wrongFinish(latest, tap);
}

/** The person's latest shift after a tap that has no conflict. */
export function afterTap(latest: ShiftTimes | null, tap: ClockTap): ShiftTimes {
  if (!latest) return { clockIn: tap.at, clockOut: null, breaks: [] };

  const { clockIn, breaks } = latest;
  const claimed = claimedAt(tap);
  const at = claimed > lastTapAt(latest) ? claimed : lastTapAt(latest);
  switch (tap.kind) {
    case 'clock-in':
      return { clockIn: at, clockOut: null, breaks: [] };
    case 'break/start':
      return { clockIn, clockOut: null, breaks: [...breaks, { start: at, end: null }] };
    case 'break/end':
      return { clockIn, clockOut: null, breaks: withBreaksEnded(breaks, at) };
    case 'clock-out':
      return { clockIn, clockOut: at, breaks: withBreaksEnded(breaks, at) };
  }
}

/** Whether a manager must look at the shift that this tap ends. */
export function isDoubtfulEnd(
  shift: ShiftTimes & Pick<Shift, 'slotEnd'>,
  { kind, at, finishedAt }: ClockTap,
): boolean {
  if (kind !== 'clock-out') return false;
  return finishedAt !== undefined || isForgotten(shift, at) || hasOverrun(shift, at);
}
