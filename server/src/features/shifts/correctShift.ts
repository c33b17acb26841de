import { earlierDay } from '@tikir/core/calendar/days';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { Refusal } from '@tikir/core/contract/refusal';
import type {
  NewShift,
  Shift,
  ShiftChanges,
  ShiftTimes,
  Voiding,
} from '@tikir/core/contract/shifts';
import { checkedTimes } from '@tikir/core/shifts/checkTimes';
import { isForgotten } from '@tikir/core/shifts/times';
import { shiftChangeText, type ShiftChange } from '@tikir/core/shifts/wording';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Database, Transaction } from '../../db/database';
import { refuseOn } from '../../db/errors';
import { inTransaction } from '../../db/inTransaction';
import { findMember } from '../../db/queries/members';
import type { ShiftRow } from '../../db/tables/shifts';
import { lockChecklists } from '../../locking/locks';
import { followShifts } from '../instances/settleInstances';
import { sendMessages } from '../messages/sendMessages';
import { spreadNews } from '../news/spreadNews';
import { SHIFT_COLUMNS } from './columns';
import { overlapsOtherBranch } from './otherBranches';
import { toShift, toVoidedShift } from './queries';
import { insertShift, moveToVoided, updateShift } from './saveShift';

const refuseOverlap = refuseOn('no_overlapping_shifts', new Refusal('shifts_overlap'));

interface Changed {
  change: ShiftChange;
  shift: Shift;
  reason: string;
  before: ShiftTimes | null;
}

/** Managers' changes take turns, because two that overlap could otherwise deadlock. */
function inTurn(
  db: Database,
  caller: Caller,
  change: (trx: Transaction) => Promise<Shift>,
): Promise<Shift> {
  return inTransaction(db, async (trx) => {
    await lockChecklists(trx, caller.workspace.id);
    const shift = await change(trx).catch(refuseOverlap);
    await spreadNews(trx, caller, [shift.memberId]);
    return shift;
  });
}

function lockShift(trx: Transaction, { workspace }: Caller, id: string): Promise<ShiftRow> {
  return trx
    .selectFrom('shifts')
    .select(SHIFT_COLUMNS)
    .where('workspaceId', '=', workspace.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

function timesOf({ clockIn, clockOut, breaks }: ShiftTimes): ShiftTimes {
  return { clockIn, clockOut, breaks };
}

/** Makes a change, keeps its reason with the times that it replaced, and tells the shift's person. */
function onRecord(
  services: Services,
  caller: Caller,
  make: (trx: Transaction) => Promise<Changed>,
): Promise<Shift> {
  const { workspace, member: manager, now } = caller;
  return inTurn(services.db, caller, async (trx) => {
    const changed = await make(trx);
    const { shift, reason, before } = changed;
    const { id: shiftId, memberId } = shift;
    await trx
      .insertInto('shiftCorrections')
      .values({
        shiftId,
        memberId,
        reason,
        before: before && JSON.stringify(before),
        managerId: manager.id,
        at: now,
      })
      .execute();
    const wasOn = before ? workingDayAt(workspace, before.clockIn) : shift.date;
    await followShifts(trx, caller, memberId, earlierDay(wasOn, shift.date));
    if (memberId !== manager.id) {
      await sendMessages({ ...services, db: trx }, caller, [
        { memberId, kind: 'hours', write: (t) => shiftChangeText(t, workspace.name, changed) },
      ]);
    }
    return shift;
  });
}

export function addShift(services: Services, caller: Caller, input: NewShift): Promise<Shift> {
  const { workspace, now } = caller;
  const { memberId, clockIn, clockOut, breaks = [], reason } = input;
  return onRecord(services, caller, async (trx) => {
    await findMember(trx, workspace.id, memberId);
    const times = checkedTimes({ clockIn, clockOut, breaks }, now);
    const shift = { ...times, memberId, corrected: true };
    const unconfirmed = await overlapsOtherBranch(trx, shift);
    const row = await insertShift(trx, workspace, { ...shift, unconfirmed });
    return { change: 'added', shift: toShift(row, now), reason, before: null };
  });
}

export function correctShift(
  services: Services,
  caller: Caller,
  id: string,
  { reason, version, ...changes }: ShiftChanges,
): Promise<Shift> {
  const { now } = caller;
  return onRecord(services, caller, async (trx) => {
    const locked = await lockShift(trx, caller, id);
    if (changes.breaks && version && version !== locked.version) throw new Refusal('shift_changed');
    const before = timesOf(locked);
    const times = checkedTimes({ ...before, ...changes }, now);
    const lacksEnd = !locked.clockOut || locked.endUnknown;
    const isUntouched = Object.keys(changes).length === 0;
    if ((lacksEnd && isUntouched) || isForgotten(times, now))
      throw new Refusal('shift_needs_end', { field: 'clockOut' });

    const marks = { corrected: true, unconfirmed: false, endUnknown: false };
    const row = await updateShift(trx, locked, { ...times, ...marks });
    return { change: 'corrected', shift: toShift(row, now), reason, before };
  });
}

export function voidShift(
  services: Services,
  caller: Caller,
  id: string,
  { reason }: Voiding,
): Promise<Shift> {
  return onRecord(services, caller, async (trx) => {
    const row = await moveToVoided(trx, await lockShift(trx, caller, id));
    return { change: 'voided', shift: toVoidedShift(row), reason, before: timesOf(row) };
  });
}

/** Accepts a shift that needs review as it stands, so that it counts. */
export function confirmShift(db: Database, caller: Caller, id: string): Promise<Shift> {
  return inTurn(db, caller, async (trx) => {
    const locked = await lockShift(trx, caller, id);
    if (!locked.clockOut || locked.endUnknown) throw new Refusal('shift_still_open');
    return toShift(await updateShift(trx, locked, { unconfirmed: false }), caller.now);
  });
}
