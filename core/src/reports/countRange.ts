import { daysBetween } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import type { Calendar } from '../calendar/workingDay';
import { ascending, groupBy, sumOf } from '../collections';
import type { LeaveType } from '../contract/leave';
import type { TimeFigures } from '../contract/timeReport';
import { countDay, totalOf, type CountedShift } from '../shifts/countDay';
import { slotSpan, type DayHours } from '../shifts/slots';
import { minuteOf } from '../shifts/times';

/** Scheduled hours to which no shift belongs, with the ended shifts of the days around them. */
export interface UnclaimedHours extends DayHours {
  nearby: { clockIn: Instant; clockOut: Instant }[];
}

/** One person's records within a range of days. */
export interface TimeRecords {
  /** Earliest first. */
  shifts: CountedShift[];
  /** Approved, and cut to the range. */
  leave: TimeFigures['leave'];
  unclaimed: UnclaimedHours[];
}

/** Whether the hours have passed, and no other day's shift ran on through the middle of them. */
function wereMissed(hours: UnclaimedHours, calendar: Calendar, now: Instant): boolean {
  const { start, end } = slotSpan(calendar, hours);
  const middle = (minuteOf(start) + minuteOf(end)) / 2;
  const wereWorked = hours.nearby.some(
    ({ clockIn, clockOut }) => minuteOf(clockIn) <= middle && middle <= minuteOf(clockOut),
  );
  return end <= now && !wereWorked;
}

/** One person's figures, for their own page and for the report alike. */
export function countRange(
  { shifts, leave, unclaimed }: TimeRecords,
  calendar: Calendar,
  now: Instant,
): TimeFigures {
  const days = [...groupBy(shifts, (shift) => shift.date).values()]
    .map(countDay)
    .sort((a, b) => ascending(a.date, b.date));
  const daysOf = (type: LeaveType): number =>
    sumOf(leave, (one) => (one.type === type ? daysBetween(one.from, one.to) + 1 : 0));
  const absences = unclaimed
    .filter((hours) => !leave.some(({ from, to }) => from <= hours.date && hours.date <= to))
    .filter((hours) => wereMissed(hours, calendar, now))
    .map(({ date, start, end }) => ({ date, start, end }));
  return {
    ...totalOf(days),
    running: shifts.some((shift) => !shift.outTime && !shift.needsReview),
    leaveDays: { annual: daysOf('annual'), sick: daysOf('sick'), personal: daysOf('personal') },
    leave: leave.map(({ type, from, to }) => ({ type, from, to })),
    absentDays: absences.length,
    absences,
    days,
  };
}

/** How many lines a person has in the report. */
export function countTimeLines({ days, leave, absences }: TimeFigures): number {
  return days.length + leave.length + absences.length;
}
