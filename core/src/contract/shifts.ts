import { z } from 'zod';
import { LIMITS } from '../limits';
import { deviceTimesSchema, idSchema, instantSchema, requiredText } from './common';
import { cellSchema } from './schedule';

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
  /** The day of the slot that holds or soon follows its start, else the day on which it began. */
  date: z.string(),
  /** When that day's scheduled hours end. */
  slotEnd: z.string().nullable(),
  /** The workspace's calendar at that time, so that a later change doesn't rewrite the day. */
  timeZone: z.string(),
  dayStartsAt: z.string(),
  status: z.enum(['working', 'onBreak', 'closed']),
  /** Both are 0 until it ends. */
  workedMin: z.number(),
  breakMin: z.number(),
  needsReview: z.boolean(),
  /** Its Start arrived after a later shift's, and no End has followed. It ends at its last tap. */
  endUnknown: z.boolean(),
  corrected: z.boolean(),
  /** A voided shift counts nowhere. */
  voided: z.boolean(),
  sentLater: z.boolean(),
  /** Grows with each change, so that a client can tell the newer of two copies. */
  version: z.number(),
});
export type Shift = z.infer<typeof shiftSchema>;

/** What a phone keeps of its person's clock and schedule. */
export const latestShiftSchema = z.object({
  /** The caller's open shift, or else the last that they ended. */
  shift: shiftSchema.nullable(),
  /** Their shifts from yesterday on, earliest first. */
  recent: z.array(shiftSchema),
  /** Their schedule from last Sunday to the end of next week. */
  cells: z.array(cellSchema),
});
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
  /** Oldest first, so the first holds the original times. A voided shift's last is its voiding. */
  corrections: z.array(correctionSchema),
  /** Its person was clocked in at another workspace for part of it. */
  overlapsOtherBranch: z.boolean(),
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

export const voidingSchema = newShiftSchema.pick({ reason: true });
export type Voiding = z.infer<typeof voidingSchema>;
