import type { Instant } from '@tikir/core/calendar/instants';
import { hasNothingToSay } from '@tikir/core/reminders/summary';
import { summaryText } from '@tikir/core/reminders/summaryText';
import type { Transaction } from '../../db/database';
import type { Services } from '../../services';
import type { WorkspaceNow } from '../accounts/identify';
import { activeManagerIds } from '../members/queries';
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
