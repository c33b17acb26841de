import { addDays, eachDay, type Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { todayAt, type Calendar, type Time } from '../calendar/workingDay';
import type { DayRange } from '../contract/common';
import type { Instance } from '../contract/instances';
import type { Recurrence } from '../contract/tasks';
import { periodOn, tidyRecurrence } from '../tasks/periods';
import { PLAN_DAYS } from './phonePlan';
import { isAwayOn, ringsAt } from './ringing';

export interface Assignee {
  away: DayRange[];
  /** Their current instances of the task, if it has been saved before. */
  instances: Pick<Instance, 'periodKey' | 'dueDate' | 'state'>[];
}

function isRemindedOn(
  task: Recurrence,
  { away, instances }: Assignee,
  day: Day,
  today: Day,
): boolean {
  const period = periodOn(task, day);
  if (!period || isAwayOn(away, day)) return false;
  const existing = instances.find(({ periodKey }) => periodKey === period.periodKey);
  // A due day that has passed neither makes an instance nor moves one.
  const dueDate = period.dueDate >= today ? period.dueDate : existing?.dueDate;
  return dueDate !== undefined && dueDate <= day && (existing?.state ?? 'open') === 'open';
}

/** When a task would next ring if it were saved now, and for whom. Null if it never would. */
export function nextRing<Person extends Assignee>(
  calendar: Calendar,
  task: Recurrence & { reminderTime: Time },
  assignees: Person[],
  now: Instant,
): { day: Day; people: Person[] } | null {
  const today = todayAt(calendar, now);
  const { dueDate } = tidyRecurrence(task);
  for (const day of dueDate ? [dueDate] : eachDay(today, addDays(today, PLAN_DAYS))) {
    const people = assignees.filter((person) => isRemindedOn(task, person, day, today));
    if (people.length > 0 && ringsAt(calendar, day, task.reminderTime) > now)
      return { day, people };
  }
  return null;
}
