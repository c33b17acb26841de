import { groupBy } from '@tikir/core/collections';
import type { BoardEntry } from '@tikir/core/contract/board';
import type { Role } from '@tikir/core/contract/members';
import { standingOf } from '@tikir/core/shifts/board';
import { dayCounter, type SlotHours } from '@tikir/core/shifts/countDay';
import { compareNames } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';
import { selectCountedShifts } from './countedShifts';

interface Person extends SlotHours, Pick<BoardEntry, 'memberId' | 'displayName' | 'dayOff'> {
  role: Role;
  onLeave: boolean;
}

function readPeople(db: Database, { workspace, today }: WorkspaceNow): Promise<Person[]> {
  const onLeave = sql<boolean>`members.id in (
    select member_id from leave_requests
    where workspace_id = ${workspace.id} and state = 'approved' and ${today} between "from" and "to")`;
  return db
    .selectFrom('members')
    .leftJoin('scheduleSlots as slots', (join) =>
      join
        .onRef('slots.memberId', '=', 'members.id')
        .on('slots.workspaceId', '=', workspace.id)
        .on('slots.date', '=', today),
    )
    .select(['members.id as memberId', 'displayName', 'role', 'start', 'end'])
    .select([sql<boolean>`day_off is true`.as('dayOff'), onLeave.as('onLeave')])
    .where('members.workspaceId', '=', workspace.id)
    .where('active', '=', true)
    .execute();
}

async function countOpenTasks(
  db: Database,
  { workspace, today }: WorkspaceNow,
): Promise<Map<string, number>> {
  const counts = await db
    .selectFrom('visibleInstances')
    .select((eb) => ['memberId', eb.fn.countAll<number>().as('count')])
    .where('workspaceId', '=', workspace.id)
    .where('periodEnd', '>=', today)
    .where('dueDate', '<=', today)
    .where('state', '=', 'open')
    .groupBy('memberId')
    .execute();
  return new Map(counts.map(({ memberId, count }) => [memberId, count]));
}

/** By name: every active employee, and a manager who is scheduled, on leave or has clocked in. */
export async function readBoard(db: Database, current: WorkspaceNow): Promise<BoardEntry[]> {
  const { workspace, today } = current;
  const [people, openTasks, shifts] = await Promise.all([
    readPeople(db, current),
    countOpenTasks(db, current),
    selectCountedShifts(db, current)
      .select(['clockIn', 'clockOut', 'breaks'])
      .where(sql<boolean>`(date = ${today} or unconfirmed or clock_out is null)`)
      .execute(),
  ]);
  const shiftsOf = groupBy(shifts, (shift) => shift.memberId);
  const countDay = dayCounter(workspace.lateGraceMin);

  return people
    .map(({ onLeave, start, end, ...person }) => {
      const theirDay = {
        onLeave,
        hours: { start, end },
        shifts: shiftsOf.get(person.memberId) ?? [],
      };
      return {
        ...person,
        ...standingOf(theirDay, current, countDay),
        slotStart: start,
        openTasks: onLeave || person.dayOff ? 0 : (openTasks.get(person.memberId) ?? 0),
      };
    })
    .filter(
      ({ role, status, slotStart }) => role === 'employee' || status !== 'notStarted' || slotStart,
    )
    .sort((a, b) => compareNames(a.displayName, b.displayName));
}
