import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';
import { generateInstances, periodsTable, type Definition } from './generateInstances';

/** Withdraws the current instances whose key no longer applies, and brings back those whose does. */
async function withdrawOrRestore(
  trx: Database,
  { workspace, now, today }: WorkspaceNow,
  tasks: Definition[],
): Promise<void> {
  await sql`
    update instances
    set withdrawn_at = case when withdrawn_at is null then ${now}::timestamptz end
    where workspace_id = ${workspace.id} and period_end >= ${today}
      and task_def_id = any(${tasks.map((task) => task.id)})
      and (withdrawn_at is null) <> ((task_def_id, period_key, member_id) in (
        select task_def_id, period_key, member_id
        from ${periodsTable(workspace, tasks, today)}
        join live_assignments using (task_def_id)))`.execute(trx);
}

/** Gives open instances their task's present title and due day, unless that day has passed. */
export async function applyEdits(
  trx: Database,
  { workspace, today }: WorkspaceNow,
  tasks: Definition[],
): Promise<void> {
  const edited = sql`(periods.title, periods.frequency,
    case when periods.due_date < ${today} then instances.due_date else periods.due_date end)`;
  await sql`
    update instances
    set (title, frequency, due_date) = ${edited}, version = version + 1
    from ${periodsTable(workspace, tasks, today)}
    where workspace_id = ${workspace.id} and instances.period_end >= ${today} and state = 'open'
      and instances.task_def_id = periods.task_def_id and instances.period_key = periods.period_key
      and (instances.title, instances.frequency, instances.due_date) <> ${edited}`.execute(trx);
}

/** Someone who joins a "one person is enough" task that is already done finds it done. */
async function shareTicks(
  trx: Database,
  { workspace, today }: WorkspaceNow,
  tasks: Definition[],
): Promise<void> {
  await sql`
    update instances
    set state = 'done', note = ticked.note, done_at = ticked.done_at, done_by = ticked.done_by,
        done_for = ticked.done_for, answered_on = ticked.answered_on,
        sent_later = ticked.sent_later, sent_back_reason = null, version = instances.version + 1
    from instances ticked
    where ticked.workspace_id = ${workspace.id} and ticked.period_end >= ${today}
      and ticked.task_def_id = any(${tasks.map((task) => task.id)})
      and ticked.completion = 'anyone' and ticked.done_for = ticked.member_id
      and instances.workspace_id = ${workspace.id} and instances.period_end >= ${today}
      and instances.task_def_id = ticked.task_def_id and instances.period_key = ticked.period_key
      and instances.completion = 'anyone' and instances.state = 'open'
      and instances.withdrawn_at is null`.execute(trx);
}

/**
 * A one-off task's date is its key, so moving it must not ask again for what has been done. Once its
 * day is over, a new date does ask again.
 */
export async function withdrawRepeatedOneOffs(
  trx: Database,
  { workspace, now, today }: WorkspaceNow,
  taskIds: string[],
): Promise<void> {
  await sql`
    update instances set withdrawn_at = ${now}
    where workspace_id = ${workspace.id} and period_end >= ${today} and task_def_id = any(${taskIds})
      and frequency = 'once' and state = 'open' and withdrawn_at is null
      and exists (
        select from instances done
        where done.workspace_id = ${workspace.id} and done.task_def_id = instances.task_def_id
          and done.frequency = 'once' and done.state = 'done' and done.withdrawn_at is not null
          and (done.member_id = instances.member_id
               or (done.completion = 'anyone' and instances.completion = 'anyone')))`.execute(trx);
}

/** Brings the current periods' instances in line with their definitions and assignees. */
export async function syncInstances(
  trx: Database,
  current: WorkspaceNow,
  tasks: Definition[],
): Promise<void> {
  await withdrawOrRestore(trx, current, tasks);
  await applyEdits(trx, current, tasks);
  await generateInstances(trx, current.workspace, tasks, current.today);
  await shareTicks(trx, current, tasks);
  await withdrawRepeatedOneOffs(
    trx,
    current,
    tasks.map((task) => task.id),
  );
}
