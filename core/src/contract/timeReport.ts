import { z } from 'zod';
import { dayRangeSchema, idSchema } from './common';
import { leaveSchema } from './leave';
import { shiftSchema } from './shifts';

export const timeReportQuerySchema = dayRangeSchema.safeExtend({ memberId: idSchema.optional() });
export type TimeReportQuery = z.infer<typeof timeReportQuerySchema>;

/** One person's shifts of one day. Only ended, settled shifts add minutes. */
export const timeReportDaySchema = z.object({
  date: z.string(),
  /** `HH:mm`, as the workspace's clock showed it then. */
  firstIn: z.string(),
  /** `HH:mm`, or null while the day's last shift is open. */
  lastOut: z.string().nullable(),
  /** Each shift's own, earliest first. */
  times: z.array(z.object({ in: z.string(), out: z.string().nullable() })),
  workedMin: z.number(),
  breakMin: z.number(),
  /** 0 unless the day is flagged as a late start. */
  lateMin: z.number(),
  /** 0 unless the day is flagged as an early finish. */
  earlyMin: z.number(),
  /** A shift of this day is left out of the minutes until a manager confirms or corrects it. */
  needsReview: z.boolean(),
  /** A manager corrected or added a shift of this day. */
  corrected: z.boolean(),
});
export type TimeReportDay = z.infer<typeof timeReportDaySchema>;

export const timeFiguresSchema = z.object({
  workedMin: z.number(),
  breakMin: z.number(),
  /** A shift is still running, and adds its minutes when it ends. */
  running: z.boolean(),
  /** Calendar days of approved leave. */
  leaveDays: z.object({ annual: z.number(), sick: z.number(), personal: z.number() }),
  /** That leave, cut to the range. */
  leave: z.array(leaveSchema.pick({ type: true, from: true, to: true })),
  /** Days whose scheduled hours have passed with no shift and no leave. */
  absentDays: z.number(),
  /** Those days and hours. */
  absences: z.array(z.object({ date: z.string(), start: z.string(), end: z.string() })),
  /** The days with a shift, oldest first. */
  days: z.array(timeReportDaySchema),
});
export type TimeFigures = z.infer<typeof timeFiguresSchema>;

const timeReportPersonSchema = timeFiguresSchema.extend({
  memberId: z.string(),
  displayName: z.string(),
  active: z.boolean(),
});
export type TimeReportPerson = z.infer<typeof timeReportPersonSchema>;

export const timeReportSchema = z.object({
  /** By name: every active employee, and anyone else with a shift, leave or an absence in the range. */
  people: z.array(timeReportPersonSchema),
});
export type TimeReport = z.infer<typeof timeReportSchema>;

const timesheetDaySchema = timeReportDaySchema.extend({ shifts: z.array(shiftSchema) });
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

/** One person's part of the time report, with the shifts behind each day. */
export const timesheetSchema = timeFiguresSchema.extend({
  days: z.array(timesheetDaySchema),
  voided: z.array(shiftSchema),
});
export type Timesheet = z.infer<typeof timesheetSchema>;
