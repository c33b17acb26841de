import type { Day } from '@tikir/core/calendar/days';
import { weekAround } from '@tikir/core/calendar/weeks';
import type { Schedule } from '@tikir/core/contract/schedule';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { listMembers } from '../../db/queries/members';
import { readCells } from '../attendance/readCells';

/** A week of every active person for a manager, and only their own for an employee. */
export async function readSchedule(
  db: Database,
  { member, workspace }: Caller,
  week: Day,
): Promise<Schedule> {
  const range = weekAround(week);
  const isManager = member.role === 'manager';
  const [members, cellsOf] = await Promise.all([
    isManager ? listMembers(db, workspace.id) : [member],
    readCells(db, isManager ? { workspaceId: workspace.id } : { memberId: member.id }, range),
  ]);
  const people = members
    .filter(({ active }) => active)
    .map(({ id, displayName }) => ({ memberId: id, displayName, cells: cellsOf(id) }));
  return { ...range, people };
}
