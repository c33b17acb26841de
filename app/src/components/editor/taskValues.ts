import { monthDayOf, weekdayOf, type Day } from '@tikir/core/calendar/days';
import type { Time } from '@tikir/core/calendar/workingDay';
import type { Completion, Frequency, Task } from '@tikir/core/contract/tasks';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The editor's fields. Every frequency's day is filled in, so that switching never leaves a gap. */
export type TaskValues = {
  title: string;
  note: string;
  frequency: Frequency;
  weekday: number;
  monthDay: number;
  dueDate: Day | null;
  weekdays: number[];
  assigneeIds: string[];
  completion: Completion | undefined;
  reminderTime: Time | null;
  noteRequired: boolean;
  list: string;
};

export function valuesOf(task: Partial<Task>, today: Day): TaskValues {
  const { assigneeIds = [], completion } = task;
  // A task for one person holds the server's default, which nobody chose.
  const wasChosen = assigneeIds.length > 1 || completion === 'everyone';
  return {
    title: task.title ?? '',
    note: task.note ?? '',
    frequency: task.frequency ?? 'daily',
    weekday: task.weekday ?? weekdayOf(today),
    monthDay: task.monthDay ?? monthDayOf(today),
    dueDate: task.dueDate ?? today,
    weekdays: task.weekdays ?? WEEKDAYS,
    assigneeIds,
    completion: wasChosen ? completion : undefined,
    reminderTime: task.reminderTime ?? null,
    noteRequired: task.noteRequired ?? false,
    list: task.list ?? '',
  };
}
