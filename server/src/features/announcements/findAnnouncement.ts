import type { AnnouncementDetails, Recipient } from '@tikir/core/contract/announcements';
import { Refusal } from '@tikir/core/contract/refusal';
import { compareNames } from '@tikir/core/text/letters';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { IS_COUNTED, selectAnnouncements } from './queries';

async function listAudience(db: Database, announcementId: string): Promise<Recipient[]> {
  const audience = await db
    .selectFrom('announcementRecipients')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'displayName', 'readAt'])
    .where('announcementId', '=', announcementId)
    .where(IS_COUNTED)
    .execute();
  return audience.sort((a, b) => compareNames(a.displayName, b.displayName));
}

/** For a manager, it comes with who has and has not read it. */
export async function findAnnouncement(
  db: Database,
  caller: Caller,
  id: string,
): Promise<AnnouncementDetails> {
  const announcement = await selectAnnouncements(db, caller)
    .where('announcements.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (caller.member.role !== 'manager') return announcement;

  const audience = await listAudience(db, id);
  return {
    ...announcement,
    readers: audience.filter(({ readAt }) => readAt),
    nonReaders: audience.filter(({ readAt }) => !readAt),
  };
}
