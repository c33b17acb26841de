import { z } from 'zod';
import { LIMITS } from '../limits';
import { dayRangeSchema, deviceTimesSchema, idSchema, listOf, optionalText } from './common';
import { completionSchema, frequencySchema, readingSchema, readingValueSchema } from './tasks';

export const instanceStateSchema = z.enum(['open', 'done', 'unable', 'missed', 'excused']);
export type InstanceState = z.infer<typeof instanceStateSchema>;

/** Words that a row shows beside its own answer. */
const asideSchema = z.object({
  /**
   * "Couldn't do it" on a shared task, a note that lost to another tick, the last reply, or a
   * manager's correction, whose `value` is the reading that it replaced.
   */
  kind: z.enum(['unable', 'beaten', 'reply', 'correct']),
  memberId: z.string(),
  memberName: z.string(),
  note: z.string().nullable(),
  value: z.number().nullable(),
  at: z.string(),
});
export type Aside = z.infer<typeof asideSchema>;

const sendBackSchema = z.object({
  at: z.string(),
  reason: z.string().nullable(),
  /** Send-backs from this instant on came too late for it to be done again, and marked it as missed. */
  missedFrom: z.string().optional(),
});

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
  /** The last day on which a one-off stays on the list while it is unanswered. */
  overdueUntil: z.string().nullable(),
  /** When an edit stopped asking for it. */
  withdrawnAt: z.string().nullable(),
  reminderTime: z.string().nullable(),
  /** When it was saved, assigned or retimed, if that was during its period. Nothing rings for a time before that. */
  remindFrom: z.string().nullable(),
  /** Whether it is for whoever is on shift. */
  followsShift: z.boolean(),
  /** False when it is another shift's. */
  onDuty: z.boolean(),
  reading: readingSchema.nullable(),
  state: instanceStateSchema,
  note: z.string().nullable(),
  value: z.number().nullable(),
  outOfRange: z.boolean(),
  /** The working day of its tick or its "Couldn't do it". */
  answeredOn: z.string().nullable(),
  unableAt: z.string().nullable(),
  doneAt: z.string().nullable(),
  /** The member who ticked it. */
  doneBy: z.string().nullable(),
  doneByName: z.string().nullable(),
  /** The member for whom it counts. Not `doneBy` when a manager ticked for someone. */
  doneFor: z.string().nullable(),
  sentLater: z.boolean(),
  sentBackReason: z.string().nullable(),
  /** Unlike the reason above, this outlasts the next answer. */
  lastSendBack: sendBackSchema.nullable(),
  asides: z.array(asideSchema),
  /** Grows with each change, so that a client can tell the newer of two copies. */
  version: z.number(),
});
export type Instance = z.infer<typeof instanceSchema>;

export const TASK_ACTIONS = [
  'complete',
  'unable',
  'note',
  'undo',
  'send-back',
  'correct',
  'reply',
] as const;
export type TaskActionKind = (typeof TASK_ACTIONS)[number];

export const taskActionSchema = deviceTimesSchema.extend({
  note: optionalText(LIMITS.noteLength),
  /** The reading. Without it, a tick's reading is the number that starts its note. */
  value: readingValueSchema.nullish(),
  taskDefId: idSchema.optional(),
  periodKey: z
    .string()
    .regex(/^20\d\d-(W\d\d|\d\d|\d\d-\d\d)$/)
    .optional(),
});
export type TaskActionInput = z.infer<typeof taskActionSchema>;

const historyStepSchema = z.object({
  /**
   * Three kinds changed nothing, and are kept for their words. `beaten` is an answer that arrived
   * after another tick, `overtaken` one that was made before a send-back and arrived after it, and
   * `overtaken-send-back` the reverse.
   */
  kind: z.enum([...TASK_ACTIONS, 'beaten', 'overtaken', 'overtaken-send-back']),
  memberId: z.string(),
  memberName: z.string(),
  note: z.string().nullable(),
  value: z.number().nullable(),
  /** "Couldn't do it", or a reading out of range. */
  isProblem: z.boolean(),
  at: z.string(),
  arrivedAt: z.string(),
});
export type HistoryStep = z.infer<typeof historyStepSchema>;

export const instanceDetailSchema = instanceSchema.extend({
  history: z.array(historyStepSchema),
  /** The same person's last periods of the task, newest first. */
  earlier: z.array(instanceSchema),
  /** For a manager: the copies of the colleagues who still share it. */
  sharedWith: z.array(instanceSchema),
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
  taskDefId: idSchema.optional(),
  state: instanceStateSchema.optional(),
});
export type InstanceQuery = z.infer<typeof instanceQuerySchema>;
