import { addDays, type Day, type DayRange } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { instantAt, workingDayAt, type Calendar } from '../calendar/workingDay';
import { ascending } from '../collections';
import type { Shift, ShiftTimes } from '../contract/shifts';
import { runsOvernight, type Hours } from '../schedule/describeCell';
import { minuteOf } from './times';

/** A slot is near from this long before it begins. */
const NEAR_MIN = 2 * 60;
const LONGEST_OVERTIME_MIN = 4 * 60;
const LONGEST_NIGHT_MIN = 10 * 60;

/** One person's hours on one day of the schedule. */
export interface DayHours extends Hours {
  date: Day;
}

/** The day to which a shift belongs, with that day's slot if it has one. */
export interface ShiftDay {
  date: Day;
  slotStart: Instant | null;
  slotEnd: Instant | null;
}

/** How a shift stands against its slot. `countDay` picks the shifts whose flags count. */
export interface Punctuality {
  overlapsSlot: boolean;
  lateMin: number;
  earlyMin: number;
}

/** When a day's hours begin and end. */
export function slotSpan(calendar: Calendar, hours: DayHours): { start: Instant; end: Instant } {
  const wall = { timeZone: calendar.timeZone, dayStartsAt: '00:00' };
  const startDate = addDays(hours.date, hours.start < calendar.dayStartsAt ? 1 : 0);
  const endDate = addDays(startDate, runsOvernight(hours) ? 1 : 0);
  return {
    start: instantAt(wall, startDate, hours.start),
    end: instantAt(wall, endDate, hours.end),
  };
}

/** Whether a slot begins within two hours, or has begun. */
export function isNear(slotStart: Instant, now: Instant): boolean {
  return minuteOf(slotStart) - minuteOf(now) <= NEAR_MIN;
}

/** The days whose slots could hold or follow a start. */
export function daysAround(calendar: Calendar, clockIn: Instant): DayRange {
  const day = workingDayAt(calendar, clockIn);
  return { from: addDays(day, -1), to: addDays(day, 1) };
}

/** That of the slot that holds its start, else of one that is near, else the day on which it began. */
export function dayOfShift(calendar: Calendar, clockIn: Instant, schedule: DayHours[]): ShiftDay {
  const slots = schedule
    .map((hours) => ({ date: hours.date, ...slotSpan(calendar, hours) }))
    .sort((a, b) => ascending(a.date, b.date));
  const began = workingDayAt(calendar, clockIn);
  const slot =
    slots.filter(({ start, end }) => start <= clockIn && clockIn < end).at(-1) ??
    slots.find(({ start }) => start > clockIn && isNear(start, clockIn)) ??
    slots.find(({ date }) => date === began);
  return { date: slot?.date ?? began, slotStart: slot?.start ?? null, slotEnd: slot?.end ?? null };
}

export function punctualityOf(
  shift: ShiftTimes & ShiftDay & { lateGraceMin: number },
): Punctuality {
  const { clockIn, clockOut, slotStart, slotEnd, lateGraceMin } = shift;
  if (!slotStart || !slotEnd) return { overlapsSlot: false, lateMin: 0, earlyMin: 0 };

  const pastGrace = (from: Instant, to: Instant): number => {
    const minutes = minuteOf(to) - minuteOf(from);
    return minutes > lateGraceMin ? minutes : 0;
  };
  return {
    overlapsSlot: clockIn < slotEnd && (!clockOut || minuteOf(clockOut) > minuteOf(slotStart)),
    lateMin: pastGrace(slotStart, clockIn),
    earlyMin: clockOut ? pastGrace(clockOut, slotEnd) : 0,
  };
}

/** With no hours to go by: whether a shift has run through the night, for longer than a night's work. */
export function ranOvernight(
  { clockIn, slotEnd, date }: Pick<Shift, 'clockIn' | 'slotEnd' | 'date'>,
  calendar: Calendar,
  now: Instant,
): boolean {
  const isLong = minuteOf(now) - minuteOf(clockIn) > LONGEST_NIGHT_MIN;
  return !slotEnd && isLong && date < workingDayAt(calendar, now);
}

/** Whether a shift has run so far past its slot that End was probably forgotten. */
export function hasOverrun(
  { clockIn, slotEnd }: Pick<Shift, 'clockIn' | 'slotEnd'>,
  now: Instant,
): boolean {
  if (!slotEnd || clockIn >= slotEnd) return false;
  return minuteOf(now) - minuteOf(slotEnd) > LONGEST_OVERTIME_MIN;
}
