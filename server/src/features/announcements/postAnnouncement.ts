import type { AnnouncementDetails, NewAnnouncement } from '@tikir/core/contract/announcements';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { listMembers } from '../members/queries';
import { sendMessages, type Draft } from '../messages/sendMessages';
import { findAnnouncement } from './findAnnouncement';

/** Returns the message ids by member id. */
async function tellEveryoneElse(
  services: Services,
  caller: Caller,
  body: string,
): Promise<Map<string, string>> {
  const { member: author, workspace } = caller;
  const names = { workspace: workspace.name, name: author.displayName };
  const members = await listMembers(services.db, workspace.id);
  const drafts = members
    .filter(({ id, active }) => active && id !== author.id)
    .map(({ id }): Draft => ({
      memberId: id,
      kind: 'announcement',
      write: (t) => ({ title: t('announcements.messageTitle', names), body }),
    }));
  return sendMessages(services, caller, drafts);
}

/** Call it with a transaction as `services.db`. */
export async function postAnnouncement(
  services: Services,
  caller: Caller,
  { body }: NewAnnouncement,
): Promise<AnnouncementDetails> {
  const { db } = services;
  const { member, workspace, now } = caller;
  const { id } = await db
    .insertInto('announcements')
    .values({ workspaceId: workspace.id, body, createdBy: member.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const messageIds = await tellEveryoneElse(services, caller, body);
  const recipients = [...messageIds].map(([memberId, messageId]) => ({
    announcementId: id,
    memberId,
    messageId,
  }));
  if (recipients.length > 0) {
    await db.insertInto('announcementRecipients').values(recipients).execute();
  }
  return findAnnouncement(db, caller, id);
}
