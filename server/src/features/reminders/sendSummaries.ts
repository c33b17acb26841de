import type { Instant } from '@tikir/core/calendar/instants';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import { hasNothingToSay } from '@tikir/core/summary/summary';
import { summaryText } from '@tikir/core/summary/summaryText';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { insertMany } from '../../db/insertMany';
import { activeManagerIds } from '../../db/queries/members';
import { readSummary } from '../summary/readSummary';
import { sendToManagers } from './sendReminders';

/** One message for each manager, unless there is nothing to say. */
export async function sendSummaries(
  services: Services<Transaction>,
  current: WorkspaceNow,
  dueAt: Instant,
): Promise<void> {
  const { workspace, today } = current;
  const summary = await readSummary(services.db, current);
  if (hasNothingToSay(summary)) return;
  await sendToManagers(services, current, await activeManagerIds(services.db, workspace.id), {
    kind: 'summary',
    dueAt,
    write: (t) => summaryText(t, workspace, summary, today),
  });
}

/** Logs, as not sent, the summary of a day that ended before the server got to it. */
export async function logUnsentSummary(
  trx: Transaction,
  { workspace, now, today: day }: WorkspaceNow,
): Promise<void> {
  if (workspace.summaryDay === day) return;
  const dueAt = ringsAt(workspace, day, workspace.summaryTime);
  const entry = {
    workspaceId: workspace.id,
    day,
    dueAt,
    createdAt: now,
    titles: [],
    setOnPhone: false,
  };
  const managerIds = await activeManagerIds(trx, workspace.id);
  await insertMany(
    trx,
    'reminderLog',
    managerIds.map((memberId) => ({ ...entry, memberId, kind: 'summary', silence: 'outage' })),
  );
}
