import type { Day } from '../calendar/days';
import type { Moment } from '../calendar/workingDay';
import type { HistoryStep, Instance } from '../contract/instances';
import type { Completion, Task } from '../contract/tasks';
import { hasSameRecurrence, periodOn, periodStart, type Period } from '../tasks/periods';
import { editedDueDate, type EditedPeriod } from './editedDueDate';
import { asked, madePrivate, reopened, withdrawn } from './editInstance';
import { newInstance } from './newInstance';
import { isAnswered } from './outcome';
import { isListedOn, lastDayOf } from './standing';
import { sharingTheTick } from './takeStep';

/** A change to a task or its people. A new task has no `before`, and a deleted one is archived. */
export interface TaskEdit {
  before: Task | null;
  after: Task;
}

/** An instance, with the kinds of step in its own history. */
export interface InstanceWithSteps {
  instance: Instance;
  stepKinds: HistoryStep['kind'][];
}

/** A period with private history stays private, so that sharing a task reveals nothing. */
function completionOf(task: Task, period: Period, stored: InstanceWithSteps[]): Completion {
  const hasPrivateHistory = stored.some(
    ({ instance, stepKinds }) =>
      instance.periodKey === period.periodKey &&
      instance.completion === 'everyone' &&
      stepKinds.length > 0,
  );
  return hasPrivateHistory ? 'everyone' : task.completion;
}

function findInherited(
  { before, after }: TaskEdit,
  copies: Instance[],
  today: Day,
): Instance | undefined {
  const people = new Set(after.assigneeIds);
  const hadNobody = before?.assigneeIds.length === 0;
  return copies.find((copy) => {
    const isListed = isListedOn(copy, today);
    if (isListed && copy.completion === 'anyone') return true;
    const wasLeftOverdue = hadNobody && copy.withdrawnAt !== null && copy.state !== 'open';
    return !people.has(copy.memberId) && !isAnswered(copy) && (isListed || wasLeftOverdue);
  });
}

/** A one-off that ended before one-offs stayed overdue. */
function wasClosedBefore({ withdrawnAt, overdueUntil }: Instance): boolean {
  return !withdrawnAt && !overdueUntil;
}

/** Someone who joins a shared task finds on their row what the others have on theirs. */
function sharedRemarks(copy: Instance | undefined): Partial<Instance> {
  if (copy?.completion !== 'anyone') return {};
  const { asides, lastSendBack, sentBackReason } = copy;
  return { asides, lastSendBack, sentBackReason };
}

/** The instances that the task's people have in its current period. */
function askedInstances(edit: TaskEdit, stored: InstanceWithSteps[], moment: Moment): Instance[] {
  const { before, after: task } = edit;
  const { today } = moment;
  const period = periodOn(task, today);
  if (!period || task.archived) return [];

  const instances = stored.map(({ instance }) => instance);
  const copies = instances.filter(({ periodKey }) => periodKey === period.periodKey);
  const copyOf = new Map(copies.map((copy) => [copy.memberId, copy]));
  const earlierPeople = new Set(before?.assigneeIds);
  const people = new Set(task.assigneeIds);
  const completion = completionOf(task, period, stored);
  const edited: EditedPeriod = {
    period,
    today,
    isRescheduled: !before || !hasSameRecurrence(before, task),
    inherited: findInherited(edit, copies, today),
    isUnclaimed:
      task.frequency === 'once' &&
      copies.every(({ state, memberId }) => state !== 'done' && !people.has(memberId)) &&
      !copies.some(wasClosedBefore),
    answeredToday: instances.filter(
      ({ answeredOn, frequency }) => answeredOn === today && frequency !== task.frequency,
    ),
  };

  const all = task.assigneeIds.flatMap((memberId) => {
    const own = copyOf.get(memberId);
    // A one-off that has left the list by itself is over.
    if (own && !own.withdrawnAt && !isListedOn(own, today)) return own;
    const dueDate = editedDueDate(edited, {
      memberId,
      own,
      isJoining: !earlierPeople.has(memberId),
    });
    if (!dueDate) return [];
    const instance = own ?? {
      ...newInstance(task, memberId, period),
      completion,
      ...sharedRemarks(edited.inherited),
    };
    return asked(instance, task, { ...period, dueDate }, moment);
  });
  if (completion === 'everyone') return all;
  return sharingTheTick(
    all.map((instance) => ({ ...instance, completion })),
    copies,
  );
}

/**
 * What an edit makes of a task's instances: those of its running periods, and its recent one-offs.
 * The server stores the result, and the editor describes it beforehand.
 */
export function instancesAfterEdit(
  edit: TaskEdit,
  stored: InstanceWithSteps[],
  moment: Moment,
): Instance[] {
  const { before, after: task } = edit;
  const current = stored.map(({ instance, stepKinds }) => {
    const turnsPrivate = task.completion === 'everyone' && lastDayOf(instance) >= moment.today;
    const wasSentBack = stepKinds.includes('send-back');
    return { instance: turnsPrivate ? madePrivate(instance, wasSentBack) : instance, stepKinds };
  });

  const wanted = askedInstances(edit, current, moment);
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const askedPeople = new Set(wanted.map(({ memberId }) => memberId));
  const people = new Set(task.archived ? [] : task.assigneeIds);
  const earlierPeople = new Set(before?.assigneeIds);
  const isRescheduled = !before || !hasSameRecurrence(before, task);
  const heir = wanted.find(
    ({ completion, memberId }) => completion === 'anyone' || !earlierPeople.has(memberId),
  );

  const others = current.flatMap(({ instance }) => {
    const { id, memberId, periodKey, withdrawnAt } = instance;
    if (wantedIds.has(id)) return [];
    if (people.has(memberId) && !withdrawnAt) {
      // An answer that nothing replaces can still be undone or sent back, and is then owed.
      const isReplaced = askedPeople.has(memberId) && (periodStart(instance) ?? '') <= moment.today;
      if (isAnswered(instance) && !isReplaced) return instance;
      if (!isAnswered(instance) && !isRescheduled) return reopened(instance, task, moment);
    }
    return withdrawn(instance, heir?.periodKey === periodKey, moment);
  });
  return [...wanted, ...others];
}
