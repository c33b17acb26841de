import { daysBetween } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import { Refusal } from '@tikir/core/contract/refusal';
import type { TimeReport, TimeReportQuery, Timesheet } from '@tikir/core/contract/timeReport';
import { LIMITS } from '@tikir/core/limits';
import { countRange, countTimeLines } from '@tikir/core/reports/countRange';
import { whoseRows, type Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { listMembers } from '../../db/queries/members';
import { selectCountedShifts, type CountedShiftsQuery } from '../shifts/countedShifts';
import { toShift, toVoidedShift } from '../shifts/queries';
import { readTimeOff } from './readTimeOff';

function selectAsked(db: Database, caller: Caller, asked: TimeReportQuery): CountedShiftsQuery {
  const inRange = selectCountedShifts(db, caller).where((eb) =>
    eb.between('date', asked.from, asked.to),
  );
  return asked.memberId ? inRange.where('memberId', '=', asked.memberId) : inRange;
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
  const [members, shifts, timeOffOf] = await Promise.all([
    listMembers(db, caller.workspace.id),
    selectAsked(db, caller, asked).execute(),
    readTimeOff(db, caller, asked),
  ]);
  const shiftsOf = groupBy(shifts, (shift) => shift.memberId);

  const people = members.flatMap(({ id, displayName, role, active }) => {
    const records = { shifts: shiftsOf.get(id) ?? [], ...timeOffOf(id) };
    const figures = countRange(records, caller.workspace, caller.now);
    const isListed = asked.memberId
      ? id === asked.memberId
      : countTimeLines(figures) > 0 || (active && role === 'employee');
    return isListed ? { memberId: id, displayName, active, ...figures } : [];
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
  const [shifts, timeOffOf, voided] = await Promise.all([
    selectAsked(db, caller, theirs).selectAll().execute(),
    readTimeOff(db, caller, theirs),
    db
      .selectFrom('voidedShifts')
      .selectAll()
      .where((eb) => eb.and({ workspaceId: caller.workspace.id, memberId: theirs.memberId }))
      .where((eb) => eb.between('date', asked.from, asked.to))
      .orderBy('clockIn')
      .execute(),
  ]);
  const figures = countRange(
    { shifts, ...timeOffOf(theirs.memberId) },
    caller.workspace,
    caller.now,
  );
  const shiftsOn = groupBy(
    shifts.map((row) => toShift(row, caller.now)),
    ({ date }) => date,
  );
  return {
    ...figures,
    days: figures.days.map((day) => ({ ...day, shifts: shiftsOn.get(day.date) ?? [] })),
    voided: voided.map(toVoidedShift),
  };
}
