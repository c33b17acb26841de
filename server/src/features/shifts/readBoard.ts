import { addDays } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import { BOARD_STATUSES, type BoardEntry, type BoardGroup } from '@tikir/core/contract/board';
import type { Role } from '@tikir/core/contract/members';
import { clockStandingOf } from '@tikir/core/shifts/board';
import { compareNames } from '@tikir/core/text/letters';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { selectHours } from '../attendance/selectHours';
import { countOpenTasks } from '../instances/countOpenTasks';
import { selectCountedShifts } from './countedShifts';

const FIRST_OF_A_GROUP = 5;

interface Person extends Pick<BoardEntry, 'memberId' | 'displayName' | 'dayOff'> {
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
    .select(['members.id as memberId', 'displayName', 'role'])
    .select([sql<boolean>`day_off is true`.as('dayOff'), onLeave.as('onLeave')])
    .where('members.workspaceId', '=', workspace.id)
    .where('active', '=', true)
    .execute();
}

/** By name: every active employee, and a manager who is scheduled, on leave or has clocked in. */
export async function readBoard(db: Database, current: WorkspaceNow): Promise<BoardEntry[]> {
  const { workspace, today } = current;
  const [people, withTasks, shifts, hours] = await Promise.all([
    readPeople(db, current),
    countOpenTasks(db, current),
    selectCountedShifts(db, current)
      .select(['id', 'clockIn', 'clockOut', 'breaks', 'slotEnd'])
      .where(sql<boolean>`(date >= ${addDays(today, -1)} or unconfirmed or clock_out is null)`)
      .execute(),
    selectHours(db)
      .where('workspaceId', '=', workspace.id)
      .where((eb) => eb.between('date', today, addDays(today, 1)))
      .execute(),
  ]);
  const openTasks = new Map(withTasks.map(({ memberId, openCount }) => [memberId, openCount]));
  const shiftsOf = groupBy(shifts, (shift) => shift.memberId);
  const scheduleOf = groupBy(hours, (slot) => slot.memberId);

  return people
    .map(({ onLeave, ...person }) => {
      const theirDay = {
        onLeave,
        schedule: scheduleOf.get(person.memberId) ?? [],
        shifts: shiftsOf.get(person.memberId) ?? [],
      };
      return {
        ...person,
        ...clockStandingOf(theirDay, current),
        openTasks: openTasks.get(person.memberId) ?? 0,
      };
    })
    .filter(
      ({ role, status, slotStart, unendedShift }) =>
        role === 'employee' || status !== 'notStarted' || slotStart || unendedShift,
    )
    .sort((a, b) => compareNames(a.displayName, b.displayName));
}

/** The groups that have anyone in them. It is as short for a thousand people as for thirty. */
export async function readBoardGroups(db: Database, current: WorkspaceNow): Promise<BoardGroup[]> {
  const byStatus = groupBy(await readBoard(db, current), ({ status }) => status);
  return BOARD_STATUSES.flatMap((status) => {
    const entries = byStatus.get(status);
    return entries
      ? { status, count: entries.length, first: entries.slice(0, FIRST_OF_A_GROUP) }
      : [];
  });
}
