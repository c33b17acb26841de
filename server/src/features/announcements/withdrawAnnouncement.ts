import type { Announcement } from '@tikir/core/contract/announcements';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { inTransaction } from '../../db/inTransaction';
import { shareChecklists } from '../../locking/locks';
import { spreadToEveryone } from '../news/spreadNews';
import { selectEvenWithdrawn } from './queries';

/** Takes it off every list and out of every inbox, and stops what is yet to be sent. Twice is harmless. */
export function withdrawAnnouncement(
  db: Database,
  caller: Caller,
  id: string,
): Promise<Announcement> {
  return inTransaction(db, async (trx) => {
    // So that it isn't sent to someone who is joining now.
    await shareChecklists(trx, { workspaceId: caller.workspace.id });
    const announcement = await selectEvenWithdrawn(trx, caller)
      .where('announcements.id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));

    await trx
      .updateTable('announcements')
      .set({ withdrawnAt: caller.now })
      .where('id', '=', id)
      .where('withdrawnAt', 'is', null)
      .execute();
    const messageIds = trx
      .selectFrom('announcementRecipients')
      .select('messageId')
      .where('announcementId', '=', id);
    await trx.deleteFrom('messages').where('id', 'in', messageIds).execute();
    await spreadToEveryone(trx, caller, 'inbox');
    return announcement;
  });
}
