import { z } from 'zod';
import { idSchema, requiredText } from './common';

export const ANNOUNCEMENT_MAX_LENGTH = 2000;

export const newAnnouncementSchema = z.object({ body: requiredText(ANNOUNCEMENT_MAX_LENGTH) });
export type NewAnnouncement = z.infer<typeof newAnnouncementSchema>;

export const announcementsQuerySchema = z.object({ cursor: idSchema.optional() });

// The optional fields go to managers alone: a coach's clients must not learn of each other.

export const announcementSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  body: z.string(),
  createdBy: z.string().nullable(),
  createdByName: z.string().nullable(),
  createdAt: z.string(),
  /** When the caller first opened it. */
  readAt: z.string().nullable(),
  /** It was sent to the caller, who has not opened it. */
  unread: z.boolean(),
  readCount: z.number().optional(),
  audienceCount: z.number().optional(),
});
export type Announcement = z.infer<typeof announcementSchema>;

const recipientSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  readAt: z.string().nullable(),
});
export type Recipient = z.infer<typeof recipientSchema>;

export const announcementDetailsSchema = announcementSchema.extend({
  readers: z.array(recipientSchema).optional(),
  nonReaders: z.array(recipientSchema).optional(),
});
export type AnnouncementDetails = z.infer<typeof announcementDetailsSchema>;

export const unreadAnnouncementsSchema = z.object({
  count: z.number(),
  newest: z.array(announcementSchema),
});
export type UnreadAnnouncements = z.infer<typeof unreadAnnouncementsSchema>;
