import { Refusal } from '@tikir/core/contract/refusal';
import { sql } from 'kysely';
import type { Transaction } from '../db/database';
import { prepared, type Given } from '../db/prepared';
import type { WorkspaceRow } from '../db/tables/accounts';

// Ticks share a workspace's checklist lock, and whatever changes many instances takes it alone.
// So an edit or a new day never interleaves with a tick, and the two never deadlock on rows.

export const shareChecklists = prepared((db, given: Given<{ workspaceId: string }>) =>
  db.selectNoFrom(
    sql`pg_advisory_xact_lock_shared(hashtextextended(${given('workspaceId')}, 0))`.as('lock'),
  ),
);

export async function lockChecklists(trx: Transaction, workspaceId: string): Promise<WorkspaceRow> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${workspaceId}, 0))`.execute(trx);
  return lockWorkspaceRow(trx, workspaceId);
}

/** Keeps out edits and other jobs, but not ticks. */
export function lockWorkspaceRow(trx: Transaction, workspaceId: string): Promise<WorkspaceRow> {
  return trx
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', workspaceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('workspace_not_found'));
}
