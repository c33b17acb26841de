import type { ChosenTasks, Task, TaskChanges } from '@tikir/core/contract/tasks';
import { changedTask } from '@tikir/core/tasks/changedTask';
import type { Caller, WorkspaceNow } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { findTasks, type StoredTask } from './queries';
import { readSetting } from './readSetting';
import { saveEdits } from './saveEdits';

/** Makes each task's own changes to it. Call it inside `reviseWorkspace`. */
export async function changeTasks(
  trx: Transaction,
  current: WorkspaceNow,
  tasks: StoredTask[],
  changesTo: (task: Task) => TaskChanges,
): Promise<Task[]> {
  const setting = await readSetting(
    trx,
    current,
    tasks.map(({ id }) => id),
  );
  const edits = tasks.map((before) => ({
    before,
    after: changedTask(before, changesTo(before), setting),
  }));
  await saveEdits(trx, current, edits);
  return edits.map(({ after }) => after);
}

export function updateTasks(
  db: Database,
  caller: Caller,
  { taskIds, ...changes }: TaskChanges & ChosenTasks,
): Promise<Task[]> {
  return reviseWorkspace(db, caller, async (trx, current) =>
    changeTasks(trx, current, await findTasks(trx, current.workspace.id, taskIds), () => changes),
  );
}

export async function updateTask(
  db: Database,
  caller: Caller,
  id: string,
  changes: TaskChanges,
): Promise<Task> {
  const [task] = await updateTasks(db, caller, { ...changes, taskIds: [id] });
  return task as Task;
}
