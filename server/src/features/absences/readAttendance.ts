import { addDays } from '@tikir/core/calendar/days';
import { toInstant, type Instant } from '@tikir/core/calendar/instants';
import type { Attendance } from '@tikir/core/contract/agenda';
import type { DayRange } from '@tikir/core/contract/common';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';

const NONE: Attendance = { away: [], slots: [], shifts: [] };

const selectAttendance = prepared((db, given: Given<DayRange & { memberIds: string[] }>) =>
  db
    .selectFrom('members')
    .select([
      'id',
      sql<Attendance['away']>`array(
        select json_build_object('from', "from", 'to', "to") from absences
        where member_id = members.id and "to" >= ${given('from')})`.as('away'),
      sql<Attendance['slots']>`array(
        select json_build_object('date', date, 'start', start, 'end', "end") from schedule_slots
        where member_id = members.id and date between ${given('from')} and ${given('to')} and not day_off
        order by date)`.as('slots'),
      sql<Attendance['shifts']>`array(
        select json_build_object('clockIn', clock_in, 'clockOut', clock_out) from shifts
        where member_id = members.id and date between ${given('from')} and ${given('to')}
        order by clock_in)`.as('shifts'),
    ])
    .where('id', '=', sql<string>`any(${given('memberIds')})`),
);

/** When these people are away, scheduled and clocked in, as far as that bears on a range of days. */
export async function readAttendance(
  db: Database,
  memberIds: string[],
  days: DayRange,
): Promise<(memberId: string) => Attendance> {
  if (memberIds.length === 0) return () => NONE;
  // Hours run overnight, and a shift may begin before the day that it belongs to.
  const from = addDays(days.from, -2);
  const to = addDays(days.to, 1);
  const people = await selectAttendance(db, { memberIds, from, to });

  const asInstant = (json: string): Instant => toInstant(Date.parse(json));
  const byMember = new Map(
    people.map(({ id, away, slots, shifts }) => {
      const clocked = shifts.map(({ clockIn, clockOut }) => ({
        clockIn: asInstant(clockIn),
        clockOut: clockOut && asInstant(clockOut),
      }));
      return [id, { away, slots, shifts: clocked }];
    }),
  );
  return (memberId) => byMember.get(memberId) ?? NONE;
}
