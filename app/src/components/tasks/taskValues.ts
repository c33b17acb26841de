import { monthDayOf, weekdayOf, type Day } from '@tikir/core/calendar/days';
import type { Time } from '@tikir/core/calendar/workingDay';
import { explain } from '@tikir/core/contract/fieldErrors';
import {
  newTaskSchema,
  type Audience,
  type Completion,
  type Frequency,
  type Task,
} from '@tikir/core/contract/tasks';
import { formatNumber } from '@tikir/core/tasks/describeReading';
import { parseReading } from '@tikir/core/tasks/readings';
import { tidyText } from '@tikir/core/text/tidy';
import type { Translate } from '@tikir/core/text/translate';
import { z } from 'zod';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Who does a task and when they are reminded. For a whole list, undefined stands for "it differs". */
export type AssignmentValues = {
  audience: Audience | undefined;
  assigneeIds: string[];
  completion: Completion | undefined;
  reminderTime: Time | null | undefined;
  followUpMin: Task['followUpMin'] | undefined;
};

/** Every frequency's day is filled in, so that switching never leaves a gap. */
export type RecurrenceValues = {
  frequency: Frequency;
  weekday: number;
  monthDay: number;
  dueDate: Day | null;
  weekdays: number[];
};

export type ReadingValues = Record<'unit' | 'min' | 'max', string>;

export type TaskValues = AssignmentValues &
  RecurrenceValues & {
    title: string;
    note: string;
    noteRequired: boolean;
    reading: ReadingValues | null;
    list: string;
  };

export function assignmentOf(task: Partial<Task>): AssignmentValues {
  const {
    audience = 'people',
    assigneeIds = [],
    completion,
    reminderTime = null,
    followUpMin = null,
  } = task;
  // A task for one person holds the server's default, which nobody chose.
  const wasChosen = audience !== 'people' || assigneeIds.length > 1 || completion === 'everyone';
  return {
    audience,
    assigneeIds: audience === 'people' ? assigneeIds : [],
    completion: wasChosen ? completion : undefined,
    reminderTime,
    followUpMin,
  };
}

export function valuesOf(t: Translate, task: Partial<Task>, today: Day): TaskValues {
  const { reading } = task;
  const typed = (end: number | null | undefined): string =>
    typeof end === 'number' ? formatNumber(t, end) : '';
  return {
    ...assignmentOf(task),
    title: task.title ?? '',
    note: task.note ?? '',
    frequency: task.frequency ?? 'daily',
    weekday: task.weekday ?? weekdayOf(today),
    monthDay: task.monthDay ?? monthDayOf(today),
    dueDate: task.dueDate ?? today,
    weekdays: task.weekdays ?? WEEKDAYS,
    noteRequired: task.noteRequired ?? false,
    reading: reading
      ? { unit: reading.unit, min: typed(reading.min), max: typed(reading.max) }
      : null,
    list: task.list ?? '',
  };
}

const rangeEndSchema = z.string().transform((typed, context) => {
  if (!typed.trim()) return null;
  const { value, refusal } = parseReading(typed);
  if (refusal) context.addIssue({ code: 'custom', params: { text: `refusals.${refusal}` } });
  return value;
});

/** The route's schema, behind the reading of the numbers that were typed. */
export const taskFormSchema = z
  .looseObject({
    reading: z
      .object({
        unit: z.string().refine(tidyText, explain('tasks.unitNeeded')),
        min: rangeEndSchema,
        max: rangeEndSchema,
      })
      .nullable(),
  })
  .transform((values): unknown => values)
  .pipe(newTaskSchema);
