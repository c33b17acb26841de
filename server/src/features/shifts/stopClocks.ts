import type { Member } from '@tikir/core/contract/members';
import { afterTap } from '@tikir/core/shifts/taps';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { updateShift } from './saveShift';

/** Ends the open shifts of a workspace, or of one person in it, and sends them to review. */
export async function stopClocks(
  trx: Transaction,
  { workspace, now }: WorkspaceNow,
  memberId?: string,
): Promise<void> {
  const open = await trx
    .selectFrom('shifts')
    .selectAll()
    .where((eb) => eb.and({ workspaceId: workspace.id, memberId }))
    .where('clockOut', 'is', null)
    .forNoKeyUpdate()
    .execute();
  for (const shift of open) {
    const times = afterTap(shift, { kind: 'clock-out', at: now });
    await updateShift(trx, shift, { ...times, unconfirmed: true });
  }
}

/** While someone is deactivated their clock doesn't run, and their scheduled hours are no absence. */
export async function followMemberHours(
  trx: Transaction,
  current: WorkspaceNow,
  { id, active }: Member,
): Promise<void> {
  if (!active) await stopClocks(trx, current, id);
  await trx
    .updateTable('scheduleSlots')
    .set({ lapsed: !active })
    .where('memberId', '=', id)
    .where('date', '>=', current.today)
    .execute();
}
