import type { Instant } from '@tikir/core/calendar/instants';
import type { Generated } from 'kysely';

export interface AnnouncementTables {
  announcements: {
    id: Generated<string>;
    sequence: Generated<number>;
    workspaceId: string;
    body: string;
    createdBy: string | null;
    createdAt: Instant;
    withdrawnAt: Instant | null;
  };
  /** Everyone whom it was sent to, and anyone who joined too late for that but opened it. Never its author. */
  announcementRecipients: {
    announcementId: string;
    memberId: string;
    /** The inbox message that told them of it. */
    messageId: string | null;
    readAt: Instant | null;
  };
}
