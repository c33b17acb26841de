import {
  recurrenceSchema,
  type BulkTaskChanges,
  type Task,
  type TaskChanges,
} from '@tikir/core/contract/tasks';
import { tidyRecurrence } from '@tikir/core/tasks/periods';
import type { Database } from '../../db/database';
import type { Caller, WorkspaceNow } from '../accounts/identify';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { updateAssignments } from './assignments';
import { checkNotPast } from './createTask';
import { findTask, findTasks, spellListName } from './queries';
import { syncInstances } from './syncInstances';

async function saveChanges(
  trx: Database,
  current: WorkspaceNow,
  before: Task,
  changes: TaskChanges,
): Promise<Task> {
  const merged = { ...before, ...changes };
  const recurrence = tidyRecurrence(recurrenceSchema.parse(merged));
  if (recurrence.dueDate !== before.dueDate) checkNotPast(recurrence.dueDate, current.today);
  const list = changes.list ? await spellListName(trx, current.workspace.id, merged) : merged.list;

  const task = { ...merged, ...recurrence, list };
  const { assigneeIds: _assigneeIds, ...definition } = task;
  await trx.updateTable('taskDefs').set(definition).where('id', '=', task.id).execute();
  await updateAssignments(trx, current, before, task);
  return task;
}

export function updateTask(
  db: Database,
  caller: Caller,
  id: string,
  changes: TaskChanges,
): Promise<Task> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const before = await findTask(trx, current.workspace.id, id);
    const task = await saveChanges(trx, current, before, changes);
    await syncInstances(trx, current, [task]);
    return task;
  });
}

export function updateTasks(
  db: Database,
  caller: Caller,
  { taskIds, ...changes }: BulkTaskChanges,
): Promise<Task[]> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const tasks: Task[] = [];
    for (const before of await findTasks(trx, current.workspace.id, taskIds)) {
      tasks.push(await saveChanges(trx, current, before, changes));
    }
    await syncInstances(trx, current, tasks);
    return tasks;
  });
}
