import { Refusal } from '@tikir/core/contract/refusal';
import type { LatestShift, NamedShift, ShiftDetail } from '@tikir/core/contract/shifts';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { ShiftRow } from '../../db/tables/shifts';
import type { Caller } from '../accounts/identify';
import { needsReviewAt, selectLatestShift, toShift } from './queries';

function selectNamedShifts(
  db: Database,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'shifts' | 'members', ShiftRow & { displayName: string }> {
  return db
    .selectFrom('shifts')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('shifts')
    .select('displayName')
    .where('shifts.workspaceId', '=', workspaceId);
}

export async function readLatestShift(db: Database, { member, now }: Caller): Promise<LatestShift> {
  const row = await selectLatestShift(db, member.id).executeTakeFirst();
  return { shift: row ? toShift(row, now) : null };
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

export async function readShift(db: Database, caller: Caller, id: string): Promise<ShiftDetail> {
  const { workspace, member, now } = caller;
  const row = await selectNamedShifts(db, workspace.id)
    .where('shifts.id', '=', id)
    .$if(member.role !== 'manager', (query) => query.where('memberId', '=', member.id))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const corrections = await db
    .selectFrom('shiftCorrections')
    .leftJoin('members', 'members.id', 'managerId')
    .select(['displayName as managerName', 'reason', 'at', 'before'])
    .where('shiftId', '=', id)
    .orderBy('sequence')
    .execute();
  return { ...toShift(row, now), corrections };
}
