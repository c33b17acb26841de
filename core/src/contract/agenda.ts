import { z } from 'zod';
import { membershipSchema } from './accounts';
import { instanceSchema } from './instances';
import { taskSchema } from './tasks';

/** A task as one of its assignees may know it: without the other assignees. */
const assignedTaskSchema = taskSchema.omit({ assigneeIds: true }).extend({
  firstDue: z.string(),
  /** No reminder rings before this instant, when the task was assigned or retimed. */
  remindFrom: z.string(),
  /** This person's own last notes on the task, newest first. */
  recentNotes: z.array(z.string()),
});
export type AssignedTask = z.infer<typeof assignedTaskSchema>;

const snoozeSchema = z.object({ instanceId: z.string(), dueAt: z.string() });
export type Snooze = z.infer<typeof snoozeSchema>;

/** All that a phone keeps of one workspace, to list and ring its person's tasks with no network. */
export const agendaSchema = membershipSchema.extend({
  revision: z.number(),
  /** The working day on which it was read. */
  day: z.string(),
  /** The reminder times that had rung on that day. A change of zone doesn't ring them again. */
  rungTimes: z.array(z.string()),
  tasks: z.array(assignedTaskSchema),
  instances: z.array(instanceSchema),
  away: z.array(z.object({ from: z.string(), to: z.string() })),
  snoozes: z.array(snoozeSchema),
  /** For a manager: the coming days on which something is due, so that a summary will be sent. */
  summaryDays: z.array(z.string()),
});
export type Agenda = z.infer<typeof agendaSchema>;
