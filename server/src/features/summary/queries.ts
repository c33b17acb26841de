import type { Day } from '@tikir/core/calendar/days';
import type { PersonProgress, Summary } from '@tikir/core/contract/summary';
import type { Tally } from '@tikir/core/summary/summary';
import { compareNames } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';
import { IS_UNANSWERED, isDue, isHeld, isListed } from '../instances/conditions';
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

/** How many due or overdue tasks each person who is here has open, most first. */
export async function countOpenTasks(
  db: Database,
  { workspace, today }: WorkspaceNow,
): Promise<PersonProgress[]> {
  const people = await db
    .selectFrom('instances')
    .innerJoin('members', 'members.id', 'memberId')
    .select((eb) => [
      'members.id as memberId',
      'displayName',
      eb.fn.countAll<number>().as('openCount'),
    ])
    .where('instances.workspaceId', '=', workspace.id)
    .where((eb) =>
      eb.and([isListed(today), isDue(today), IS_UNANSWERED, isHeld([workspace.id], today)]),
    )
    .groupBy('members.id')
    .execute();
  return people.sort(
    (a, b) => b.openCount - a.openCount || compareNames(a.displayName, b.displayName),
  );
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
