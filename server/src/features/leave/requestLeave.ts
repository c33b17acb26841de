import type { Leave, NewLeave } from '@tikir/core/contract/leave';
import { Refusal } from '@tikir/core/contract/refusal';
import { inTransaction } from '../../db/inTransaction';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { activeManagerIds } from '../members/queries';
import { REQUESTER_NAME } from './queries';
import { tellOfLeave } from './tellOfLeave';

export function requestLeave(services: Services, caller: Caller, input: NewLeave): Promise<Leave> {
  const { workspace, member, now } = caller;
  return inTransaction(services.db, async (trx) => {
    // Two plain inserts that overlap can deadlock on the constraint. With `on conflict`, one wins.
    const leave = await trx
      .insertInto('leaveRequests')
      .values({ ...input, workspaceId: workspace.id, memberId: member.id, createdAt: now })
      .onConflict((conflict) => conflict.constraint('no_overlapping_leave').doNothing())
      .returningAll()
      .returning(REQUESTER_NAME)
      .executeTakeFirstOrThrow(() => new Refusal('leave_overlaps'));

    const managerIds = await activeManagerIds(trx, workspace.id);
    await tellOfLeave({ ...services, db: trx }, caller, leave, managerIds);
    return leave;
  });
}
