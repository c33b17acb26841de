import type { Membership } from '../contract/accounts';
import type { HistoryStep, Instance } from '../contract/instances';
import { isDoneByColleague, UNTOUCHED } from './outcome';

/** A copy of a shared task, with nothing that anyone else wrote, but for corrections of its own reading. */
export function withoutOthersWords(instance: Instance, keepsSendBack = false): Instance {
  const { state, doneAt, answeredOn, asides, memberId } = instance;
  return {
    ...instance,
    ...(isDoneByColleague(instance) && { ...UNTOUCHED, state, doneAt, answeredOn }),
    ...(!keepsSendBack && { sentBackReason: null, lastSendBack: null }),
    asides: asides.filter((aside) =>
      aside.kind === 'correct' ? !isDoneByColleague(instance) : aside.memberId === memberId,
    ),
  };
}

type Copy = Pick<Instance, 'memberId' | 'completion' | 'withdrawnAt' | 'state' | 'doneFor'>;

/** Whether its person was taken off it, leaving no answer of their own. */
export function hasLeft(instance: Copy): boolean {
  return (
    instance.withdrawnAt !== null && (instance.state === 'open' || isDoneByColleague(instance))
  );
}

/**
 * Whether a member may read only their own words in a shared instance. That holds for someone who
 * was taken off it, and for a coach's client, in a period that ended while their task was shared.
 */
export function isKeptFromOthers({ workspace, member }: Membership, instance: Copy): boolean {
  return (
    instance.completion === 'anyone' &&
    member.role !== 'manager' &&
    (workspace.forClients || hasLeft(instance))
  );
}

function wasTakenBack(step: HistoryStep, later: HistoryStep[]): boolean {
  if (!['complete', 'note', 'correct'].includes(step.kind)) return false;
  return later.some(({ kind }) => kind === 'undo' || kind === 'send-back');
}

/** A coach's tick that was taken back may have been meant for another client, so a client reads it without its words. */
export function historyAsSeenBy(
  { workspace, member }: Membership,
  steps: HistoryStep[],
): HistoryStep[] {
  if (!workspace.forClients || member.role === 'manager') return steps;
  return steps.map((step, place) =>
    step.memberId !== member.id && wasTakenBack(step, steps.slice(place + 1))
      ? { ...step, note: null, value: null, isProblem: false }
      : step,
  );
}

/** An instance as this member may read it. */
export function asSeenBy(viewer: Membership, instance: Instance): Instance {
  return isKeptFromOthers(viewer, instance) ? withoutOthersWords(instance) : instance;
}
