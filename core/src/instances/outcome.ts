import type { Day } from '../calendar/days';
import type { Instant } from '../calendar/instants';
import { workingDayAt } from '../calendar/workingDay';
import type { Membership } from '../contract/accounts';
import type { Instance, TaskActionKind } from '../contract/instances';
import type { Member } from '../contract/members';
import { isOutOfRange } from '../tasks/readings';

/** The part of an instance that an answer sets. */
export type Outcome = Pick<
  Instance,
  | 'state'
  | 'note'
  | 'value'
  | 'outOfRange'
  | 'answeredOn'
  | 'unableAt'
  | 'doneAt'
  | 'doneBy'
  | 'doneByName'
  | 'doneFor'
  | 'sentLater'
  | 'sentBackReason'
>;

export const UNTOUCHED: Outcome = {
  state: 'open',
  note: null,
  value: null,
  outOfRange: false,
  answeredOn: null,
  unableAt: null,
  doneAt: null,
  doneBy: null,
  doneByName: null,
  doneFor: null,
  sentLater: false,
  sentBackReason: null,
};

export interface TaskAction {
  kind: TaskActionKind;
  actor: Pick<Member, 'id' | 'displayName' | 'role'>;
  note: string | null;
  value: number | null;
  /** When it was made, and on which working day. */
  at: Instant;
  day: Day;
  sentLater: boolean;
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

/** Whether it only shows a tick that was made for a colleague. */
export function isDoneByColleague({
  state,
  doneFor,
  memberId,
}: Pick<Instance, 'state' | 'doneFor' | 'memberId'>): boolean {
  return state === 'done' && doneFor !== memberId;
}

export function outcomeOf(instance: Instance): Outcome {
  const names = Object.keys(UNTOUCHED) as (keyof Outcome)[];
  return Object.fromEntries(names.map((name) => [name, instance[name]])) as Outcome;
}

/** What an allowed action makes of an instance. */
export function outcomeAfter(instance: Instance, action: TaskAction): Outcome {
  const { actor, note, at, day, sentLater } = action;
  const value = action.value ?? instance.value;
  const reading = { value, outOfRange: isOutOfRange(instance.reading, value) };
  const answer = { ...UNTOUCHED, note, answeredOn: day, sentLater };
  const unanswered: Outcome = { ...UNTOUCHED, state: day > instance.periodEnd ? 'missed' : 'open' };

  switch (action.kind) {
    case 'complete':
      return {
        ...answer,
        ...reading,
        state: 'done',
        doneAt: at,
        doneBy: actor.id,
        doneByName: actor.displayName,
        doneFor: instance.memberId,
      };
    case 'unable':
      return { ...answer, state: 'unable', unableAt: at };
    case 'note':
      return { ...outcomeOf(instance), note, ...(instance.state === 'done' && reading) };
    case 'correct':
      return { ...outcomeOf(instance), ...reading };
    case 'undo':
      return { ...unanswered, sentBackReason: instance.lastSendBack?.reason ?? null };
    case 'send-back':
      return { ...unanswered, sentBackReason: note };
    case 'reply':
      return outcomeOf(instance);
  }
}

/** An action as its maker's phone knows it. */
export function actionBy(
  { workspace, member }: Membership,
  {
    kind,
    note,
    value = null,
    at,
  }: Pick<TaskAction, 'kind' | 'note' | 'at'> & { value?: number | null },
): TaskAction {
  return {
    kind,
    note,
    value,
    at,
    actor: member,
    day: workingDayAt(workspace, at),
    sentLater: false,
  };
}
