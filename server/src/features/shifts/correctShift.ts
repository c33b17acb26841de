import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { Refusal } from '@tikir/core/contract/refusal';
import type { NewShift, Shift, ShiftChanges, ShiftTimes } from '@tikir/core/contract/shifts';
import { checkedTimes } from '@tikir/core/shifts/checkTimes';
import type { Database } from '../../db/database';
import { refuseOn } from '../../db/errors';
import { inTransaction } from '../../db/inTransaction';
import type { ShiftRow } from '../../db/tables/shifts';
import type { Caller } from '../accounts/identify';
import { findMember } from '../members/queries';
import { lockWorkspaceRow } from '../workspaces/locks';
import { toShift } from './queries';
import { insertShift, timeColumns, updateShift } from './saveShift';

const refuseOverlap = refuseOn('no_overlapping_shifts', new Refusal('shifts_overlap'));

/** Managers' changes take turns, because two that overlap could otherwise deadlock. */
function inTurn(
  db: Database,
  { workspace, now }: Caller,
  change: (trx: Database) => Promise<ShiftRow>,
): Promise<Shift> {
  return inTransaction(db, async (trx) => {
    await lockWorkspaceRow(trx, workspace.id);
    return toShift(await change(trx).catch(refuseOverlap), now);
  });
}

function lockShift(trx: Database, { workspace }: Caller, id: string): Promise<ShiftRow> {
  return trx
    .selectFrom('shifts')
    .selectAll()
    .where('workspaceId', '=', workspace.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

async function keepCorrection(
  trx: Database,
  { member, now }: Caller,
  { before, ...correction }: { shiftId: string; reason: string; before: ShiftTimes | null },
): Promise<void> {
  await trx
    .insertInto('shiftCorrections')
    .values({
      ...correction,
      before: before && JSON.stringify(before),
      managerId: member.id,
      at: now,
    })
    .execute();
}

export function addShift(db: Database, caller: Caller, input: NewShift): Promise<Shift> {
  const { workspace, now } = caller;
  const { memberId, clockIn, clockOut, breaks = [], reason } = input;
  return inTurn(db, caller, async (trx) => {
    await findMember(trx, workspace.id, memberId);
    const times = checkedTimes({ clockIn, clockOut, breaks }, now);
    const date = workingDayAt(workspace, clockIn);
    const shift = await insertShift(trx, workspace, times, { memberId, date, corrected: true });
    await keepCorrection(trx, caller, { shiftId: shift.id, reason, before: null });
    return shift;
  });
}

export function correctShift(
  db: Database,
  caller: Caller,
  id: string,
  { reason, version, ...changes }: ShiftChanges,
): Promise<Shift> {
  return inTurn(db, caller, async (trx) => {
    const shift = await lockShift(trx, caller, id);
    if (changes.breaks && version && version !== shift.version) throw new Refusal('shift_changed');

    const before = { clockIn: shift.clockIn, clockOut: shift.clockOut, breaks: shift.breaks };
    const times = checkedTimes({ ...before, ...changes }, caller.now);
    await keepCorrection(trx, caller, { shiftId: id, reason, before });
    return updateShift(trx, shift, {
      ...timeColumns(shift, times),
      date: changes.clockIn ? workingDayAt(shift, changes.clockIn) : shift.date,
      corrected: true,
      unconfirmed: false,
    });
  });
}

/** Accepts a shift that needs review as it stands, so that it counts. */
export function confirmShift(db: Database, caller: Caller, id: string): Promise<Shift> {
  return inTurn(db, caller, async (trx) => {
    const shift = await lockShift(trx, caller, id);
    if (!shift.clockOut) throw new Refusal('shift_still_open');
    return updateShift(trx, shift, { unconfirmed: false });
  });
}
