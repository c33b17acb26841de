import { addDays, type Day } from '@tikir/core/calendar/days';
import { Refusal } from '@tikir/core/contract/refusal';
import type { ListedTask, Task } from '@tikir/core/contract/tasks';
import { LIMITS } from '@tikir/core/limits';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import type { Tables } from '../../db/tables';

export type StoredTask = Task & Selectable<Tables['taskDefs']>;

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

/** A one-off that everyone has answered, or whose overdue days have run out. */
export function isFinished(today: Day): RawBuilder<boolean> {
  return sql`(task_defs.frequency = 'once' and coalesce((
    select bool_and(answered_on is not null or ${sql`overdue_until < ${today}`}
                    or (overdue_until is null and withdrawn_at is null))
      filter (where withdrawn_at is null or answered_on is not null)
    from instances where task_def_id = task_defs.id and period_end = task_defs.due_date), false))`;
}

export function needsPeople(today: Day): RawBuilder<boolean> {
  return sql`(not exists (select from live_assignments where task_def_id = task_defs.id)
    and not ${isFinished(today)})`;
}

export function selectTasks(
  db: Database,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'taskDefs', StoredTask> {
  const assigneeIds = sql<string[]>`array(
    select member_id from live_assignments
    where task_def_id = task_defs.id order by live_assignments.position)`;
  return liveTasks(db, workspaceId)
    .selectAll()
    .select(assigneeIds.as('assigneeIds'))
    .orderBy('position');
}

/** All but the finished one-offs that can no longer be put right either. */
export function listTasks(db: Database, { workspace, today }: WorkspaceNow): Promise<ListedTask[]> {
  const oldest = addDays(today, -LIMITS.overdueDays - LIMITS.correctionDays);
  return selectTasks(db, workspace.id)
    .select(isFinished(today).as('finished'))
    .where(sql<boolean>`(due_date >= ${oldest} or not ${isFinished(today)})`)
    .execute();
}

export function findTask(db: Database, workspaceId: string, id: string): Promise<StoredTask> {
  return selectTasks(db, workspaceId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

/** Refuses unless every id is one of the workspace's tasks. */
export async function findTasks(
  db: Database,
  workspaceId: string,
  ids: string[],
): Promise<StoredTask[]> {
  const tasks = await selectTasks(db, workspaceId).where('id', '=', anyOf(ids)).execute();
  if (tasks.length !== ids.length) throw new Refusal('not_found');
  return tasks;
}

/** A subquery: the tasks that a person was given, even if they are deactivated now. */
export function taskIdsOf(
  db: Database,
  memberId: string,
): SelectQueryBuilder<Tables, 'assignments', { taskDefId: string }> {
  return db
    .selectFrom('assignments')
    .select('taskDefId')
    .where('memberId', '=', memberId)
    .where('removed', '=', false);
}
