import { groupBy, unique } from '@tikir/core/collections';
import { LIMITS } from '@tikir/core/limits';
import { followUpText, type StillOpen } from '@tikir/core/reminders/wording';
import type { WorkspaceNow } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Transaction } from '../../db/database';
import { activeManagers } from '../../db/queries/members';
import { isAway } from '../attendance/isAway';
import type { Ring } from './findRings';
import { sendToManagers } from './sendReminders';

/** Tells each manager who is not away which tasks a follow-up found still open, and who has them. */
export async function sendFollowUps(
  services: Services<Transaction>,
  current: WorkspaceNow,
  rings: Ring[],
): Promise<void> {
  const { workspace, today } = current;
  const followedUp = rings.filter(({ round, active }) => round?.followUpMin && active);
  if (!followedUp[0]) return;

  const byTask = [...groupBy(followedUp, ({ taskDefId }) => taskDefId).values()];
  const open = byTask.flatMap((copies): StillOpen[] => {
    const held = copies.filter(({ verdict }) => verdict === 'rings' || verdict === 'clocked_out');
    if (held.length > 0) return held.map((copy) => ({ ...copy, name: copy.displayName }));
    return copies[0].isAnsweredBySomeone ? [] : [{ ...copies[0], name: null }];
  });
  if (open.length === 0) return;

  const managers = await activeManagers(services.db)
    .select('id')
    .where('workspaceId', '=', workspace.id)
    .where(isAway('members.id', today), 'is', false)
    .execute();
  await sendToManagers(
    services,
    current,
    managers.map(({ id }) => id),
    {
      kind: 'followUp',
      dueAt: followedUp[0].dueAt,
      titles: unique(open.map(({ title }) => title)),
      rounds: unique(followedUp.flatMap(({ round }) => round?.name ?? [])),
      instanceIds: open.slice(0, LIMITS.tasks).map(({ id }) => id),
      write: (t) => followUpText(t, workspace.name, open),
    },
  );
}
