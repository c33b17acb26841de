import type { Instant } from '@tikir/core/calendar/instants';
import type { Instance } from '@tikir/core/contract/instances';
import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { INSTANCE_COLUMNS } from './queries';

export interface LockedInstance {
  instance: Instance;
  /** The instance, and with "one person is enough", its colleagues' copies. */
  group: Instance[];
  task: Selectable<Tables['taskDefs']>;
  endsAt: Instant;
  stepCount: number;
  hadProblem: boolean;
}

const lockGroup = prepared((db, given: Given<Record<'workspaceId' | 'id', string>>) => {
  const groupIds = sql<string>`any(array(
    select coalesce(copy.id, named.id) from instances as named
    left join instances as copy
      on named.completion = 'anyone' and copy.completion = 'anyone'
      and (copy.task_def_id, copy.period_end, copy.period_key)
        = (named.task_def_id, named.period_end, named.period_key)
    where named.id = ${given('id')} and named.workspace_id = ${given('workspaceId')}))`;
  const task = sql<LockedInstance['task'] | null>`(
    select to_json(task_defs) from task_defs
    where task_defs.id = task_def_id and instances.id = ${given('id')})`;
  const problems = sql<
    boolean[]
  >`array(select is_problem from instance_steps where instance_id = instances.id)`;
  return db
    .selectFrom('instances')
    .select([...INSTANCE_COLUMNS, 'endsAt', task.as('task'), problems.as('stepProblems')])
    .where('id', '=', groupIds)
    .orderBy('id')
    .forNoKeyUpdate();
});

/** Locks an instance and its group. They are locked in one order, so ticks that arrive together take turns. */
export async function lockInstance(
  trx: Transaction,
  workspaceId: string,
  id: string,
): Promise<LockedInstance | null> {
  const rows = await lockGroup(trx, { workspaceId, id });
  const copies = rows.map(({ endsAt, task, stepProblems, ...instance }) => ({
    instance,
    endsAt,
    task,
    stepProblems,
  }));
  const named = copies.find(({ instance }) => instance.id === id);
  if (!named?.task) return null;
  const { instance, task, endsAt, stepProblems } = named;
  return {
    instance,
    group: copies.map((copy) => copy.instance),
    task,
    endsAt,
    stepCount: stepProblems.length,
    hadProblem: stepProblems.includes(true),
  };
}
