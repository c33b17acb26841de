import { z } from 'zod';

export const BOARD_STATUSES = ['working', 'onBreak', 'finished', 'onLeave', 'notStarted'] as const;
export type BoardStatus = (typeof BOARD_STATUSES)[number];

/** Where one person stands today. */
export const boardEntrySchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  status: z.enum(BOARD_STATUSES),
  /** When the running shift or break began. */
  since: z.string().nullable(),
  /** The day's shifts and the running one so far, without any that needs review. */
  workedMin: z.number(),
  lateMin: z.number(),
  earlyMin: z.number(),
  /** Due or overdue. 0 for someone who is away, as in the summary. */
  openTasks: z.number(),
  /** Whether any shift of theirs needs review, from whichever day. */
  needsReview: z.boolean(),
  /** An open shift whose End seems forgotten. */
  unendedShift: z.object({ id: z.string(), date: z.string() }).nullable(),
  /** When the schedule has them start today, or tomorrow if that is within two hours. `HH:mm`. */
  slotStart: z.string().nullable(),
  /** Their hours have begun, the minutes of grace are over, and they haven't clocked in. */
  notInYet: z.boolean(),
  dayOff: z.boolean(),
});
export type BoardEntry = z.infer<typeof boardEntrySchema>;

/** One group of the board, with only its first few people. */
export const boardGroupSchema = z.object({
  status: z.enum(BOARD_STATUSES),
  count: z.number(),
  first: z.array(boardEntrySchema),
});
export type BoardGroup = z.infer<typeof boardGroupSchema>;
