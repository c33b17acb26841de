import type { CellParams, NewSlot, Slot } from '@tikir/core/contract/schedule';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { findMember } from '../../db/queries/members';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { followCells } from './followCells';

export function fillCell(
  db: Database,
  caller: Caller,
  cell: CellParams,
  plan: NewSlot,
): Promise<Slot> {
  return reviseWorkspace(db, caller, async (trx, current) => {
    const { workspaceId, active } = await findMember(trx, current.workspace.id, cell.memberId);
    const slot = await trx
      .insertInto('scheduleSlots')
      .values({ ...cell, ...plan, workspaceId, lapsed: !active })
      .onConflict((conflict) => conflict.columns(['memberId', 'date']).doUpdateSet(plan))
      .returningAll()
      .executeTakeFirstOrThrow();
    await followCells(trx, current, [cell], { from: cell.date, to: cell.date });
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
    await followCells(trx, current, [cell], { from: cell.date, to: cell.date });
  });
}
