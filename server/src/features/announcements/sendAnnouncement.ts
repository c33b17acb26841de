import { addMinutes, MINUTES_IN_DAY } from '@tikir/core/calendar/instants';
import type { Announcement } from '@tikir/core/contract/announcements';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { sendMessages, type MessageDraft } from '../messages/sendMessages';

const DAYS_WORTH_CATCHING_UP = 7;

type News = Pick<Announcement, 'id' | 'body'> & { authorName: string };

/** Adds people to its audience, and tells them. */
export async function sendAnnouncement(
  services: Services<Transaction>,
  current: WorkspaceNow,
  { id, body, authorName }: News,
  memberIds: string[],
): Promise<void> {
  const names = { workspace: current.workspace.name, name: authorName };
  const drafts = memberIds.map((memberId): MessageDraft => ({
    memberId,
    kind: 'announcement',
    write: (t) => ({ title: t('announcements.messageTitle', names), body }),
  }));
  const messageIds = await sendMessages(services, current, drafts);
  const recipients = [...messageIds].map(([memberId, messageId]) => ({
    announcementId: id,
    memberId,
    messageId,
  }));
  if (recipients.length > 0) {
    await services.db.insertInto('announcementRecipients').values(recipients).execute();
  }
}

/** Gives someone who joins or comes back what they missed lately. Call it inside `reviseWorkspace`. */
export async function sendRecentAnnouncements(
  services: Services<Transaction>,
  current: WorkspaceNow,
  memberId: string,
): Promise<void> {
  const { db } = services;
  const received = db
    .selectFrom('announcementRecipients')
    .select('announcementId')
    .where('memberId', '=', memberId);
  const missed = await db
    .selectFrom('announcements')
    .innerJoin('members as author', 'author.id', 'createdBy')
    .select(['announcements.id', 'body', 'author.displayName as authorName'])
    .where('announcements.workspaceId', '=', current.workspace.id)
    .where(
      'announcements.createdAt',
      '>=',
      addMinutes(current.now, -DAYS_WORTH_CATCHING_UP * MINUTES_IN_DAY),
    )
    .where('withdrawnAt', 'is', null)
    .where('createdBy', '!=', memberId)
    .where('announcements.id', 'not in', received)
    .orderBy('sequence')
    .execute();
  for (const news of missed) await sendAnnouncement(services, current, news, [memberId]);
}
