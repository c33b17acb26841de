import { z } from 'zod';
import { dayRangeSchema, idSchema } from './common';

export const timeReportQuerySchema = dayRangeSchema.safeExtend({ memberId: idSchema.optional() });
export type TimeReportQuery = z.infer<typeof timeReportQuerySchema>;

/** One person's shifts that began on one working day. Only ended, settled shifts add minutes. */
export const timeReportDaySchema = z.object({
  date: z.string(),
  /** `HH:mm`, as the workspace's clock showed it then. */
  firstIn: z.string(),
  /** `HH:mm`, or null while the day's last shift is open. */
  lastOut: z.string().nullable(),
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

const timeReportPersonSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  workedMin: z.number(),
  breakMin: z.number(),
  /** The days with a shift, oldest first. */
  days: z.array(timeReportDaySchema),
});
export type TimeReportPerson = z.infer<typeof timeReportPersonSchema>;

export const timeReportSchema = z.object({
  /** By name: every active employee, and anyone else who has a shift in the range. */
  people: z.array(timeReportPersonSchema),
});
export type TimeReport = z.infer<typeof timeReportSchema>;
