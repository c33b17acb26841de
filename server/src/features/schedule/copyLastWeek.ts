import { addDays, type Day, type DayRange } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import type { Filled } from '@tikir/core/contract/schedule';
import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { followCells } from './followCells';

/**
 * Fills a week's unplanned cells from the week before, those under leave too. Where leave covered
 * an unplanned day last week, that weekday's last plan is taken, from as far back as the week before
 * the leave.
 */
export function copyLastWeek(db: Database, caller: Caller, day: Day): Promise<Filled> {
  const week = weekAround(day);
  const lastWeek = weekAround(addDays(day, -DAYS_IN_WEEK));
  const sameWeekdayIn = ({ from }: DayRange): RawBuilder<Day> =>
    sql`${from}::date + extract(isodow from date)::int - 1`;

  return reviseWorkspace(db, caller, async (trx, current) => {
    const { id } = current.workspace;
    const { rows } = await sql<{ memberId: string }>`
      with plans as (
        select * from schedule_slots
        where workspace_id = ${id} and date between ${lastWeek.from} and ${lastWeek.to}
        union all
        select slots.* from leave_requests as leave join schedule_slots as slots using (member_id)
        where leave.workspace_id = ${id} and state = 'approved' and "to" >= ${lastWeek.from}
          and ${sameWeekdayIn(lastWeek)} between "from" and "to"
          and date >= "from" - ${sql.lit(DAYS_IN_WEEK)} and date < ${lastWeek.from}
      )
      insert into schedule_slots (workspace_id, member_id, date, start, "end", day_off)
      select distinct on (member_id, new_date)
        plans.workspace_id, member_id, ${sameWeekdayIn(week)} as new_date, start, "end", day_off
      from plans join members on members.id = member_id
      where active
      order by member_id, new_date, date desc
      on conflict (member_id, date) do nothing
      returning member_id`.execute(trx);
    await followCells(trx, current, rows, week);
    return { filled: rows.length };
  });
}
