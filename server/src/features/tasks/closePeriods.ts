import { addDays, type Day } from '@tikir/core/calendar/days';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';

/**
 * Gives its final state to each unanswered instance whose period ended on `since` or later:
 * excused if its person was away from its due day to its period's end, and otherwise missed.
 */
export async function closePeriods(
  trx: Database,
  workspaceId: string,
  since: Day,
  only: RawBuilder<unknown> = sql`true`,
): Promise<void> {
  const finalState = sql`case when exists (
      select from away
      where away.member_id = instances.member_id
        and away.days @> daterange(due_date, period_end, '[]')
    ) then 'excused' else 'missed' end`;
  await sql`
    with away as materialized (
      select member_id, range_agg(daterange("from", "to", '[]')) as days
      from absences
      where workspace_id = ${workspaceId} and "to" >= ${addDays(since, -LONGEST_PERIOD_DAYS)}
      group by member_id)
    update instances set state = ${finalState}, version = version + 1
    where workspace_id = ${workspaceId} and period_end >= ${since}
      and period_end < (select opened_day from workspaces where id = ${workspaceId})
      and withdrawn_at is null and state in ('open', 'missed', 'excused')
      and (state = 'open' or state <> ${finalState}) and ${only}`.execute(trx);
}

/** Call it inside `reviseWorkspace` when these people's absences have changed from a day on. */
export async function followAbsences(
  trx: Database,
  { workspace, today }: WorkspaceNow,
  memberIds: string[],
  from: Day,
): Promise<void> {
  if (from < today) await closePeriods(trx, workspace.id, from, sql`member_id = any(${memberIds})`);
}
