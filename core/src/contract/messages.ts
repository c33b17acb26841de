import { z } from 'zod';
import { daySchema, idSchema, listOf, requiredText } from './common';
import { instanceSchema } from './instances';

export const messageKindSchema = z.enum([
  'reminder',
  'followUp',
  'summary',
  'sentBack',
  'markedMissed',
  'problem',
  'reply',
  'leaveRequested',
  'leaveWithdrawn',
  'leaveDecided',
  'hours',
  'announcement',
  'test',
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** Whether it quotes what someone wrote on a task and, unlike a send-back, asks for no tick. */
export function invitesReply(kind: MessageKind): boolean {
  return kind === 'markedMissed' || kind === 'problem' || kind === 'reply';
}

export const messageSchema = z.object({
  id: z.string(),
  kind: messageKindSchema,
  title: z.string(),
  body: z.string(),
  instanceIds: z.array(z.string()),
  createdAt: z.string(),
  readAt: z.string().nullable(),
  /** The manager who pressed "Remind now". */
  senderName: z.string().nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** What a notification is about, so that its buttons act on the right tasks. */
export const alertSubjectSchema = z.object({
  kind: messageKindSchema,
  workspaceId: idSchema,
  /** Whom it is for. An alert that was scheduled by the first release doesn't say. */
  memberId: idSchema.optional(),
  instanceIds: z.array(idSchema),
  /** The working day on which it rang, where the alert says. */
  day: daySchema.optional(),
});
export type AlertSubject = z.infer<typeof alertSubjectSchema>;

export const inboxQuerySchema = z.object({ cursor: idSchema.optional() });

export const unreadSchema = z.object({ count: z.number() });
export type Unread = z.infer<typeof unreadSchema>;

export const readMessagesSchema = z.object({ messageIds: z.array(idSchema).min(1).max(500) });
export type ReadMessages = z.infer<typeof readMessagesSchema>;

export const pushRegistrationSchema = z.object({ deviceToken: requiredText(1024) });

export const pushSettingSchema = z.object({ pushEnabled: z.boolean() });
export type PushSetting = z.infer<typeof pushSettingSchema>;

/** A message in the inbox, with its tasks as they stand now. */
const inboxMessageSchema = messageSchema.extend({
  instances: z.array(instanceSchema),
  announcementId: z.string().nullable(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;
export const inboxSchema = listOf(inboxMessageSchema);

export interface MessageText {
  title: string;
  body: string;
}
