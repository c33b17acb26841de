import type { Instant } from '@tikir/core/calendar/instants';
import type { Instance } from '@tikir/core/contract/instances';
import { siblingIdRange } from '@tikir/core/tasks/instanceId';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { INSTANCE_COLUMNS } from './queries';

export interface LockedInstance extends Instance {
  endsAt: Instant;
  withdrawnAt: Instant | null;
  noteRequired: boolean;
}

/**
 * Locks the instance, and with a "one person is enough" instance, its colleagues' too.
 * They are locked in one order, so ticks that arrive together take turns.
 */
export function lockInstanceGroup(
  trx: Database,
  workspaceId: string,
  id: string,
): Promise<LockedInstance[]> {
  const { first, last } = siblingIdRange(id);
  const noteRequired = sql<boolean>`(select note_required from task_defs where id = task_def_id)`;
  const isShared = sql<boolean>`completion = 'anyone'
    and (select completion from instances where id = ${id}) = 'anyone'`;
  return trx
    .selectFrom('instances')
    .select([...INSTANCE_COLUMNS, 'endsAt', 'withdrawnAt', noteRequired.as('noteRequired')])
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb.between('id', first, last))
    .where((eb) => eb.or([eb('id', '=', id), isShared]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
