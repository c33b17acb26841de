import { groupBy } from '@tikir/core/collections';
import type { Timesheet } from '@tikir/core/contract/shifts';
import type { TimeReport, TimeReportQuery } from '@tikir/core/contract/timeReport';
import { dayCounter, totalOf } from '@tikir/core/shifts/countDay';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { listMembers } from '../members/queries';
import { whoseRows } from '../members/scope';
import { selectCountedShifts, type CountedShiftsQuery } from './countedShifts';
import { toShift } from './queries';

function selectAsked(db: Database, caller: Caller, asked: TimeReportQuery): CountedShiftsQuery {
  const inRange = selectCountedShifts(db, caller, asked).where((eb) =>
    eb.between('shifts.date', asked.from, asked.to),
  );
  return asked.memberId ? inRange.where('shifts.memberId', '=', asked.memberId) : inRange;
}

function byDay<Row extends { date: string }>(rows: Row[]): [Row, ...Row[]][] {
  return [...groupBy(rows, (row) => row.date).values()];
}

export async function readTimeReport(
  db: Database,
  caller: Caller,
  asked: TimeReportQuery,
): Promise<TimeReport> {
  const [members, shifts] = await Promise.all([
    listMembers(db, caller.workspace.id),
    selectAsked(db, caller, asked).execute(),
  ]);
  const shiftsOf = groupBy(shifts, (shift) => shift.memberId);
  const countDay = dayCounter(caller.workspace.lateGraceMin);
  const listed = members.filter(({ id, role, active }) =>
    asked.memberId ? id === asked.memberId : shiftsOf.has(id) || (active && role === 'employee'),
  );
  const people = listed.map(({ id, displayName }) => {
    const days = byDay(shiftsOf.get(id) ?? []).map(countDay);
    return { memberId: id, displayName, ...totalOf(days), days };
  });
  return { people };
}

/** The caller's own, unless a manager names someone. */
export async function readTimesheet(
  db: Database,
  caller: Caller,
  asked: TimeReportQuery,
): Promise<Timesheet> {
  const memberId = whoseRows(caller, asked.memberId) ?? caller.member.id;
  const rows = await selectAsked(db, caller, { ...asked, memberId })
    .selectAll('shifts')
    .execute();
  const countDay = dayCounter(caller.workspace.lateGraceMin);
  const days = byDay(rows).map((shifts) => ({
    ...countDay(shifts),
    shifts: shifts.map((row) => toShift(row, caller.now)),
  }));
  return { ...totalOf(days), days };
}
