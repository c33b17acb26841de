import { dayStart } from '@tikir/core/calendar/workingDay';
import { byId, unique } from '@tikir/core/collections';
import type { List } from '@tikir/core/contract/common';
import type { InboxMessage, Message, ReadMessages, Unread } from '@tikir/core/contract/messages';
import { asSeenBy } from '@tikir/core/instances/privacy';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { pageOf } from '../../db/pages';
import { anyOf } from '../../db/sql';
import { selectInstances } from '../instances/queries';

const PAGE_SIZE = 50;
const PAGE_INSTANCES = 200;

/** A page ends early with the message that fills it with tasks. */
function countFitting(messages: Pick<Message, 'instanceIds'>[]): number {
  let instanceCount = 0;
  for (const [place, { instanceIds }] of messages.slice(0, PAGE_SIZE).entries()) {
    instanceCount += instanceIds.length;
    if (instanceCount >= PAGE_INSTANCES) return place + 1;
  }
  return PAGE_SIZE;
}

/** The caller's messages, newest first. */
export async function listInbox(
  db: Database,
  caller: Caller,
  cursor: string | undefined,
): Promise<List<InboxMessage>> {
  const { member, workspace } = caller;
  const own = db.selectFrom('messages').where('memberId', '=', member.id);
  let query = own
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('announcementRecipients')
        .select('announcementId')
        .where('announcementRecipients.memberId', '=', member.id)
        .whereRef('messageId', '=', 'messages.id')
        .as('announcementId'),
    )
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor) query = query.where('sequence', '<', own.select('sequence').where('id', '=', cursor));
  const messages = await query.execute();
  const { items, next } = pageOf(messages, countFitting(messages));

  const ids = unique(items.flatMap((message) => message.instanceIds));
  const instances = byId(
    await selectInstances(db, workspace.id).where('id', '=', anyOf(ids)).execute(),
  );
  const withTasks = items.map((message) => ({
    ...message,
    instances: message.instanceIds
      .flatMap((id) => instances.get(id) ?? [])
      .map((instance) => asSeenBy(caller, instance)),
  }));
  return { items: withTasks, next };
}

/** An earlier day's reminders don't count: people tick from Home, and a reply would drown in them. */
export function countUnread(db: Database, { workspace, member, today }: Caller): Promise<Unread> {
  return db
    .selectFrom('messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('memberId', '=', member.id)
    .where('readAt', 'is', null)
    .where((eb) =>
      eb.or([eb('kind', '!=', 'reminder'), eb('createdAt', '>=', dayStart(workspace, today))]),
    )
    .executeTakeFirstOrThrow();
}

export async function markRead(
  db: Database,
  caller: Caller,
  { messageIds }: ReadMessages,
): Promise<Unread> {
  await db
    .updateTable('messages')
    .set({ readAt: caller.now })
    .where('id', '=', anyOf(messageIds))
    .where('memberId', '=', caller.member.id)
    .where('readAt', 'is', null)
    .execute();
  return countUnread(db, caller);
}
