import type { Day } from '../calendar/days';
import { workingDayAt, type Calendar } from '../calendar/workingDay';
import type { Instance } from '../contract/instances';

export type Standing = 'overdue' | 'today' | 'later' | 'doneEarlier';

/** Where a current instance shows. A tick never moves it before the day is over. */
export function standingOf(
  { dueDate, doneAt }: Instance,
  calendar: Calendar,
  today: Day,
): Standing {
  if (dueDate === today) return 'today';
  if (dueDate > today) return 'later';
  return doneAt && workingDayAt(calendar, doneAt) < today ? 'doneEarlier' : 'overdue';
}
