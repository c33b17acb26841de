import { addDays, eachDay, type Day } from '@tikir/core/calendar/days';
import type { Agenda } from '@tikir/core/contract/agenda';
import type { Instance } from '@tikir/core/contract/instances';
import { asSeenBy } from '@tikir/core/instances/privacy';
import { PLAN_DAYS } from '@tikir/core/reminders/phonePlan';
import { periodOn } from '@tikir/core/tasks/periods';
import { sql } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { readAttendance } from '../attendance/readAttendance';
import { IS_UNANSWERED, isListed, lastsUntil } from '../instances/conditions';
import { selectInstances } from '../instances/queries';
import { readNews } from '../news/readNews';
import { liveTasks, needsPeople } from '../tasks/queries';
import { readAssignedTasks } from './readAssignedTasks';

async function readSummaryDays(db: Database, { workspace, member, today }: Caller): Promise<Day[]> {
  if (member.role !== 'manager') return [];
  const recurrences = await liveTasks(db, workspace.id)
    .select(['frequency', 'weekday', 'monthDay', 'dueDate', 'weekdays'])
    .select(needsPeople(today).as('needsPeople'))
    .distinct()
    .execute();
  const overdue = await selectInstances(db, workspace.id)
    .where(isListed(today))
    .where(IS_UNANSWERED)
    .where('dueDate', '<', today)
    .limit(1)
    .execute();

  const hasNews = (day: Day): boolean =>
    (day === today && overdue.length > 0) ||
    recurrences.some((task) => task.needsPeople || periodOn(task, day)?.dueDate === day);
  return eachDay(today, addDays(today, PLAN_DAYS)).filter(
    (day) => day !== workspace.summaryDay && hasNews(day),
  );
}

/** Today's list, and any later period that already has its answer. */
async function readOwnInstances(db: Database, caller: Caller): Promise<Instance[]> {
  const { workspace, member, today } = caller;
  const instances = await selectInstances(db, workspace.id)
    .where('memberId', '=', member.id)
    .where(lastsUntil(today))
    .where(
      sql<boolean>`(${isListed(today)} or (period_end > ${today} and answered_on is not null))`,
    )
    .orderBy('id')
    .execute();
  return instances.map((instance) => asSeenBy(caller, instance));
}

export async function readAgenda(db: Database, caller: Caller): Promise<Agenda> {
  const { workspace, member, today } = caller;

  // Read first, so that a change made while the rest is read shows as news.
  const { agenda: stamp } = await readNews(db, caller);
  const [tasks, instances, attendanceOf, snoozes, summaryDays] = await Promise.all([
    readAssignedTasks(db, caller),
    readOwnInstances(db, caller),
    readAttendance(db, [member.id], { from: today, to: addDays(today, PLAN_DAYS) }),
    db
      .selectFrom('snoozes')
      .select(['instanceId', 'dueAt'])
      .where('workspaceId', '=', workspace.id)
      .where('memberId', '=', member.id)
      .execute(),
    readSummaryDays(db, caller),
  ]);
  const { revision, rungTimes } = workspace;
  return {
    workspace,
    member,
    revision,
    stamp,
    day: today,
    rungTimes,
    tasks,
    instances,
    ...attendanceOf(member.id),
    snoozes,
    summaryDays,
  };
}
