import { laterDay, type Day } from '../calendar/days';
import type { Agenda, AssignedTask } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import type { Definition } from '../contract/tasks';
import { periodOn } from '../tasks/periods';
import { newInstance } from './newInstance';
import { isListedOn } from './standing';

/** As much of an agenda as says what one person has to do. */
export interface Worklist extends Pick<Agenda, 'instances' | 'day'> {
  member: { id: string };
  tasks: (Definition & Pick<AssignedTask, 'firstDue'>)[];
}

/** A person's list on a day: the instances that the server sent, and those that it will have made. */
export function instancesOn(
  { instances, tasks, member, day: readOn }: Worklist,
  day: Day,
): Instance[] {
  const knownIds = new Set(instances.map(({ id }) => id));
  const foreseen = tasks.flatMap((task) => {
    const period = periodOn(task, day);
    // A one-off task's instance exists from when it is saved, so there is never one to foresee.
    if (!period || period.dueDate < task.firstDue || task.frequency === 'once') return [];
    return newInstance(task, member.id, period);
  });
  return [
    ...instances.filter((instance) => isListedOn(instance, laterDay(day, readOn))),
    ...foreseen.filter(({ id }) => !knownIds.has(id)),
  ];
}
