import type { List } from '@tikir/core/contract/common';
import type { Instance } from '@tikir/core/contract/instances';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import { isListed } from './conditions';
import { selectInstances } from './queries';

const PAGE_INSTANCES = 500;

/** Everyone's list for today, in the manager's order. A page holds whole tasks, and its cursor is its last task's id. */
export async function listTeamToday(
  db: Database,
  { workspace, today }: Caller,
  cursor?: string,
): Promise<List<Instance>> {
  const sizes = db
    .selectFrom('instances')
    .select((eb) => ['taskDefId', eb.fn.countAll<number>().as('size')])
    .where('workspaceId', '=', workspace.id)
    .where(isListed(today))
    .groupBy('taskDefId');
  const tasks = await db
    .selectFrom('taskDefs')
    .leftJoin(sizes.as('sizes'), 'taskDefId', 'id')
    .select(['id', sql<number>`coalesce(size, 0)`.as('size')])
    .where('workspaceId', '=', workspace.id)
    .orderBy('position')
    .orderBy('id')
    .execute();

  const left = tasks
    .slice(tasks.findIndex(({ id }) => id === cursor) + 1)
    .filter(({ size }) => size > 0);
  const taskIds: string[] = [];
  let count = 0;
  for (const { id, size } of left) {
    if (count >= PAGE_INSTANCES) break;
    taskIds.push(id);
    count += size;
  }

  const items = await selectInstances(db, workspace.id)
    .where(isListed(today))
    .where('taskDefId', '=', anyOf(taskIds))
    .execute();
  return { items, next: taskIds.length < left.length ? (taskIds.at(-1) ?? null) : null };
}
