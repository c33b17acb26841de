import type { Announcement, UnreadAnnouncements } from '@tikir/core/contract/announcements';
import type { List } from '@tikir/core/contract/common';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { pageOf } from '../../db/pages';
import { selectAnnouncements } from './queries';

const PAGE_SIZE = 20;
const SHOWN_ON_HOME = 2;

export async function listAnnouncements(
  db: Database,
  caller: Caller,
  cursor: string | undefined,
): Promise<List<Announcement>> {
  let query = selectAnnouncements(db, caller).limit(PAGE_SIZE + 1);
  if (cursor) {
    const last = db
      .selectFrom('announcements')
      .select('sequence')
      .where('id', '=', cursor)
      .where('workspaceId', '=', caller.workspace.id);
    query = query.where('announcements.sequence', '<', last);
  }
  return pageOf(await query.execute(), PAGE_SIZE);
}

export async function listUnreadAnnouncements(
  db: Database,
  caller: Caller,
): Promise<UnreadAnnouncements> {
  const newest = await selectAnnouncements(db, caller)
    .select((eb) => eb.fn.countAll<number>().over().as('total'))
    .where('own.memberId', '=', caller.member.id)
    .where('own.readAt', 'is', null)
    .limit(SHOWN_ON_HOME)
    .execute();
  return { count: newest[0]?.total ?? 0, newest };
}
