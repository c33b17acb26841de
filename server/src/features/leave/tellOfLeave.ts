import type { Leave } from '@tikir/core/contract/leave';
import { leaveText } from '@tikir/core/leave/wording';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { sendMessages, type MessageDraft } from '../messages/sendMessages';

/** Tells these people what the caller just did with a request. The caller needs no telling. */
export async function tellOfLeave(
  services: Services<Transaction>,
  caller: Caller,
  leave: Leave,
  memberIds: string[],
): Promise<void> {
  const drafts = memberIds
    .filter((memberId) => memberId !== caller.member.id)
    .map((memberId): MessageDraft => ({
      memberId,
      kind: leave.state === 'pending' ? 'leaveRequested' : 'leaveDecided',
      write: (t) => leaveText(t, caller.workspace.name, leave, caller.today),
    }));
  await sendMessages(services, caller, drafts);
}
