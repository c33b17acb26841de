import type { Instant } from '@tikir/core/calendar/instants';
import type { WorkspaceNow } from '../context/caller';
import type { Database, Transaction } from '../db/database';
import { inTransaction } from '../db/inTransaction';
import { lockChecklists } from './locks';

/** The first step of `reviseWorkspace`, for a transaction that changes several workspaces. */
export async function startRevision(
  trx: Transaction,
  workspaceId: string,
  now: Instant,
): Promise<WorkspaceNow> {
  const locked = await lockChecklists(trx, workspaceId);
  const revised = { revision: locked.revision + 1, dueAt: now };
  await trx.updateTable('workspaces').set(revised).where('id', '=', workspaceId).execute();
  return { workspace: { ...locked, ...revised }, now, today: locked.openedDay };
}

/**
 * Runs a change to what phones keep or reminders follow: tasks, members, settings or absences.
 * Such changes take turns. Each has a new revision, and makes the next sweep look at the workspace.
 */
export function reviseWorkspace<Result>(
  db: Database,
  { workspace, now }: WorkspaceNow,
  change: (trx: Transaction, current: WorkspaceNow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (trx) => change(trx, await startRevision(trx, workspace.id, now)));
}
