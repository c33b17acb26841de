import { z } from 'zod';
import { unique } from '../collections';
import { LIMITS } from '../limits';
import {
  daySchema,
  idSchema,
  optionalLine,
  optionalText,
  requiredLine,
  timeSchema,
} from './common';
import { explain } from './fieldErrors';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'once'] as const;
export const frequencySchema = z.enum(FREQUENCIES);
export type Frequency = z.infer<typeof frequencySchema>;

/** Who must do it: one person is enough, or each person does it. */
export const completionSchema = z.enum(['anyone', 'everyone']);
export type Completion = z.infer<typeof completionSchema>;

const weekdaySchema = z.int().min(1).max(7);

const assigneeIdsSchema = z
  .array(idSchema)
  .max(LIMITS.members)
  .refine((ids) => ids.length > 0, explain('fields.assignees'))
  .overwrite(unique);

const recurrenceFields = z.object({
  frequency: frequencySchema,
  weekday: weekdaySchema.nullish(),
  monthDay: z.int().min(1).max(31).nullish(),
  dueDate: daySchema.nullish(),
  weekdays: z
    .array(weekdaySchema)
    .refine((days) => days.length > 0, explain('fields.weekday'))
    .overwrite((days) => unique(days).sort())
    .nullish(),
});

/** How often a task repeats. Each frequency but daily needs its own day. */
export const recurrenceSchema = recurrenceFields
  .refine(
    (task) => task.frequency !== 'weekly' || task.weekday,
    explain('fields.weekday', 'weekday'),
  )
  .refine(
    (task) => task.frequency !== 'monthly' || task.monthDay,
    explain('fields.monthDay', 'monthDay'),
  )
  .refine(
    (task) => task.frequency !== 'once' || task.dueDate,
    explain('fields.dueDate', 'dueDate'),
  );
export type Recurrence = z.infer<typeof recurrenceSchema>;

const taskFields = {
  title: requiredLine(LIMITS.titleLength),
  note: optionalText(LIMITS.noteLength),
  reminderTime: timeSchema.nullish(),
  assigneeIds: assigneeIdsSchema,
  completion: completionSchema.optional(),
  noteRequired: z.boolean().optional(),
  list: optionalLine(LIMITS.nameLength),
};

export const newTaskSchema = recurrenceSchema.safeExtend(taskFields);
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangesSchema = recurrenceFields.extend(taskFields).partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

const taskIdsSchema = z.array(idSchema).min(1).max(LIMITS.tasks).overwrite(unique);

export const taskOrderSchema = z.object({ taskIds: taskIdsSchema });
export type TaskOrder = z.infer<typeof taskOrderSchema>;

/** Sets the people or the reminder time of several tasks, such as a whole list, in one step. */
export const bulkTaskChangesSchema = taskChangesSchema
  .pick({ assigneeIds: true, reminderTime: true, completion: true })
  .extend({ taskIds: taskIdsSchema });
export type BulkTaskChanges = z.infer<typeof bulkTaskChangesSchema>;

export const taskSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  title: z.string(),
  /** The description. */
  note: z.string().nullable(),
  frequency: frequencySchema,
  weekday: z.number().nullable(),
  monthDay: z.number().nullable(),
  dueDate: z.string().nullable(),
  weekdays: z.array(z.number()).nullable(),
  reminderTime: z.string().nullable(),
  assigneeIds: z.array(z.string()),
  completion: completionSchema,
  noteRequired: z.boolean(),
  list: z.string().nullable(),
  position: z.number(),
  archived: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;
