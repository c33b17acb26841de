import { dayStart } from '@tikir/core/calendar/workingDay';
import type { Leave, NewLeave } from '@tikir/core/contract/leave';
import { Refusal, type RefusalCode } from '@tikir/core/contract/refusal';
import { LIMITS } from '@tikir/core/limits';
import type { Insertable } from 'kysely';
import { whoseRows, type Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { inTransaction } from '../../db/inTransaction';
import { findMember } from '../../db/queries/members';
import type { Tables } from '../../db/tables';
import { lockWorkspaceRow } from '../../locking/locks';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { followAbsences } from '../instances/settleInstances';
import { REQUESTER_NAME } from './queries';
import { tellOfDecision, tellOfRequest } from './tellOfLeave';

function insertLeave(
  trx: Transaction,
  leave: Insertable<Tables['leaveRequests']>,
  ifOverlapping: RefusalCode,
): Promise<Leave> {
  // Two plain inserts that overlap can deadlock on the constraint. With `on conflict`, one wins.
  return trx
    .insertInto('leaveRequests')
    .values(leave)
    .onConflict((conflict) => conflict.constraint('no_overlapping_leave').doNothing())
    .returningAll()
    .returning(REQUESTER_NAME)
    .executeTakeFirstOrThrow(() => new Refusal(ifOverlapping));
}

async function checkDailyLimit(
  trx: Transaction,
  { workspace, member, today }: Caller,
): Promise<void> {
  // Locked, so that requests sent together are counted one by one.
  await lockWorkspaceRow(trx, workspace.id);
  const { count } = await trx
    .selectFrom('leaveRequests')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('memberId', '=', member.id)
    .where('createdAt', '>=', dayStart(workspace, today))
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.leaveRequestsPerDay) throw new Refusal('too_many_leave_requests');
}

function askForLeave(services: Services, caller: Caller, input: NewLeave): Promise<Leave> {
  const { workspace, member, now } = caller;
  return inTransaction(services.db, async (trx) => {
    await checkDailyLimit(trx, caller);
    const request = { ...input, workspaceId: workspace.id, memberId: member.id, createdAt: now };
    const leave = await insertLeave(trx, request, 'leave_overlaps');
    await tellOfRequest({ ...services, db: trx }, caller, leave);
    return leave;
  });
}

function recordLeave(
  services: Services,
  caller: Caller,
  memberId: string,
  input: NewLeave,
): Promise<Leave> {
  return reviseWorkspace(services.db, caller, async (trx, current) => {
    const { workspaceId } = await findMember(trx, current.workspace.id, memberId);
    const request = { ...input, workspaceId, memberId, createdAt: current.now };
    const leave = await insertLeave(
      trx,
      { ...request, state: 'approved', decidedBy: caller.member.id },
      'their_leave_overlaps',
    );
    await followAbsences(trx, current, [memberId], leave.from);
    await tellOfDecision({ ...services, db: trx }, caller, leave);
    return leave;
  });
}

/** Asks for the caller's own leave. Leave that a manager enters for a named person is approved at once. */
export function requestLeave(services: Services, caller: Caller, input: NewLeave): Promise<Leave> {
  const memberId = whoseRows(caller, input.memberId);
  return memberId && caller.member.role === 'manager'
    ? recordLeave(services, caller, memberId, input)
    : askForLeave(services, caller, input);
}
