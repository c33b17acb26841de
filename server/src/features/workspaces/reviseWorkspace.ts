import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';
import { lockChecklists } from './locks';

/**
 * Runs a change to what phones keep or reminders follow: tasks, members, settings or absences.
 * Such changes take turns. Each has a new revision, which tells phones to read again, and makes the
 * next sweep look at the workspace.
 */
export function reviseWorkspace<Result>(
  db: Database,
  { workspace: { id }, now }: WorkspaceNow,
  change: (trx: Database, current: WorkspaceNow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const locked = await lockChecklists(trx, id);
    const revised = { revision: locked.revision + 1, dueAt: now };
    await trx.updateTable('workspaces').set(revised).where('id', '=', id).execute();
    return change(trx, { workspace: { ...locked, ...revised }, now, today: locked.openedDay });
  });
}
