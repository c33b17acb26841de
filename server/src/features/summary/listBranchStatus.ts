import { addDays } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import { groupBy, sumOf } from '@tikir/core/collections';
import type { BranchStatus } from '@tikir/core/contract/summary';
import { summarise } from '@tikir/core/summary/summary';
import type { Database } from '../../db/database';
import { workspacesManagedBy } from '../../db/queries/members';
import { countMissedOn } from '../reports/queries';
import { readTallies } from './queries';

/** Each of a manager's workspaces, with its late tasks and yesterday's misses. */
export async function listBranchStatus(
  db: Database,
  userId: string,
  now: Instant,
): Promise<BranchStatus[]> {
  const workspaces = await db
    .selectFrom('workspaces')
    .select(['id', 'timeZone', 'dayStartsAt', 'openedDay'])
    .where('id', 'in', workspacesManagedBy(db, userId))
    .execute();

  const statuses: BranchStatus[] = [];
  for (const [today, alike] of groupBy(workspaces, ({ openedDay }) => openedDay)) {
    const ids = alike.map(({ id }) => id);
    const talliesOf = groupBy(await readTallies(db, ids, today), ({ workspaceId }) => workspaceId);
    const missed = await countMissedOn(db, ids, addDays(today, -1));
    for (const workspace of alike) {
      const { lists } = summarise(talliesOf.get(workspace.id) ?? [], { workspace, now, today });
      statuses.push({
        workspaceId: workspace.id,
        late: sumOf(lists, ({ late }) => late),
        missedYesterday: missed.get(workspace.id) ?? 0,
      });
    }
  }
  return statuses;
}
