import { isDeepStrictEqual } from 'node:util';
import { dayEnd, workingDayAt } from '@tikir/core/calendar/workingDay';
import { byId } from '@tikir/core/collections';
import type { Instance } from '@tikir/core/contract/instances';
import type { WorkspaceNow } from '../../context/caller';
import type { Transaction } from '../../db/database';
import { upsertMany } from '../../db/insertMany';

/** The instances that differ from their stored copy or have none, each with its next version. */
export function changedAmong(instances: Instance[], stored: Instance[]): Instance[] {
  const storedById = byId(stored);
  return instances
    .filter((instance) => !isDeepStrictEqual(instance, storedById.get(instance.id)))
    .map((instance) => ({ ...instance, version: instance.version + 1 }));
}

/** Stores what core's rules made of some instances. The caller holds their locks. */
export async function saveInstances(
  trx: Transaction,
  { workspace }: WorkspaceNow,
  instances: Instance[],
): Promise<void> {
  const rows = instances.map(({ doneByName: _name, ...instance }) => ({
    ...instance,
    workspaceId: workspace.id,
    endsAt: dayEnd(workspace, instance.periodEnd),
    answerable: !instance.followsShift,
    withdrawnOn: instance.withdrawnAt && workingDayAt(workspace, instance.withdrawnAt),
  }));
  await upsertMany(trx, 'instances', rows, { key: ['id'], keep: ['endsAt', 'answerable'] });
}
