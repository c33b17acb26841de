import { addDays, type DayRange } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import { dayOfShift, type ShiftDay } from '@tikir/core/shifts/slots';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { anyOf } from '../../db/sql';
import { selectHours } from '../attendance/selectHours';
import { updateShift } from './saveShift';

// A shift's old day and its new one can lie on either side of the day on which it began.
const REACH_DAYS = 2;

/** After these people's cells were edited: decides again the shifts that were, or now are, of those days. */
export async function rejudgeShifts(
  trx: Transaction,
  memberIds: string[],
  edited: DayRange,
): Promise<void> {
  const from = addDays(edited.from, -REACH_DAYS);
  const to = addDays(edited.to, REACH_DAYS);
  const isInReach = sql<boolean>`member_id = ${anyOf(memberIds)} and date between ${from} and ${to}`;
  const shifts = await trx
    .selectFrom('shifts')
    .selectAll()
    .where(isInReach)
    .forNoKeyUpdate()
    .execute();
  if (shifts.length === 0) return;

  const hours = await selectHours(trx).where(isInReach).execute();
  const scheduleOf = groupBy(hours, ({ memberId }) => memberId);
  const isEdited = ({ date }: ShiftDay): boolean => edited.from <= date && date <= edited.to;
  for (const shift of shifts) {
    const day = dayOfShift(shift, shift.clockIn, scheduleOf.get(shift.memberId) ?? []);
    const isSame =
      day.date === shift.date && day.slotStart === shift.slotStart && day.slotEnd === shift.slotEnd;
    if (!isSame && (isEdited(shift) || isEdited(day))) await updateShift(trx, shift, day);
  }
}
