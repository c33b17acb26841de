import { addDays, type Day, type DayRange } from '@tikir/core/calendar/days';
import { tasksEndedOn } from '@tikir/core/reports/endedOn';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';

/** For a `from` clause: some rows of `instances`. */
export type Instances = RawBuilder<unknown>;

/** Which instances a report is about. */
export interface Scope extends DayRange {
  endedOn?: Day;
  memberId?: string;
  taskDefId?: string;
  /** Spelled as the tasks spell them. */
  lists?: string[];
}

export function dueInstances(
  workspaceIds: string[],
  { from, to, endedOn, memberId, taskDefId, lists }: Scope,
): Instances {
  const inWorkspace = sql`workspace_id = any(${workspaceIds})`;
  const conditions = [
    inWorkspace,
    sql`due_date between ${from} and ${to}`,
    // Implied by the due day, and stated because the indexes are on the period's end.
    sql`period_end between ${from} and ${addDays(to, LONGEST_PERIOD_DAYS)}`,
    endedOn && sql`period_end = ${endedOn} and least(period_end, withdrawn_on) = period_end`,
    memberId && sql`member_id = ${memberId}`,
    taskDefId && sql`task_def_id = ${taskDefId}`,
    lists &&
      sql`task_def_id in (select id from task_defs where ${inWorkspace} and list = any(${lists}))`,
  ];
  return sql`(
    select * from visible_instances where ${sql.join(conditions.filter(Boolean), sql` and `)}) as due`;
}

/** The outer query's row of `instances`, and the copies that share it. */
export function copiesIn(table: 'instances' | 'visible_instances'): Instances {
  return sql`(
    select instances.*
    union all
    select * from ${sql.table(table)} as copy
    where instances.completion = 'anyone' and copy.completion = 'anyone' and copy.id <> instances.id
      and (copy.task_def_id, copy.period_end, copy.period_key)
        = (instances.task_def_id, instances.period_end, instances.period_key)) as due`;
}

/** Whether a row of `due` is about its person: they answered it, or it is not another shift's. */
const IS_THEIRS = sql`case state
  when 'done' then done_for = member_id
  when 'unable' then true
  when 'open' then on_duty
  else answerable end`;

/**
 * The rows that count for their person. A task that a colleague did counts as nothing, even for someone
 * who was excused before the tick arrived. A "Couldn't do it" stays as it is.
 */
export function countedAmong(due: Instances): Instances {
  const isSharedAndExcused = sql`(completion = 'anyone' and state = 'excused')`;
  // Two parts, because with an `or` PostgreSQL plans as if every row needed the look at its copies.
  return sql`(
    select * from ${due} where ${IS_THEIRS} and not ${isSharedAndExcused}
    union all
    select * from ${due} where ${IS_THEIRS} and ${isSharedAndExcused} and not exists (
      select from instances as copy
      where copy.completion = 'anyone' and copy.state = 'done'
        and (copy.task_def_id, copy.period_end, copy.period_key)
          = (due.task_def_id, due.period_end, due.period_key))) as counted`;
}

/** A shared task takes the first of these states that any of its people has. */
const STATES = sql`array['done', 'unable', 'open', 'missed', 'excused']`;

/**
 * What a workspace's totals count, as rows of `workspace_id`, `state` and `id`: each person's own
 * task, a shared task once, and once a task for which nobody was on shift. Of several copies, `id`
 * is that of someone for whom the state counts, the first to answer.
 */
export function totalledAmong(due: Instances): RawBuilder<unknown> {
  const isOwnTask = sql`completion = 'everyone' and ${IS_THEIRS}`;
  return sql`(
    select workspace_id, state, id from ${due} where ${isOwnTask}
    union all
    select workspace_id, (${STATES})[min(array_position(${STATES}, state))],
      (array_agg(id order by array_position(${STATES}, state), ${IS_THEIRS} desc, unable_at, id))[1]
    from ${due}
    where (completion = 'anyone' or follows_shift) and not (state = 'excused' and saved_late)
    group by workspace_id, task_def_id, period_key, completion
    having completion = 'anyone' or not bool_or(${isOwnTask})) as totalled`;
}

/** How many tasks ended as missed with a day, as the report counts them, by workspace id. */
export async function countMissedOn(
  db: Database,
  workspaceIds: string[],
  day: Day,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ workspaceId: string; count: number }>`
    select workspace_id, count(*) from ${totalledAmong(dueInstances(workspaceIds, tasksEndedOn(day)))}
    where state = 'missed' group by workspace_id`.execute(db);
  return new Map(rows.map(({ workspaceId, count }) => [workspaceId, count]));
}
