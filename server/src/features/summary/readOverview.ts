import { addDays } from '@tikir/core/calendar/days';
import { sumOf } from '@tikir/core/collections';
import type { DayOverview } from '@tikir/core/contract/summary';
import { gapsBehind } from '@tikir/core/summary/summary';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { selectHours } from '../attendance/selectHours';
import { selectProblems } from '../notes/queries';
import { countMissedOn } from '../reports/queries';
import { needsReviewAt } from '../shifts/queries';
import { liveTasks } from '../tasks/queries';
import { firstProblems } from './queries';
import { readDayOfWork } from './readSummary';

const MOST_PROBLEMS = 5;
const MOST_UNOWNED = 3;
const MOST_LISTS = 10;

export async function readOverview(db: Database, caller: Caller): Promise<DayOverview> {
  const { workspace, member, now, today } = caller;
  const unopened = sql<string>`(
    select unnest(instance_ids) from messages
    where member_id = ${member.id} and kind = 'problem' and opened_at is null)`;
  const others = db
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', workspace.id)
    .where('id', '!=', member.id);

  const [{ dueCount, lists, unowned }, problems, missed, start] = await Promise.all([
    readDayOfWork(db, caller),
    firstProblems(
      selectProblems(db, workspace.id).where('instances.id', 'in', unopened),
      MOST_PROBLEMS,
    ),
    countMissedOn(db, [workspace.id], addDays(today, -1)),
    db
      .selectNoFrom((eb) => [
        eb.exists(liveTasks(db, workspace.id).select('id')).$castTo<boolean>().as('hasTasks'),
        eb.exists(others).$castTo<boolean>().as('hasPeople'),
        eb
          .exists(selectHours(db).where('workspaceId', '=', workspace.id).where('date', '=', today))
          .$castTo<boolean>()
          .as('hasRota'),
        sql<number>`(select count(*) from shifts
          where workspace_id = ${workspace.id} and ${needsReviewAt(now)})`.as('shiftsToReview'),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  const gaps = gapsBehind(unowned, start.hasRota, caller);
  return {
    ...start,
    ...problems,
    dueCount,
    doneCount: sumOf(lists, ({ done }) => done),
    unowned: gaps.slice(0, MOST_UNOWNED),
    unownedCount: sumOf(gaps, ({ count }) => count),
    lists: lists.slice(0, MOST_LISTS),
    listCount: lists.length,
    missedYesterday: missed.get(workspace.id) ?? 0,
  };
}
