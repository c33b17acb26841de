import type { DayRange } from '@tikir/core/calendar/days';
import { unique } from '@tikir/core/collections';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { followAbsences } from '../instances/settleInstances';
import { rejudgeShifts } from '../shifts/rejudgeShifts';

/** After any write to these people's cells on these days: their shifts and tasks follow. */
export async function followCells(
  trx: Transaction,
  current: WorkspaceNow,
  cells: { memberId: string }[],
  days: DayRange,
): Promise<void> {
  const memberIds = unique(cells.map(({ memberId }) => memberId));
  await rejudgeShifts(trx, memberIds, days);
  await followAbsences(trx, current, memberIds, days.from);
}
