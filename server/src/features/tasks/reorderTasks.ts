import type { Task, TaskOrder } from '@tikir/core/contract/tasks';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { findTasks } from './queries';

/** The named tasks trade places among themselves, so every other task stays where it is. */
export function reorderTasks(
  db: Database,
  caller: Caller,
  { taskIds }: TaskOrder,
): Promise<Task[]> {
  return reviseWorkspace(db, caller, async (trx, { workspace }) => {
    const positions = (await findTasks(trx, workspace.id, taskIds)).map((task) => task.position);
    await sql`
      update task_defs set position = wanted.position
      from unnest(${taskIds}::uuid[], ${positions}::int[]) as wanted (id, position)
      where task_defs.id = wanted.id`.execute(trx);
    return findTasks(trx, workspace.id, taskIds);
  });
}
