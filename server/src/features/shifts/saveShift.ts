import { randomUUID } from 'node:crypto';
import { wallClockAt, type Calendar } from '@tikir/core/calendar/workingDay';
import type { ShiftTimes } from '@tikir/core/contract/shifts';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { minutesOf } from '@tikir/core/shifts/times';
import type { Database } from '../../db/database';
import { columns, prepared, type Given } from '../../db/prepared';
import type { ShiftRow } from '../../db/tables/shifts';

const FIXED = ['id', 'workspaceId', 'memberId', 'timeZone', 'dayStartsAt'] as const;
const TIMES = [
  'clockIn',
  'clockOut',
  'breaks',
  'inTime',
  'outTime',
  'workedMin',
  'breakMin',
] as const;
const CHANGING = [...TIMES, 'date', 'unconfirmed', 'corrected', 'sentLater', 'version'] as const;

type StoredShift = Omit<ShiftRow, 'breaks'> & { breaks: string };

const insert = prepared((db, given: Given<StoredShift>) =>
  db.insertInto('shifts').values(columns(given, [...FIXED, ...CHANGING])),
);

const update = prepared((db, given: Given<StoredShift>) =>
  db.updateTable('shifts').set(columns(given, CHANGING)).where('id', '=', given('id')),
);

export function timeColumns(
  calendar: Calendar,
  times: ShiftTimes,
): Pick<ShiftRow, (typeof TIMES)[number]> {
  const { clockIn, clockOut, breaks } = times;
  return {
    clockIn,
    clockOut,
    breaks,
    inTime: wallClockAt(calendar, clockIn).time,
    outTime: clockOut && wallClockAt(calendar, clockOut).time,
    ...(clockOut ? minutesOf(times, clockOut) : { workedMin: 0, breakMin: 0 }),
  };
}

export async function insertShift(
  trx: Database,
  workspace: Workspace,
  times: ShiftTimes,
  details: Pick<ShiftRow, 'memberId' | 'date'> & Partial<ShiftRow>,
): Promise<ShiftRow> {
  const { id: workspaceId, timeZone, dayStartsAt } = workspace;
  const fresh = {
    id: randomUUID(),
    unconfirmed: false,
    corrected: false,
    sentLater: false,
    version: 1,
  };
  const shift = {
    ...fresh,
    workspaceId,
    timeZone,
    dayStartsAt,
    ...timeColumns(workspace, times),
    ...details,
  };
  await insert(trx, { ...shift, breaks: JSON.stringify(shift.breaks) });
  return shift;
}

export async function updateShift(
  trx: Database,
  locked: ShiftRow,
  changes: Partial<ShiftRow>,
): Promise<ShiftRow> {
  const shift = { ...locked, ...changes, version: locked.version + 1 };
  await update(trx, { ...shift, breaks: JSON.stringify(shift.breaks) });
  return shift;
}
