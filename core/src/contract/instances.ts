import { z } from 'zod';
import { LIMITS } from '../limits';
import { dayRangeSchema, deviceTimesSchema, idSchema, listOf, optionalText } from './common';
import { completionSchema, frequencySchema } from './tasks';

const instanceStateSchema = z.enum(['open', 'done', 'unable', 'missed', 'excused']);
export type InstanceState = z.infer<typeof instanceStateSchema>;

/** One person's copy of a task for one period. */
export const instanceSchema = z.object({
  id: z.string(),
  taskDefId: z.string(),
  memberId: z.string(),
  title: z.string(),
  frequency: frequencySchema,
  completion: completionSchema,
  periodKey: z.string(),
  periodEnd: z.string(),
  dueDate: z.string(),
  state: instanceStateSchema,
  note: z.string().nullable(),
  doneAt: z.string().nullable(),
  /** The member who ticked it. */
  doneBy: z.string().nullable(),
  doneByName: z.string().nullable(),
  /** The member for whom it counts. Not `doneBy` when a manager ticked for someone. */
  doneFor: z.string().nullable(),
  sentLater: z.boolean(),
  sentBackReason: z.string().nullable(),
  /** Grows with each change, so that a client can tell the newer of two copies. */
  version: z.number(),
});
export type Instance = z.infer<typeof instanceSchema>;

export const TASK_ACTIONS = ['complete', 'unable', 'note', 'undo', 'send-back'] as const;
export type TaskActionKind = (typeof TASK_ACTIONS)[number];

export const taskActionSchema = deviceTimesSchema.extend({
  note: optionalText(LIMITS.noteLength),
  taskDefId: idSchema.optional(),
  periodKey: z
    .string()
    .regex(/^20\d\d-(W\d\d|\d\d|\d\d-\d\d)$/)
    .optional(),
});
export type TaskActionInput = z.infer<typeof taskActionSchema>;

const historyStepSchema = z.object({
  /** `beaten` is a tick that arrived after a colleague's. It is kept for its note. */
  kind: z.enum([...TASK_ACTIONS, 'beaten']),
  memberId: z.string(),
  memberName: z.string(),
  note: z.string().nullable(),
  at: z.string(),
  arrivedAt: z.string(),
});
export type HistoryStep = z.infer<typeof historyStepSchema>;

export const instanceDetailSchema = instanceSchema.extend({
  history: z.array(historyStepSchema),
  /** The same person's last periods of the task, newest first. */
  earlier: z.array(instanceSchema),
});
export type InstanceDetail = z.infer<typeof instanceDetailSchema>;

export const todayQuerySchema = z.object({
  memberId: idSchema.optional(),
  cursor: idSchema.optional(),
});
export type TodayQuery = z.infer<typeof todayQuerySchema>;

/** `revision` grows when the workspace's tasks, settings or absences change. */
export const todaySchema = listOf(instanceSchema).extend({ revision: z.number() });
export type Today = z.infer<typeof todaySchema>;

export const instanceQuerySchema = dayRangeSchema.safeExtend({
  ...todayQuerySchema.shape,
  state: instanceStateSchema.optional(),
});
export type InstanceQuery = z.infer<typeof instanceQuerySchema>;
