import { dayEnd } from '@tikir/core/calendar/workingDay';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { isListed } from '../instances/conditions';
import { settleInstances } from '../instances/settleInstances';
import { spreadToEveryone } from '../news/spreadNews';
import { readRounds } from '../reminders/findRings';
import { reapplyTasks } from '../tasks/saveEdits';

/** Running periods end by the present calendar, though never in the past. Ended ones are left alone. */
export async function retimePeriodEnds(
  trx: Transaction,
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
      .where((eb) => eb.and({ workspaceId: workspace.id, periodEnd }))
      .execute();
  }
}

async function reopenInstances(trx: Transaction, current: WorkspaceNow): Promise<void> {
  const { workspace, now, today } = current;
  // A later period's are withdrawn, which hides them until their day is opened again.
  await sql`
    update instances
    set state = 'open', withdrawn_at = case when not ${isListed(today)} then ${now}::timestamptz end,
        remind_from = case when remind_from > ${now} then ${now} else remind_from end,
        version = version + 1
    where workspace_id = ${workspace.id} and period_end >= ${today}
      and answered_on is null and withdrawn_at is null`.execute(trx);
  await retimePeriodEnds(trx, current);
  // Edits that were made meanwhile passed these instances by.
  await reapplyTasks(trx, current);
  await settleInstances(trx, current, today);
}

/** Later days' reminders and summaries count as unsent. What has rung today does not ring again. */
async function rewindReminders(
  trx: Transaction,
  { workspace, now, today }: WorkspaceNow,
): Promise<void> {
  await sql`
    with forgotten as (
      delete from reminder_log
      where workspace_id = ${workspace.id} and (day > ${today} or (day = ${today} and silence is not null and rounds = '{}'))
      returning message_id)
    delete from messages where id in (select message_id from forgotten)`.execute(trx);

  const logged = sql`reminder_log where workspace_id = ${workspace.id} and day = ${today}`;
  await trx
    .updateTable('workspaces')
    .set({
      openedDay: today,
      rungTimes: sql`array(select distinct unnest(rounds) from ${logged})`,
      summaryDay: sql`(select max(day) from ${logged} and kind = 'summary')`,
      dueAt: now,
    })
    .where('id', '=', workspace.id)
    .execute();
}

/** Goes back to a day that was closed too soon, by a wrong zone or a wrong clock. Answers stay on their day. */
export async function reopenDay(trx: Transaction, current: WorkspaceNow): Promise<void> {
  await rewindReminders(trx, current);
  await reopenInstances(trx, current);
  await spreadToEveryone(trx, current);
}

/** A round that a new zone or day start has put ahead rings after all, unless it has rung for someone. */
export async function reopenSilentRounds(trx: Transaction, current: WorkspaceNow): Promise<void> {
  const { workspace, now, today } = current;
  const ahead = (await readRounds(trx, current))
    .filter(({ at }) => at > now)
    .map(({ name }) => name);
  await sql`
    update workspaces set rung_times = array(
      select name from unnest(rung_times) as rung (name)
      where name <> all(${ahead}) or exists (
        select from reminder_log
        where workspace_id = ${workspace.id} and day = ${today} and silence is null and name = any(rounds)))
    where id = ${workspace.id}`.execute(trx);
}
