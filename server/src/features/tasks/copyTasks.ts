import { laterDay } from '@tikir/core/calendar/days';
import { unique } from '@tikir/core/collections';
import { Refusal } from '@tikir/core/contract/refusal';
import { taskChangesSchema, type ChosenTasks, type Task } from '@tikir/core/contract/tasks';
import { foldCase } from '@tikir/core/text/letters';
import type { Caller } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import { workspacesManagedBy } from '../../db/queries/members';
import { anyOf } from '../../db/sql';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { insertTasks, type TaskInput } from './createTask';
import { changesForClients } from './makeAllPrivate';
import { findTasks, isFinished, liveTasks, type StoredTask } from './queries';

function likeness({
  list,
  title,
  reminderTime,
}: Pick<Task, 'list' | 'title' | 'reminderTime'>): string {
  return foldCase([list, title, reminderTime].join('\n'));
}

/** Refuses unless the tasks are of one workspace that the caller manages. */
async function findOriginals(
  trx: Transaction,
  { member }: Caller,
  taskIds: string[],
): Promise<StoredTask[]> {
  const { workspaceId } = await trx
    .selectFrom('taskDefs')
    .select('workspaceId')
    .where('id', '=', anyOf(taskIds))
    .where('workspaceId', 'in', workspacesManagedBy(trx, member.userId))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return findTasks(trx, workspaceId, taskIds);
}

/** For those of the members who also work in the workspace: their member id there. */
async function findCounterparts(
  trx: Transaction,
  workspaceId: string,
  memberIds: string[],
): Promise<Map<string, string>> {
  const pairs = await trx
    .selectFrom('members as there')
    .innerJoin('members as here', 'here.userId', 'there.userId')
    .select(['there.id as thereId', 'here.id as hereId'])
    .where('there.id', '=', anyOf(memberIds))
    .where('here.workspaceId', '=', workspaceId)
    .where('here.active', '=', true)
    .execute();
  return new Map(pairs.map(({ thereId, hereId }) => [thereId, hereId]));
}

/** Copies another branch's tasks into the caller's workspace, but for those that it has already. */
export function copyTasks(db: Database, caller: Caller, { taskIds }: ChosenTasks): Promise<Task[]> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const { workspace, today } = current;
    const originals = await findOriginals(trx, caller, taskIds);
    const own = await liveTasks(trx, workspace.id)
      .selectAll()
      .where((eb) => eb.not(isFinished(today)))
      .execute();
    const present = new Set(own.map(likeness));
    const hereIds = await findCounterparts(
      trx,
      workspace.id,
      unique(originals.flatMap(({ assigneeIds }) => assigneeIds)),
    );

    const copies = originals
      .filter((task) => !present.has(likeness(task)))
      .map((task): TaskInput => {
        const { assigneeIds: _there, ...fields } = taskChangesSchema.parse(task);
        const assigneeIds = task.assigneeIds.flatMap((id) => hereIds.get(id) ?? []);
        return {
          ...fields,
          ...(assigneeIds.length > 0 && { assigneeIds }),
          ...(workspace.forClients && changesForClients(task)),
          title: task.title,
          frequency: task.frequency,
          dueDate: task.dueDate && laterDay(task.dueDate, today),
          libraryKey: task.libraryKey,
        };
      });
    return insertTasks(trx, current, copies);
  });
}
