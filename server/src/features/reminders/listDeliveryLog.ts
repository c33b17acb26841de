import { groupBy } from '@tikir/core/collections';
import type { List } from '@tikir/core/contract/common';
import type { DeliveryLogEntry, DeliveryLogQuery } from '@tikir/core/contract/reminders';
import { whoseRows, type Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { pageOf } from '../../db/pages';
import { anyOf } from '../../db/sql';

const PAGE_SIZE = 200;

/** What became of one day's reminders and summaries, newest first. */
export async function listDeliveryLog(
  db: Database,
  caller: Caller,
  asked: DeliveryLogQuery,
): Promise<List<DeliveryLogEntry>> {
  const memberId = whoseRows(caller, asked.memberId);
  const ofTheDay = db
    .selectFrom('reminderLog as log')
    .where('log.workspaceId', '=', caller.workspace.id)
    .where('log.day', '=', asked.date ?? caller.today);
  let query = ofTheDay
    .innerJoin('members', 'members.id', 'log.memberId')
    .leftJoin('messages', 'messages.id', 'log.messageId')
    .selectAll('log')
    .select(['displayName', 'readAt'])
    .orderBy('log.sequence', 'desc')
    .limit(PAGE_SIZE + 1);
  if (memberId) query = query.where('log.memberId', '=', memberId);
  if (asked.cursor)
    query = query.where(
      'log.sequence',
      '<',
      ofTheDay.select('sequence').where('id', '=', asked.cursor),
    );
  const { items, next } = pageOf(await query.execute(), PAGE_SIZE);

  const messageIds = items.flatMap((entry) => entry.messageId ?? []);
  const deliveries = await db
    .selectFrom('deliveries')
    .selectAll()
    .where('messageId', '=', anyOf(messageIds))
    .orderBy('channel')
    .execute();
  const byMessage = groupBy(deliveries, (delivery): string | null => delivery.messageId);
  return {
    items: items.map((entry) => ({ ...entry, deliveries: byMessage.get(entry.messageId) ?? [] })),
    next,
  };
}
