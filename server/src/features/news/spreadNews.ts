import type { Instant } from '@tikir/core/calendar/instants';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';

// Rows are only ever added, so spreading news takes no lock and makes nobody wait.
const insertNews = prepared(
  (db, given: Given<{ workspaceId: string; topic: string; memberIds: string[]; now: Instant }>) =>
    db.insertInto('news').columns(['readerId', 'topic', 'createdAt']).expression(sql`
      select unnest(${given('memberIds')}::uuid[]), ${given('topic')}::text, ${given('now')}::timestamptz
      union select ${given('workspaceId')}::uuid, 'team', ${given('now')}::timestamptz`),
);

/** Has these people's phones read their agenda or inbox again, and the managers' whatever is in view. */
export async function spreadNews(
  trx: Transaction,
  { workspace, now }: { workspace: { id: string }; now: Instant },
  memberIds: string[] = [],
  topic: 'agenda' | 'inbox' = 'agenda',
): Promise<void> {
  await insertNews(trx, { workspaceId: workspace.id, topic, memberIds, now });
}

export async function spreadToEveryone(
  trx: Transaction,
  current: WorkspaceNow,
  topic?: 'agenda' | 'inbox',
): Promise<void> {
  const members = await trx
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', current.workspace.id)
    .execute();
  await spreadNews(
    trx,
    current,
    members.map(({ id }) => id),
    topic,
  );
}
