import { addDays, eachDay, type Day } from '../calendar/days';
import type { Moment } from '../calendar/workingDay';
import { groupBy, unique } from '../collections';
import type { Attendance } from '../contract/agenda';
import type { Instance } from '../contract/instances';
import type { Outlook, Task } from '../contract/tasks';
import { isOnShiftAt } from '../instances/duty';
import {
  instancesAfterEdit,
  type InstanceWithSteps,
  type TaskEdit,
} from '../instances/instancesAfterEdit';
import { instancesOn } from '../instances/instancesOn';
import { isAnswered } from '../instances/outcome';
import { dayAfterPeriod, lastOverdueDay, periodOn } from '../tasks/periods';
import { PLAN_DAYS } from './phonePlan';
import { isCalledFor, ringVerdict, roundsOf } from './ringing';

/** What else bears on a task's next reminder. */
export interface Surroundings extends Moment {
  attendanceOf: (memberId: string) => Attendance;
  /** The rounds that have rung today. */
  rungTimes: string[];
}

/** The days worth looking at, each with everyone's unanswered instances of the task. */
function* comingDays(task: Task, instances: Instance[], today: Day): Generator<[Day, Instance[]]> {
  const tasks = [{ ...task, firstDue: dayAfterPeriod(task, today) }];
  const instancesOf = groupBy(instances, ({ memberId }) => memberId);
  const nearDays = eachDay(today, addDays(today, PLAN_DAYS));
  const oneOffDays = task.dueDate ? eachDay(task.dueDate, lastOverdueDay(task.dueDate)) : [];
  for (const day of unique([...nearDays, ...oneOffDays.filter((one) => one > today)])) {
    const listed = task.assigneeIds.flatMap((id) =>
      instancesOn({ member: { id }, day: today, tasks, instances: instancesOf.get(id) ?? [] }, day),
    );
    yield [day, listed.filter((instance) => !isAnswered(instance))];
  }
}

function findNextDue(task: Task, instances: Instance[], today: Day): Day | null {
  for (const [, owed] of comingDays(task, instances, today)) {
    const [first] = owed.map(({ dueDate }) => dueDate).sort();
    if (first) return first;
  }
  return null;
}

function findNextReminder(
  task: Task,
  instances: Instance[],
  around: Surroundings,
): Outlook['nextReminder'] {
  const { workspace, now, today, attendanceOf, rungTimes } = around;
  for (const [day, owed] of comingDays(task, instances, today)) {
    const rounds = roundsOf(workspace, task, day).filter(
      ({ at, name }) => at > now && (day !== today || !rungTimes.includes(name)),
    );
    for (const round of rounds) {
      const calledFor = owed.filter((instance) => isCalledFor(instance, round));
      const rung = calledFor.filter((instance) => {
        const attendance = attendanceOf(instance.memberId);
        // Someone who is clocked in now would be rung if they stayed, but is not expected to.
        const isExpected =
          !instance.followsShift || isOnShiftAt(workspace, attendance, round.reminderAt, now);
        return isExpected && ringVerdict(workspace, instance, attendance, round) === 'rings';
      });
      // A day on which nobody is on shift is not passed over, since the manager should hear of it.
      const isForNobody = !round.followUpMin && calledFor.some(({ followsShift }) => followsShift);
      if (rung.length > 0 || isForNobody)
        return { day, at: round.at, memberIds: unique(rung.map(({ memberId }) => memberId)) };
    }
  }
  return null;
}

/** What would happen if an edit were saved now, by the very rules that would then apply. */
export function outlookOf(
  edit: TaskEdit,
  stored: InstanceWithSteps[],
  around: Surroundings,
): Outlook {
  const { before, after: task } = edit;
  const instances = instancesAfterEdit(edit, stored, around);
  const nextDue = findNextDue(task, instances, around.today);
  const periodKey = periodOn(task, around.today)?.periodKey;
  const hasNewDate = Boolean(before?.dueDate && task.dueDate && before.dueDate !== task.dueDate);
  return {
    nextDue,
    nextReminder: task.reminderTime ? findNextReminder(task, instances, around) : null,
    sharedFromNextPeriod:
      task.completion === 'anyone' &&
      instances.some(
        (one) => one.periodKey === periodKey && one.completion === 'everyone' && !one.withdrawnAt,
      ),
    askedAgain: hasNewDate && nextDue !== null && instances.some(({ state }) => state === 'done'),
  };
}
