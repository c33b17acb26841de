import type { Day } from '@tikir/core/calendar/days';
import { Refusal } from '@tikir/core/contract/refusal';
import type { NewTask, Task } from '@tikir/core/contract/tasks';
import { LIMITS } from '@tikir/core/limits';
import { tidyRecurrence } from '@tikir/core/tasks/periods';
import type { Database } from '../../db/database';
import type { Caller, WorkspaceNow } from '../accounts/identify';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { startAssignments } from './assignments';
import { generateInstances } from './generateInstances';
import { liveTasks, spellListName } from './queries';

export function checkNotPast(dueDate: Day | null, today: Day): void {
  if (dueDate && dueDate < today) throw new Refusal('date_in_past', { field: 'dueDate' });
}

/** Call it inside `reviseWorkspace`. A task with no assignees makes no instances. */
export async function insertTask(
  trx: Database,
  current: WorkspaceNow,
  { assigneeIds, ...input }: NewTask & { libraryKey?: string },
): Promise<Task> {
  const { workspace, today } = current;
  const recurrence = tidyRecurrence(input);
  checkNotPast(recurrence.dueDate, today);
  const { count, lastPosition } = await liveTasks(trx, workspace.id)
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      eb.fn.max<number | null>('position').as('lastPosition'),
    ])
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.tasks) throw new Refusal('too_many_tasks');

  const definition = await trx
    .insertInto('taskDefs')
    .values({
      ...input,
      ...recurrence,
      workspaceId: workspace.id,
      list: await spellListName(trx, workspace.id, input),
      position: (lastPosition ?? 0) + 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const task = { ...definition, assigneeIds };
  await startAssignments(trx, current, task, assigneeIds);
  await generateInstances(trx, workspace, [task], today);
  return task;
}

export function createTask(db: Database, caller: Caller, input: NewTask): Promise<Task> {
  return reviseWorkspace(db, caller, (trx, current) => insertTask(trx, current, input));
}
