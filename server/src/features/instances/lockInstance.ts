import type { Instant } from '@tikir/core/calendar/instants';
import type { Instance } from '@tikir/core/contract/instances';
import { siblingIdRange } from '@tikir/core/tasks/instanceId';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { prepared, type Given } from '../../db/prepared';
import { INSTANCE_COLUMNS } from './queries';

export interface LockedInstance extends Instance {
  endsAt: Instant;
  withdrawnAt: Instant | null;
  noteRequired: boolean;
}

const lockGroup = prepared(
  (db, given: Given<Record<'workspaceId' | 'id' | 'first' | 'last', string>>) => {
    const noteRequired = sql<boolean>`(select note_required from task_defs where id = task_def_id)`;
    const isShared = sql<boolean>`completion = 'anyone'
    and (select completion from instances where id = ${given('id')}) = 'anyone'`;
    return (
      db
        .selectFrom('instances')
        .select([...INSTANCE_COLUMNS, 'endsAt', 'withdrawnAt', noteRequired.as('noteRequired')])
        .where((eb) => eb.between('id', given('first'), given('last')))
        // Not `=`, which would tempt the planner to walk the workspace's whole history.
        .where('workspaceId', 'is not distinct from', given('workspaceId'))
        .where((eb) => eb.or([eb('id', '=', given('id')), isShared]))
        .orderBy('id')
        .forNoKeyUpdate()
    );
  },
);

/**
 * Locks the instance, and with a "one person is enough" instance, its colleagues' too.
 * They are locked in one order, so ticks that arrive together take turns.
 */
export function lockInstanceGroup(
  trx: Database,
  workspaceId: string,
  id: string,
): Promise<LockedInstance[]> {
  return lockGroup(trx, { workspaceId, id, ...siblingIdRange(id) });
}
