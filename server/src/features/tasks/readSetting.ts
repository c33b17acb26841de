import { addDays, type Day } from '@tikir/core/calendar/days';
import { groupBy } from '@tikir/core/collections';
import type { HistoryStep } from '@tikir/core/contract/instances';
import type { InstanceWithSteps } from '@tikir/core/instances/instancesAfterEdit';
import { LIMITS } from '@tikir/core/limits';
import type { TaskSetting } from '@tikir/core/tasks/changedTask';
import { sql } from 'kysely';
import type { WorkspaceNow } from '../../context/caller';
import type { Database } from '../../db/database';
import { listMembers } from '../../db/queries/members';
import { anyOf } from '../../db/sql';
import { INSTANCE_COLUMNS } from '../instances/queries';
import { liveTasks } from './queries';

/** What edits of these tasks, or new tasks, are read against. */
export async function readSetting(
  db: Database,
  { workspace, today }: WorkspaceNow,
  taskIds: string[] = [],
): Promise<TaskSetting> {
  const members = await listMembers(db, workspace.id);
  const others = await liveTasks(db, workspace.id)
    .select('list')
    .distinct()
    .where(sql<boolean>`id <> all(${taskIds})`)
    .execute();
  return {
    forClients: workspace.forClients,
    today,
    members,
    lists: others.flatMap(({ list }) => list ?? []),
  };
}

/** The instances that an edit can change: those of running periods and recent one-offs, by task id. */
export async function readEditable(
  db: Database,
  today: Day,
  taskIds: string[],
): Promise<Map<string, InstanceWithSteps[]>> {
  const stepKinds = sql<
    HistoryStep['kind'][]
  >`array(select kind from instance_steps where instance_id = instances.id)`;
  const rows = await db
    .selectFrom('instances')
    .select([...INSTANCE_COLUMNS, stepKinds.as('stepKinds')])
    .where('taskDefId', '=', anyOf(taskIds))
    .where('periodEnd', '>=', addDays(today, -LIMITS.overdueDays))
    .where((eb) => eb('periodEnd', '>=', today).or('frequency', '=', 'once'))
    .orderBy('id')
    .execute();
  return groupBy(
    rows.map(({ stepKinds: kinds, ...instance }) => ({ instance, stepKinds: kinds })),
    ({ instance }) => instance.taskDefId,
  );
}
