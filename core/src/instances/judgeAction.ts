import { addDays, type Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import type { HistoryStep, Instance } from '../contract/instances';
import type { RefusalCode } from '../contract/refusal';
import { LIMITS } from '../limits';
import { periodStart } from '../tasks/periods';
import { splitReading } from '../tasks/readings';
import { isAnswered, isAnsweredBy, type TaskAction } from './outcome';
import { lastDayOf } from './standing';

/** The step that an action adds to the history, if any, or why it is refused. */
export type Verdict =
  | { step: HistoryStep['kind'] | null; refusal?: undefined }
  | { refusal: RefusalCode; step?: undefined };

/** What the task asked of a tick when the action was made. */
export interface Demands {
  note: boolean;
  reading: boolean;
}

/** When an action is made. */
export type ActionMoment = Pick<TaskAction, 'day' | 'at'>;

function isWithdrawnBy({ withdrawnAt }: Instance, at: Instant): boolean {
  return withdrawnAt !== null && withdrawnAt <= at;
}

/** Whether the instance is over, so that only a manager can still put it right. */
export function hasEnded(instance: Instance, { day, at }: ActionMoment): boolean {
  const wasCutShort = isWithdrawnBy(instance, at) && ['missed', 'excused'].includes(instance.state);
  return day > lastDayOf(instance) || wasCutShort;
}

/** Whether a send-back asks any of a task's people for it again. Otherwise that only marks it as missed. */
export function canBeRedone(group: Instance[], { day, at }: ActionMoment): boolean {
  return group.some(
    (copy) => !isWithdrawnBy(copy, at) && day <= (copy.overdueUntil ?? copy.periodEnd),
  );
}

export function takesRepliesOn({ periodEnd }: Pick<Instance, 'periodEnd'>, day: Day): boolean {
  return day <= addDays(periodEnd, LIMITS.replyDays);
}

function mayPutRight(instance: Instance, { kind, actor, day }: TaskAction): boolean {
  const lastDay = lastDayOf(instance);
  if (actor.role !== 'manager' || day > addDays(lastDay, LIMITS.correctionDays)) return false;
  const wasPutRight = instance.answeredOn !== null && instance.answeredOn > lastDay;
  return kind === 'complete' || kind === 'send-back' || kind === 'correct' || wasPutRight;
}

/** Why the instance was not there to act on when the action was made, or null if it was. */
export function whyUntimely(instance: Instance, action: TaskAction): RefusalCode | null {
  const { kind, day, at } = action;
  const isWithdrawn = isWithdrawnBy(instance, at);
  if (day < (periodStart(instance) ?? day)) return 'period_not_started';
  if (isWithdrawn && (instance.state === 'open' || kind === 'undo')) return 'task_withdrawn';
  if (kind === 'reply') return takesRepliesOn(instance, day) ? null : 'replies_closed';
  if (!hasEnded(instance, action) || mayPutRight(instance, action)) return null;
  return isWithdrawn ? 'task_withdrawn' : 'period_ended';
}

/** Why the action can't go with the note and reading that it has, or null if it can. */
export function whatIsMissing(
  instance: Instance,
  action: TaskAction,
  demands: Demands,
): RefusalCode | null {
  const { kind, note, value } = action;
  const changesPastDay = (kind === 'complete' || kind === 'correct') && hasEnded(instance, action);
  if (kind === 'correct' && value === null) return 'reading_required';
  if (kind === 'correct' && value === instance.value) return 'same_reading';
  if (kind === 'complete' && demands.reading && value === null && !changesPastDay)
    return splitReading(note ?? '').refusal ?? 'reading_required';
  if (note || kind === 'undo') return null;
  if (kind === 'reply') return 'reply_required';
  if (changesPastDay) return 'correction_needs_note';
  const isReason =
    kind === 'unable' || kind === 'send-back' || (kind === 'note' && instance.state === 'unable');
  if (isReason) return 'reason_required';
  return demands.note && kind !== 'correct' ? 'note_required' : null;
}

export function wasAnsweredAfter({ doneAt, unableAt }: Instance, at: Instant): boolean {
  return (doneAt ?? unableAt ?? at) > at;
}

/** What the instance's state, and what has happened since the action was made, leave of it. */
function judgeState(
  instance: Instance,
  group: Instance[],
  { kind, actor, at }: TaskAction,
): Verdict {
  const answers = group.filter(isAnswered);
  const isOwnAnswer = isAnsweredBy(instance, actor.id);
  const sentBackSince = instance.lastSendBack !== null && instance.lastSendBack.at > at;

  switch (kind) {
    case 'complete':
    case 'unable':
      if (sentBackSince) return { step: 'overtaken' };
      return { step: answers.some(({ state }) => state === 'done') ? 'beaten' : kind };
    case 'note':
      if (sentBackSince) return { step: 'overtaken' };
      if (isOwnAnswer) return { step: kind };
      return instance.state === 'done' ? { step: 'beaten' } : { refusal: 'not_finished' };
    case 'undo':
      if (!isAnswered(instance) || sentBackSince) return { step: null };
      if (!isOwnAnswer) return { refusal: 'not_your_tick' };
      return { step: wasAnsweredAfter(instance, at) ? null : kind };
    case 'send-back': {
      if (answers.length === 0) return { refusal: 'not_finished' };
      const newer = answers.filter((answer) => wasAnsweredAfter(answer, at));
      const stands = newer.length === answers.length || newer.some(({ state }) => state === 'done');
      return { step: stands ? 'overtaken-send-back' : kind };
    }
    case 'correct':
      if (instance.value === null || wasAnsweredAfter(instance, at))
        return { refusal: 'reading_gone' };
      return { step: kind };
    case 'reply':
      return { step: kind };
  }
}

/**
 * Judges an action by what was true when it was made. The note sheet, the phone's queue and the
 * server all ask this. `group` is the instance and the colleagues' copies that share its answer.
 */
export function judgeAction(
  instance: Instance,
  group: Instance[],
  action: TaskAction,
  demands: Demands,
): Verdict {
  const verdict = judgeState(instance, group, action);
  // However late it comes, its note is kept.
  if (verdict.step === 'beaten') return verdict;
  const refusal =
    whyUntimely(instance, action) ?? verdict.refusal ?? whatIsMissing(instance, action, demands);
  return refusal ? { refusal } : verdict;
}
