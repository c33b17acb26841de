import type { List } from '@tikir/core/contract/common';
import type { Leave, LeaveQuery, PendingCount } from '@tikir/core/contract/leave';
import { sql } from 'kysely';
import { whoseRows, type Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { pageOf } from '../../db/pages';

const PAGE_SIZE = 50;

export const REQUESTER_NAME = sql<string>`(
  select display_name from members where id = leave_requests.member_id)`.as('displayName');

/** The latest days first, except that the pending queue starts with the most pressing. */
export async function listLeave(
  db: Database,
  caller: Caller,
  { memberId: askedFor, state, cursor }: LeaveQuery,
): Promise<List<Leave>> {
  const memberId = whoseRows(caller, askedFor);
  const direction = state === 'pending' ? 'asc' : 'desc';
  const inWorkspace = db.selectFrom('leaveRequests').where('workspaceId', '=', caller.workspace.id);

  let query = inWorkspace
    .selectAll()
    .select(REQUESTER_NAME)
    .orderBy('from', direction)
    .orderBy('id', direction)
    .limit(PAGE_SIZE + 1);
  if (memberId) query = query.where('memberId', '=', memberId);
  if (state) query = query.where('state', '=', state);
  if (cursor) {
    const lastSeen = inWorkspace.select(['from', 'id']).where('id', '=', cursor);
    query = query.where(sql`("from", id)`, direction === 'asc' ? '>' : '<', lastSeen);
  }
  return pageOf(await query.execute(), PAGE_SIZE);
}

export function countPending(db: Database, workspaceId: string): Promise<PendingCount> {
  return db
    .selectFrom('leaveRequests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('workspaceId', '=', workspaceId)
    .where('state', '=', 'pending')
    .executeTakeFirstOrThrow();
}
