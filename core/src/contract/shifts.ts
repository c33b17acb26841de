import { z } from 'zod';
import { LIMITS } from '../limits';
import { deviceTimesSchema, idSchema, instantSchema, requiredText } from './common';
import { timeReportDaySchema } from './timeReport';

/** Each is also its route, under `/shifts/`. */
export const CLOCK_TAPS = ['clock-in', 'break/start', 'break/end', 'clock-out'] as const;
export type ClockTapKind = (typeof CLOCK_TAPS)[number];

export const MOST_BREAKS = 50;

export const clockOutSchema = deviceTimesSchema.extend({
  /** When a forgotten shift ended, by its person's word. A manager must then confirm it. */
  finishedAt: instantSchema.optional(),
});
export type ClockOut = z.infer<typeof clockOutSchema>;

const breakSchema = z.object({ start: z.string(), end: z.string().nullable() });
export type Break = z.infer<typeof breakSchema>;

const shiftTimesSchema = z.object({
  clockIn: z.string(),
  clockOut: z.string().nullable(),
  /** Oldest first. */
  breaks: z.array(breakSchema),
});
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

export const shiftSchema = shiftTimesSchema.extend({
  id: z.string(),
  workspaceId: z.string(),
  memberId: z.string(),
  /** The working day on which it began. */
  date: z.string(),
  /** The workspace's calendar at that time, so that a later change doesn't rewrite the day. */
  timeZone: z.string(),
  dayStartsAt: z.string(),
  status: z.enum(['working', 'onBreak', 'closed']),
  /** Both are 0 until it ends. */
  workedMin: z.number(),
  breakMin: z.number(),
  needsReview: z.boolean(),
  corrected: z.boolean(),
  sentLater: z.boolean(),
  /** Grows with each change, so that a client can tell the newer of two copies. */
  version: z.number(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** The caller's open shift, or else the last that they ended. */
export const latestShiftSchema = z.object({ shift: shiftSchema.nullable() });
export type LatestShift = z.infer<typeof latestShiftSchema>;

export const namedShiftSchema = shiftSchema.extend({ displayName: z.string() });
export type NamedShift = z.infer<typeof namedShiftSchema>;

const correctionSchema = z.object({
  managerName: z.string().nullable(),
  reason: z.string(),
  at: z.string(),
  /** The times that it replaced. Null when the manager added the shift. */
  before: shiftTimesSchema.nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;

export const shiftDetailSchema = namedShiftSchema.extend({
  /** Oldest first, so the first holds the original times. */
  corrections: z.array(correctionSchema),
});
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;

export const newShiftSchema = z.object({
  memberId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema,
  breaks: z
    .array(z.object({ start: instantSchema, end: instantSchema.nullable() }))
    .max(MOST_BREAKS)
    .optional(),
  reason: requiredText(LIMITS.noteLength),
});
export type NewShift = z.infer<typeof newShiftSchema>;

/** A time that is left out stays exactly as it is. */
export const shiftChangesSchema = newShiftSchema
  .omit({ memberId: true })
  .partial({ clockIn: true, clockOut: true })
  .extend({
    /** The version that `breaks` was edited from, so that a break taken since is not wiped out. */
    version: z.int().optional(),
  });
export type ShiftChanges = z.infer<typeof shiftChangesSchema>;

const timesheetDaySchema = timeReportDaySchema.extend({ shifts: z.array(shiftSchema) });
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

/** One person's part of the time report, with the shifts behind each day. */
export const timesheetSchema = z.object({
  workedMin: z.number(),
  breakMin: z.number(),
  days: z.array(timesheetDaySchema),
});
export type Timesheet = z.infer<typeof timesheetSchema>;
