import type { Day } from '@tikir/core/calendar/days';
import { dayEnd } from '@tikir/core/calendar/workingDay';
import type { Definition } from '@tikir/core/contract/tasks';
import type { Workspace } from '@tikir/core/contract/workspaces';
import { ID_TAIL_LENGTH, instanceIdPrefix } from '@tikir/core/instances/instanceId';
import { askedBy } from '@tikir/core/instances/newInstance';
import { periodOn, periodStart } from '@tikir/core/tasks/periods';
import { sql } from 'kysely';
import type { Transaction } from '../../db/database';
import { anyOf } from '../../db/sql';

/** Makes the instances of the periods that hold `day` and began after `lastOpened`. */
export async function generateInstances(
  trx: Transaction,
  workspace: Workspace,
  tasks: Definition[],
  { day, lastOpened }: Record<'day' | 'lastOpened', Day>,
): Promise<void> {
  const periods = tasks.flatMap((task) => {
    const period = periodOn(task, day);
    const start = period && periodStart({ ...period, frequency: task.frequency });
    if (!period || !start || start <= lastOpened) return [];
    return {
      ...askedBy(task, period),
      idPrefix: instanceIdPrefix(task.id, period.periodKey),
      taskDefId: task.id,
      completion: task.completion,
      endsAt: dayEnd(workspace, period.periodEnd),
    };
  });

  await sql`
    insert into instances (id, workspace_id, task_def_id, member_id, period_key, due_date,
                           period_end, ends_at, title, frequency, completion, reminder_time,
                           reading, follows_shift, on_duty, answerable)
    select ("idPrefix" || right(member_id::text, ${ID_TAIL_LENGTH}))::uuid, ${workspace.id},
           task_def_id, member_id, "periodKey", "dueDate",
           "periodEnd", "endsAt", title, frequency, completion, "reminderTime",
           reading, "followsShift", not "followsShift", not "followsShift"
    from json_to_recordset(${JSON.stringify(periods)}) as periods (
      "idPrefix" text, "taskDefId" uuid, "periodKey" text, "dueDate" date, "periodEnd" date,
      "endsAt" timestamptz, title text, frequency text, completion text, "reminderTime" text,
      reading jsonb, "followsShift" boolean)
    join live_assignments on task_def_id = "taskDefId"
    where task_def_id = ${anyOf(periods.map(({ taskDefId }) => taskDefId))}
    -- A withdrawn instance comes back: one of a day that was opened too early, or a former one-off
    -- of this date. If it has private history, it stays private.
    on conflict (id) do update
    set (state, withdrawn_at, withdrawn_on, remind_from, overdue_until, due_date, ends_at, title,
         frequency, reminder_time, reading, follows_shift, on_duty, answerable)
      = ('open', null, null, null, null, excluded.due_date, excluded.ends_at, excluded.title,
         excluded.frequency, excluded.reminder_time, excluded.reading, excluded.follows_shift,
         excluded.on_duty, excluded.answerable),
      completion = case
        when instances.completion = 'everyone'
          and exists (select from instance_steps where instance_id = instances.id)
        then 'everyone' else excluded.completion end,
      version = instances.version + 1
    where instances.withdrawn_at is not null and instances.answered_on is null`.execute(trx);
}
