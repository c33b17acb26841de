import type { CountedShift } from '@tikir/core/shifts/countDay';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { WorkspaceNow } from '../accounts/identify';
import { needsReviewAt } from './queries';

export type CountedShiftsQuery = SelectQueryBuilder<
  Tables,
  'shifts',
  CountedShift & { memberId: string }
>;

function minuteOf(column: string): RawBuilder<number> {
  return sql<number>`floor(date_part('epoch', ${sql.ref(column)}) / 60)::int`;
}

/** A workspace's shifts as `dayCounter` takes them, earliest first. */
export function selectCountedShifts(
  db: Database,
  { workspace, now }: WorkspaceNow,
): CountedShiftsQuery {
  return db
    .selectFrom('shifts')
    .select([
      'memberId',
      'date',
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
    ])
    .where('workspaceId', '=', workspace.id)
    .orderBy('clockIn')
    .orderBy('clockOut');
}
