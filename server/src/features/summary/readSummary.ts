import { dayStart } from '@tikir/core/calendar/workingDay';
import type { PersonProgress, Summary, UnownedTask } from '@tikir/core/contract/summary';
import { isAtWork } from '@tikir/core/instances/duty';
import { summarise, type DayOfWork } from '@tikir/core/summary/summary';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { readAttendance } from '../attendance/readAttendance';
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

async function readPeople(db: Database, current: WorkspaceNow): Promise<PersonProgress[]> {
  const { workspace, now, today } = current;
  const people = await countOpenTasks(db, current);
  const memberIds = people
    .filter((person) => person.allFollowShift)
    .map(({ memberId }) => memberId);
  const attendanceOf = await readAttendance(db, memberIds, { from: today, to: today });
  return people.map((person) => ({
    ...person,
    isOffShift: person.allFollowShift && !isAtWork(workspace, attendanceOf(person.memberId), now),
  }));
}

export async function readSummary(db: Database, current: WorkspaceNow): Promise<Summary> {
  const { workspace, today } = current;
  const todays = selectProblems(db, workspace.id).where('at', '>=', dayStart(workspace, today));
  return {
    ...(await readDayOfWork(db, current)),
    ...(await firstProblems(todays, MOST_PROBLEMS)),
    people: await readPeople(db, current),
  };
}
