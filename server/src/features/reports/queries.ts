import { addDays, type Day } from '@tikir/core/calendar/days';
import type { TaskReportQuery } from '@tikir/core/contract/taskReport';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';

/** For a `from` clause: some rows of `instances`. */
export type Instances = RawBuilder<unknown>;

export function dueInstances(
  workspaceIds: string[],
  { from, to, memberId }: TaskReportQuery,
): Instances {
  // The period's end is implied by the due day, and stated because the indexes are on it.
  return sql`(
    select * from visible_instances
    where workspace_id = any(${workspaceIds}) and ${memberId ? sql`member_id = ${memberId}` : sql`true`}
      and due_date between ${from} and ${to}
      and period_end between ${from} and ${addDays(to, LONGEST_PERIOD_DAYS)}) as due`;
}

/**
 * Whether a row of `due` counts for its person. Another shift's does not, unless they answered it.
 * A task that a colleague did counts as nothing, even for someone who was excused before the tick
 * arrived. A "Couldn't do it" stays as it is.
 */
const COUNTS = sql`case state
  when 'done' then done_for = member_id
  when 'unable' then true
  when 'open' then on_duty
  when 'missed' then answerable
  else answerable and (completion = 'everyone' or not exists (
    select from instances as copy
    where copy.completion = 'anyone' and copy.state = 'done'
      and (copy.task_def_id, copy.period_end, copy.period_key)
        = (due.task_def_id, due.period_end, due.period_key))) end`;

export function countedAmong(due: Instances): Instances {
  return sql`(select * from ${due} where ${COUNTS}) as counted`;
}

/** A shared task takes the first of these states that any of its people has. */
const STATES = sql`array['done', 'unable', 'open', 'missed', 'excused']`;

/**
 * What a workspace's totals count, as rows of `workspace_id` and `state`: each person's own task, a
 * shared task once, and once a task for which nobody was on shift.
 */
export function totalledAmong(due: Instances): RawBuilder<unknown> {
  return sql`(
    select workspace_id, state from ${due} where completion = 'everyone' and ${COUNTS}
    union all
    select workspace_id, (${STATES})[min(array_position(${STATES}, state))] from ${due}
    where (completion = 'anyone' or follows_shift) and not (state = 'excused' and saved_late)
    group by workspace_id, task_def_id, period_key, completion
    having completion = 'anyone' or not bool_or(completion = 'everyone' and ${COUNTS})) as totalled`;
}

/** The report's missed total for one due day, by workspace id. */
export async function countMissedOn(
  db: Database,
  workspaceIds: string[],
  day: Day,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ workspaceId: string; count: number }>`
    select workspace_id, count(*) from ${totalledAmong(dueInstances(workspaceIds, { from: day, to: day }))}
    where state = 'missed' group by workspace_id`.execute(db);
  return new Map(rows.map(({ workspaceId, count }) => [workspaceId, count]));
}
