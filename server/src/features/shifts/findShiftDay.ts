import type { DayRange } from '@tikir/core/calendar/days';
import type { Calendar } from '@tikir/core/calendar/workingDay';
import { dayOfShift, daysAround, type ShiftDay } from '@tikir/core/shifts/slots';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { ShiftRow } from '../../db/tables/shifts';
import { selectHours } from '../attendance/selectHours';

const readHours = prepared((db, given: Given<DayRange & { memberId: string }>) =>
  selectHours(db)
    .where('memberId', '=', given('memberId'))
    .where((eb) => eb.between('date', given('from'), given('to'))),
);

export async function findShiftDay(
  db: Database,
  calendar: Calendar,
  { memberId, clockIn }: Pick<ShiftRow, 'memberId' | 'clockIn'>,
): Promise<ShiftDay> {
  const schedule = await readHours(db, { memberId, ...daysAround(calendar, clockIn) });
  return dayOfShift(calendar, clockIn, schedule);
}
