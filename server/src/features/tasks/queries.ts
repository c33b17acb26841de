import { Refusal } from '@tikir/core/contract/refusal';
import type { Task } from '@tikir/core/contract/tasks';
import { foldCase } from '@tikir/core/text/letters';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import type { Tables } from '../../db/tables';

/** The workspace's definitions that have not been deleted. */
export function liveTasks(
  db: Database,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'taskDefs', object> {
  return db
    .selectFrom('taskDefs')
    .where('taskDefs.workspaceId', '=', workspaceId)
    .where('archived', '=', false);
}

function selectTasks(
  db: Database,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'taskDefs', Task> {
  const assigneeIds = sql<string[]>`array(
    select member_id from assignments
    where task_def_id = task_defs.id and not removed order by assignments.position)`;
  return liveTasks(db, workspaceId)
    .selectAll()
    .select(assigneeIds.as('assigneeIds'))
    .orderBy('position');
}

export function listTasks(db: Database, workspaceId: string): Promise<Task[]> {
  return selectTasks(db, workspaceId).execute();
}

export function findTask(db: Database, workspaceId: string, id: string): Promise<Task> {
  return selectTasks(db, workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Refuses unless every id is one of the workspace's tasks. */
export async function findTasks(db: Database, workspaceId: string, ids: string[]): Promise<Task[]> {
  const tasks = await selectTasks(db, workspaceId).where('id', '=', anyOf(ids)).execute();
  if (tasks.length !== ids.length) throw new Refusal('not_found');
  return tasks;
}

/** "closing" joins the list "Closing" when another task is in it. */
export async function spellListName(
  db: Database,
  workspaceId: string,
  task: { id?: string; list?: string | null },
): Promise<string | null> {
  if (!task.list) return null;
  const typed = foldCase(task.list);
  const lists = await liveTasks(db, workspaceId)
    .select('list')
    .distinct()
    .where('id', 'is distinct from', task.id ?? null)
    .execute();
  return lists.find(({ list }) => list && foldCase(list) === typed)?.list ?? task.list;
}
