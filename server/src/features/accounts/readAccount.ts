import { byId } from '@tikir/core/collections';
import type { Account, Membership } from '@tikir/core/contract/accounts';
import { Refusal } from '@tikir/core/contract/refusal';
import { compareNames } from '@tikir/core/text/letters';
import type { Session } from '../../context/caller';
import type { Services } from '../../context/services';
import type { Database } from '../../db/database';
import { anyOf } from '../../db/sql';
import { ownerOver } from './ownerOver';

/** The user's place in each of their workspaces, active or not, by the workspace's name. */
async function listPlaces(db: Database, userId: string): Promise<Membership[]> {
  const members = await db.selectFrom('members').selectAll().where('userId', '=', userId).execute();
  const ids = members.map((member) => member.workspaceId);
  const workspaces = byId(
    await db.selectFrom('workspaces').selectAll().where('id', '=', anyOf(ids)).execute(),
  );
  const isStaff = members.some((member) => member.username);
  if (isStaff && !members.some((member) => member.active)) {
    const forClients = [...workspaces.values()].every((workspace) => workspace.forClients);
    throw new Refusal('account_disabled', { forClients });
  }

  return members
    .flatMap((member) => {
      const workspace = workspaces.get(member.workspaceId);
      return workspace ? [{ workspace, member }] : [];
    })
    .sort((a, b) => compareNames(a.workspace.name, b.workspace.name));
}

/** The workspaces in which the user is an active member, by name. */
export async function listMemberships(db: Database, userId: string): Promise<Membership[]> {
  return (await listPlaces(db, userId)).filter(({ member }) => member.active);
}

export async function readAccount({ db, push }: Services, session: Session): Promise<Account> {
  const { deviceToken, ...user } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'name', 'provider', 'language', 'passwordIsTemporary', 'deviceToken'])
    .where('tokenHash', '=', session.tokenHash)
    .executeTakeFirstOrThrow(() => new Refusal('not_signed_in'));
  const registration = deviceToken ? 'registered' : 'available';
  const places = await listPlaces(db, session.userId);
  const isStaffManager = places.some(({ member }) => member.username && member.role === 'manager');
  const owner = isStaffManager ? await ownerOver(db, session.userId).executeTakeFirst() : undefined;
  return {
    ...user,
    memberships: places.filter(({ member }) => member.active),
    deactivatedIn: places.filter(({ member }) => !member.active).map(({ workspace }) => workspace),
    ownerName: owner && owner.userId !== session.userId ? owner.displayName : null,
    push: push ? registration : 'unavailable',
  };
}
