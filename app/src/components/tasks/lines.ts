import { ascending, byId, groupBy } from '@tikir/core/collections';
import type { Member } from '@tikir/core/contract/members';
import type { Task } from '@tikir/core/contract/tasks';
import { instanceIdPrefix } from '@tikir/core/tasks/instanceId';
import { compareNames } from '@tikir/core/text/letters';
import type { ShownInstance } from '../../store/queue/overlay';

/** What a row needs of a task's definition. */
export type TaskFacts = Pick<
  Task,
  'id' | 'note' | 'noteRequired' | 'reminderTime' | 'list' | 'position'
>;

/** One row of a task list. */
export interface TaskLine {
  key: string;
  /** The instance that the row shows and acts on. */
  instance: ShownInstance;
  /** Missing once the task has been deleted. */
  task?: TaskFacts;
  /** In a manager's list: whose it is. Several people share one row when one of them is enough. */
  people?: { name: string; instance: ShownInstance }[];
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
export function personLines(instances: ShownInstance[], tasks: TaskFacts[]): TaskLine[] {
  const tasksById = byId(tasks);
  return instances
    .map((instance) => ({ key: instance.id, instance, task: tasksById.get(instance.taskDefId) }))
    .sort(inListOrder);
}

function rowKey({ id, completion, taskDefId, periodKey }: ShownInstance): string {
  return completion === 'anyone' ? instanceIdPrefix(taskDefId, periodKey) : id;
}

/** Everyone's rows. */
export function teamLines(
  instances: ShownInstance[],
  tasks: TaskFacts[],
  members: Member[],
): TaskLine[] {
  const tasksById = byId(tasks);
  const membersById = byId(members);
  const lines = [...groupBy(instances, rowKey)].map(([key, shared]) => {
    const ticked = shared.find(({ doneFor, memberId }) => doneFor === memberId);
    const instance = ticked ?? shared.find(({ state }) => state === 'open') ?? shared[0];
    const people = shared
      .map((one) => ({ name: membersById.get(one.memberId)?.displayName ?? '', instance: one }))
      .sort((a, b) => compareNames(a.name, b.name));
    return { key, instance, task: tasksById.get(instance.taskDefId), people };
  });
  return lines.sort(inListOrder);
}
