import { actionTime } from '@tikir/core/calendar/actionTime';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { unique } from '@tikir/core/collections';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Snoozed, SnoozeInput } from '@tikir/core/contract/reminders';
import { snoozeEnd } from '@tikir/core/reminders/ringing';
import type { Caller } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { anyOf } from '../../db/sql';
import { lockWorkspaceRow } from '../../locking/locks';
import { isListed } from '../instances/conditions';
import { spreadNews } from '../news/spreadNews';

/** Adds one reminder for the caller. Snoozing a task again moves its reminder rather than doubling it. */
export async function snooze(
  trx: Transaction,
  { workspace, member, now }: Caller,
  input: SnoozeInput,
): Promise<Snoozed> {
  // The reminder job takes these same rows, in no fixed order.
  await lockWorkspaceRow(trx, workspace.id);
  const instanceIds = unique(input.instanceIds);
  const own = await trx
    .selectFrom('instances')
    .select(isListed(workingDayAt(workspace, actionTime(input, now))).as('isListed'))
    .where('id', '=', anyOf(instanceIds))
    .where('memberId', '=', member.id)
    .execute();
  if (own.length !== instanceIds.length) throw new Refusal('not_found');

  if (!own.some((instance) => instance.isListed)) throw new Refusal('period_ended');

  const dueAt = snoozeEnd(workspace, actionTime(input, now));
  if (!dueAt) throw new Refusal('day_ends_first');
  await trx
    .insertInto('snoozes')
    .values(
      instanceIds.map((instanceId) => ({
        instanceId,
        workspaceId: workspace.id,
        memberId: member.id,
        dueAt,
      })),
    )
    .onConflict((conflict) => conflict.column('instanceId').doUpdateSet({ dueAt }))
    .execute();
  await spreadNews(trx, { workspace, now }, [member.id]);
  return { instanceIds, dueAt };
}
