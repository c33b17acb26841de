import type { Aside, HistoryStep, Instance } from '../contract/instances';
import { isOutOfRange } from '../tasks/readings';
import { canBeRedone, wasAnsweredAfter } from './judgeAction';
import { isAnswered, outcomeAfter, outcomeOf, type TaskAction } from './outcome';

/** A row has room for few. The history has them all. */
const MOST_ASIDES = 10;

/** Whether a colleague's tick finishes it. An excused day stays excused, unless it is still owed. */
function isWaiting({ state, withdrawnAt, overdueUntil }: Instance): boolean {
  if (state === 'excused') return overdueUntil !== null;
  return state === 'missed' || (state === 'open' && !withdrawnAt);
}

/** Whether an action on one copy of a shared task reaches another. */
function reaches({ kind, at }: TaskAction, instance: Instance, other: Instance): boolean {
  if (kind === 'send-back') return isAnswered(other) && !wasAnsweredAfter(other, at);
  if (other.id === instance.id) return true;
  if (kind === 'complete') return isWaiting(other);
  return instance.state === 'done' && other.state === 'done';
}

function sendBack(instance: Instance, group: Instance[], action: TaskAction): Instance[] {
  const outcome = outcomeAfter(instance, action);
  const asksAgain = canBeRedone(group, action);
  const lastSendBack = {
    at: action.at,
    reason: action.note,
    ...(!asksAgain && { missedFrom: instance.lastSendBack?.missedFrom ?? action.at }),
  };
  const isStillAsked = group.some(({ withdrawnAt }) => !withdrawnAt);
  // With nobody left to do it again, the record stays as missed.
  const ifWithdrawn = isStillAsked ? 'open' : 'missed';
  return group.map((copy) =>
    reaches(action, instance, copy)
      ? { ...copy, ...outcome, lastSendBack, state: copy.withdrawnAt ? ifWithdrawn : outcome.state }
      : { ...copy, lastSendBack },
  );
}

function answer(instance: Instance, group: Instance[], action: TaskAction): Instance[] {
  const outcome = outcomeAfter(instance, action);
  return group.map((copy) => (reaches(action, instance, copy) ? { ...copy, ...outcome } : copy));
}

/** While a tick stands, every copy that waits for one shows it. */
export function sharingTheTick(copies: Instance[], group = copies): Instance[] {
  const ticked = group.find(({ state }) => state === 'done');
  if (!ticked) return copies;
  return copies.map((copy) => (isWaiting(copy) ? { ...copy, ...outcomeOf(ticked) } : copy));
}

function withAside(copy: Instance, aside: Aside): Instance {
  const isReplaced = ({ kind, memberId }: Aside): boolean =>
    kind === aside.kind && (kind === 'reply' || (kind === 'unable' && memberId === aside.memberId));
  const others = copy.asides.filter((other) => !isReplaced(other));
  return { ...copy, asides: [...others, aside].slice(-MOST_ASIDES) };
}

/** Every copy of a shared task names a "Couldn't do it", or a correction, for as long as that answer stands. */
function withStandingAsides(group: Instance[], words: Omit<Aside, 'kind'>): Instance[] {
  const unable = new Map(
    group.filter(({ state }) => state === 'unable').map((copy) => [copy.memberId, copy]),
  );
  const own = unable.get(words.memberId);
  return group.map((copy) => {
    const asides = copy.asides
      .filter(({ kind, memberId }) => kind !== 'unable' || unable.has(memberId))
      .filter(({ kind }) => kind !== 'correct' || copy.state === 'done');
    if (!own || copy.completion === 'everyone') return { ...copy, asides };
    return withAside(
      { ...copy, asides },
      { ...words, kind: 'unable', note: own.note, value: null },
    );
  });
}

/** An instance and the copies that share it, after a step. The server stores this; a phone shows it early. */
export function takeStep(
  instance: Instance,
  group: Instance[],
  step: HistoryStep['kind'],
  action: TaskAction,
): Instance[] {
  const { actor, note, value, at } = action;
  const words = { memberId: actor.id, memberName: actor.displayName, note, value, at };

  switch (step) {
    case 'overtaken-send-back':
      return group;
    case 'reply':
      return group.map((copy) => withAside(copy, { ...words, kind: 'reply' }));
    case 'beaten':
    case 'overtaken': {
      const hasWords = note !== null || value !== null;
      return sharingTheTick(group).map((copy) =>
        hasWords ? withAside(copy, { ...words, kind: 'beaten' }) : copy,
      );
    }
    case 'correct':
      return answer(instance, group, action).map((copy) =>
        copy.state === 'done'
          ? withAside(copy, { ...words, kind: step, value: instance.value })
          : copy,
      );
    case 'send-back':
      return withStandingAsides(sendBack(instance, group, action), words);
    default:
      return withStandingAsides(sharingTheTick(answer(instance, group, action)), words);
  }
}

/** Whether an action reports a problem: "Couldn't do it", or a reading out of range. */
export function reportsProblem(instance: Instance, { kind, value }: TaskAction): boolean {
  if (kind === 'complete' || kind === 'correct') return isOutOfRange(instance.reading, value);
  if (kind !== 'note') return kind === 'unable';
  return instance.state === 'unable' || isOutOfRange(instance.reading, value ?? instance.value);
}
