import type { Day } from '../calendar/days';
import type { Instance } from '../contract/instances';
import type { Period } from '../tasks/periods';
import { isAnswered } from './outcome';

/** An edit, as seen from the period that the task now asks for. */
export interface EditedPeriod {
  period: Period;
  today: Day;
  /** Whether the edit changed how often or when the task is due. */
  isRescheduled: boolean;
  /** A copy that someone who joins would share, or take over from someone who left. */
  inherited: Instance | undefined;
  /** A one-off that nobody has done and none of its people has. */
  isUnclaimed: boolean;
  /** The instances that were answered today under another frequency. */
  answeredToday: Instance[];
}

function wasAnsweredToday({ answeredToday }: EditedPeriod, memberId: string): boolean {
  return answeredToday.some(
    (answer) =>
      answer.memberId === memberId || (answer.completion === 'anyone' && answer.state === 'done'),
  );
}

/** When one of a task's people has it due in this period after an edit. Null if they don't. */
export function editedDueDate(
  edited: EditedPeriod,
  person: { memberId: string; isJoining: boolean; own: Instance | undefined },
): Day | null {
  const { period, today, isRescheduled, inherited } = edited;
  const { memberId, isJoining, own } = person;
  const isStillToCome = period.dueDate >= today;
  const ifAlreadyDue = (instance: Instance): Day | null =>
    instance.dueDate <= today || isAnswered(instance) ? instance.dueDate : null;

  if (own && isAnswered(own)) return own.dueDate;
  if (own && !own.withdrawnAt) {
    if (!isRescheduled) return own.dueDate;
    return isStillToCome ? period.dueDate : ifAlreadyDue(own);
  }
  if (period.dueDate === today && wasAnsweredToday(edited, memberId)) return null;
  if (isStillToCome) return period.dueDate;

  // A day that has passed is owed only by someone who inherits it, or who owed it before.
  if (isJoining && edited.isUnclaimed) return period.dueDate;
  if (isJoining && inherited) return ifAlreadyDue(inherited);
  return own?.dueDate === period.dueDate && (isJoining || isRescheduled) ? own.dueDate : null;
}
