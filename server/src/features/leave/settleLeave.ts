import { addDays, type Day } from '@tikir/core/calendar/days';
import type { Decline, Leave, LeaveState, TakeBack } from '@tikir/core/contract/leave';
import { Refusal, type RefusalCode } from '@tikir/core/contract/refusal';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { inTransaction } from '../../db/inTransaction';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { followAbsences } from '../instances/settleInstances';
import { REQUESTER_NAME } from './queries';
import { tellOfDecision, tellOfRequest } from './tellOfLeave';

/** A request's id, with whose it must be: the workspace's, or one person's. */
type Reach = { id: string; workspaceId: string } | { id: string; memberId: string };
interface Change extends Partial<Pick<Leave, 'decidedBy' | 'declineReason'>> {
  mustBe: LeaveState;
  state: LeaveState;
}

const WRONG_STATES: Record<LeaveState, RefusalCode> = {
  pending: 'leave_not_decided',
  approved: 'leave_already_decided',
  declined: 'leave_already_decided',
  cancelled: 'leave_already_cancelled',
};

async function lockLeave(trx: Transaction, reach: Reach, mustBe: LeaveState): Promise<Leave> {
  // Locked, so that of a decision and a cancellation arriving together the second is refused.
  const leave = await trx
    .selectFrom('leaveRequests')
    .selectAll()
    .select(REQUESTER_NAME)
    .where((eb) => eb.and(reach))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (leave.state !== mustBe) throw new Refusal(WRONG_STATES[leave.state]);
  return leave;
}

async function settle(
  trx: Transaction,
  reach: Reach,
  { mustBe, ...outcome }: Change,
): Promise<Leave> {
  const leave = await lockLeave(trx, reach, mustBe);
  await trx.updateTable('leaveRequests').set(outcome).where('id', '=', leave.id).execute();
  return { ...leave, ...outcome };
}

/** A manager's word on a request. Its person is told, and their tasks and reminders follow it. */
function decide(services: Services, caller: Caller, id: string, change: Change): Promise<Leave> {
  return reviseWorkspace(services.db, caller, async (trx, current) => {
    const reach = { id, workspaceId: caller.workspace.id };
    const leave = await settle(trx, reach, { ...change, decidedBy: caller.member.id });
    await followAbsences(trx, current, [leave.memberId], leave.from);
    await tellOfDecision({ ...services, db: trx }, caller, leave);
    return leave;
  });
}

export function approveLeave(services: Services, caller: Caller, id: string): Promise<Leave> {
  return decide(services, caller, id, { mustBe: 'pending', state: 'approved' });
}

export function declineLeave(
  services: Services,
  caller: Caller,
  id: string,
  { reason: declineReason }: Decline,
): Promise<Leave> {
  return decide(services, caller, id, { mustBe: 'pending', state: 'declined', declineReason });
}

/** Ends leave on the day before `from`. The rest becomes a request of its own, whose id is returned. */
async function splitOff(
  trx: Transaction,
  workspaceId: string,
  leave: Leave,
  from: Day,
): Promise<string> {
  const { memberId, type, to, state, createdAt } = leave;
  await trx
    .updateTable('leaveRequests')
    .set({ to: addDays(from, -1) })
    .where('id', '=', leave.id)
    .execute();
  const rest = await trx
    .insertInto('leaveRequests')
    .values({ workspaceId, memberId, type, from, to, state, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return rest.id;
}

/** Cancels approved leave from a day on. Its earlier days stay approved. */
export function takeLeaveBack(
  services: Services,
  caller: Caller,
  id: string,
  { reason: declineReason, from = caller.today }: TakeBack,
): Promise<Leave> {
  const workspaceId = caller.workspace.id;
  const cancellation: Change = { mustBe: 'approved', state: 'cancelled', declineReason };
  return reviseWorkspace(services.db, caller, async (trx) => {
    const cancel = (part: string): Promise<Leave> =>
      decide({ ...services, db: trx }, caller, part, cancellation);
    const leave = await lockLeave(trx, { id, workspaceId }, 'approved');
    if (from > leave.to) throw new Refusal('leave_ends_earlier', { field: 'from' });
    if (from <= leave.from) return cancel(id);

    await cancel(await splitOff(trx, workspaceId, leave, from));
    return { ...leave, to: addDays(from, -1) };
  });
}

export function cancelLeave(services: Services, caller: Caller, id: string): Promise<Leave> {
  return inTransaction(services.db, async (trx) => {
    const reach = { id, memberId: caller.member.id };
    const leave = await settle(trx, reach, { mustBe: 'pending', state: 'cancelled' });
    await tellOfRequest({ ...services, db: trx }, caller, leave);
    return leave;
  });
}
