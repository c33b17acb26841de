import { earlierDay, laterDay, type Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { ringsAt } from '../calendar/ringsAt';
import type { Calendar, Moment } from '../calendar/workingDay';
import type { Instance } from '../contract/instances';
import { periodStart } from '../tasks/periods';
import { isAnswered } from './outcome';

export type Standing = 'later' | 'today' | 'late' | 'overdue' | 'answeredEarlier';

export type StandingFacts = Pick<
  Instance,
  'dueDate' | 'answeredOn' | 'reminderTime' | 'remindFrom' | 'sentBackReason'
>;

/** Its reminder time on its due day. Null if it has none, or was saved after it. */
export function lateFrom(
  calendar: Calendar,
  { dueDate, reminderTime, remindFrom }: Pick<Instance, 'dueDate' | 'reminderTime' | 'remindFrom'>,
): Instant | null {
  const at = reminderTime && ringsAt(calendar, dueDate, reminderTime);
  return at && at >= (remindFrom ?? at) ? at : null;
}

/** Where an instance on today's list stands. An answered one is neither late nor overdue. */
export function standingOf(instance: StandingFacts, { workspace, now, today }: Moment): Standing {
  const { dueDate, answeredOn, sentBackReason } = instance;
  if (dueDate > today) return sentBackReason ? 'today' : 'later';
  if (answeredOn) return laterDay(dueDate, answeredOn) < today ? 'answeredEarlier' : 'today';
  if (dueDate < today) return 'overdue';
  const from = lateFrom(workspace, instance);
  return from && from <= now ? 'late' : 'today';
}

/** Whether it is part of today's work, and so of today's counts. */
export function countsToday(standing: Standing): boolean {
  return standing !== 'later' && standing !== 'answeredEarlier';
}

export function isBehind(standing: Standing): boolean {
  return standing === 'late' || standing === 'overdue';
}

/** The last day on which its own person can act on it. A one-off waits for its answer. */
export function lastDayOf({ periodEnd, overdueUntil, answeredOn }: Instance): Day {
  if (!overdueUntil) return periodEnd;
  return laterDay(periodEnd, earlierDay(answeredOn ?? overdueUntil, overdueUntil));
}

export function isListedOn(instance: Instance, day: Day): boolean {
  const isOffTheList =
    instance.frequency === 'once'
      ? !instance.overdueUntil
      : instance.withdrawnAt && !isAnswered(instance);
  return !isOffTheList && (periodStart(instance) ?? day) <= day && day <= lastDayOf(instance);
}
