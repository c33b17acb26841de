import type { Instant } from '@tikir/core/calendar/instants';
import type { Summary } from '@tikir/core/contract/reminders';
import { summarise } from '@tikir/core/reminders/summary';
import { summaryText } from '@tikir/core/reminders/wording';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { isAway } from '../absences/isAway';
import type { WorkspaceNow } from '../accounts/identify';
import { activeManagerIds } from '../members/queries';
import { sendMessages, type Draft } from '../messages/sendMessages';

export async function readSummary(
  db: Database,
  { workspace, today }: WorkspaceNow,
): Promise<Summary> {
  const due = await db
    .with(
      (cte) => cte('people').materialized(),
      (query) =>
        query
          .selectFrom('members')
          .select(['id', 'displayName', isAway('members.id', today).as('away')])
          .where('workspaceId', '=', workspace.id),
    )
    .selectFrom('visibleInstances as instances')
    .innerJoin('people', 'people.id', 'memberId')
    .select([
      'instances.id',
      'taskDefId',
      'memberId',
      'title',
      'completion',
      'state',
      'note',
      'displayName',
      'away',
    ])
    .where('workspaceId', '=', workspace.id)
    .where('periodEnd', '>=', today)
    .where('dueDate', '<=', today)
    .where((eb) =>
      eb.or([eb('dueDate', '=', today), eb('state', '=', 'open'), eb('answeredOn', '=', today)]),
    )
    .execute();
  return summarise(due);
}

/** One message for each manager, unless nothing was due. */
export async function sendSummaries(
  services: Services,
  current: WorkspaceNow,
  dueAt: Instant,
): Promise<void> {
  const { workspace, now, today } = current;
  const summary = await readSummary(services.db, current);
  if (summary.dueCount === 0) return;

  const managerIds = await activeManagerIds(services.db, workspace.id);
  const drafts = managerIds.map((memberId): Draft => ({
    memberId,
    kind: 'summary',
    write: (t) => summaryText(t, workspace.name, summary),
  }));
  const messageIds = await sendMessages(services, current, drafts);
  const log = [...messageIds].map(([memberId, messageId]) => ({
    workspaceId: workspace.id,
    memberId,
    messageId,
    kind: 'summary' as const,
    day: today,
    dueAt,
    createdAt: now,
    titles: [],
    setOnPhone: false,
  }));
  await services.db.insertInto('reminderLog').values(log).execute();
}
