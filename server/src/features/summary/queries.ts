import type { Day } from '@tikir/core/calendar/days';
import type { Summary } from '@tikir/core/contract/summary';
import type { Tally } from '@tikir/core/summary/summary';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { isDue, isHeld, isListed } from '../instances/conditions';
import type { selectProblems } from '../notes/queries';

/** Today's lists of these workspaces, counted by the database so that no size of team makes them long. */
export async function readTallies(
  db: Database,
  workspaceIds: string[],
  today: Day,
): Promise<(Tally & { workspaceId: string })[]> {
  const { rows } = await sql<Tally & { workspaceId: string }>`
    select tallies.*, list,
      array(select display_name from members where id = any(member_ids)) as names
    from (
      select workspace_id, task_def_id, period_key, completion, state, due_date, answered_on,
        reminder_time, follows_shift, ${isHeld(workspaceIds, today)} as is_held,
        min(sent_back_reason) as sent_back_reason, remind_from, min(title) as title,
        count(*), min(id::text) as id, (array_agg(member_id))[1:3] as member_ids
      from instances
      where workspace_id = any(${workspaceIds}) and ${isListed(today)} and ${isDue(today)}
      group by workspace_id, task_def_id, period_key, completion, state, due_date, answered_on,
        reminder_time, follows_shift, is_held, remind_from) as tallies
    join task_defs on task_defs.id = task_def_id
    order by position, tallies.due_date`.execute(db);
  return rows;
}

/** The first few of some problems, and how many there are. */
export async function firstProblems(
  query: ReturnType<typeof selectProblems>,
  most: number,
): Promise<Pick<Summary, 'problems' | 'problemCount'>> {
  const rows = await query
    .select(sql<number>`count(*) over ()`.as('count'))
    .limit(most)
    .execute();
  return {
    problems: rows.map((row) => ({ ...row, displayName: row.authorName })),
    problemCount: rows[0]?.count ?? 0,
  };
}
