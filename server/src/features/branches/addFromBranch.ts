import type { BranchAddition } from '@tikir/core/contract/branches';
import type { Member } from '@tikir/core/contract/members';
import { Refusal } from '@tikir/core/contract/refusal';
import type { Caller } from '../../context/caller';
import type { Services } from '../../context/services';
import { refuseOn } from '../../db/errors';
import { CAN_SIGN_IN, workspacesManagedBy } from '../../db/queries/members';
import { reviseWorkspace } from '../../locking/reviseWorkspace';
import { admitMember } from '../members/admitMember';

/** Gives someone from another of the manager's workspaces a place in this one, under one login. */
export function addFromBranch(
  services: Services,
  caller: Caller,
  input: BranchAddition,
): Promise<Member> {
  return reviseWorkspace(services.db, caller, async (trx, current) => {
    const person = await trx
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.userId')
      .select(['userId', 'displayName', 'username', 'passwordIsTemporary'])
      .where('members.id', '=', input.memberId)
      .where('workspaceId', 'in', workspacesManagedBy(trx, caller.member.userId))
      .where('active', '=', true)
      .where(CAN_SIGN_IN)
      // A reset or a deletion of this login, arriving now, takes its turn before or after.
      .forShare('users')
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    // Whoever gave them that password could otherwise sign in to this workspace too.
    if (person.passwordIsTemporary) throw new Refusal('their_password_first');
    if (input.username && !person.username) throw new Refusal('owner_has_no_password');

    return admitMember({ ...services, db: trx }, current, {
      userId: person.userId,
      displayName: person.displayName,
      username: input.username ?? person.username,
      role: input.role ?? 'employee',
    }).catch(refuseOn('one_membership', new Refusal('already_member')));
  });
}
