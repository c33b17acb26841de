import { dayStart } from '@tikir/core/calendar/workingDay';
import type { Summary, UnownedTask } from '@tikir/core/contract/summary';
import { summarise, type DayOfWork } from '@tikir/core/summary/summary';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { countOpenTasks } from '../instances/countOpenTasks';
import { selectProblems } from '../notes/queries';
import { liveTasks, needsPeople } from '../tasks/queries';
import { firstProblems, readTallies } from './queries';

const MOST_PROBLEMS = 50;

/** The day's work, with the tasks that have no people before those whose people are not there. */
export async function readDayOfWork(db: Database, current: WorkspaceNow): Promise<DayOfWork> {
  const { workspace, today } = current;
  const work = summarise(await readTallies(db, [workspace.id], today), current);
  const withNobody = await liveTasks(db, workspace.id)
    .select(['id as taskDefId', 'title', 'list', 'reminderTime'])
    .where(needsPeople(today))
    .orderBy('position')
    .execute();
  const needing = withNobody.map((task): UnownedTask => ({ ...task, why: 'needsPeople' }));
  return { ...work, unowned: [...needing, ...work.unowned] };
}

export async function readSummary(db: Database, current: WorkspaceNow): Promise<Summary> {
  const { workspace, today } = current;
  const todays = selectProblems(db, workspace.id).where('at', '>=', dayStart(workspace, today));
  return {
    ...(await readDayOfWork(db, current)),
    ...(await firstProblems(todays, MOST_PROBLEMS)),
    people: await countOpenTasks(db, current),
  };
}
