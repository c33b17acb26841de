import type { Instant } from '@tikir/core/calendar/instants';
import { ringsAt } from '@tikir/core/calendar/ringsAt';
import { dayEnd } from '@tikir/core/calendar/workingDay';
import { unique } from '@tikir/core/collections';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { lockWorkspaceRow } from '../../locking/locks';
import { followDuty } from '../instances/followDuty';
import { spreadNews } from '../news/spreadNews';
import { findTimedRings, readRounds, takeSnoozedRings, type Ring } from './findRings';
import { sendFollowUps } from './sendFollowUps';
import { sendReminders } from './sendReminders';
import { sendSummaries } from './sendSummaries';

/** Someone who has stayed on past their hours turns out to be on duty, or a forgotten shift no longer is. */
async function followSurprises(
  trx: Transaction,
  current: WorkspaceNow,
  rings: Ring[],
): Promise<void> {
  const surprises = rings.filter(
    ({ round, followsShift, onDuty, verdict }) =>
      round && followsShift && onDuty === (verdict === 'off_shift'),
  );
  if (surprises.length > 0)
    await followDuty(
      trx,
      current,
      current.today,
      sql`instances.id = any(${surprises.map(({ id }) => id)})`,
    );
  // Tasks have just become late, which is news for the managers in any case.
  if (rings.length > 0)
    await spreadNews(trx, current, unique(surprises.map(({ memberId }) => memberId)));
}

/**
 * Makes the reminders, follow-ups and summary that have fallen due today and have not been made.
 * The workspace's row records them in the same transaction, so each is made exactly once.
 */
export function ringDueReminders(
  services: Services,
  workspaceId: string,
  now: Instant,
): Promise<void> {
  return services.db.transaction().execute(async (trx) => {
    const within = { ...services, db: trx };
    const workspace = await lockWorkspaceRow(trx, workspaceId);
    const today = workspace.openedDay;
    const current = { workspace, now, today };

    const rounds = await readRounds(trx, current);
    const due = rounds.filter(({ at, name }) => at <= now && !workspace.rungTimes.includes(name));
    const rings = [
      ...(await findTimedRings(trx, current, due)),
      ...(await takeSnoozedRings(trx, current)),
    ];
    await followSurprises(trx, current, rings);
    await sendReminders(within, current, rings);
    await sendFollowUps(within, current, rings);

    const summaryAt = ringsAt(workspace, today, workspace.summaryTime);
    const summaryIsDue = summaryAt <= now && workspace.summaryDay !== today;
    if (summaryIsDue) await sendSummaries(within, current, summaryAt);

    const stillToCome = [...rounds.map(({ at }) => at), summaryAt].filter((at) => at > now).sort();
    await trx
      .updateTable('workspaces')
      .set({
        rungTimes: [...workspace.rungTimes, ...due.map(({ name }) => name)],
        summaryDay: summaryIsDue ? today : workspace.summaryDay,
        sweptAt: now,
        dueAt: stillToCome[0] ?? dayEnd(workspace, today),
      })
      .where('id', '=', workspaceId)
      .execute();
  });
}
