import { actionTime, wasSentLater } from '@tikir/core/calendar/actionTime';
import { MINUTES_IN_DAY, minutesBetween } from '@tikir/core/calendar/instants';
import { Refusal, type RefusalCode } from '@tikir/core/contract/refusal';
import type { ClockOut, ClockTapKind, Shift } from '@tikir/core/contract/shifts';
import { LIMITS } from '@tikir/core/limits';
import { tapConflict, type ClockTap } from '@tikir/core/shifts/taps';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { refuseOn } from '../../db/errors';
import { prepared, type Given } from '../../db/prepared';
import { shareChecklists } from '../../locking/locks';
import { runOnce, type ActionKey } from '../../locking/runOnce';
import { followShifts } from '../instances/settleInstances';
import { applyTap } from './applyTap';
import { fitBehind, mayLoseTime, passToManagers } from './lateTaps';
import { selectLatestShift, toShift } from './queries';

/** A refusal that the managers were told of. It is stored like a reply, so they are told once. */
interface PassedOn {
  refusal: RefusalCode;
}

const lockLatestShift = prepared((db, given: Given<{ memberId: string }>) =>
  selectLatestShift(db, given('memberId')).forNoKeyUpdate(),
);

const refuseSecondShift = refuseOn('one_open_shift', new Refusal('already_clocked_in'));
const refuseOverlap = refuseOn('no_overlapping_shifts', new Refusal('shifts_overlap'));

function whyClosed({ workspace, now }: Caller, { kind, at }: ClockTap): RefusalCode | null {
  if (minutesBetween(at, now) > LIMITS.lateActionDays * MINUTES_IN_DAY) return 'tap_too_old';
  return workspace.forClients && kind === 'clock-in' ? 'no_time_clock' : null;
}

async function saveTap(
  services: Services<Transaction>,
  caller: Caller,
  tap: ClockTap,
): Promise<Shift | PassedOn> {
  const { db: trx } = services;
  const { workspace, member, now } = caller;
  const passOn = async (refusal: RefusalCode): Promise<PassedOn> => {
    await passToManagers(services, caller, tap);
    return { refusal };
  };
  const closed = whyClosed(caller, tap);
  if (closed && wasSentLater(tap.at, now)) return passOn(closed);
  if (closed) throw new Refusal(closed);

  // An edit of this person's slot or tasks at this moment takes its turn before or after.
  await shareChecklists(trx, { workspaceId: workspace.id });
  const [latest = null] = await lockLatestShift(trx, { memberId: member.id });
  const conflict = tapConflict(latest, tap);
  if (!conflict)
    return toShift(await applyTap(trx, caller, tap, { shift: latest, behind: false }), now);

  const fitted = await fitBehind(trx, caller, tap);
  if (fitted) return toShift(fitted, now);
  if (conflict === 'tap_out_of_order' || mayLoseTime(latest, tap, now)) return passOn(conflict);
  throw new Refusal(conflict);
}

/** Start, Break, End break and End. Each counts from when it was made, not from when it arrives. */
export async function tapClock(
  services: Services,
  caller: Caller,
  { kind, finishedAt, ...deviceTimes }: ClockOut & { kind: ClockTapKind },
  key: ActionKey | null,
): Promise<Shift> {
  const tap = { kind, finishedAt, at: actionTime(deviceTimes, caller.now) };
  const result = await runOnce(services.db, caller, key, async (trx) => {
    const saved = await saveTap({ ...services, db: trx }, caller, tap)
      .catch(refuseSecondShift)
      .catch(refuseOverlap);
    if ('date' in saved) await followShifts(trx, caller, saved.memberId, saved.date);
    return saved;
  });
  if ('refusal' in result) throw new Refusal(result.refusal);
  return result;
}
