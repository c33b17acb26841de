import { randomUUID } from 'node:crypto';
import { wallClockAt } from '@tikir/core/calendar/workingDay';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { punctualityOf } from '@tikir/core/shifts/slots';
import { minutesOf } from '@tikir/core/shifts/times';
import type { Transaction } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import type { ShiftRow } from '../../db/tables/shifts';
import { CHANGING, SHIFT_COLUMNS, type DERIVED, type MARKS, type RECORDED } from './columns';
import { findShiftDay } from './findShiftDay';

type Marks = Partial<Pick<ShiftRow, (typeof MARKS)[number]>>;
type Changes = Marks & Partial<Pick<ShiftRow, (typeof RECORDED)[number]>>;
type StoredShift = Omit<ShiftRow, 'breaks'> & { breaks: string };

const insert = prepared((db, given: Given<StoredShift>) =>
  db.insertInto('shifts').values(columns(given, SHIFT_COLUMNS)),
);

const update = prepared((db, given: Given<StoredShift>) =>
  db.updateTable('shifts').set(columns(given, CHANGING)).where('id', '=', given('id')),
);

function withDerived(shift: Omit<ShiftRow, (typeof DERIVED)[number]>): ShiftRow {
  const { clockIn, clockOut } = shift;
  return {
    ...shift,
    inTime: wallClockAt(shift, clockIn).time,
    outTime: clockOut && wallClockAt(shift, clockOut).time,
    ...(clockOut ? minutesOf(shift, clockOut) : { workedMin: 0, breakMin: 0 }),
    ...punctualityOf(shift),
  };
}

function toStored(shift: ShiftRow): StoredShift {
  return { ...shift, breaks: JSON.stringify(shift.breaks) };
}

export async function insertShift(
  trx: Transaction,
  workspace: Workspace,
  details: ShiftTimes & Marks & { memberId: string },
): Promise<ShiftRow> {
  const { id: workspaceId, timeZone, dayStartsAt, lateGraceMin } = workspace;
  const shift = withDerived({
    id: randomUUID(),
    workspaceId,
    timeZone,
    dayStartsAt,
    lateGraceMin,
    unconfirmed: false,
    endUnknown: false,
    corrected: false,
    sentLater: false,
    version: 1,
    ...details,
    ...(await findShiftDay(trx, workspace, details)),
  });
  await insert(trx, toStored(shift));
  return shift;
}

/** A new start decides the shift's day again. */
export async function updateShift(
  trx: Transaction,
  locked: ShiftRow,
  changes: Changes,
): Promise<ShiftRow> {
  const changed = { ...locked, ...changes, version: locked.version + 1 };
  const day = changed.clockIn === locked.clockIn ? {} : await findShiftDay(trx, locked, changed);
  const shift = withDerived({ ...changed, ...day });
  await update(trx, toStored(shift));
  return shift;
}

export async function moveToVoided(trx: Transaction, locked: ShiftRow): Promise<ShiftRow> {
  const shift = { ...locked, version: locked.version + 1 };
  await trx.deleteFrom('shifts').where('id', '=', shift.id).execute();
  await trx.insertInto('voidedShifts').values(toStored(shift)).execute();
  return shift;
}
