import type { Instant } from '@tikir/core/calendar/instants';
import { wallClockAt, type Calendar } from '@tikir/core/calendar/workingDay';
import type { Shift, ShiftTimes } from '@tikir/core/contract/shifts';
import { forgottenBefore, isForgotten, minutesOf, statusOf } from '@tikir/core/shifts/times';
import {
  sql,
  type Insertable,
  type RawBuilder,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { WorkspaceRow } from '../../db/tables/accounts';
import type { ShiftRow } from '../../db/tables/shifts';

type NewRow = Insertable<Tables['shifts']>;
type TimeColumns = Pick<NewRow, keyof ShiftTimes | 'inTime' | 'outTime' | 'workedMin' | 'breakMin'>;

export function toShift<Row extends ShiftRow>(row: Row, now: Instant): Row & Shift {
  return { ...row, status: statusOf(row), needsReview: row.unconfirmed || isForgotten(row, now) };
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
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('clockOut', 'desc')
    .limit(1);
}

export function timeColumns(calendar: Calendar, times: ShiftTimes): TimeColumns {
  const { clockIn, clockOut, breaks } = times;
  return {
    clockIn,
    clockOut,
    breaks: JSON.stringify(breaks),
    inTime: wallClockAt(calendar, clockIn).time,
    outTime: clockOut && wallClockAt(calendar, clockOut).time,
    ...(clockOut ? minutesOf(times, clockOut) : { workedMin: 0, breakMin: 0 }),
  };
}

export function insertShift(
  trx: Database,
  workspace: WorkspaceRow,
  times: ShiftTimes,
  details: Pick<NewRow, 'memberId' | 'date' | 'corrected' | 'sentLater'>,
): Promise<ShiftRow> {
  const { id: workspaceId, timeZone, dayStartsAt } = workspace;
  return trx
    .insertInto('shifts')
    .values({ workspaceId, timeZone, dayStartsAt, ...details, ...timeColumns(workspace, times) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateShift(
  trx: Database,
  locked: ShiftRow,
  changes: Updateable<Tables['shifts']>,
): Promise<ShiftRow> {
  return trx
    .updateTable('shifts')
    .set({ ...changes, version: locked.version + 1 })
    .where('id', '=', locked.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
