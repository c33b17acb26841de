import { addDays, eachDay, laterDay, type Day } from '@tikir/core/calendar/days';
import type { Instant } from '@tikir/core/calendar/instants';
import { todayAt } from '@tikir/core/calendar/workingDay';
import { LIMITS } from '@tikir/core/limits';
import type { Database } from '../../db/database';
import type { WorkspaceRow } from '../../db/tables/accounts';
import { lockChecklists } from '../workspaces/locks';
import { closePeriods } from './closePeriods';
import { generateInstances } from './generateInstances';
import { liveTasks } from './queries';

async function openDays(trx: Database, workspaceId: string, now: Instant): Promise<Day> {
  const workspace = await lockChecklists(trx, workspaceId);
  const today = todayAt(workspace, now);
  if (workspace.openedDay >= today) return workspace.openedDay;

  const tasks = await liveTasks(trx, workspaceId).selectAll().execute();
  const firstDay = laterDay(addDays(workspace.openedDay, 1), addDays(today, -LIMITS.catchUpDays));
  for (const day of eachDay(firstDay, today)) await generateInstances(trx, workspace, tasks, day);

  await trx
    .updateTable('workspaces')
    .set({ openedDay: today, rungTimes: [], dueAt: now })
    .where('id', '=', workspaceId)
    .execute();
  await closePeriods(trx, workspaceId, workspace.openedDay);
  return today;
}

/**
 * Returns the working day, first making its instances and closing the ended periods if nobody has.
 * The sweep calls it as each day starts, and so does any request that gets there sooner.
 */
export async function ensureTodayIsOpen(
  db: Database,
  workspace: WorkspaceRow,
  now: Instant,
): Promise<Day> {
  if (workspace.openedDay >= todayAt(workspace, now)) return workspace.openedDay;
  return db.transaction().execute((trx) => openDays(trx, workspace.id, now));
}
