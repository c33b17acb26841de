import { wasSentLater } from '@tikir/core/calendar/actionTime';
import { afterTap, isDoubtfulEnd, lastTapAt, type ClockTap } from '@tikir/core/shifts/taps';
import type { Caller } from '../../context/caller';
import type { Transaction } from '../../db/database';
import type { ShiftRow } from '../../db/tables/shifts';
import { overlapsOtherBranch } from './otherBranches';
import { insertShift, updateShift } from './saveShift';

/**
 * Stores a tap that has no conflict with the shift before it. Only one shift can be open, so one
 * that lies `behind` another stops at its last tap, and needs review, until its End arrives.
 */
export async function applyTap(
  trx: Transaction,
  { workspace, member, now }: Caller,
  tap: ClockTap,
  { shift, behind }: { shift: ShiftRow | null; behind: boolean },
): Promise<ShiftRow> {
  const times = afterTap(shift, tap);
  const endUnknown = behind && !times.clockOut;
  const tapped = { ...times, clockOut: endUnknown ? lastTapAt(times) : times.clockOut, endUnknown };
  const sentLater = wasSentLater(tap.at, now);

  if (!shift || tap.kind === 'clock-in')
    return insertShift(trx, workspace, {
      ...tapped,
      memberId: member.id,
      unconfirmed: endUnknown,
      sentLater,
    });
  const countsTwice = await overlapsOtherBranch(trx, { ...shift, ...times });
  return updateShift(trx, shift, {
    ...tapped,
    unconfirmed: endUnknown || countsTwice || isDoubtfulEnd(shift, tap),
    sentLater: shift.sentLater || sentLater,
  });
}
