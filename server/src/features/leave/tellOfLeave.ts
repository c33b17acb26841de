import type { Leave } from '@tikir/core/contract/leave';
import { leaveText } from '@tikir/core/leave/wording';
import type { Transaction } from '../../db/database';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { sendMessages, type Draft } from '../messages/sendMessages';

/** Tells these people what the caller just did with a request. The caller needs no telling. */
export async function tellOfLeave(
  services: Services<Transaction>,
  caller: Caller,
  leave: Leave,
  memberIds: string[],
): Promise<void> {
  const drafts = memberIds
    .filter((memberId) => memberId !== caller.member.id)
    .map((memberId): Draft => ({
      memberId,
      kind: leave.state === 'pending' ? 'leaveRequested' : 'leaveDecided',
      write: (t) => leaveText(t, caller.workspace.name, leave, caller.today),
    }));
  await sendMessages(services, caller, drafts);
}
