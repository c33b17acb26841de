import { unique } from '@tikir/core/collections';
import { Refusal } from '@tikir/core/contract/refusal';
import type { TakeOver, Task } from '@tikir/core/contract/tasks';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { findMember } from '../../db/queries/members';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { isFinished, selectTasks, taskIdsOf } from './queries';
import { changeTasks } from './updateTask';

/** Gives a person the tasks that another was chosen for, and returns those tasks. */
export function takeOverTasks(
  db: Database,
  caller: Caller,
  memberId: string,
  { fromMemberId, handOver }: TakeOver,
): Promise<Task[]> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const { workspace, today } = current;
    const heir = await findMember(trx, workspace.id, memberId);
    const other = await findMember(trx, workspace.id, fromMemberId);
    if (!heir.active || heir.id === other.id) throw new Refusal('unknown_assignee');

    const tasks = await selectTasks(trx, workspace.id)
      .where('audience', '=', 'people')
      .where('id', 'in', taskIdsOf(trx, other.id))
      .where((eb) => eb.not(isFinished(today)))
      .execute();
    const changed = await changeTasks(trx, current, tasks, ({ assigneeIds }) => ({
      assigneeIds: unique([...assigneeIds, heir.id]).filter((id) => !handOver || id !== other.id),
    }));
    // Someone who is deactivated already would otherwise have them again on coming back.
    if (handOver)
      await trx
        .updateTable('assignments')
        .set({ removed: true })
        .where((eb) => eb.and({ memberId: other.id, paused: true }))
        .execute();
    return changed;
  });
}
