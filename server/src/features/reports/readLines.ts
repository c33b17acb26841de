import { eachDay, type DayRange } from '@tikir/core/calendar/days';
import { instantAt, type Calendar } from '@tikir/core/calendar/workingDay';
import { byId } from '@tikir/core/collections';
import type { InstanceState } from '@tikir/core/contract/instances';
import type { LogLine } from '@tikir/core/contract/taskReport';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { compareNames } from '@tikir/core/text/letters';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import { selectInstances } from '../instances/queries';
import { copiesIn, countedAmong, dueInstances, totalledAmong, type Scope } from './queries';
import { readAsides } from './readAsides';

const MOST_NAMES = 5;

interface Wanted extends Scope {
  /** A line for each person for whom a task counts. Otherwise, one for each thing in the totals. */
  byPerson: boolean;
  /** In order of name, because PostgreSQL may not have the Turkish one. */
  members: { id: string }[];
  state?: InstanceState;
  offset?: number;
  limit: number;
}

/** When a line was answered, else its reminder time in the working day, else null. */
function timeOfLine(calendar: Calendar, { from, to }: DayRange): RawBuilder<unknown> {
  // Measured from each noon, because PostgreSQL may not know every zone that a workspace can have.
  const noons = eachDay(from, to).map((day) => instantAt(calendar, day, '12:00'));
  return sql`coalesce(instances.done_at, instances.unable_at,
    (${noons}::timestamptz[])[instances.due_date - ${from}::date + 1]
      + (instances.reminder_time::time - time '12:00')
      + (instances.reminder_time < ${calendar.dayStartsAt})::int * interval '24 hours')`;
}

async function findInOrder(db: Database, workspace: Workspace, wanted: Wanted): Promise<string[]> {
  const { byPerson, members, state, offset = 0, limit } = wanted;
  const due = dueInstances([workspace.id], wanted);
  const ranks = JSON.stringify(Object.fromEntries(members.map(({ id }, rank) => [id, rank])));
  // Not a plain join: for a short page, PostgreSQL may sort every instance first and compare each with every line.
  const { rows } = await sql<{ id: string }>`
    select id
    from (
      select id from ${byPerson ? countedAmong(due) : totalledAmong(due)}
      where ${state ? sql`state = ${state}` : sql`true`}) as lines,
    lateral (
      select instances.due_date, ${timeOfLine(workspace, wanted)} as at, position,
        (${ranks}::jsonb -> member_id::text)::int as name_rank
      from instances
      join task_defs on task_defs.id = task_def_id
      where instances.id = lines.id
      limit 1) as place
    order by due_date, at, position, name_rank, id
    offset ${offset} limit ${limit}`.execute(db);
  return rows.map(({ id }) => id);
}

const OWN_NAME = sql`select display_name from members where members.id = instances.member_id`;
/** An answer is its own person's. Colleagues who gave one too are named beside their own words. */
const SHARERS_NAMES = sql`
  select display_name from ${countedAmong(copiesIn('visible_instances'))}
  join members on members.id = counted.member_id
  where counted.state = instances.state and (counted.answered_on is null or counted.id = instances.id)`;
const TICKED_BY = sql<string | null>`(
  select display_name from members where members.id = done_by and done_by <> done_for)`;

/** The lines behind a report's figures: by day, then time, then the manager's order of tasks. */
export async function readLines(
  db: Database,
  workspace: Workspace,
  wanted: Wanted,
): Promise<LogLine[]> {
  const ids = await findInOrder(db, workspace, wanted);
  if (ids.length === 0) return [];

  const people = sql<Pick<LogLine, 'names' | 'peopleCount'>>`(
    select coalesce((array_agg(display_name order by display_name))[:${sql.lit(MOST_NAMES)}], '{}') as names,
      count(*) as people_count
    from (${wanted.byPerson ? OWN_NAME : SHARERS_NAMES}) as named)`;
  const rows = await selectInstances(db, workspace.id)
    .crossJoinLateral(people.as('people'))
    .select(['names', 'peopleCount', TICKED_BY.as('tickedBy')])
    .where('id', '=', anyOf(ids))
    .execute();
  const asidesOf = await readAsides(db, rows);

  const lines = byId(
    rows.map((row) => ({ ...row, names: row.names.sort(compareNames), asides: asidesOf(row) })),
  );
  return ids.flatMap((id) => lines.get(id) ?? []);
}
