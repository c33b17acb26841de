import type { Instant } from '@tikir/core/calendar/instants';
import { dayEnd, type Time } from '@tikir/core/calendar/workingDay';
import { ringsAt } from '@tikir/core/reminders/ringing';
import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { liveTasks } from '../tasks/queries';
import { lockWorkspaceRow } from '../workspaces/locks';
import { findTimedRings, takeSnoozedRings } from './findRings';
import { sendReminders } from './sendReminders';
import { sendSummaries } from './summary';

async function reminderTimesOf(db: Database, workspaceId: string): Promise<Time[]> {
  const rows = await liveTasks(db, workspaceId).select('reminderTime').distinct().execute();
  return rows.flatMap((row) => row.reminderTime ?? []);
}

/**
 * Makes the reminders and the summary that have fallen due today and have not been made. The
 * workspace's row records them in the same transaction, so each is made exactly once.
 */
export function ringDueReminders(
  services: Services,
  workspaceId: string,
  now: Instant,
): Promise<void> {
  return services.db.transaction().execute(async (trx) => {
    const workspace = await lockWorkspaceRow(trx, workspaceId);
    const today = workspace.openedDay;
    const current = { workspace, now, today };
    const at = (time: Time): Instant => ringsAt(workspace, today, time);

    const times = await reminderTimesOf(trx, workspaceId);
    const dueTimes = times.filter((time) => at(time) <= now && !workspace.rungTimes.includes(time));
    const rings = [
      ...(await findTimedRings(trx, current, dueTimes)),
      ...(await takeSnoozedRings(trx, current)),
    ];
    await sendReminders({ ...services, db: trx }, current, rings);

    const summaryAt = at(workspace.summaryTime);
    const summaryIsDue = summaryAt <= now && workspace.summaryDay !== today;
    if (summaryIsDue) await sendSummaries({ ...services, db: trx }, current, summaryAt);

    const stillToCome = [...times.map(at), summaryAt].filter((instant) => instant > now).sort();
    await trx
      .updateTable('workspaces')
      .set({
        rungTimes: [...workspace.rungTimes, ...dueTimes],
        summaryDay: summaryIsDue ? today : workspace.summaryDay,
        dueAt: stillToCome[0] ?? dayEnd(workspace, today),
      })
      .where('id', '=', workspaceId)
      .execute();
  });
}
