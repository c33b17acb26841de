import type { Membership } from '../contract/accounts';
import type { Instance } from '../contract/instances';
import { isDoneByColleague, UNTOUCHED } from './outcome';

/** A copy of a shared task, with nothing in it that anyone else wrote. */
export function withoutOthersWords(instance: Instance, keepsSendBack = false): Instance {
  const { state, doneAt, answeredOn, asides, memberId } = instance;
  return {
    ...instance,
    ...(isDoneByColleague(instance) && { ...UNTOUCHED, state, doneAt, answeredOn }),
    ...(!keepsSendBack && { sentBackReason: null, lastSendBack: null }),
    asides: asides.filter((aside) => aside.memberId === memberId),
  };
}

/** A coach's clients share nothing, not even periods that ended while their task was shared. */
export function isKeptFromOthers({ workspace, member }: Membership): boolean {
  return workspace.forClients && member.role !== 'manager';
}

/** An instance as this member may read it. */
export function asSeenBy(viewer: Membership, instance: Instance): Instance {
  const mustHide = instance.completion === 'anyone' && isKeptFromOthers(viewer);
  return mustHide ? withoutOthersWords(instance) : instance;
}
