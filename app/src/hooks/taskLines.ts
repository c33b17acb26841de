import type { Moment } from '@tikir/core/calendar/workingDay';
import { ascending, byId, groupBy } from '@tikir/core/collections';
import type { Instance } from '@tikir/core/contract/instances';
import type { Member } from '@tikir/core/contract/members';
import type { Task } from '@tikir/core/contract/tasks';
import { isAnswered, isDoneByColleague } from '@tikir/core/instances/outcome';
import { standingOf, type Standing } from '@tikir/core/instances/standing';
import { titlesAtSeveralTimes } from '@tikir/core/tasks/titles';
import { compareNames } from '@tikir/core/text/letters';
import type { ShownInstance } from '../store/queue/overlayInstances';

/** What a row needs of a task's definition. */
export type TaskFacts = Pick<Task, 'id' | 'note' | 'noteRequired' | 'list' | 'position'>;

interface Holder {
  name: string;
  instance: ShownInstance;
}

/** One row of a task list. */
export interface TaskLine {
  key: string;
  /** The instance that the row shows and acts on. */
  instance: ShownInstance;
  standing: Standing;
  /** Whether another row has its title at another time of day. */
  isOneOfSeveral: boolean;
  /** Missing once the task has been deleted. */
  task?: TaskFacts;
  /** For a manager: whose it is. Several people share one row when one of them is enough. */
  people?: Holder[];
  /** Where the row is one person's copy of a shared task: all for whom a manager could tick it. */
  sharers?: Holder[];
}

/** The manager's order of tasks, then people by name. It doesn't depend on what has been ticked. */
function inListOrder(a: TaskLine, b: TaskLine): number {
  const last = Number.MAX_SAFE_INTEGER;
  return (
    (a.task?.position ?? last) - (b.task?.position ?? last) ||
    compareNames(a.people?.[0]?.name ?? '', b.people?.[0]?.name ?? '') ||
    ascending(a.key, b.key)
  );
}

/** One person's rows. */
export function personLines(
  instances: ShownInstance[],
  tasks: TaskFacts[],
  moment: Moment,
): TaskLine[] {
  const tasksById = byId(tasks);
  const repeated = titlesAtSeveralTimes(instances);
  return instances
    .map((instance) => ({
      key: instance.id,
      instance,
      standing: standingOf(instance, moment),
      isOneOfSeveral: repeated.has(instance.title),
      task: tasksById.get(instance.taskDefId),
    }))
    .sort(inListOrder);
}

/** Whether a copy concerns its person: it is theirs, or they answered it. */
export function isTheirs(instance: Instance): boolean {
  return instance.onDuty || (isAnswered(instance) && !isDoneByColleague(instance));
}

/** One row for a shared task, or for one that nobody is on shift for. Otherwise one for each person. */
function rowsOf(
  copies: [ShownInstance, ...ShownInstance[]],
): [ShownInstance, ...ShownInstance[]][] {
  const theirs = copies.filter(isTheirs);
  return copies[0].completion === 'anyone' || theirs.length === 0
    ? [copies]
    : theirs.map((copy) => [copy]);
}

/** Several people's rows. */
export function teamLines(
  instances: ShownInstance[],
  tasks: TaskFacts[],
  members: Pick<Member, 'id' | 'displayName'>[],
  moment: Moment,
): TaskLine[] {
  const tasksById = byId(tasks);
  const membersById = byId(members);
  const repeated = titlesAtSeveralTimes(instances);
  const periods = groupBy(
    instances,
    ({ taskDefId, periodKey, completion }) => `${taskDefId} ${periodKey} ${completion}`,
  );

  const lines = [...periods].flatMap(([period, copies]) =>
    rowsOf(copies).map((shared) => {
      const theirs = shared.filter(isTheirs);
      const ticked = shared.find(({ doneFor, memberId }) => doneFor === memberId);
      const instance = ticked ?? theirs.find((copy) => !isAnswered(copy)) ?? theirs[0] ?? shared[0];
      const people = shared
        .map((copy) => ({
          name: membersById.get(copy.memberId)?.displayName ?? '',
          instance: copy,
        }))
        .sort((a, b) => compareNames(a.name, b.name));
      const key = shared === copies ? period : instance.id;
      return {
        key,
        instance,
        standing: standingOf(instance, moment),
        isOneOfSeveral: repeated.has(instance.title),
        task: tasksById.get(instance.taskDefId),
        people,
      };
    }),
  );
  return lines.sort(inListOrder);
}
