import type { Day } from '../calendar/days';
import type { Time } from '../calendar/workingDay';
import { sumOf } from '../collections';
import type { TimeReportDay } from '../contract/timeReport';
import type { Punctuality } from './slots';
import type { Minutes } from './times';

/** A shift, reduced to plain values so that thousands add up quickly. */
export interface CountedShift extends Minutes, Punctuality {
  date: Day;
  inTime: Time;
  outTime: Time | null;
  needsReview: boolean;
  corrected: boolean;
}

export function totalOf(parts: Minutes[]): Minutes {
  return {
    workedMin: sumOf(parts, (part) => part.workedMin),
    breakMin: sumOf(parts, (part) => part.breakMin),
  };
}

/** The one rule for a day's hours and flags. Takes one person's shifts of it, earliest first. */
export function countDay(shifts: [CountedShift, ...CountedShift[]]): TimeReportDay {
  const inSlot = shifts.filter((shift) => shift.overlapsSlot);
  const first = inSlot[0] ?? shifts[0];
  const last = inSlot.at(-1) ?? shifts.at(-1) ?? first;
  const { workedMin, breakMin } = totalOf(shifts.filter((shift) => !shift.needsReview));
  return {
    date: first.date,
    firstIn: shifts[0].inTime,
    lastOut: shifts.at(-1)?.outTime ?? null,
    times: shifts.map((shift) => ({ in: shift.inTime, out: shift.outTime })),
    workedMin,
    breakMin,
    lateMin: first.lateMin,
    earlyMin: last.needsReview ? 0 : last.earlyMin,
    needsReview: shifts.some((shift) => shift.needsReview),
    corrected: shifts.some((shift) => shift.corrected),
  };
}
