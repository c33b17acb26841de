import type { DayRange } from '@tikir/core/contract/common';
import type { CountedShift } from '@tikir/core/shifts/countDay';
import { sql, type Nullable, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { WorkspaceNow } from '../accounts/identify';
import { needsReviewAt } from './queries';

export type CountedShiftsQuery = SelectQueryBuilder<
  Tables & { slots: Nullable<Tables['scheduleSlots']> },
  'shifts' | 'slots',
  CountedShift & { memberId: string }
>;

function minuteOf(column: string): RawBuilder<number> {
  return sql<number>`floor(date_part('epoch', ${sql.ref(column)}) / 60)::int`;
}

/** A workspace's shifts as `dayCounter` takes them, earliest first. */
export function selectCountedShifts(
  db: Database,
  { workspace, now }: WorkspaceNow,
  slotDays: DayRange,
): CountedShiftsQuery {
  return db
    .selectFrom('shifts')
    .leftJoin('scheduleSlots as slots', (join) =>
      join
        .onRef('slots.memberId', '=', 'shifts.memberId')
        .onRef('slots.date', '=', 'shifts.date')
        // Stated so that the slots come from one index scan, however long the history.
        .on('slots.workspaceId', '=', workspace.id)
        .on((eb) => eb.between('slots.date', slotDays.from, slotDays.to)),
    )
    .select([
      'shifts.memberId',
      'shifts.date',
      'timeZone',
      'dayStartsAt',
      minuteOf('clockIn').as('inMinute'),
      minuteOf('clockOut').as('outMinute'),
      'inTime',
      'outTime',
      'workedMin',
      'breakMin',
      needsReviewAt(now).as('needsReview'),
      'corrected',
      'slots.start as slotStart',
      'slots.end as slotEnd',
    ])
    .where('shifts.workspaceId', '=', workspace.id)
    .orderBy('clockIn')
    .orderBy('clockOut');
}
