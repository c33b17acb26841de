import { sumOf } from '@tikir/core/collections';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Task } from '@tikir/core/contract/tasks';
import type { TaskEdit } from '@tikir/core/instances/instancesAfterEdit';
import { LIMITS } from '@tikir/core/limits';
import { hasSameRecurrence } from '@tikir/core/tasks/periods';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { upsertMany } from '../../db/insertMany';
import { anyOf } from '../../db/sql';
import { liveTasks } from './queries';

function pairsOf(task: Task | null): number {
  return task && !task.archived ? task.assigneeIds.length : 0;
}

/** A workspace that is past the limit already can still make any edit that adds no pairs. */
export async function checkPairs(
  trx: Transaction,
  workspaceId: string,
  edits: TaskEdit[],
): Promise<void> {
  const added = sumOf(edits, ({ before, after }) => pairsOf(after) - pairsOf(before));
  if (added <= 0) return;
  const { count } = await liveTasks(trx, workspaceId)
    .innerJoin('liveAssignments', 'taskDefId', 'taskDefs.id')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count + added > LIMITS.assignments) throw new Refusal('too_many_assignments');
}

function ringsDifferently(before: Task, after: Task): boolean {
  const fields = ['reminderTime', 'followUpMin', 'audience'] as const;
  return (
    fields.some((field) => before[field] !== after[field]) || !hasSameRecurrence(before, after)
  );
}

export async function saveAssignments(
  trx: Transaction,
  { workspace }: WorkspaceNow,
  edits: TaskEdit[],
): Promise<void> {
  const renewed = edits.flatMap(({ before, after }) => {
    const unchanged = new Set(before && !ringsDifferently(before, after) ? before.assigneeIds : []);
    const live = {
      taskDefId: after.id,
      removed: false,
      paused: false,
      reminderRevision: workspace.revision,
    };
    return after.assigneeIds.flatMap((memberId, position) =>
      unchanged.has(memberId) ? [] : { ...live, memberId, position },
    );
  });
  await upsertMany(trx, 'assignments', renewed, { key: ['taskDefId', 'memberId'] });

  const regrouped = edits
    .filter(({ before, after }) => before && before.audience !== after.audience)
    .map(({ after }) => after.id);
  // Someone who had it as one of everyone was never chosen for it.
  if (regrouped.length > 0)
    await trx
      .updateTable('assignments')
      .set({ removed: true })
      .where('taskDefId', '=', anyOf(regrouped))
      .where('paused', '=', true)
      .execute();

  const ended = edits.flatMap(({ before, after }) => {
    const people = new Set(after.assigneeIds);
    return (before?.assigneeIds ?? [])
      .filter((id) => !people.has(id))
      .map((memberId) => ({ task: after.id, member: memberId }));
  });
  if (ended.length === 0) return;
  await sql`
    update assignments set removed = active, paused = not active
    from json_to_recordset(${JSON.stringify(ended)}) as ended (task uuid, member uuid)
    join members on members.id = member
    where task_def_id = task and member_id = member`.execute(trx);
}
