import { addDays } from '@tikir/core/calendar/days';
import { DAYS_IN_WEEK, weekAround } from '@tikir/core/calendar/weeks';
import { Refusal } from '@tikir/core/contract/refusal';
import type { LatestShift, NamedShift, ShiftDetail } from '@tikir/core/contract/shifts';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { ShiftRow } from '../../db/tables/shifts';
import { readCells } from '../attendance/readCells';
import { overlapsOtherBranch } from './otherBranches';
import { needsReviewAt, selectLatestShift, toShift, toVoidedShift } from './queries';

function selectNamedShifts(
  db: Database,
  workspaceId: string,
  table: 'shifts' | 'voidedShifts' = 'shifts',
): SelectQueryBuilder<Tables, typeof table, ShiftRow & { displayName: string }> {
  return db
    .selectFrom(table)
    .selectAll()
    .select(sql<string>`(select display_name from members where id = member_id)`.as('displayName'))
    .where('workspaceId', '=', workspaceId);
}

export async function readLatestShift(
  db: Database,
  { member, now, today }: Caller,
): Promise<LatestShift> {
  const week = weekAround(today);
  const kept = { from: addDays(week.from, -1), to: addDays(week.to, DAYS_IN_WEEK) };
  const [latest, recent, cellsOf] = await Promise.all([
    selectLatestShift(db, member.id).executeTakeFirst(),
    db
      .selectFrom('shifts')
      .selectAll()
      .where('memberId', '=', member.id)
      .where('date', '>=', addDays(today, -1))
      .orderBy('clockIn')
      .execute(),
    readCells(db, { memberId: member.id }, kept),
  ]);
  return {
    shift: latest ? toShift(latest, now) : null,
    recent: recent.map((row) => toShift(row, now)),
    cells: cellsOf(member.id),
  };
}

/** Oldest first, from whichever day, deactivated people's too. */
export async function listShiftsToReview(
  db: Database,
  { workspace, now }: Caller,
): Promise<NamedShift[]> {
  const rows = await selectNamedShifts(db, workspace.id)
    .where(needsReviewAt(now))
    .orderBy('clockIn')
    .execute();
  return rows.map((row) => toShift(row, now));
}

async function findShift(
  db: Database,
  { workspace, now }: Caller,
  id: string,
): Promise<NamedShift | undefined> {
  const row = await selectNamedShifts(db, workspace.id).where('id', '=', id).executeTakeFirst();
  if (row) return toShift(row, now);
  const voided = await selectNamedShifts(db, workspace.id, 'voidedShifts')
    .where('id', '=', id)
    .executeTakeFirst();
  return voided && toVoidedShift(voided);
}

export async function readShift(db: Database, caller: Caller, id: string): Promise<ShiftDetail> {
  const { member } = caller;
  const shift = await findShift(db, caller, id);
  if (!shift || (member.role !== 'manager' && shift.memberId !== member.id))
    throw new Refusal('not_found');

  const corrections = await db
    .selectFrom('shiftCorrections')
    .leftJoin('members', 'members.id', 'managerId')
    .select(['displayName as managerName', 'reason', 'at', 'before'])
    .where('shiftId', '=', id)
    .orderBy('sequence')
    .execute();
  const soFar = { ...shift, clockOut: shift.clockOut ?? caller.now };
  return { ...shift, corrections, overlapsOtherBranch: await overlapsOtherBranch(db, soFar) };
}
