import type { BranchPerson } from '@tikir/core/contract/branches';
import { compareNames } from '@tikir/core/text/letters';
import type { Caller } from '../../context/caller';
import type { Database } from '../../db/database';
import { workspacesManagedBy } from '../../db/queries/members';

/** The active people of the manager's other workspaces who are not in this one, once each. */
export async function listBranchPeople(
  db: Database,
  { member, workspace }: Caller,
): Promise<BranchPerson[]> {
  const here = db.selectFrom('members').select('userId').where('workspaceId', '=', workspace.id);
  const people = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .distinctOn('userId')
    .select(['members.id as memberId', 'workspaces.name as workspaceName'])
    .select(['displayName', 'username', 'passwordIsTemporary'])
    .where('workspaceId', 'in', workspacesManagedBy(db, member.userId))
    .where('userId', 'not in', here)
    .where('active', '=', true)
    .orderBy('userId')
    .orderBy('workspaces.createdAt')
    .execute();
  return people.sort((a, b) => compareNames(a.displayName, b.displayName));
}
