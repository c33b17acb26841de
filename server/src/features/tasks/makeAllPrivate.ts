import type { Task, TaskChanges } from '@tikir/core/contract/tasks';
import { KINDS_WITH_WORDS } from '@tikir/core/reminders/wording';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { selectTasks } from './queries';
import { changeTasks } from './updateTask';

export function changesForClients({ audience }: Task): TaskChanges {
  return { completion: 'everyone', ...(audience === 'onShift' && { audience: 'team' }) };
}

/** A workspace has become a coach's, whose clients share nothing. Call it inside `reviseWorkspace`. */
export async function makeAllPrivate(trx: Transaction, current: WorkspaceNow): Promise<void> {
  const workspaceId = current.workspace.id;
  await changeTasks(trx, current, await selectTasks(trx, workspaceId).execute(), changesForClients);
  // These name and quote whoever wrote on a shared task. The words stay in the tasks' history.
  await trx
    .deleteFrom('messages')
    .where('kind', 'in', KINDS_WITH_WORDS)
    .where(
      'memberId',
      'in',
      trx
        .selectFrom('members')
        .select('id')
        .where((eb) => eb.and({ workspaceId, role: 'employee' })),
    )
    .execute();
}
