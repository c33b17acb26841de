import { z } from 'zod';
import { dayRangeSchema, idSchema } from './common';
import { instanceSchema } from './instances';

/** The range is of due days. */
export const taskReportQuerySchema = dayRangeSchema.safeExtend({ memberId: idSchema.optional() });
export type TaskReportQuery = z.infer<typeof taskReportQuerySchema>;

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
  /** A task for which one person is enough counts once, so the people may add up to more. */
  totals: taskCountsSchema,
  /** By name: every active employee, and anyone else for whom a task counts in the range. */
  people: z.array(taskReportPersonSchema),
});
export type TaskReport = z.infer<typeof taskReportSchema>;

const taskReportLineSchema = instanceSchema
  .pick({ id: true, dueDate: true, title: true, state: true, note: true, doneAt: true })
  .extend({
    /** The name of the manager who ticked it for this person, if one did. */
    tickedBy: z.string().nullable(),
  });
export type TaskReportLine = z.infer<typeof taskReportLineSchema>;

/** The report with a line for each thing that it counts, oldest first. */
export const itemisedTaskReportSchema = taskReportSchema.extend({
  people: z.array(taskReportPersonSchema.extend({ lines: z.array(taskReportLineSchema) })),
});
export type ItemisedTaskReport = z.infer<typeof itemisedTaskReportSchema>;
