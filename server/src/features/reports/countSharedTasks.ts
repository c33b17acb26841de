import type { InstanceState } from '@tikir/core/contract/instances';
import { ID_TAIL_LENGTH } from '@tikir/core/tasks/instanceId';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { ID_PREFIX, type Instances } from './queries';

export interface Count {
  state: InstanceState;
  count: number;
}

interface SharedTasks {
  /** Those that nobody did, each counted once. */
  undone: Count[];
  /** The id prefixes of those whose tick arrived when a colleague had already been excused. */
  doneAfterExcusing: string[];
}

/** A task that nobody did takes the first of these states that any of its people has. */
const STATES = sql`array['open', 'missed', 'unable', 'excused']`;

/** Sums up the "one person is enough" tasks of which someone's instance is not done. */
export async function countSharedTasks(db: Database, due: Instances): Promise<SharedTasks> {
  // A tick finishes every open or missed instance, so only the other two states can hide one.
  const { rows } = await sql<Count & { withExcused: string[] | null }>`
    with unfinished as (
      select ${ID_PREFIX} as id_prefix, bool_or(state = 'excused') as has_excused,
        (${STATES})[min(array_position(${STATES}, state))] as state
      from ${due} where completion = 'anyone' and state <> 'done'
      group by id_prefix),
    judged as materialized (
      select id_prefix, has_excused, case when state in ('unable', 'excused') and exists (
          select from instances
          where id between (id_prefix || repeat('0', ${ID_TAIL_LENGTH}))::uuid
                       and (id_prefix || repeat('f', ${ID_TAIL_LENGTH}))::uuid
            and completion = 'anyone' and instances.state = 'done'
        ) then 'done' else state end as state
      from unfinished)
    select state, count(*),
      array_agg(id_prefix) filter (where has_excused and state = 'done') as with_excused
    from judged group by state`.execute(db);
  return {
    undone: rows.filter(({ state }) => state !== 'done'),
    doneAfterExcusing: rows.flatMap(({ withExcused }) => withExcused ?? []),
  };
}
