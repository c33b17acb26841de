import { CLOCK_TOLERANCE_MIN, wasSentLater } from '@tikir/core/calendar/actionTime';
import { addSeconds, minutesBetween, type Instant } from '@tikir/core/calendar/instants';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import { claimedAt, LONGEST_CALL_SEC, tapConflict, type ClockTap } from '@tikir/core/shifts/taps';
import { strayTapText } from '@tikir/core/shifts/wording';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { activeManagerIds } from '../../db/queries/members';
import type { ShiftRow } from '../../db/tables/shifts';
import { sendMessages, type MessageDraft } from '../messages/sendMessages';
import { applyTap } from './applyTap';
import { selectLatestShift } from './queries';

/** Fits a tap in behind the person's later shifts. Null if it would overlap one, or follows no Start. */
export async function fitBehind(
  trx: Transaction,
  caller: Caller,
  tap: ClockTap,
): Promise<ShiftRow | null> {
  const isStart = tap.kind === 'clock-in';
  // Two Starts within moments of each other are one, whichever arrives first.
  const begunBy = addSeconds(claimedAt(tap), isStart ? LONGEST_CALL_SEC : 0);
  const [before = null] = await selectLatestShift(trx, caller.member.id)
    .where('clockIn', '<=', begunBy)
    .orderBy('clockIn', 'desc')
    .forNoKeyUpdate()
    .execute();
  const shift = before?.endUnknown && !isStart ? { ...before, clockOut: null } : before;
  return tapConflict(shift, tap) ? null : applyTap(trx, caller, tap, { shift, behind: true });
}

/** Whether a refused tap may stand for time worked, and is not just a tap on a stale screen. */
export function mayLoseTime(latest: ShiftTimes | null, tap: ClockTap, now: Instant): boolean {
  if (wasSentLater(tap.at, now)) return true;
  if (tap.kind !== 'clock-out' || !latest?.clockOut) return false;
  return minutesBetween(latest.clockOut, claimedAt(tap)) > CLOCK_TOLERANCE_MIN;
}

export async function passToManagers(
  services: Services<Transaction>,
  caller: Caller,
  tap: ClockTap,
): Promise<void> {
  const { workspace, member } = caller;
  const managerIds = await activeManagerIds(services.db, workspace.id);
  const drafts = managerIds.map((memberId): MessageDraft => ({
    memberId,
    kind: 'hours',
    write: (t) => strayTapText(t, workspace, member.displayName, tap),
  }));
  await sendMessages(services, caller, drafts);
}
