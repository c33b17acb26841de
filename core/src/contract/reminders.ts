import { z } from 'zod';
import { LIMITS } from '../limits';
import { daySchema, deviceTimesSchema, idSchema, instantSchema } from './common';
import { messageKindSchema } from './messages';

/** Why a reminder that fell due was not sent. */
const SILENCES = [
  'deactivated',
  'away',
  'finished',
  'set_too_late',
  'clocked_out',
  'outage',
] as const;
export type Silence = (typeof SILENCES)[number];

export const snoozeInputSchema = deviceTimesSchema.extend({
  instanceIds: z.array(idSchema).min(1).max(LIMITS.tasks),
});
export type SnoozeInput = z.infer<typeof snoozeInputSchema>;

export const snoozedSchema = z.object({ instanceIds: z.array(z.string()), dueAt: z.string() });
export type Snoozed = z.infer<typeof snoozedSchema>;

export const remindNowSchema = z.object({
  memberId: idSchema,
  /** Without it, all of that person's open tasks. */
  instanceIds: z.array(idSchema).min(1).max(LIMITS.tasks).optional(),
});
export type RemindNow = z.infer<typeof remindNowSchema>;

/** A phone's word on what it has scheduled. `coversUntil` is null when it may not ring at all. */
export const phonePlanReportSchema = z.object({
  revision: z.int32().min(0),
  coversUntil: instantSchema.nullable(),
  alerts: z.array(z.object({ at: instantSchema, instanceIds: z.array(idSchema) })).optional(),
  /** Whether its person has refused notifications in the phone's own settings. */
  turnedOff: z.boolean().optional(),
});
export type PhonePlanReport = z.infer<typeof phonePlanReportSchema>;

/** The ways in which a reminder can reach a person, beyond the inbox. */
export const reachSchema = z.object({
  memberId: z.string(),
  push: z.boolean(),
  telegram: z.boolean(),
  phone: z.boolean(),
  phonePlannedAt: z.string().nullable(),
  /** Tasks whose reminder was set or changed after the phone last planned. */
  notPickedUp: z.array(z.string()),
  away: z.array(z.object({ from: z.string(), to: z.string() })),
});
export type Reach = z.infer<typeof reachSchema>;

export const CHANNELS = ['push', 'telegram'] as const;
export type Channel = (typeof CHANNELS)[number];

const deliverySchema = z.object({
  channel: z.enum(CHANNELS),
  state: z.enum(['waiting', 'sending', 'sent', 'skipped', 'failed']),
  reason: z
    .enum([
      ...SILENCES,
      'not_configured',
      'not_linked',
      'turned_off',
      'no_device',
      'unreachable',
      'blocked',
      'rejected',
      'expired',
    ])
    .nullable(),
  sentAt: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const deliveryLogQuerySchema = z.object({
  date: daySchema.optional(),
  memberId: idSchema.optional(),
  cursor: idSchema.optional(),
});
export type DeliveryLogQuery = z.infer<typeof deliveryLogQuerySchema>;

/** What became of one reminder or summary for one person. */
export const deliveryLogEntrySchema = z.object({
  id: z.string(),
  kind: messageKindSchema,
  memberId: z.string(),
  displayName: z.string(),
  dueAt: z.string(),
  createdAt: z.string(),
  titles: z.array(z.string()),
  /** Why no message was made. Null when one was. */
  silence: z.enum(SILENCES).nullable(),
  setOnPhone: z.boolean(),
  /** Whether the person had turned alerts off, in the app or on their phone. */
  alertsOff: z.boolean(),
  readAt: z.string().nullable(),
  deliveries: z.array(deliverySchema),
});
export type DeliveryLogEntry = z.infer<typeof deliveryLogEntrySchema>;
