import { isDeepStrictEqual } from 'node:util';
import type { Day } from '@tikir/core/calendar/days';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import type { Workspace, WorkspaceChanges } from '@tikir/core/contract/workspaces';
import type { Caller, WorkspaceNow } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { moveToToday } from '../days/openDays';
import { reopenSilentRounds, retimePeriodEnds } from '../days/reopenDay';
import { settleInstances } from '../instances/settleInstances';
import { spreadToEveryone } from '../news/spreadNews';
import { stopClocks } from '../shifts/stopClocks';
import { makeAllPrivate } from '../tasks/makeAllPrivate';

async function outdatePhonePlans(trx: Transaction, { workspace }: WorkspaceNow): Promise<void> {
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
  trx: Transaction,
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
    if (isDeepStrictEqual(after, before)) return before;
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

        summaryDay,
      })
      .where('id', '=', before.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const current = { workspace, now, today };
    if (workspace.forClients && !before.forClients) {
      await stopClocks(trx, current);
      await makeAllPrivate(trx, current);
    }
    if (calendarChanged) {
      await retimePeriodEnds(trx, current);
      await reopenSilentRounds(trx, current);
      await outdatePhonePlans(trx, current);
      await settleInstances(trx, current, today);
      await moveToToday(trx, workspace, now);
    }
    await spreadToEveryone(trx, current);
    return workspace;
  });
}
