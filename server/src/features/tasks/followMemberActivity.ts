import type { Member } from '@tikir/core/contract/members';
import type { Database } from '../../db/database';
import type { WorkspaceNow } from '../accounts/identify';
import { startAssignments } from './assignments';
import { listTasks } from './queries';
import { syncInstances } from './syncInstances';

/** Withdraws a deactivated person's tasks, or starts a reactivated person's afresh. */
export async function followMemberActivity(
  trx: Database,
  current: WorkspaceNow,
  member: Member,
): Promise<void> {
  const all = await listTasks(trx, current.workspace.id);
  const tasks = all.filter((task) => task.assigneeIds.includes(member.id));
  if (member.active) {
    for (const task of tasks) await startAssignments(trx, current, task, [member.id]);
  }
  await syncInstances(trx, current, tasks);
}
