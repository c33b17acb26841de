import type { Workspace } from '@tikir/core/contract/workspaces';
import { compareNames } from '@tikir/core/text/letters';
import type { Database } from '../../db/database';
import { activeManagers, workspacesManagedBy } from '../../db/queries/members';

/** The workspaces in which this user is the only active manager, by name. */
export async function listManagedAlone(db: Database, userId: string): Promise<Workspace[]> {
  const managedAlone = activeManagers(db)
    .select('workspaceId')
    .where('workspaceId', 'in', workspacesManagedBy(db, userId))
    .groupBy('workspaceId')
    .having((eb) => eb.fn.countAll(), '=', 1);
  const workspaces = await db
    .selectFrom('workspaces')
    .selectAll()
    .where('id', 'in', managedAlone)
    .execute();
  return workspaces.sort((a, b) => compareNames(a.name, b.name));
}
