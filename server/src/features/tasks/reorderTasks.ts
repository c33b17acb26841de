import { unique } from '@tikir/core/collections';
import type { ChosenTasks, Task } from '@tikir/core/contract/tasks';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { spreadNews } from '../news/spreadNews';
import { findTasks } from './queries';

/** The named tasks trade places among themselves, so every other task stays where it is. */
export function reorderTasks(
  db: Database,
  caller: Caller,
  { taskIds }: ChosenTasks,
): Promise<Task[]> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const tasks = await findTasks(trx, current.workspace.id, taskIds);
    const positions = tasks.map((task) => task.position);
    await sql`
      update task_defs set position = wanted.position
      from unnest(${taskIds}::uuid[], ${positions}::int[]) as wanted (id, position)
      where task_defs.id = wanted.id`.execute(trx);

    const moved = tasks.filter(({ id }, place) => id !== taskIds[place]);
    if (moved.length > 0)
      await spreadNews(trx, current, unique(moved.flatMap(({ assigneeIds }) => assigneeIds)));
    return findTasks(trx, current.workspace.id, taskIds);
  });
}
