import { toggled } from '@tikir/core/collections';
import type { Member } from '@tikir/core/contract/members';
import { isInAudience } from '@tikir/core/tasks/changedTask';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { spreadNews } from '../news/spreadNews';
import { isFinished, selectTasks, taskIdsOf } from './queries';
import { saveEdits } from './saveEdits';

/** Gives or takes a person's tasks when they join, leave, come back or get another role. */
export async function followMemberActivity(
  trx: Transaction,
  current: WorkspaceNow,
  member: Member,
): Promise<void> {
  const tasks = await selectTasks(trx, current.workspace.id)
    .where((eb) =>
      eb.or([
        eb('id', 'in', taskIdsOf(trx, member.id)),
        eb('audience', '!=', 'people').and(eb.not(isFinished(current.today))),
      ]),
    )
    .execute();

  const edits = tasks.flatMap((before) => {
    const isTheirs = isInAudience(before.audience, member, true);
    if (isTheirs === before.assigneeIds.includes(member.id)) return [];
    return { before, after: { ...before, assigneeIds: toggled(before.assigneeIds, member.id) } };
  });
  await saveEdits(trx, current, edits);
  await spreadNews(trx, current, [member.id]);
}
