import { groupBy } from '@tikir/core/collections';
import type { Aside, Instance } from '@tikir/core/contract/instances';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { copiesIn } from './queries';

/** The same for all the copies of a shared task. */
function groupOf({ id, completion, taskDefId, periodKey }: Instance): string {
  return completion === 'anyone' ? `${taskDefId} ${periodKey}` : id;
}

/**
 * Finds every colleague's "Couldn't do it" and every beaten note of some instances. Their own
 * `asides` won't do: they keep the last few, and none from before 1.1.0.
 */
export async function readAsides(
  db: Database,
  instances: Instance[],
): Promise<(instance: Instance) => Aside[]> {
  const oneIdOfEach = new Map(instances.map((instance) => [groupOf(instance), instance.id]));
  const { rows } = await sql<Aside & { groupKey: string }>`
    select group_key, said.*, display_name as member_name
    from unnest(${[...oneIdOfEach.keys()]}::text[], ${[...oneIdOfEach.values()]}::uuid[])
      as asked (group_key, id)
    join instances using (id)
    cross join lateral ${copiesIn('instances')}
    cross join lateral (
      select 'unable' as kind, due.member_id, due.note, due.value, due.unable_at as at
      where due.state = 'unable'
      union all
      select 'beaten', member_id, note, value, at from instance_steps
      where instance_id = due.id and kind in ('beaten', 'overtaken')
        and (note is not null or value is not null)) as said
    join members on members.id = said.member_id
    order by said.at`.execute(db);

  const saidIn = groupBy(rows, ({ groupKey }) => groupKey);
  return (instance) => {
    const isOwnReason = ({ kind, memberId }: Aside): boolean =>
      kind === 'unable' && memberId === instance.memberId;
    return [
      ...(saidIn.get(groupOf(instance)) ?? []).filter((aside) => !isOwnReason(aside)),
      ...instance.asides.filter(({ kind }) => kind === 'reply' || kind === 'correct'),
    ];
  };
}
