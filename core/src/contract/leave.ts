import { z } from 'zod';
import { LIMITS } from '../limits';
import { dayRangeSchema, daySchema, idSchema, optionalText, requiredText } from './common';

export const LEAVE_TYPES = ['annual', 'sick', 'personal'] as const;
const leaveTypeSchema = z.enum(LEAVE_TYPES);
export type LeaveType = z.infer<typeof leaveTypeSchema>;

const leaveStateSchema = z.enum(['pending', 'approved', 'declined', 'cancelled']);
export type LeaveState = z.infer<typeof leaveStateSchema>;

export const newLeaveSchema = dayRangeSchema.safeExtend({
  type: leaveTypeSchema,
  note: optionalText(LIMITS.noteLength),
  /** From a manager: whose leave to record. It is approved at once. */
  memberId: idSchema.optional(),
});
export type NewLeave = z.infer<typeof newLeaveSchema>;

const REASON_MAX_LENGTH = 300;
export const declineSchema = z.object({ reason: requiredText(REASON_MAX_LENGTH) });
export type Decline = z.infer<typeof declineSchema>;

export const takeBackSchema = declineSchema.extend({
  /** The first day to give back. By default today, so that the days already taken stay leave. */
  from: daySchema.optional(),
});
export type TakeBack = z.infer<typeof takeBackSchema>;

export const leaveQuerySchema = z.object({
  memberId: idSchema.optional(),
  state: leaveStateSchema.optional(),
  cursor: idSchema.optional(),
});
export type LeaveQuery = z.infer<typeof leaveQuerySchema>;

export const leaveSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  displayName: z.string(),
  type: leaveTypeSchema,
  from: z.string(),
  to: z.string(),
  note: z.string().nullable(),
  state: leaveStateSchema,
  /** Why a manager declined it, or cancelled it after approving it. */
  declineReason: z.string().nullable(),
  decidedBy: z.string().nullable(),
  createdAt: z.string(),
});
export type Leave = z.infer<typeof leaveSchema>;

export const pendingCountSchema = z.object({ count: z.number() });
export type PendingCount = z.infer<typeof pendingCountSchema>;
