import type { CellParams, NewSlot, Slot } from '@tikir/core/contract/schedule';
import type { Database } from '../../db/database';
import type { Caller } from '../accounts/identify';
import { findMember } from '../members/queries';
import { followAbsences } from '../tasks/closePeriods';
import { reviseWorkspace } from '../workspaces/reviseWorkspace';

export async function fillCell(
  db: Database,
  caller: Caller,
  cell: CellParams,
  plan: NewSlot,
): Promise<Slot> {
  const { workspaceId } = await findMember(db, caller.workspace.id, cell.memberId);
  const row = { ...cell, ...plan, workspaceId };

  // Hours that replace no day off change nobody's absence, so no phone needs to read again.
  if (!plan.dayOff) {
    const slot = await db
      .insertInto('scheduleSlots')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .columns(['memberId', 'date'])
          .doUpdateSet(plan)
          .where('scheduleSlots.dayOff', '=', false),
      )
      .returningAll()
      .executeTakeFirst();
    if (slot) return slot;
  }

  return reviseWorkspace(db, caller, async (trx, current) => {
    const slot = await trx
      .insertInto('scheduleSlots')
      .values(row)
      .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet(plan))
      .returningAll()
      .executeTakeFirstOrThrow();
    await followAbsences(trx, current, [cell.memberId], cell.date);
    return slot;
  });
}

export function clearCell(db: Database, caller: Caller, cell: CellParams): Promise<void> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const member = await findMember(trx, current.workspace.id, cell.memberId);
    await trx
      .deleteFrom('scheduleSlots')
      .where('memberId', '=', member.id)
      .where('date', '=', cell.date)
      .execute();
    await followAbsences(trx, current, [member.id], cell.date);
  });
}
