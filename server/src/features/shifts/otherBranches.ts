import { CLOCK_TOLERANCE_MIN } from '@tikir/core/calendar/actionTime';
import { addMinutes, minutesBetween, type Instant } from '@tikir/core/calendar/instants';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { ShiftRow } from '../../db/tables/shifts';

const readShiftsElsewhere = prepared(
  (db, given: Given<{ memberId: string; from: Instant; to: Instant }>) =>
    db
      .selectFrom('members as here')
      .innerJoin('members as there', 'there.userId', 'here.userId')
      .innerJoin('shifts', 'shifts.memberId', 'there.id')
      .select(['clockIn', 'clockOut', 'unconfirmed'])
      .where('here.id', '=', given('memberId'))
      .where('there.id', '!=', given('memberId'))
      .where('clockIn', '<', given('to'))
      .where((eb) => eb('clockOut', 'is', null).or('clockOut', '>', given('from'))),
);

/**
 * Whether a shift claims time that its person's shift in another branch has the better claim to:
 * one that began later, since End was then forgotten here, or one that has been counted already.
 */
export async function overlapsOtherBranch(
  db: Database,
  { memberId, clockIn, clockOut }: Pick<ShiftRow, 'memberId' | 'clockIn' | 'clockOut'>,
): Promise<boolean> {
  if (!clockOut) return false;
  const others = await readShiftsElsewhere(db, {
    memberId,
    from: addMinutes(clockIn, CLOCK_TOLERANCE_MIN),
    to: addMinutes(clockOut, -CLOCK_TOLERANCE_MIN),
  });
  return others
    .filter(
      (other) => minutesBetween(other.clockIn, other.clockOut ?? clockOut) > CLOCK_TOLERANCE_MIN,
    )
    .some((other) => other.clockIn >= clockIn || (other.clockOut && !other.unconfirmed));
}
