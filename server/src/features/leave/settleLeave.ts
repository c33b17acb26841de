import type { Decline, Leave } from '@tikir/core/contract/leave';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import type { Caller } from '../accounts/identify';
import { followAbsences } from '../tasks/closePeriods';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';
import { REQUESTER_NAME } from './queries';
import { tellOfLeave } from './tellOfLeave';

/** A request's id, with whose it must be: the workspace's, or one person's. */
type Reach = { id: string; workspaceId: string } | { id: string; memberId: string };
type Outcome = Pick<Leave, 'state'> & Partial<Pick<Leave, 'decidedBy' | 'declineReason'>>;

async function settle(trx: Database, reach: Reach, outcome: Outcome): Promise<Leave> {
  // Locked, so that of a decision and a cancellation arriving together the second is refused.
  const leave = await trx
    .selectFrom('leaveRequests')
    .selectAll()
    .select(REQUESTER_NAME)
    .where((eb) => eb.and(reach))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (leave.state === 'cancelled') throw new Refusal('leave_already_cancelled');
  if (leave.state !== 'pending') throw new Refusal('leave_already_decided');

  await trx.updateTable('leaveRequests').set(outcome).where('id', '=', leave.id).execute();
  return { ...leave, ...outcome };
}

export function approveLeave(services: Services, caller: Caller, id: string): Promise<Leave> {
  return reviseWorkspace(services.db, caller, async (trx, current) => {
    const leave = await settle(
      trx,
      { id, workspaceId: caller.workspace.id },
      { state: 'approved', decidedBy: caller.member.id },
    );
    await followAbsences(trx, current, [leave.memberId], leave.from);
    await tellOfLeave({ ...services, db: trx }, caller, leave, [leave.memberId]);
    return leave;
  });
}

export function declineLeave(
  services: Services,
  caller: Caller,
  id: string,
  { reason }: Decline,
): Promise<Leave> {
  return services.db.transaction().execute(async (trx) => {
    const leave = await settle(
      trx,
      { id, workspaceId: caller.workspace.id },
      { state: 'declined', decidedBy: caller.member.id, declineReason: reason },
    );
    await tellOfLeave({ ...services, db: trx }, caller, leave, [leave.memberId]);
    return leave;
  });
}

export function cancelLeave(db: Database, { member }: Caller, id: string): Promise<Leave> {
  return db
    .transaction()
    .execute((trx) => settle(trx, { id, memberId: member.id }, { state: 'cancelled' }));
}
