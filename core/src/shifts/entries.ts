import { z } from 'zod';
import { addDays, type Day } from '../calendar/days';
import { minutesBetween, type Instant } from '../calendar/instants';
import { instantAt, wallClockAt, type Calendar, type Time } from '../calendar/workingDay';
import { daySchema, timeSchema } from '../contract/common';
import { explain } from '../contract/fieldErrors';
import {
  newShiftSchema,
  type Break,
  type NewShift,
  type Shift,
  type ShiftChanges,
} from '../contract/shifts';
import { REVIEW_AFTER_MIN } from './times';

// People enter what a wall clock showed, and the API takes instants. These schemas turn one into
// the other.

export interface WallClock<Reading = Time> {
  date: Day;
  time: Reading;
}

export interface BreakEntry {
  start: Time;
  /** Null while it runs. */
  end: Time | null;
}

export interface ShiftEntry {
  clockIn: WallClock;
  /** Its time is null while the shift runs. */
  clockOut: WallClock<Time | null>;
  breaks: BreakEntry[];
  reason: string;
}

export const chosenPersonSchema = z.string().refine(Boolean, explain('shifts.choosePerson'));

const wallClockSchema = z.object({ date: daySchema, time: timeSchema });
const entrySchema = z.object({
  clockIn: wallClockSchema,
  clockOut: wallClockSchema,
  breaks: z.array(z.object({ start: timeSchema, end: timeSchema.nullable() })),
  reason: newShiftSchema.shape.reason,
});

function instantOf({ timeZone }: Calendar, { date, time }: WallClock): Instant {
  return instantAt({ timeZone, dayStartsAt: '00:00' }, date, time);
}

/** When the clock first shows `time`, from a shift's start on. */
function firstAfter(calendar: Calendar, start: WallClock, time: Time): Instant {
  return instantOf(calendar, { date: addDays(start.date, time < start.time ? 1 : 0), time });
}

/** Minutes from start to end, breaks and all. Null until both are entered, in that order. */
export function enteredLength(
  calendar: Calendar,
  start: WallClock,
  { date, time }: ShiftEntry['clockOut'],
): number | null {
  const [from, to] = [start, { date, time }].map((one) => wallClockSchema.safeParse(one).data);
  if (!from || !to) return null;
  const minutes = minutesBetween(instantOf(calendar, from), instantOf(calendar, to));
  return minutes > 0 ? minutes : null;
}

/**
 * The day that an end time most likely means. One before the start's is the next day's, unless that
 * would newly make an overlong shift: then it is more likely a slip, and is left to be refused.
 */
export function likelyEndDay(
  calendar: Calendar,
  start: WallClock,
  { date, time }: ShiftEntry['clockOut'],
): Day {
  if (!time || time >= start.time || !wallClockSchema.safeParse(start).success) return start.date;
  const nextDay = addDays(start.date, 1);
  const overnight = enteredLength(calendar, start, { date: nextDay, time }) ?? Infinity;
  return date === nextDay || overnight <= REVIEW_AFTER_MIN ? nextDay : start.date;
}

function mapBreaks(breaks: Break[], convert: (value: string) => string): Break[] {
  return breaks.map(({ start, end }) => ({ start: convert(start), end: end && convert(end) }));
}

export function entryOf(shift: Shift): ShiftEntry {
  const clockIn = wallClockAt(shift, shift.clockIn);
  return {
    clockIn,
    clockOut: shift.clockOut ? wallClockAt(shift, shift.clockOut) : { ...clockIn, time: null },
    breaks: mapBreaks(shift.breaks, (instant) => wallClockAt(shift, instant).time),
    reason: '',
  };
}

export function newShiftEntrySchema(calendar: Calendar): z.ZodType<NewShift> {
  return entrySchema.extend({ memberId: chosenPersonSchema }).transform((entry) => ({
    ...entry,
    clockIn: instantOf(calendar, entry.clockIn),
    clockOut: instantOf(calendar, entry.clockOut),
    breaks: mapBreaks(entry.breaks, (time) => firstAfter(calendar, entry.clockIn, time)),
  }));
}

/** An untouched time keeps its instant: when clocks go back, one reading stands for two. */
export function correctionEntrySchema(shift: Shift): z.ZodType<ShiftChanges> {
  const before = entryOf(shift);
  const differs = (now: object, then: object): boolean =>
    JSON.stringify(now) !== JSON.stringify(then);
  const tapped = shift.breaks.flatMap(({ start, end }) => (end ? [start, end] : [start]));

  return entrySchema
    .extend({ clockOut: wallClockSchema.extend({ time: timeSchema.nullable() }) })
    .transform(({ clockIn, clockOut, breaks, reason }) => {
      const changes: ShiftChanges = { reason, version: shift.version };
      if (differs(clockIn, before.clockIn)) changes.clockIn = instantOf(shift, clockIn);
      if (clockOut.time && differs(clockOut, before.clockOut))
        changes.clockOut = instantOf(shift, { ...clockOut, time: clockOut.time });

      const isSameDay = clockIn.date === before.clockIn.date;
      if (isSameDay && !differs(breaks, before.breaks)) return changes;
      const kept = isSameDay ? tapped : [];
      const breakInstant = (time: Time): Instant =>
        kept.find((instant) => wallClockAt(shift, instant).time === time) ??
        firstAfter(shift, clockIn, time);
      return { ...changes, breaks: mapBreaks(breaks, breakInstant) };
    });
}

/** The answer to "When did you finish?". */
export function finishEntrySchema(
  calendar: Calendar,
  clockIn: Instant,
): z.ZodType<{ finishTime: Time; finishedAt: Instant }> {
  return z.object({ finishTime: timeSchema }).transform(({ finishTime }) => ({
    finishTime,
    finishedAt: firstAfter(calendar, wallClockAt(calendar, clockIn), finishTime),
  }));
}
