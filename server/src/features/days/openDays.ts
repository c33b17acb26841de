import { addDays, eachDay, laterDay } from '@tikir/core/calendar/days';
import { addMinutes, type Instant } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { LIMITS } from '@tikir/core/limits';
import pTimeout from 'p-timeout';
import type { WorkspaceNow } from '../../context/caller';
import type { Database, Transaction } from '../../db/database';
import type { WorkspaceRow } from '../../db/tables/accounts';
import { lockChecklists, lockWorkspaceRow } from '../../locking/locks';
import { settleInstances } from '../instances/settleInstances';
import { logUnsentRounds } from '../reminders/sendReminders';
import { logUnsentSummary } from '../reminders/sendSummaries';
import { liveTasks } from '../tasks/queries';
import { generateInstances } from './generateInstances';
import { reopenDay } from './reopenDay';

/** Two servers' clocks may differ by this much without taking a workspace back and forth over midnight. */
export const CLOCK_SLACK_MIN = 10;

async function openDays(trx: Transaction, current: WorkspaceNow): Promise<void> {
  const { workspace, now, today } = current;
  const tasks = await liveTasks(trx, workspace.id).selectAll().execute();
  const firstDay = laterDay(addDays(workspace.openedDay, 1), addDays(today, -LIMITS.backfillDays));

  let lastOpened = workspace.openedDay;
  for (const day of eachDay(firstDay, today)) {
    await logUnsentRounds(trx, { ...current, today: lastOpened });
    if (tasks.length > 0) await logUnsentSummary(trx, { ...current, today: lastOpened });
    await generateInstances(trx, workspace, tasks, { day, lastOpened });
    lastOpened = day;
  }
  await trx
    .updateTable('workspaces')
    .set({ openedDay: today, rungTimes: [], dueAt: now })
    .where('id', '=', workspace.id)
    .execute();
  await settleInstances(trx, current, workspace.openedDay);
}

/** Takes a workspace, whose checklists are locked, to the day that its clock and settings say. */
export async function moveToToday(
  trx: Transaction,
  workspace: WorkspaceRow,
  now: Instant,
): Promise<void> {
  const current = { workspace, now, today: workingDayAt(workspace, now) };
  if (current.today > workspace.openedDay) await openDays(trx, current);
  if (current.today < workspace.openedDay) await reopenDay(trx, current);
}

function isOnToday(workspace: WorkspaceRow, now: Instant): boolean {
  const { openedDay } = workspace;
  return (
    openedDay === workingDayAt(workspace, now) ||
    openedDay === workingDayAt(workspace, addMinutes(now, CLOCK_SLACK_MIN))
  );
}

/** By workspace id. Calls that arrive meanwhile wait for the same one, and so need no connection. */
const openings = new Map<string, Promise<WorkspaceRow>>();

function startOpening(db: Database, workspaceId: string, now: Instant): Promise<WorkspaceRow> {
  const opening = db
    .transaction()
    .execute(async (trx) => {
      const locked = await lockChecklists(trx, workspaceId);
      if (!isOnToday(locked, now)) await moveToToday(trx, locked, now);
      return lockWorkspaceRow(trx, workspaceId);
    })
    .finally(() => openings.delete(workspaceId));
  openings.set(workspaceId, opening);
  return opening;
}

/**
 * The workspace with its working day open: the day's instances made, and the ended periods closed.
 * The sweep calls it as each day starts, and so does any request that gets there sooner. If that
 * takes longer than `patienceMs` it carries on, and the caller gets the day that is still open.
 */
export async function withTodayOpen(
  db: Database,
  workspace: WorkspaceRow,
  now: Instant,
  patienceMs = Infinity,
): Promise<WorkspaceNow> {
  if (isOnToday(workspace, now)) return { workspace, now, today: workspace.openedDay };

  const opening = openings.get(workspace.id) ?? startOpening(db, workspace.id, now);
  const opened = await pTimeout(opening, { milliseconds: patienceMs, fallback: () => workspace });
  return { workspace: opened, now, today: opened.openedDay };
}
