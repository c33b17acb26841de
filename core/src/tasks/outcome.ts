import type { Instant } from '../calendar/instants';
import type { Instance, TaskActionKind } from '../contract/instances';
import type { Member } from '../contract/members';
import type { RefusalCode } from '../contract/refusal';

/** The part of an instance that people's actions change. */
export type Outcome = Pick<
  Instance,
  'state' | 'note' | 'doneAt' | 'doneBy' | 'doneByName' | 'doneFor' | 'sentBackReason'
>;

export const UNTOUCHED: Outcome = {
  state: 'open',
  note: null,
  doneAt: null,
  doneBy: null,
  doneByName: null,
  doneFor: null,
  sentBackReason: null,
};

export interface TaskAction {
  kind: TaskActionKind;
  actor: Pick<Member, 'id' | 'displayName' | 'role'>;
  note: string | null;
  at: Instant;
}

/** Whether someone has answered it, one way or the other. */
export function isAnswered({ state }: Pick<Instance, 'state'>): boolean {
  return state === 'done' || state === 'unable';
}

/** Whether this member gave the instance's answer, and so may change its note or undo it. */
export function isAnsweredBy(instance: Instance, memberId: string): boolean {
  return instance.state === 'unable'
    ? instance.memberId === memberId
    : instance.doneBy === memberId;
}

export function outcomeOf(instance: Instance): Outcome {
  const { state, note, doneAt, doneBy, doneByName, doneFor, sentBackReason } = instance;
  return { state, note, doneAt, doneBy, doneByName, doneFor, sentBackReason };
}

/** Why the instance's present state rules the action out, or null if it doesn't. */
export function conflictWith(instance: Instance, { kind, actor }: TaskAction): RefusalCode | null {
  const isDone = instance.state === 'done';
  const isOwnAnswer = isAnsweredBy(instance, actor.id);

  switch (kind) {
    case 'complete':
    case 'unable':
      return isDone ? 'already_done' : null;
    case 'note':
      if (isOwnAnswer) return null;
      return isDone ? 'already_done' : 'not_finished';
    case 'undo':
      return isAnswered(instance) && !isOwnAnswer ? 'not_your_tick' : null;
    case 'send-back':
      return isAnswered(instance) ? null : 'not_finished';
  }
}

/** Why the action can't go without a note, or null if it has one or needs none. */
export function missingNote(
  instance: Pick<Instance, 'state'> & { noteRequired: boolean },
  { kind, note }: Pick<TaskAction, 'kind' | 'note'>,
): RefusalCode | null {
  if (note || kind === 'undo') return null;
  const isReason =
    kind === 'unable' || kind === 'send-back' || (kind === 'note' && instance.state === 'unable');
  if (isReason) return 'reason_required';
  return instance.noteRequired ? 'note_required' : null;
}

/** What an allowed action makes of an instance. The server stores it; the phone shows it early. */
export function outcomeAfter(instance: Instance, { kind, actor, note, at }: TaskAction): Outcome {
  switch (kind) {
    case 'complete':
      return {
        ...UNTOUCHED,
        state: 'done',
        note,
        doneAt: at,
        doneBy: actor.id,
        doneByName: actor.displayName,
        doneFor: instance.memberId,
      };
    case 'unable':
      return { ...UNTOUCHED, state: 'unable', note };
    case 'note':
      return { ...outcomeOf(instance), note };
    case 'undo':
      return isAnswered(instance) ? UNTOUCHED : outcomeOf(instance);
    case 'send-back':
      return { ...UNTOUCHED, sentBackReason: note };
  }
}
