import { addDays, type Day } from '../calendar/days';
import { instantAt, type Calendar, type Time } from '../calendar/workingDay';
import type { TimeReportDay } from '../contract/timeReport';
import { minuteOf, type Minutes } from './times';

/** A shift beside its day's slot, reduced to plain numbers so that thousands add up quickly. */
export interface CountedShift extends Calendar, Minutes {
  date: Day;
  /** By `minuteOf`. */
  inMinute: number;
  outMinute: number | null;
  inTime: Time;
  outTime: Time | null;
  needsReview: boolean;
  corrected: boolean;
  slotStart: Time | null;
  slotEnd: Time | null;
}

interface Span {
  start: number;
  end: number;
}

function slotSpan(shift: CountedShift): Span | null {
  const { date, slotStart, slotEnd } = shift;
  if (!slotStart || !slotEnd) return null;
  const start = instantAt(shift, date, slotStart);
  const isOvernight = instantAt(shift, date, slotEnd) <= start;
  const end = instantAt(shift, isOvernight ? addDays(date, 1) : date, slotEnd);
  return { start: minuteOf(start), end: minuteOf(end) };
}

export function totalOf(parts: Minutes[]): Minutes {
  return {
    workedMin: parts.reduce((sum, part) => sum + part.workedMin, 0),
    breakMin: parts.reduce((sum, part) => sum + part.breakMin, 0),
  };
}

/** Takes one person's shifts of one day, earliest first. */
export type CountDay = (shifts: [CountedShift, ...CountedShift[]]) => TimeReportDay;

/** The one rule for hours, late starts and early finishes. Make a counter for each request. */
export function dayCounter(lateGraceMin: number): CountDay {
  // A team shares a few slots, and turning one into instants is the slow part.
  const spans = new Map<string, Span | null>();
  const spanOf = (shift: CountedShift): Span | null => {
    const { timeZone, dayStartsAt, date, slotStart, slotEnd } = shift;
    const key = `${date}${slotStart}${slotEnd}${dayStartsAt}${timeZone}`;
    if (!spans.has(key)) spans.set(key, slotSpan(shift));
    return spans.get(key) ?? null;
  };
  const pastGrace = (minutes: number): number => (minutes > lateGraceMin ? minutes : 0);

  return (shifts) => {
    const [first] = shifts;
    const last = shifts.at(-1) ?? first;
    const slot = spanOf(first);
    const finish = last.needsReview ? null : last.outMinute;
    const { workedMin, breakMin } = totalOf(shifts.filter((shift) => !shift.needsReview));
    return {
      date: first.date,
      firstIn: first.inTime,
      lastOut: last.outTime,
      workedMin,
      breakMin,
      lateMin: slot ? pastGrace(first.inMinute - slot.start) : 0,
      earlyMin: slot && finish ? pastGrace(slot.end - finish) : 0,
      needsReview: shifts.some((shift) => shift.needsReview),
      corrected: shifts.some((shift) => shift.corrected),
    };
  };
}
