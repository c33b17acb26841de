import type { Leave } from '@tikir/core/contract/leave';
import { leaveText } from '@tikir/core/leave/wording';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { activeManagerIds } from '../../db/queries/members';
import { sendMessages, type MessageDraft } from '../messages/sendMessages';
import { spreadNews } from '../news/spreadNews';

/** Tells the other managers that the caller has asked for leave, or has taken the request back. */
export async function tellOfRequest(
  services: Services<Transaction>,
  caller: Caller,
  leave: Leave,
): Promise<void> {
  const { workspace, member, today } = caller;
  const managerIds = await activeManagerIds(services.db, workspace.id);
  const drafts = managerIds
    .filter((memberId) => memberId !== member.id)
    .map((memberId): MessageDraft => ({
      memberId,
      kind: leave.state === 'pending' ? 'leaveRequested' : 'leaveWithdrawn',
      write: (t) => leaveText(t, workspace.name, leave, today),
    }));
  await sendMessages(services, caller, drafts);
  // An only manager's own request makes no message, but their other devices list it.
  await spreadNews(services.db, caller);
}

/** Tells a person what the caller has decided about their leave, unless it is the caller's own. */
export async function tellOfDecision(
  services: Services<Transaction>,
  caller: Caller,
  leave: Leave,
): Promise<void> {
  const { workspace, member, today } = caller;
  const { memberId } = leave;
  if (memberId === member.id) return;
  await sendMessages(services, caller, [
    { memberId, kind: 'leaveDecided', write: (t) => leaveText(t, workspace.name, leave, today) },
  ]);
}
