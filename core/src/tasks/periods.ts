import {
  addDays,
  endOfMonth,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  weekKeyOf,
  type Day,
} from '../calendar/days';
import type { Instance } from '../contract/instances';
import type { Recurrence } from '../contract/tasks';
import { LIMITS } from '../limits';

export interface Period {
  periodKey: string;
  dueDate: Day;
  periodEnd: Day;
}

export const LONGEST_PERIOD_DAYS = 31;

/** The last day on which an unanswered one-off is still asked for. */
export function lastOverdueDay(dueDate: Day): Day {
  return addDays(dueDate, LIMITS.overdueDays);
}

/** The task's period that is asked for on `day`, or null when the task doesn't run then. */
export function periodOn(task: Recurrence, day: Day): Period | null {
  switch (task.frequency) {
    case 'daily':
      if (task.weekdays && !task.weekdays.includes(weekdayOf(day))) return null;
      return { periodKey: day, dueDate: day, periodEnd: day };
    case 'weekly': {
      if (!task.weekday) return null;
      const monday = startOfWeek(day);
      const dueDate = addDays(monday, task.weekday - 1);
      return { periodKey: weekKeyOf(day), dueDate, periodEnd: addDays(monday, 6) };
    }
    case 'monthly': {
      if (!task.monthDay) return null;
      const periodEnd = endOfMonth(day);
      const wanted = addDays(startOfMonth(day), task.monthDay - 1);
      return {
        periodKey: day.slice(0, 7),
        dueDate: wanted > periodEnd ? periodEnd : wanted,
        periodEnd,
      };
    }
    case 'once':
      if (!task.dueDate || day > lastOverdueDay(task.dueDate)) return null;
      return { periodKey: task.dueDate, dueDate: task.dueDate, periodEnd: task.dueDate };
  }
}

/** The first day that belongs to a later period of the task than today's. */
export function dayAfterPeriod(task: Recurrence, today: Day): Day {
  return addDays(periodOn(task, today)?.periodEnd ?? today, 1);
}

/** The day on which an instance opens. Null for a one-off, which is open from when it is saved. */
export function periodStart({
  frequency,
  dueDate,
}: Pick<Instance, 'frequency' | 'dueDate'>): Day | null {
  switch (frequency) {
    case 'daily':
      return dueDate;
    case 'weekly':
      return startOfWeek(dueDate);
    case 'monthly':
      return startOfMonth(dueDate);
    case 'once':
      return null;
  }
}

/** The recurrence with the fields of the other frequencies cleared. */
export function tidyRecurrence(task: Recurrence): Required<Recurrence> {
  const { frequency, weekdays = null, weekday = null, monthDay = null, dueDate = null } = task;
  return {
    frequency,
    weekdays: frequency === 'daily' && weekdays?.length !== 7 ? weekdays : null,
    weekday: frequency === 'weekly' ? weekday : null,
    monthDay: frequency === 'monthly' ? monthDay : null,
    dueDate: frequency === 'once' ? dueDate : null,
  };
}

export function hasSameRecurrence(first: Recurrence, second: Recurrence): boolean {
  return JSON.stringify(tidyRecurrence(first)) === JSON.stringify(tidyRecurrence(second));
}
