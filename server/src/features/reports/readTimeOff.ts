import type { Day } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import type { TimeReportQuery } from '@tikir/core/contract/timeReport';
import type { TimeRecords, UnclaimedHours } from '@tikir/core/reports/countRange';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';

type Whose = { memberId: string };

function readLeave(
  db: Database,
  { workspace }: Caller,
  { from, to, memberId }: TimeReportQuery,
): Promise<(TimeRecords['leave'][number] & Whose)[]> {
  return db
    .selectFrom('leaveRequests')
    .select([
      'memberId',
      'type',
      sql<Day>`greatest("from", ${from})`.as('from'),
      sql<Day>`least("to", ${to})`.as('to'),
    ])
    .where((eb) => eb.and({ workspaceId: workspace.id, memberId, state: 'approved' }))
    .where('to', '>=', from)
    .where('from', '<=', to)
    .orderBy('from')
    .execute();
}

// Not plain joins: on days newer than its statistics, PostgreSQL may compare every shift with every slot.
async function readUnclaimed(
  db: Database,
  { workspace, today }: Caller,
  { from, to, memberId }: TimeReportQuery,
): Promise<(UnclaimedHours & Whose)[]> {
  const isTheirs = memberId ? sql`member_id = ${memberId}` : sql`true`;
  const isAsked = sql`workspace_id = ${workspace.id} and ${isTheirs}
    and date between ${from} and ${to < today ? to : today}`;
  const { rows } = await sql<UnclaimedHours & Whose>`
    select member_id, date, start, "end", array(
      select json_build_object('clockIn', clock_in, 'clockOut', clock_out) from shifts
      where member_id = unclaimed.member_id and clock_out is not null
        and date between unclaimed.date - 1 and unclaimed.date + 1
    ) as nearby
    from (
      select member_id, date from schedule_slots where ${isAsked} and not day_off and not lapsed
      except
      select member_id, date from shifts where ${isAsked}
    ) as unclaimed,
    lateral (
      select start, "end" from schedule_slots
      where member_id = unclaimed.member_id and date = unclaimed.date
      limit 1
    ) as hours
    order by date`.execute(db);
  return rows;
}

/** Finds each person's leave, and their scheduled days with no shift. */
export async function readTimeOff(
  db: Database,
  caller: Caller,
  asked: TimeReportQuery,
): Promise<(memberId: string) => Omit<TimeRecords, 'shifts'>> {
  const [leave, unclaimed] = await Promise.all([
    readLeave(db, caller, asked),
    readUnclaimed(db, caller, asked),
  ]);
  const leaveOf = groupBy(leave, ({ memberId }) => memberId);
  const unclaimedOf = groupBy(unclaimed, ({ memberId }) => memberId);
  return (id) => ({ leave: leaveOf.get(id) ?? [], unclaimed: unclaimedOf.get(id) ?? [] });
}
