import type { Day } from '../calendar/days';
import type { Agenda, AssignedTask } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import { instanceId } from './instanceId';
import { UNTOUCHED } from './outcome';
import { periodOn } from './periods';

function expectedInstance(task: AssignedTask, memberId: string, day: Day): Instance | null {
  const period = periodOn(task, day);
  // A one-off task's instance exists from when it is saved, so there is never one to foresee.
  if (!period || period.dueDate < task.firstDue || task.frequency === 'once') return null;
  return {
    id: instanceId(task.id, memberId, period.periodKey),
    taskDefId: task.id,
    memberId,
    title: task.title,
    frequency: task.frequency,
    completion: task.completion,
    ...period,
    ...UNTOUCHED,
    sentLater: false,
    version: 0,
  };
}

/** A person's instances on a day: those that the server sent, and those that it will have made. */
export function instancesOn(agenda: Agenda, day: Day): Instance[] {
  const known = agenda.instances.filter((instance) => instance.periodEnd >= day);
  const knownIds = new Set(known.map((instance) => instance.id));
  const expected = agenda.tasks.flatMap(
    (task) => expectedInstance(task, agenda.member.id, day) ?? [],
  );
  return [...known, ...expected.filter((instance) => !knownIds.has(instance.id))];
}
