import { addDays, eachDay, type Day } from '@tikir/core/calendar/days';
import { groupBy, unique } from '@tikir/core/collections';
import type { Agenda, AssignedTask } from '@tikir/core/contract/agenda';
import { PLAN_DAYS } from '@tikir/core/reminders/phonePlan';
import { periodOn } from '@tikir/core/tasks/periods';
import type { NotNull } from 'kysely';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { liveTasks } from '../tasks/queries';
import { listPersonToday } from './listInstances';
import { selectInstances } from './queries';

const RECENT_NOTES = 3;
const RECENT_NOTE_DAYS = 35;

async function readAssignedTasks(
  db: Database,
  { workspace, member, today }: Caller,
): Promise<AssignedTask[]> {
  const tasks = await liveTasks(db, workspace.id)
    .innerJoin('liveAssignments', 'taskDefId', 'taskDefs.id')
    .selectAll('taskDefs')
    .select(['firstDue', 'remindFrom'])
    .where('memberId', '=', member.id)
    .orderBy('taskDefs.position')
    .execute();
  const notes = await db
    .selectFrom('instances')
    .select(['taskDefId', 'note'])
    .where('memberId', '=', member.id)
    .where('periodEnd', '>=', addDays(today, -RECENT_NOTE_DAYS))
    .where('doneBy', '=', member.id)
    .where('note', 'is not', null)
    .$narrowType<{ note: NotNull }>()
    .orderBy('doneAt', 'desc')
    .execute();
  const notesByTask = groupBy(notes, (row) => row.taskDefId);
  return tasks.map((task) => {
    const written = notesByTask.get(task.id)?.map((row) => row.note) ?? [];
    return { ...task, recentNotes: unique(written).slice(0, RECENT_NOTES) };
  });
}

async function readSummaryDays(db: Database, { workspace, member, today }: Caller): Promise<Day[]> {
  if (member.role !== 'manager') return [];
  const recurrences = await liveTasks(db, workspace.id)
    .select(['frequency', 'weekday', 'monthDay', 'dueDate', 'weekdays'])
    .distinct()
    .where('id', 'in', db.selectFrom('liveAssignments').select('taskDefId'))
    .execute();
  const overdue = await selectInstances(db, workspace.id)
    .where('periodEnd', '>=', today)
    .where('dueDate', '<', today)
    .where('state', '=', 'open')
    .limit(1)
    .execute();
  const somethingIsDue = (day: Day): boolean =>
    (day === today && overdue.length > 0) ||
    recurrences.some((task) => periodOn(task, day)?.dueDate === day);
  return eachDay(today, addDays(today, PLAN_DAYS)).filter(
    (day) => day !== workspace.summaryDay && somethingIsDue(day),
  );
}

export async function readAgenda(db: Database, caller: Caller): Promise<Agenda> {
  const { workspace, member, today } = caller;
  const [tasks, instances, away, snoozes, summaryDays] = await Promise.all([
    readAssignedTasks(db, caller),
    listPersonToday(db, caller, member.id),
    db
      .selectFrom('absences')
      .select(['from', 'to'])
      .where('memberId', '=', member.id)
      .where('to', '>=', today)
      .execute(),
    db
      .selectFrom('snoozes')
      .select(['instanceId', 'dueAt'])
      .where('workspaceId', '=', workspace.id)
      .where('memberId', '=', member.id)
      .execute(),
    readSummaryDays(db, caller),
  ]);
  const { revision } = workspace;
  const rungTimes = workspace.openedDay === today ? workspace.rungTimes : [];
  return {
    workspace,
    member,
    revision,
    day: today,
    rungTimes,
    tasks,
    instances,
    away,
    snoozes,
    summaryDays,
  };
}
