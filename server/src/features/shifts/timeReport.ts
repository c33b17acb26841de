import type { Day } from '@tikir/core/calendar/days';
import { daysBetween } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Timesheet } from '@tikir/core/contract/shifts';
import type { TimeReport, TimeReportQuery } from '@tikir/core/contract/timeReport';
import { LIMITS } from '@tikir/core/limits';
import { dayCounter, totalOf, type SlotHours } from '@tikir/core/shifts/countDay';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { listMembers } from '../members/queries';
import { whoseRows } from '../members/scope';
import { selectCountedShifts, type CountedShiftsQuery } from './countedShifts';
import { toShift } from './queries';

function selectAsked(db: Database, caller: Caller, asked: TimeReportQuery): CountedShiftsQuery {
  const inRange = selectCountedShifts(db, caller).where((eb) =>
    eb.between('date', asked.from, asked.to),
  );
  return asked.memberId ? inRange.where('memberId', '=', asked.memberId) : inRange;
}

type FindHours = (shift: { memberId: string; date: Day }) => SlotHours | undefined;

// Not a join: on days newer than its statistics, PostgreSQL may compare every shift with every slot.
async function readHours(
  db: Database,
  { workspace }: Caller,
  asked: TimeReportQuery,
): Promise<FindHours> {
  let query = db
    .selectFrom('scheduleSlots')
    .select(['memberId', 'date', 'start', 'end'])
    .where('workspaceId', '=', workspace.id)
    .where((eb) => eb.between('date', asked.from, asked.to));
  if (asked.memberId) query = query.where('memberId', '=', asked.memberId);
  const slots = new Map((await query.execute()).map((slot) => [slot.memberId + slot.date, slot]));
  return ({ memberId, date }) => slots.get(memberId + date);
}

function byDay<Row extends { date: Day }>(rows: Row[]): [Row, ...Row[]][] {
  return [...groupBy(rows, (row) => row.date).values()];
}

/** A year of a thousand people's days would be tens of megabytes, which no phone could take. */
async function checkSize(
  db: Database,
  { workspace }: Caller,
  { from, to, memberId }: TimeReportQuery,
): Promise<void> {
  const couldBeTooMany = LIMITS.members * (daysBetween(from, to) + 1) > LIMITS.reportShifts;
  if (memberId || !couldBeTooMany) return;
  const oneTooMany = await db
    .selectFrom('shifts')
    .select('date')
    .where('workspaceId', '=', workspace.id)
    .where((eb) => eb.between('date', from, to))
    .offset(LIMITS.reportShifts)
    .limit(1)
    .executeTakeFirst();
  if (oneTooMany) throw new Refusal('too_many_shifts');
}

export async function readTimeReport(
  db: Database,
  caller: Caller,
  asked: TimeReportQuery,
): Promise<TimeReport> {
  await checkSize(db, caller, asked);
  const [members, shifts, hoursOf] = await Promise.all([
    listMembers(db, caller.workspace.id),
    selectAsked(db, caller, asked).execute(),
    readHours(db, caller, asked),
  ]);
  const shiftsOf = groupBy(shifts, (shift) => shift.memberId);
  const countDay = dayCounter(caller.workspace.lateGraceMin);
  const listed = members.filter(({ id, role, active }) =>
    asked.memberId ? id === asked.memberId : shiftsOf.has(id) || (active && role === 'employee'),
  );
  const people = listed.map(({ id, displayName }) => {
    const days = byDay(shiftsOf.get(id) ?? []).map((day) => countDay(day, hoursOf(day[0])));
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
  const theirs = { ...asked, memberId: whoseRows(caller, asked.memberId) ?? caller.member.id };
  const [rows, hoursOf] = await Promise.all([
    selectAsked(db, caller, theirs).selectAll().execute(),
    readHours(db, caller, theirs),
  ]);
  const countDay = dayCounter(caller.workspace.lateGraceMin);
  const days = byDay(rows).map((shifts) => ({
    ...countDay(shifts, hoursOf(shifts[0])),
    shifts: shifts.map((row) => toShift(row, caller.now)),
  }));
  return { ...totalOf(days), days };
}
