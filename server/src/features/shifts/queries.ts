import type { Instant } from '@tikir/core/calendar/instants';
import type { Shift } from '@tikir/core/contract/shifts';
import { forgottenBefore, isForgotten, statusOf } from '@tikir/core/shifts/times';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { ShiftRow } from '../../db/tables/shifts';
import { SHIFT_COLUMNS } from './columns';

export function toShift<Row extends ShiftRow>(row: Row, now: Instant): Row & Shift {
  const needsReview = row.unconfirmed || isForgotten(row, now);
  return { ...row, status: statusOf(row), needsReview, voided: false };
}

export function toVoidedShift<Row extends ShiftRow>(row: Row): Row & Shift {
  return { ...row, status: 'closed', needsReview: false, voided: true };
}

export function needsReviewAt(now: Instant): RawBuilder<boolean> {
  return sql<boolean>`(unconfirmed or (clock_out is null and clock_in < ${forgottenBefore(now)}))`;
}

/** The member's open shift, whose null end sorts first, or else the last that they ended. */
export function selectLatestShift(
  db: Database,
  memberId: string | RawBuilder<string>,
): SelectQueryBuilder<Tables, 'shifts', ShiftRow> {
  return db
    .selectFrom('shifts')
    .select(SHIFT_COLUMNS)
    .where('memberId', '=', memberId)
    .orderBy('clockOut', 'desc')
    .limit(1);
}
