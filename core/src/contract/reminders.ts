import { z } from 'zod';
import { LIMITS } from '../limits';
import { SILENCES } from '../reminders/ringing';
import { daySchema, deviceTimesSchema, idSchema, instantSchema } from './common';
import { messageKindSchema } from './messages';

export const snoozeInputSchema = deviceTimesSchema.extend({
  instanceIds: z.array(idSchema).min(1).max(LIMITS.tasks),
});
export type SnoozeInput = z.infer<typeof snoozeInputSchema>;

export const snoozedSchema = z.object({ instanceIds: z.array(z.string()), dueAt: z.string() });
export type Snoozed = z.infer<typeof snoozedSchema>;

export const remindNowSchema = z.object({ memberId: idSchema });

export const summarySchema = z.object({
  dueCount: z.number(),
  /** A task that one person is enough for counts once, however many have it open. */
  openCount: z.number(),
  /** Who is here and has due or overdue tasks open, most first. */
  people: z.array(
    z.object({
      memberId: z.string(),
      displayName: z.string(),
      open: z.array(z.object({ id: z.string(), title: z.string() })),
    }),
  ),
  /** Titles of the tasks whose assignees are all away. */
  uncovered: z.array(z.string()),
  unable: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      displayName: z.string(),
      note: z.string().nullable(),
    }),
  ),
});
export type Summary = z.infer<typeof summarySchema>;

/** A phone's word on what it has scheduled. `coversUntil` is null when it may not ring at all. */
export const phonePlanReportSchema = z.object({
  revision: z.int32().min(0),
  coversUntil: instantSchema.nullable(),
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
  readAt: z.string().nullable(),
  deliveries: z.array(deliverySchema),
});
export type DeliveryLogEntry = z.infer<typeof deliveryLogEntrySchema>;
