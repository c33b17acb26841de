import type { Day } from '@tikir/core/calendar/days';
import { dayEnd } from '@tikir/core/calendar/workingDay';
import type { Task } from '@tikir/core/contract/tasks';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { ID_TAIL_LENGTH, instanceIdPrefix } from '@tikir/core/tasks/instanceId';
import { periodOn } from '@tikir/core/tasks/periods';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';

export type Definition = Omit<Task, 'assigneeIds'>;

/** For a `from` clause: `periods`, a row for each of the tasks that has a period on the day. */
export function periodsTable(
  workspace: Workspace,
  tasks: Definition[],
  day: Day,
): RawBuilder<unknown> {
  const rows = tasks.flatMap((task) => {
    const period = periodOn(task, day);
    if (!period || task.archived) return [];
    return {
      id_prefix: instanceIdPrefix(task.id, period.periodKey),
      task_def_id: task.id,
      period_key: period.periodKey,
      due_date: period.dueDate,
      period_end: period.periodEnd,
      ends_at: dayEnd(workspace, period.periodEnd),
      title: task.title,
      frequency: task.frequency,
      completion: task.completion,
    };
  });
  return sql`json_to_recordset(${JSON.stringify(rows)}) as periods (
    id_prefix text, task_def_id uuid, period_key text, due_date date, period_end date,
    ends_at timestamptz, title text, frequency text, completion text)`;
}

/** Makes the tasks' missing instances for the periods that hold `day`. Running twice is harmless. */
export async function generateInstances(
  trx: Database,
  workspace: Workspace,
  tasks: Definition[],
  day: Day,
): Promise<void> {
  await sql`
    insert into instances (id, workspace_id, task_def_id, member_id, period_key, due_date,
                           period_end, ends_at, title, frequency, completion)
    select (id_prefix || right(member_id::text, ${ID_TAIL_LENGTH}))::uuid, ${workspace.id},
           task_def_id, member_id, period_key, due_date,
           period_end, ends_at, title, frequency, completion
    from ${periodsTable(workspace, tasks, day)}
    join live_assignments using (task_def_id)
    where due_date >= first_due
    -- A one-off that has become daily left a withdrawn instance with this day's key.
    on conflict (id) do update
    set withdrawn_at = null, title = excluded.title, frequency = excluded.frequency,
        completion = excluded.completion, version = instances.version + 1
    where instances.frequency <> excluded.frequency and instances.state = 'open'
      and instances.withdrawn_at is not null`.execute(trx);
}
