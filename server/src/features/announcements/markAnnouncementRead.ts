import type { AnnouncementDetails } from '@tikir/core/contract/announcements';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { inTransaction } from '../../db/inTransaction';
import { shareChecklists } from '../../locking/locks';
import { findAnnouncement } from './findAnnouncement';

/** Keeps the time of the first reading. The inbox message about it stops being new as well. */
export async function markAnnouncementRead(
  db: Database,
  caller: Caller,
  id: string,
): Promise<AnnouncementDetails> {
  const { member, now } = caller;
  const announcement = await findAnnouncement(db, caller, id);
  if (announcement.readAt || announcement.createdBy === member.id) return announcement;

  await inTransaction(db, async (trx) => {
    await shareChecklists(trx, { workspaceId: member.workspaceId });
    await sql`
      with recipient as (
        insert into announcement_recipients (announcement_id, member_id, read_at)
        values (${id}, ${member.id}, ${now})
        on conflict (announcement_id, member_id) do update set read_at = excluded.read_at
        where announcement_recipients.read_at is null
        returning message_id)
      update messages set read_at = ${now}
      where id = (select message_id from recipient) and read_at is null`.execute(trx);
  });
  return findAnnouncement(db, caller, id);
}
