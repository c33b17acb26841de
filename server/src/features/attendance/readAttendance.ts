import { addDays, type Day, type DayRange } from '@tikir/core/calendar/days';
import { toInstant, type Instant } from '@tikir/core/calendar/instants';
import type { Attendance } from '@tikir/core/contract/agenda';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import { anyOf } from '../../db/sql';
import type { Tables } from '../../db/tables';

const NONE: Attendance = { away: [], slots: [], shifts: [] };

function selectAttendance(
  db: Database,
  from: Day | RawBuilder<Day>,
  to: Day | RawBuilder<Day>,
): SelectQueryBuilder<Tables, 'members', Attendance & { id: string }> {
  return db.selectFrom('members').select([
    'id',
    sql<Attendance['away']>`array(
        select json_build_object('from', "from", 'to', "to") from absences
        where member_id = members.id and "to" >= ${from})`.as('away'),
    sql<Attendance['slots']>`array(
        select json_build_object('date', date, 'start', start, 'end', "end") from schedule_slots
        where member_id = members.id and date between ${from} and ${to} and not day_off
        order by date)`.as('slots'),
    sql<Attendance['shifts']>`array(
        select json_build_object('clockIn', clock_in, 'clockOut', clock_out) from shifts
        where member_id = members.id and date between ${from} and ${to}
        order by clock_in)`.as('shifts'),
  ]);
}

const selectOnePerson = prepared((db, given: Given<DayRange & { memberId: string }>) =>
  selectAttendance(db, given('from'), given('to')).where('id', '=', given('memberId')),
);

/** When these people are away, scheduled and clocked in, as far as that bears on a range of days. */
export async function readAttendance(
  db: Database,
  memberIds: string[],
  days: DayRange,
): Promise<(memberId: string) => Attendance> {
  const [memberId] = memberIds;
  if (!memberId) return () => NONE;
  // Hours run overnight, and a shift may begin before the day that it belongs to.
  const from = addDays(days.from, -2);
  const to = addDays(days.to, 1);
  const people =
    memberIds.length === 1
      ? await selectOnePerson(db, { memberId, from, to })
      : await selectAttendance(db, from, to).where('id', '=', anyOf(memberIds)).execute();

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
  return (id) => byMember.get(id) ?? NONE;
}
