import { addDays, type Day } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { unique } from '@tikir/core/collections';
import type { Copied } from '@tikir/core/contract/schedule';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isAway } from '../absences/isAway';
import type { Caller } from '../accounts/identify';
import { followAbsences } from '../tasks/closePeriods';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';

/** Fills a week's empty cells from the week before. A cell that shows leave is not empty. */
export function copyLastWeek(db: Database, caller: Caller, week: Day): Promise<Copied> {
  const monday = weekAround(week).from;
  const aWeekLater = sql<Day>`slots.date + ${sql.lit(DAYS_IN_WEEK)}`;

  return reviseWorkspace(db, caller, async (trx, current) => {
    const copies = trx
      .selectFrom('scheduleSlots as slots')
      .innerJoin('members', 'members.id', 'slots.memberId')
      .select(['slots.workspaceId', 'memberId', aWeekLater.as('date'), 'start', 'end', 'dayOff'])
      .where('slots.workspaceId', '=', current.workspace.id)
      .where('date', '>=', addDays(monday, -DAYS_IN_WEEK))
      .where('date', '<', monday)
      .where('active', '=', true)
      // As `not exists`, it may be planned as a scan of all absences for each cell.
      .where(isAway('slots.memberId', aWeekLater), 'is', false);
    const filled = await trx
      .insertInto('scheduleSlots')
      .columns(['workspaceId', 'memberId', 'date', 'start', 'end', 'dayOff'])
      .expression(copies)
      .onConflict((conflict) => conflict.columns(['memberId', 'date']).doNothing())
      .returning('memberId')
      .execute();

    await followAbsences(trx, current, unique(filled.map(({ memberId }) => memberId)), monday);
    return { filled: filled.length };
  });
}
