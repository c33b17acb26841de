import { z } from 'zod';
import { instanceSchema } from './instances';
import { completionSchema } from './tasks';

const problemSchema = instanceSchema
  .pick({ id: true, title: true, note: true, value: true, reading: true })
  .extend({ displayName: z.string(), at: z.string() });
export type Problem = z.infer<typeof problemSchema>;

const namedTaskSchema = z.object({
  taskDefId: z.string(),
  title: z.string(),
  list: z.string().nullable(),
  reminderTime: z.string().nullable(),
});

const unownedTaskSchema = namedTaskSchema.extend({
  why: z.enum(['needsPeople', 'nobodyOnShift', 'allAway']),
});
export type UnownedTask = z.infer<typeof unownedTaskSchema>;

const lateTaskSchema = namedTaskSchema.extend({
  /** One of its open instances. */
  id: z.string(),
  dueDate: z.string(),
  completion: completionSchema,
  /** The first few of those who have it open. */
  names: z.array(z.string()),
  peopleCount: z.number(),
});
export type LateTask = z.infer<typeof lateTaskSchema>;

const listProgressSchema = z.object({
  list: z.string().nullable(),
  total: z.number(),
  done: z.number(),
  /** Late or overdue. */
  late: z.number(),
  /** Its next reminder time today. */
  nextTime: z.string().nullable(),
});
export type ListProgress = z.infer<typeof listProgressSchema>;

const personProgressSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  openCount: z.number(),
  /** All of them follow the shift, and their person is not at work now, so none can be rung. */
  isOffShift: z.boolean(),
});
export type PersonProgress = z.infer<typeof personProgressSchema>;

/** Where the day's work stands. A task that one person is enough for counts once in every total. */
export const summarySchema = z.object({
  dueCount: z.number(),
  openCount: z.number(),
  /** The newest of today's. */
  problems: z.array(problemSchema),
  problemCount: z.number(),
  unowned: z.array(unownedTaskSchema),
  late: z.array(lateTaskSchema),
  lists: z.array(listProgressSchema),
  /** Who is here and has due or overdue tasks open, most first. */
  people: z.array(personProgressSchema),
});
export type Summary = z.infer<typeof summarySchema>;

/** What a manager's Home shows of the tasks. Its lists are cut short, so it stays small. */
export const overviewSchema = summarySchema.pick({ dueCount: true, lists: true }).extend({
  doneCount: z.number(),
  hasTasks: z.boolean(),
  hasPeople: z.boolean(),
  /** Those that this manager has not opened and nobody has put right, from any day. */
  problems: z.array(problemSchema),
  problemCount: z.number(),
  /** Each stands for the `count` tasks of its list that are nobody's for the same reason. */
  unowned: z.array(unownedTaskSchema.extend({ count: z.number() })),
  unownedCount: z.number(),
  listCount: z.number(),
  missedYesterday: z.number(),
  shiftsToReview: z.number(),
});
export type DayOverview = z.infer<typeof overviewSchema>;

/** One client's day, for their coach. */
export const clientDaySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  total: z.number(),
  done: z.number(),
  /** The last day on which they answered a task. */
  lastAnsweredOn: z.string().nullable(),
  /** The last day of their earliest period, from which the silence of someone who never answered counts. */
  firstAskedOn: z.string().nullable(),
  lastNote: z.string().nullable(),
  lastNoteTitle: z.string().nullable(),
  lastNoteAt: z.string().nullable(),
});
export type ClientDay = z.infer<typeof clientDaySchema>;

/** How one of a manager's workspaces is doing. */
export const branchStatusSchema = z.object({
  workspaceId: z.string(),
  late: z.number(),
  missedYesterday: z.number(),
});
export type BranchStatus = z.infer<typeof branchStatusSchema>;
