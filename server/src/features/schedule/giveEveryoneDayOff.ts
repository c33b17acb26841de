import type { Day } from '@tikir/core/calendar/days';
import type { Filled } from '@tikir/core/contract/schedule';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { followCells } from './followCells';

/** Marks the day as off for every active person, in place of any hours. */
export function giveEveryoneDayOff(db: Database, caller: Caller, date: Day): Promise<Filled> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const { rows } = await sql<{ memberId: string }>`
      insert into schedule_slots (workspace_id, member_id, date, day_off)
      select workspace_id, id, ${date}, true
      from members where workspace_id = ${current.workspace.id} and active
      on conflict (member_id, date) do update set day_off = true, start = null, "end" = null
      returning member_id`.execute(trx);
    await followCells(trx, current, rows, { from: date, to: date });
    return { filled: rows.length };
  });
}
