import type { Task } from '@tikir/core/contract/tasks';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { findTask } from './queries';
import { syncInstances } from './syncInstances';

/** Stops the task. It is archived, so that its past stays in reports. */
export function deleteTask(db: Database, caller: Caller, id: string): Promise<Task> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const task = { ...(await findTask(trx, current.workspace.id, id)), archived: true };
    await trx.updateTable('taskDefs').set({ archived: true }).where('id', '=', id).execute();
    await syncInstances(trx, current, [task]);
    return task;
  });
}
