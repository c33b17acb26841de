import { addDays } from '@tikir/core/calendar/days';
import type { TaskReportQuery } from '@tikir/core/contract/taskReport';
import { ID_TAIL_LENGTH } from '@tikir/core/tasks/instanceId';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';

/** For a `from` clause: some rows of `instances`. */
export type Instances = RawBuilder<unknown>;

/** What the ids of one task's instances for one period start with. */
export const ID_PREFIX = sql`left(id::text, ${sql.lit(-ID_TAIL_LENGTH)}) collate "C"`;

export function dueInstances(
  workspaceId: string,
  { from, to, memberId }: TaskReportQuery,
): Instances {
  // The period's end is implied by the due day, and stated because the indexes are on it.
  return sql`(
    select * from visible_instances
    where workspace_id = ${workspaceId} and ${memberId ? sql`member_id = ${memberId}` : sql`true`}
      and due_date between ${from} and ${to}
      and period_end between ${from} and ${addDays(to, LONGEST_PERIOD_DAYS)}) as due`;
}

/**
 * Those that count for their person. A task that a colleague did counts as nothing, even for someone
 * who was excused before the tick arrived. A "Couldn't do it" stays as it is.
 */
export function countedAmong(due: Instances, doneAfterExcusing: string[]): Instances {
  return sql`(
    select * from ${due}
    where case
      when completion = 'everyone' then true
      when state = 'done' then done_for = member_id
      when state = 'excused' then ${ID_PREFIX} <> all(${doneAfterExcusing})
      else true end) as counted`;
}
