import { addDays, type Day } from '@tikir/core/calendar/days';
import { LONGEST_PERIOD_DAYS } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { spreadNews } from '../news/spreadNews';
import { followDuty, followDutyOf } from './followDuty';

/**
 * Gives its final state to each unanswered instance that ended on `since` or later: excused if its
 * person was away from its due day to its end, and otherwise missed. For one that follows the
 * shift, `answerable` says whose miss it is.
 */
async function closePeriods(
  trx: Transaction,
  workspaceId: string,
  since: Day,
  only: RawBuilder<boolean>,
): Promise<void> {
  const lastDay = sql`least(period_end, withdrawn_on)`;
  const finalState = sql`case
    when follows_shift then case when saved_late then 'excused' else 'missed' end
    when exists (
      select from away
      where away.member_id = instances.member_id
        and away.days @> daterange(least(due_date, ${lastDay}), ${lastDay}, '[]')
    ) then 'excused' else 'missed' end`;
  await sql`
    with away as materialized (
      select member_id, range_agg(daterange("from", "to", '[]')) as days
      from absences
      where workspace_id = ${workspaceId} and "to" >= ${addDays(since, -LONGEST_PERIOD_DAYS)}
      group by member_id)
    update instances set state = ${finalState}, version = version + 1
    where workspace_id = ${workspaceId} and period_end >= ${since} and answered_on is null
      and case when withdrawn_at is null
        then period_end < (select opened_day from workspaces where id = ${workspaceId})
        else state <> 'open' end
      and (state = 'open' or state <> ${finalState}) and ${only}`.execute(trx);
}

/** Works out again whose some instances are, and how those that have ended count. */
export async function settleInstances(
  trx: Transaction,
  current: WorkspaceNow,
  since: Day,
  only: RawBuilder<boolean> = sql`true`,
): Promise<void> {
  await followDuty(trx, current, since, only);
  await closePeriods(trx, current.workspace.id, since, only);
}

/** Call it inside `reviseWorkspace` when these people's hours or absences have changed from a day on. */
export async function followAbsences(
  trx: Transaction,
  current: WorkspaceNow,
  memberIds: string[],
  from: Day,
): Promise<void> {
  await settleInstances(trx, current, from, sql`instances.member_id = any(${memberIds})`);
  await spreadNews(trx, current, memberIds);
}

/** Call it, holding the checklists' lock, when a person's shifts have changed from a day on. */
export async function followShifts(
  trx: Transaction,
  current: WorkspaceNow,
  memberId: string,
  from: Day,
): Promise<void> {
  // A shift may begin on the eve of the day that it belongs to.
  await followDutyOf(trx, current, addDays(from, -1), memberId);
  await spreadNews(trx, current, [memberId]);
}
