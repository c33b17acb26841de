import type { Moment } from '../calendar/workingDay';
import type { Instance } from '../contract/instances';
import type { Definition } from '../contract/tasks';
import { lastOverdueDay, periodOn, type Period } from '../tasks/periods';
import { askedBy } from './newInstance';
import { isAnswered, isDoneByColleague, UNTOUCHED } from './outcome';
import { withoutOthersWords } from './privacy';
import { isListedOn } from './standing';

/** An instance that is asked for, as its task now stands. An answered one only comes back as it was. */
export function asked(
  instance: Instance,
  task: Definition,
  period: Period,
  { now, today }: Moment,
): Instance {
  if (isAnswered(instance)) {
    const overdueUntil = instance.frequency === 'once' ? lastOverdueDay(instance.dueDate) : null;
    return instance.withdrawnAt ? { ...instance, withdrawnAt: null, overdueUntil } : instance;
  }

  const wanted = askedBy(task, period);
  const isFresh = instance.version === 0 || instance.withdrawnAt !== null;
  const isRetimed = (['dueDate', 'reminderTime', 'followsShift'] as const).some(
    (field) => wanted[field] !== instance[field],
  );
  const stateIfOver = instance.state === 'open' ? 'missed' : instance.state;
  return {
    ...instance,
    ...wanted,
    state: period.periodEnd < today ? stateIfOver : 'open',
    withdrawnAt: null,
    remindFrom: isFresh || isRetimed ? now : instance.remindFrom,
    onDuty: instance.onDuty || !wanted.followsShift,
  };
}

/** An instance that is no longer asked for. Overdue, it ends as missed, unless someone else has it. */
export function withdrawn(
  instance: Instance,
  someoneHasIt: boolean,
  { now, today }: Moment,
): Instance {
  const gone = { ...instance, withdrawnAt: instance.withdrawnAt ?? now, overdueUntil: null };
  if (isAnswered(instance)) return gone;
  if (someoneHasIt) return { ...gone, state: 'open' };
  const isOverdue = instance.state === 'open' && !instance.withdrawnAt && instance.dueDate < today;
  return isOverdue ? { ...gone, state: 'missed' } : gone;
}

/** A shared copy made private. A tick stays with the person that it was made for. */
export function madePrivate(instance: Instance, wasSentBack: boolean): Instance {
  if (instance.completion === 'everyone') return instance;
  return {
    ...withoutOthersWords(instance, wasSentBack),
    ...(isDoneByColleague(instance) && UNTOUCHED),
    completion: 'everyone',
  };
}

/** An instance that has lost its answer takes the edits that passed it by meanwhile. */
export function reopened(
  instance: Instance,
  task: Definition,
  moment: Moment,
  wasItsOwn = true,
): Instance {
  if (!isListedOn(instance, moment.today)) return instance;
  const own = task.completion === 'everyone' ? madePrivate(instance, wasItsOwn) : instance;
  const { periodKey, periodEnd, dueDate, frequency } = instance;
  const period = periodOn(task, moment.today);
  const hasMoved = period?.periodKey === periodKey && period.dueDate >= moment.today;
  return asked(
    own,
    { ...task, frequency },
    hasMoved ? period : { periodKey, periodEnd, dueDate },
    moment,
  );
}
