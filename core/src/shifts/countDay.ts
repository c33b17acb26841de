import { addDays, type Day } from '../calendar/days';
import { instantAt, type Calendar, type Time } from '../calendar/workingDay';
import { sumOf } from '../collections';
import type { TimeReportDay } from '../contract/timeReport';
import { minuteOf, type Minutes } from './times';

/** A shift, reduced to plain numbers so that thousands add up quickly. */
export interface CountedShift extends Calendar, Minutes {
  date: Day;
  /** By `minuteOf`. */
  inMinute: number;
  outMinute: number | null;
  inTime: Time;
  outTime: Time | null;
  needsReview: boolean;
  corrected: boolean;
}

/** A day's hours in the schedule. Both are null on a day off. */
export interface SlotHours {
  start: Time | null;
  end: Time | null;
}

interface Span {
  start: number;
  end: number;
}

function slotSpan(calendar: Calendar, day: Day, { start, end }: SlotHours): Span | null {
  if (!start || !end) return null;
  const startsAt = instantAt(calendar, day, start);
  const isOvernight = instantAt(calendar, day, end) <= startsAt;
  const endsAt = instantAt(calendar, isOvernight ? addDays(day, 1) : day, end);
  return { start: minuteOf(startsAt), end: minuteOf(endsAt) };
}

export function totalOf(parts: Minutes[]): Minutes {
  return {
    workedMin: sumOf(parts, (part) => part.workedMin),
    breakMin: sumOf(parts, (part) => part.breakMin),
  };
}

/** Takes one person's shifts of one day, earliest first. */
export type CountDay = (
  shifts: [CountedShift, ...CountedShift[]],
  hours: SlotHours | undefined,
) => TimeReportDay;

/** The one rule for hours, late starts and early finishes. Make a counter for each request. */
export function dayCounter(lateGraceMin: number): CountDay {
  // A team shares a few slots, and turning one into instants is the slow part.
  const spans = new Map<string, Span | null>();
  const spanOf = (shift: CountedShift, hours: SlotHours): Span | null => {
    const key = `${shift.date}${hours.start}${hours.end}${shift.dayStartsAt}${shift.timeZone}`;
    if (!spans.has(key)) spans.set(key, slotSpan(shift, shift.date, hours));
    return spans.get(key) ?? null;
  };
  const pastGrace = (minutes: number): number => (minutes > lateGraceMin ? minutes : 0);

  return (shifts, hours) => {
    const [first] = shifts;
    const last = shifts.at(-1) ?? first;
    const slot = hours && spanOf(first, hours);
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
