import type { Day } from '@tikir/core/calendar/days';
import { dayEnd } from '@tikir/core/calendar/workingDay';
import type { Workspace, WorkspaceChanges } from '@tikir/core/contract/workspaces';
import { ringsAt } from '@tikir/core/reminders/ringing';
import type { Database } from '../../db/database';
import type { Caller, WorkspaceNow } from '../accounts/identify';
import { stopClocks } from '../shifts/stopClocks';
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

/** Today, if its summary has been sent or the new time has passed. Otherwise one is still to come. */
async function daySpentByNewTime(
  trx: Database,
  { workspace, now, today }: WorkspaceNow,
): Promise<Day | null> {
  const sent = await trx
    .selectFrom('reminderLog')
    .select('id')
    .where('workspaceId', '=', workspace.id)
    .where('day', '=', today)
    .where('kind', '=', 'summary')
    .executeTakeFirst();
  return sent || ringsAt(workspace, today, workspace.summaryTime) <= now ? today : null;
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
    const summaryMoved = after.summaryTime !== before.summaryTime;
    const summaryDay = summaryMoved
      ? await daySpentByNewTime(trx, { workspace: after, now, today })
      : before.summaryDay;

    const workspace = await trx
      .updateTable('workspaces')
      .set({
        ...changes,
        calendarChangedOn: calendarChanged ? today : before.calendarChangedOn,
        summaryDay,
      })
      .where('id', '=', before.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (calendarChanged) {
      await moveCurrentPeriods(trx, { workspace, now, today });
      await outdatePhonePlans(trx, { workspace, now, today });
    }
    if (workspace.forClients && !before.forClients) await stopClocks(trx, caller);
    return workspace;
  });
}
