import type { CountedShift } from '@tikir/core/shifts/countDay';
import type { SelectQueryBuilder } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { needsReviewAt } from './queries';

export type CountedShiftsQuery = SelectQueryBuilder<
  Tables,
  'shifts',
  CountedShift & { memberId: string }
>;

/** A workspace's shifts as `countDay` takes them, earliest first. */
export function selectCountedShifts(
  db: Database,
  { workspace, now }: WorkspaceNow,
): CountedShiftsQuery {
  return db
    .selectFrom('shifts')
    .select([
      'memberId',
      'date',
      'inTime',
      'outTime',
      'workedMin',
      'breakMin',
      'overlapsSlot',
      'lateMin',
      'earlyMin',
      needsReviewAt(now).as('needsReview'),
      'corrected',
    ])
    .where('workspaceId', '=', workspace.id)
    .orderBy('clockIn')
    .orderBy('clockOut');
}
