import { randomUUID } from 'node:crypto';
import { Refusal } from '@tikir/core/contract/refusal';
import type { NewTask, Task, TaskChanges } from '@tikir/core/contract/tasks';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { LIMITS } from '@tikir/core/limits';
import { changedTask } from '@tikir/core/tasks/changedTask';
import { tidyRecurrence } from '@tikir/core/tasks/periods';
import type { Caller, WorkspaceNow } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { isFinished, liveTasks, type StoredTask } from './queries';
import { readSetting } from './readSetting';
import { saveEdits } from './saveEdits';

export type TaskInput = TaskChanges &
  Pick<Task, 'title' | 'frequency'> & { libraryKey?: string | null };

/** What a new task has wherever its maker says nothing. */
export function blankTask({ id: workspaceId, forClients }: Workspace, position = 0): StoredTask {
  return {
    id: randomUUID(),
    workspaceId,
    title: '',
    note: null,
    ...tidyRecurrence({ frequency: 'daily' }),
    reminderTime: null,
    followUpMin: null,
    audience: 'people',
    assigneeIds: [],
    completion: forClients ? 'everyone' : 'anyone',
    noteRequired: false,
    reading: null,
    list: null,
    position,
    archived: false,
    switchedOn: {},
    libraryKey: null,
  };
}

/** Call it inside `reviseWorkspace`. A task that names no people makes no instances. */
export async function insertTasks(
  trx: Transaction,
  current: WorkspaceNow,
  inputs: TaskInput[],
): Promise<Task[]> {
  const { workspace, today } = current;
  const { count, lastPosition } = await liveTasks(trx, workspace.id)
    .select((eb) => [
      eb.fn
        .countAll<number>()
        .filterWhere(eb.not(isFinished(today)))
        .as('count'),
      eb.fn.max<number | null>('position').as('lastPosition'),
    ])
    .executeTakeFirstOrThrow();
  if (count + inputs.length > LIMITS.tasks) throw new Refusal('too_many_tasks');

  const setting = await readSetting(trx, current);
  const tasks = inputs.map((input, place) =>
    changedTask(blankTask(workspace, (lastPosition ?? 0) + place + 1), input, setting),
  );
  await saveEdits(
    trx,
    current,
    tasks.map((after) => ({ before: null, after })),
  );
  return tasks;
}

export function createTasks(db: Database, caller: Caller, inputs: TaskInput[]): Promise<Task[]> {
  return reviseWorkspace(db, caller, (trx, current) => insertTasks(trx, current, inputs));
}

export async function createTask(db: Database, caller: Caller, input: NewTask): Promise<Task> {
  const [task] = await createTasks(db, caller, [input]);
  return task as Task;
}
