import { z } from 'zod';
import { LIMITS } from '../limits';
import { dayRangeSchema, daySchema, idSchema, optionalLine } from './common';
import { instanceSchema, instanceStateSchema } from './instances';

/** The range is of due days. */
export const taskReportQuerySchema = dayRangeSchema.safeExtend({
  memberId: idSchema.optional(),
  taskDefId: idSchema.optional(),
  /** The tasks that are in this list now, or were when they were deleted. */
  list: optionalLine(LIMITS.nameLength),
  /** Only those whose day, week or month ended with this day. */
  endedOn: daySchema.optional(),
});
export type TaskReportQuery = z.infer<typeof taskReportQuerySchema>;

export const taskLogQuerySchema = taskReportQuerySchema.safeExtend({
  state: instanceStateSchema.optional(),
  /** The most lines in one reply. */
  limit: z.coerce.number().int().min(1).max(LIMITS.pdfLines).optional(),
  /** A day, and how many of its lines have been read. */
  cursor: z
    .string()
    .regex(/^[\d-]{10}_\d{1,7}$/)
    .refine((cursor) => daySchema.safeParse(cursor.split('_')[0]).success)
    .optional(),
});
export type TaskLogQuery = z.infer<typeof taskLogQuerySchema>;

const taskCountsSchema = z.object({
  done: z.number(),
  unable: z.number(),
  missed: z.number(),
  excused: z.number(),
  open: z.number(),
});
export type TaskCounts = z.infer<typeof taskCountsSchema>;

const taskReportPersonSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  ...taskCountsSchema.shape,
});

export const taskReportSchema = z.object({
  /**
   * A task for which one person is enough counts once, and so does one that was nobody's. So the
   * people may add up to more or to less.
   */
  totals: taskCountsSchema,
  /** By name: every active employee, and anyone else for whom a task counts in the range. */
  people: z.array(taskReportPersonSchema),
});
export type TaskReport = z.infer<typeof taskReportSchema>;

/** One thing that a report counts. Its `asides` hold every reason and beaten note, however many. */
export const logLineSchema = instanceSchema.extend({
  /** Whoever answered, or else the first few of those whose task it was. None when it was nobody's. */
  names: z.array(z.string()),
  peopleCount: z.number(),
  /** The name of the manager who ticked it for its person, if one did. */
  tickedBy: z.string().nullable(),
});
export type LogLine = z.infer<typeof logLineSchema>;

const taskReportLineSchema = logLineSchema.pick({
  id: true,
  dueDate: true,
  reminderTime: true,
  title: true,
  state: true,
  doneAt: true,
  unableAt: true,
  tickedBy: true,
  note: true,
  reading: true,
  value: true,
  outOfRange: true,
  asides: true,
  sentBackReason: true,
  lastSendBack: true,
});
export type TaskReportLine = z.infer<typeof taskReportLineSchema>;

/** The report with each person's lines, in order of day and time. */
export const itemisedTaskReportSchema = taskReportSchema.extend({
  people: z.array(taskReportPersonSchema.extend({ lines: z.array(taskReportLineSchema) })),
});
export type ItemisedTaskReport = z.infer<typeof itemisedTaskReportSchema>;
