import type { Day } from '../calendar/days';
import { addMinutes, startOfMinute, type Instant } from '../calendar/instants';
import { ringsAt, withinDay } from '../calendar/ringsAt';
import { dayEnd, workingDayAt, type Calendar, type Time } from '../calendar/workingDay';
import type { Attendance } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import type { Silence } from '../contract/reminders';
import type { Task } from '../contract/tasks';
import { hasClockedOut, isAwayOn, isOnShiftAt } from '../instances/duty';
import { isAnswered } from '../instances/outcome';

const SNOOZE_MIN = 30;

/** When "Remind me in 30 minutes" rings. Null where the day would end first. */
export function snoozeEnd(calendar: Calendar, snoozedAt: Instant): Instant | null {
  const end = startOfMinute(addMinutes(snoozedAt, SNOOZE_MIN));
  return end < dayEnd(calendar, workingDayAt(calendar, snoozedAt)) ? end : null;
}

/** One day's ringing of all the tasks that have the same reminder time, or the same follow-up. */
export interface Round {
  /** `09:00`, or for its follow-up `09:00+30`. A day has each round once, even if its zone changes. */
  name: string;
  day: Day;
  reminderTime: Time;
  followUpMin: number | null;
  /** When the reminder itself rings, which decides whose shift it is. */
  reminderAt: Instant;
  at: Instant;
}

export function roundsOf(
  calendar: Calendar,
  { reminderTime, followUpMin }: Pick<Task, 'reminderTime' | 'followUpMin'>,
  day: Day,
): Round[] {
  if (!reminderTime) return [];
  const at = ringsAt(calendar, day, reminderTime);
  const reminder = { name: reminderTime, day, reminderTime, followUpMin: null, reminderAt: at, at };
  if (!followUpMin) return [reminder];
  const followUpAt = withinDay(calendar, day, addMinutes(at, followUpMin));
  return [
    reminder,
    { ...reminder, name: `${reminderTime}+${followUpMin}`, followUpMin, at: followUpAt },
  ];
}

export type RingFacts = Pick<Instance, 'state' | 'dueDate' | 'remindFrom' | 'followsShift'>;

/**
 * What a round does about an instance on that day's list: it rings, it stays silent for a reason
 * that is logged, or it passes over one that is not due or is another shift's. The server, the
 * phone's plan and the editor all ask this.
 */
export function ringVerdict(
  calendar: Calendar,
  instance: RingFacts,
  attendance: Attendance,
  { day, reminderAt, at }: Pick<Round, 'day' | 'reminderAt' | 'at'>,
): 'rings' | 'not_due' | 'off_shift' | Silence {
  const { dueDate, remindFrom, followsShift } = instance;
  if (dueDate > day) return 'not_due';
  if (followsShift && !isOnShiftAt(calendar, attendance, reminderAt, at)) return 'off_shift';
  if (!followsShift && isAwayOn(attendance.away, day)) return 'away';
  if (isAnswered(instance)) return 'finished';
  if (remindFrom && reminderAt < remindFrom) return 'set_too_late';
  return followsShift && hasClockedOut(calendar, attendance, reminderAt, at)
    ? 'clocked_out'
    : 'rings';
}

/** Whether a round asks for an instance at all, whoever is there to hear it. */
export function isCalledFor(instance: RingFacts, { day, reminderAt }: Round): boolean {
  return (
    instance.dueDate <= day &&
    !isAnswered(instance) &&
    reminderAt >= (instance.remindFrom ?? reminderAt)
  );
}

/** Why a snooze stays silent, or null when it rings. Its person asked for it, so no shift comes into it. */
export function snoozeSilence(instance: RingFacts, { away }: Attendance, day: Day): Silence | null {
  if (!instance.followsShift && isAwayOn(away, day)) return 'away';
  return isAnswered(instance) ? 'finished' : null;
}
