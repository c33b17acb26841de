import type { Task } from '@tikir/core/contract/tasks';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { findTask } from './queries';
import { saveEdits } from './saveEdits';

/** Stops the task. It is archived, so that its past stays in reports. */
export function deleteTask(db: Database, caller: Caller, id: string): Promise<Task> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const before = await findTask(trx, current.workspace.id, id);
    const after = { ...before, archived: true };
    await saveEdits(trx, current, [{ before, after }]);
    return after;
  });
}
