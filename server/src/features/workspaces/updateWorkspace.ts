import { dayEnd } from '@tikir/core/calendar/workingDay';
import type { Workspace, WorkspaceChanges } from '@tikir/core/contract/workspaces';
import { ringsAt } from '@tikir/core/reminders/ringing';
import type { Database } from '../../db/database';
import type { Caller, WorkspaceNow } from '../accounts/identify';
import { reviseWorkspace } from './reviseWorkspace';

/** Current periods end by the new calendar, though never in the past. Ended ones are left alone. */
async function moveCurrentPeriods(
  trx: Database,
  { workspace, today, now }: WorkspaceNow,
): Promise<void> {
  const periods = await trx
    .selectFrom('instances')
    .select('periodEnd')
    .distinct()
    .where('workspaceId', '=', workspace.id)
    .where('periodEnd', '>=', today)
    .execute();
  for (const { periodEnd } of periods) {
    const end = dayEnd(workspace, periodEnd);
    await trx
      .updateTable('instances')
      .set({ endsAt: end > now ? end : now })
      .where('workspaceId', '=', workspace.id)
      .where('periodEnd', '=', periodEnd)
      .execute();
  }
}

async function outdatePhonePlans(trx: Database, { workspace }: WorkspaceNow): Promise<void> {
  await trx
    .updateTable('assignments')
    .set({ reminderRevision: workspace.revision })
    .where(
      'memberId',
      'in',
      trx.selectFrom('members').select('id').where('workspaceId', '=', workspace.id),
    )
    .execute();
}

export function updateWorkspace(
  db: Database,
  caller: Caller,
  changes: WorkspaceChanges,
): Promise<Workspace> {
  return reviseWorkspace(db, caller, async (trx, { workspace: before, now, today }) => {
    const after = { ...before, ...changes };
    const calendarChanged =
      after.timeZone !== before.timeZone || after.dayStartsAt !== before.dayStartsAt;
    const summaryMovedIntoThePast =
      after.summaryTime !== before.summaryTime && ringsAt(after, today, after.summaryTime) <= now;

    const workspace = await trx
      .updateTable('workspaces')
      .set({
        ...changes,
        calendarChangedOn: calendarChanged ? today : before.calendarChangedOn,
        summaryDay: summaryMovedIntoThePast ? today : before.summaryDay,
      })
      .where('id', '=', before.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (calendarChanged) {
      await moveCurrentPeriods(trx, { workspace, now, today });
      await outdatePhonePlans(trx, { workspace, now, today });
    }
    return workspace;
  });
}
