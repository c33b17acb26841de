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

/** Whose it is: the chosen people's, every employee's, or whoever is on shift at its reminder time. */
export const audienceSchema = z.enum(['people', 'team', 'onShift']);
export type Audience = z.infer<typeof audienceSchema>;

export const FOLLOW_UP_MINUTES = [15, 30, 60] as const;
const followUpSchema = z.literal(FOLLOW_UP_MINUTES);

export const readingValueSchema = z.number().min(-LIMITS.reading).max(LIMITS.reading);

/** The number that a task asks for: its unit, and the lowest and highest value that is in order. */
export const readingSchema = z.object({
  unit: z.string(),
  min: z.number().nullish(),
  max: z.number().nullish(),
});
export type Reading = z.infer<typeof readingSchema>;

const newReadingSchema = z
  .object({
    unit: requiredLine(LIMITS.unitLength),
    min: readingValueSchema.nullish(),
    max: readingValueSchema.nullish(),
  })
  .refine(
    ({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity),
    explain('tasks.rangeBackwards'),
  );

const weekdaySchema = z.int().min(1).max(7);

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
  followUpMin: followUpSchema.nullish(),
  audience: audienceSchema.optional(),
  assigneeIds: z.array(idSchema).max(LIMITS.members).overwrite(unique).optional(),
  completion: completionSchema.optional(),
  noteRequired: z.boolean().optional(),
  reading: newReadingSchema.nullish(),
  list: optionalLine(LIMITS.nameLength),
};

export const taskChangesSchema = recurrenceFields.extend(taskFields).partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

/** Adds the checks that a task is somebody's: it has people, or a time at which to find the shift. */
export function givenToSomeone<Schema extends z.ZodType<TaskChanges>>(schema: Schema): Schema {
  return schema
    .refine(
      ({ audience = 'people', assigneeIds }) => audience !== 'people' || assigneeIds?.length,
      explain('fields.assignees', 'assigneeIds'),
    )
    .refine(
      ({ audience, reminderTime }) => audience !== 'onShift' || reminderTime,
      explain('refusals.shift_needs_time', 'reminderTime'),
    );
}

export const newTaskSchema = givenToSomeone(recurrenceSchema.safeExtend(taskFields));
export type NewTask = z.infer<typeof newTaskSchema>;

export const newTasksSchema = z.object({ tasks: z.array(newTaskSchema).min(1).max(LIMITS.tasks) });
export type NewTasks = z.infer<typeof newTasksSchema>;

const taskIdsSchema = z.array(idSchema).min(1).max(LIMITS.tasks).overwrite(unique);

export const chosenTasksSchema = z.object({ taskIds: taskIdsSchema });
export type ChosenTasks = z.infer<typeof chosenTasksSchema>;

export const takeOverSchema = z.object({
  fromMemberId: idSchema,
  /** Also takes the other person off the tasks. */
  handOver: z.boolean().optional(),
});
export type TakeOver = z.infer<typeof takeOverSchema>;

/** Changes several tasks, such as a whole list, in one step. Only one-offs take the date. */
export const bulkTaskChangesSchema = taskChangesSchema
  .pick({
    audience: true,
    assigneeIds: true,
    completion: true,
    reminderTime: true,
    followUpMin: true,
    list: true,
    dueDate: true,
  })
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
  followUpMin: followUpSchema.nullable(),
  audience: audienceSchema,
  /** Its active people, whatever its audience. */
  assigneeIds: z.array(z.string()),
  completion: completionSchema,
  noteRequired: z.boolean(),
  reading: readingSchema.nullable(),
  list: z.string().nullable(),
  position: z.number(),
  archived: z.boolean(),
});
export type Task = z.infer<typeof taskSchema>;

/** A task without its people. */
export type Definition = Omit<Task, 'assigneeIds'>;

export const listedTaskSchema = taskSchema.extend({
  /** A one-off of which nothing more will be asked. */
  finished: z.boolean(),
});
export type ListedTask = z.infer<typeof listedTaskSchema>;

/** A new task's fields, or with an `id`, the changes to a saved one. */
export const taskDraftSchema = taskChangesSchema.extend({ id: idSchema.optional() });
export type TaskDraft = z.infer<typeof taskDraftSchema>;

/** What would happen if a draft were saved now. */
export const outlookSchema = z.object({
  /** In the past while it is overdue. Null when nothing more is asked. */
  nextDue: z.string().nullable(),
  /** It has no people when nobody is on shift then. */
  nextReminder: z
    .object({ day: z.string(), at: z.string(), memberIds: z.array(z.string()) })
    .nullable(),
  /** One person is enough only from the next period, since this one has private history. */
  sharedFromNextPeriod: z.boolean(),
  /** A one-off that has been done is asked for again. */
  askedAgain: z.boolean(),
});
export type Outlook = z.infer<typeof outlookSchema>;
