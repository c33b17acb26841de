import type { Day } from '@tikir/core/calendar/days';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Task } from '@tikir/core/contract/tasks';
import { nextDueDate } from '@tikir/core/tasks/periods';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import type { WorkspaceNow } from '../accounts/identify';

/** Someone who gets a task today owes nothing that fell due earlier. */
function firstDueFrom(task: Task, today: Day): Day {
  return nextDueDate(task, today) ?? today;
}

async function checkAreActiveMembers(
  trx: Database,
  workspaceId: string,
  ids: string[],
): Promise<void> {
  const members = await trx
    .selectFrom('members')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where('id', '=', anyOf(ids))
    .where('active', '=', true)
    .execute();
  if (members.length !== ids.length)
    throw new Refusal('unknown_assignee', { field: 'assigneeIds' });
}

/** Gives the task to these of its assignees as of now, whether or not they had it before. */
export async function startAssignments(
  trx: Database,
  { workspace, now, today }: WorkspaceNow,
  task: Task,
  memberIds: string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  await checkAreActiveMembers(trx, workspace.id, memberIds);
  const start = {
    removed: false,
    firstDue: firstDueFrom(task, today),
    remindFrom: now,
    reminderRevision: workspace.revision,
  };
  await trx
    .insertInto('assignments')
    .values(
      memberIds.map((memberId) => ({
        ...start,
        taskDefId: task.id,
        memberId,
        position: task.assigneeIds.indexOf(memberId),
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['taskDefId', 'memberId'])
        .doUpdateSet({ ...start, position: sql`excluded.position` }),
    )
    .execute();
}

function hasSameRecurrence(a: Task, b: Task): boolean {
  const fields = ['frequency', 'weekday', 'monthDay', 'dueDate', 'weekdays'] as const;
  return fields.every((field) => String(a[field]) === String(b[field]));
}

/** Brings the task's assignments in line with an edit. */
export async function updateAssignments(
  trx: Database,
  current: WorkspaceNow,
  before: Task,
  task: Task,
): Promise<void> {
  const { workspace, now, today } = current;
  const retimed = { remindFrom: now, reminderRevision: workspace.revision };
  const rescheduled = { ...retimed, firstDue: firstDueFrom(task, today) };
  await trx
    .updateTable('assignments')
    .set({
      removed: sql`member_id <> all(${task.assigneeIds})`,
      ...(task.reminderTime !== before.reminderTime && retimed),
      ...(!hasSameRecurrence(task, before) && rescheduled),
    })
    .where('taskDefId', '=', task.id)
    .execute();
  const added = task.assigneeIds.filter((id) => !before.assigneeIds.includes(id));
  await startAssignments(trx, current, task, added);
}
