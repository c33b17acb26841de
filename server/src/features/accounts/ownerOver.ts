import type { Member } from '@tikir/core/contract/members';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database';
import { CAN_SIGN_IN } from '../../db/queries/members';
import type { Tables } from '../../db/tables';

export type Founder = Pick<Member, 'userId' | 'displayName' | 'username'>;

/**
 * Who owns what a manager with a staff login makes: the creator of the oldest workspace that both
 * are still in. So there is always someone who can reset that manager's password.
 */
export function ownerOver(
  db: Database,
  staffUserId: string,
): SelectQueryBuilder<Tables, 'members' | 'workspaces' | 'users', Founder> {
  const theirWorkspaces = db
    .selectFrom('members')
    .select('workspaceId')
    .where('userId', '=', staffUserId)
    .where('active', '=', true);
  return db
    .selectFrom('members')
    .innerJoin('workspaces', 'workspaces.id', 'members.workspaceId')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['userId', 'displayName', 'username'])
    .where('workspaceId', 'in', theirWorkspaces)
    .whereRef('userId', '=', 'workspaces.createdBy')
    .where(CAN_SIGN_IN)
    .orderBy('workspaces.createdAt')
    .limit(1);
}
