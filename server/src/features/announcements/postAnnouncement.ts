import type { AnnouncementDetails, NewAnnouncement } from '@tikir/core/contract/announcements';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { listMembers } from '../../db/queries/members';
import { shareChecklists } from '../../locking/locks';
import { findAnnouncement } from './findAnnouncement';
import { sendAnnouncement } from './sendAnnouncement';

export async function postAnnouncement(
  services: Services<Transaction>,
  caller: Caller,
  { body }: NewAnnouncement,
): Promise<AnnouncementDetails> {
  const { db } = services;
  const { member, workspace, now } = caller;
  // Someone who joins now takes their turn before or after, and so gets it either way.
  await shareChecklists(db, { workspaceId: workspace.id });
  const { id } = await db
    .insertInto('announcements')
    .values({ workspaceId: workspace.id, body, createdBy: member.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const audience = (await listMembers(db, workspace.id))
    .filter((person) => person.active && person.id !== member.id)
    .map((person) => person.id);
  await sendAnnouncement(services, caller, { id, body, authorName: member.displayName }, audience);
  return findAnnouncement(db, caller, id);
}
