import { actionTime, wasSentLater } from '@tikir/core/calendar/actionTime';
import { minutesBetween, MINUTES_IN_DAY } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { Refusal } from '@tikir/core/contract/refusal';
import type { ClockOut, ClockTapKind, Shift, ShiftTimes } from '@tikir/core/contract/shifts';
import { LIMITS } from '@tikir/core/limits';
import { afterTap, tapConflict, type ClockTap } from '@tikir/core/shifts/taps';
import { isForgotten } from '@tikir/core/shifts/times';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import { refuseOn } from '../../db/errors';
import type { ShiftRow } from '../../db/tables/shifts';
import type { Caller } from '../accounts/identify';
import { runOnce, type ActionKey } from '../actions/runOnce';
import { selectLatestShift, toShift } from './queries';
import { insertShift, timeColumns, updateShift } from './saveShift';

const lockLatestShift = prepared((db, given: Given<{ memberId: string }>) =>
  selectLatestShift(db, given('memberId')).forNoKeyUpdate(),
);

const refuseSecondShift = refuseOn('one_open_shift', new Refusal('already_clocked_in'));
const refuseOverlap = refuseOn('no_overlapping_shifts', new Refusal('tap_out_of_order'));

function openShift(trx: Database, caller: Caller, times: ShiftTimes): Promise<ShiftRow> {
  const { workspace, member, now, today } = caller;
  const day = workingDayAt(workspace, times.clockIn);
  // Just after a change of zone, the wall calendar can be a day behind the working day.
  const date = day === workingDayAt(workspace, now) ? today : day;
  const sentLater = wasSentLater(times.clockIn, now);
  return insertShift(trx, workspace, times, { memberId: member.id, date, sentLater })
    .catch(refuseSecondShift)
    .catch(refuseOverlap);
}

async function saveTap(trx: Database, caller: Caller, tap: ClockTap): Promise<ShiftRow> {
  const { member, now } = caller;
  if (minutesBetween(tap.at, now) > LIMITS.lateActionDays * MINUTES_IN_DAY)
    throw new Refusal('tap_too_old');

  const [latest = null] = await lockLatestShift(trx, { memberId: member.id });
  const conflict = tapConflict(latest, tap);
  if (conflict) throw new Refusal(conflict);

  const times = afterTap(latest, tap);
  if (!latest || tap.kind === 'clock-in') return openShift(trx, caller, times);
  const isDoubtful = tap.finishedAt !== undefined || isForgotten(latest, tap.at);
  return updateShift(trx, latest, {
    ...timeColumns(latest, times),
    unconfirmed: tap.kind === 'clock-out' && isDoubtful,
    sentLater: latest.sentLater || wasSentLater(tap.at, now),
  });
}

/** Start, Break, End break and End. Each counts from when it was made, not from when it arrives. */
export function tapClock(
  db: Database,
  caller: Caller,
  { kind, finishedAt, ...deviceTimes }: ClockOut & { kind: ClockTapKind },
  key: ActionKey | null,
): Promise<Shift> {
  const tap = { kind, finishedAt, at: actionTime(deviceTimes, caller.now) };
  return runOnce(db, caller, key, async (trx) =>
    toShift(await saveTap(trx, caller, tap), caller.now),
  );
}
