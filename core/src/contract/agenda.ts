import { z } from 'zod';
import { membershipSchema } from './accounts';
import { instanceSchema } from './instances';
import { taskSchema } from './tasks';

/** A task as one of its assignees may know it: without the other assignees. */
const assignedTaskSchema = taskSchema.omit({ assigneeIds: true }).extend({
  /** What is due before this day is among the agenda's instances. A phone foresees the rest. */
  firstDue: z.string(),
  /** This person's own last notes on the task, newest first. */
  recentNotes: z.array(z.string()),
  /** On a shared task, the last note that anyone left. */
  lastNote: z.object({ memberName: z.string(), note: z.string(), at: z.string() }).nullable(),
});
export type AssignedTask = z.infer<typeof assignedTaskSchema>;

const snoozeSchema = z.object({ instanceId: z.string(), dueAt: z.string() });
export type Snooze = z.infer<typeof snoozeSchema>;

/** When one person is away, scheduled and clocked in. */
const attendanceSchema = z.object({
  away: z.array(z.object({ from: z.string(), to: z.string() })),
  slots: z.array(z.object({ date: z.string(), start: z.string(), end: z.string() })),
  shifts: z.array(z.object({ clockIn: z.string(), clockOut: z.string().nullable() })),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** All that a phone keeps of one workspace, to list and ring its person's tasks with no network. */
export const agendaSchema = membershipSchema.extend({
  ...attendanceSchema.shape,
  revision: z.number(),
  /** The agenda's stamp in the news when it was read. */
  stamp: z.number(),
  /** The working day on which it was read. */
  day: z.string(),
  /** The reminders (`09:00`) and follow-ups (`09:00+30`) that had rung on that day. A change of zone doesn't ring them again. */
  rungTimes: z.array(z.string()),
  tasks: z.array(assignedTaskSchema),
  instances: z.array(instanceSchema),
  snoozes: z.array(snoozeSchema),
  /** For a manager: the coming days on which something is due, so that a summary will be sent. */
  summaryDays: z.array(z.string()),
});
export type Agenda = z.infer<typeof agendaSchema>;
